import {
  getReadingDeviation,
  isChecklistAnswerDone,
  type ChecklistAnswer,
  type ChecklistAnswerChange,
  type ChecklistItem,
} from '@car-wash/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings, getFirstName, useFormat, useStrings } from '../../i18n';
import { CheckMark, FieldError, SIZE, SPACING, Text, VStack } from '../../ui';
import { checklistStrings } from './strings';
import { useRangeFormatter } from './use-checklists';

export interface RunItemProps {
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
  isReadOnly: boolean;
  isSending: boolean;
  isHighlighted: boolean;
  onChange: (item: ChecklistItem, change: Partial<ChecklistAnswerChange>) => void;
}

/** The check mark, label and captions that every item type shows. */
export function RunItemText({ item, answer, isReadOnly, isSending, isHighlighted }: RunItemProps): ReactElement {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const isDone = isChecklistAnswerDone(answer);
  const deviation = getReadingDeviation(item, answer?.value);
  const range = useRangeFormatter()(deviation ? { ...item, unit: '' } : item);

  function getCaption(): string {
    if (answer && isDone) {
      const firstName = getFirstName(answer.authorName);
      return `${firstName} · ${isSending ? tCommon('sending') : format.formatTime(answer.answeredAt)}`;
    }
    if (isReadOnly) return t('skipped');
    return item.isRequired ? '' : tCommon('optional');
  }
  const caption = getCaption();

  return (
    <>
      <CheckMark isChecked={isDone} color="success" />
      <VStack fills gap="none">
        <Text variant="bodyStrong">{item.label}</Text>
        {range ? (
          <Text variant={deviation ? 'captionStrong' : 'caption'} color={deviation ? 'warning' : 'textMuted'}>
            {t(deviation ?? 'normalBetween', { range })}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
        {isHighlighted && <FieldError message={t('neededBeforeSubmit')} />}
      </VStack>
    </>
  );
}

export const runItemStyles = StyleSheet.create({
  row: {
    minHeight: SIZE.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
