import {
  applyChecklistAnswer,
  getChecklistTitle,
  listMissingChecklistItems,
  type ChecklistAnswerChange,
  type ChecklistItem,
  type ChecklistRun,
} from '@car-wash/domain';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDevice } from '../../device/context';
import { useLocale, useStrings } from '../../i18n';
import { goBack, useFeedback } from '../../ui';
import { useMembership, useRuntime } from '../session';
import { getRunPartitionKey, saveChecklistAnswerCommand, submitChecklistRunCommand } from './commands';
import type { ItemHighlight } from './item-frame';
import { readingTextSchema } from './reading-item';
import { checklistStrings } from './strings';
import { useTypedTexts, type TypedTexts } from './use-typed-texts';

const EMPTY_CHANGE = { value: null, addedPhotoKeys: [], removedPhotoKeys: [] };

interface RunEditor {
  typedTexts: TypedTexts;
  highlight: ItemHighlight | null;
  saveAnswer(item: ChecklistItem, change: Partial<ChecklistAnswerChange>): void;
  submitRun(): void;
}

export function useRunEditor(run: ChecklistRun): RunEditor {
  const t = useStrings(checklistStrings);
  const { language } = useLocale();
  const { system, systemClock } = useDevice();
  const { outbox, drafts } = useRuntime();
  const { member } = useMembership();
  const { showSuccess } = useFeedback();
  const [highlight, setHighlight] = useState<ItemHighlight | null>(null);
  const { templateId, date } = run;
  const draftKey = `${getRunPartitionKey(run)}:invalid-readings`;
  const isSubmitted = run.status === 'submitted';

  const saveAnswer = useCallback(
    (item: ChecklistItem, change: Partial<ChecklistAnswerChange>) => {
      const input = { ...EMPTY_CHANGE, ...change, templateId, date, itemId: item.id };
      outbox.enqueue(saveChecklistAnswerCommand, input, { metadata: { label: item.label } });
      setHighlight((current) => (current?.itemId === item.id ? null : current));
    },
    [outbox, templateId, date],
  );

  /** Saves the valid texts and returns the run with them applied. An invalid text stays in `texts` and the draft. */
  function saveTypedReadings(texts: TypedTexts): ChecklistRun {
    let updatedRun = run;
    for (const item of run.items) {
      const reading = readingTextSchema.safeParse(texts.get(item.id));
      if (!reading.success) continue;
      const change = { ...EMPTY_CHANGE, itemId: item.id, value: reading.data };
      texts.delete(item.id);
      saveAnswer(item, change);
      updatedRun = applyChecklistAnswer(updatedRun, change, member, systemClock.getNow()).run;
    }
    if (texts.size > 0 && !isSubmitted) drafts.set(draftKey, Object.fromEntries(texts));
    else drafts.remove(draftKey);
    return updatedRun;
  }
  const typedTexts = useTypedTexts(saveTypedReadings, isSubmitted ? undefined : drafts.get(draftKey));

  function submitRun(): void {
    const missingItems = listMissingChecklistItems(saveTypedReadings(typedTexts));
    const blockingItem = run.items.find((item) => missingItems.includes(item) || typedTexts.has(item.id));
    Keyboard.dismiss();
    if (blockingItem) {
      system.playHaptic('error');
      AccessibilityInfo.announceForAccessibility(`${t('neededBeforeSubmit')}: ${blockingItem.label}`);
      setHighlight({ itemId: blockingItem.id, attemptCount: (highlight?.attemptCount ?? 0) + 1 });
      return;
    }
    outbox.enqueue(
      submitChecklistRunCommand,
      { templateId, date },
      { metadata: { title: getChecklistTitle(run, language) } },
    );
    showSuccess(t('submittedToast'));
    goBack();
  }

  // A coworker can answer the highlighted item.
  const isHighlightCurrent =
    highlight !== null &&
    (typedTexts.has(highlight.itemId) || listMissingChecklistItems(run).some(({ id }) => id === highlight.itemId));
  return { typedTexts, highlight: isHighlightCurrent ? highlight : null, saveAnswer, submitRun };
}
