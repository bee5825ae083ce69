import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { createThemedStyles, HStack, ProgressBar, RADIUS, SPACING, Text, useScrollIntoView } from '../../ui';
import { checklistStrings } from './strings';

/** The item that blocked a submission. `attemptCount` changes on each press, which scrolls to the item again. */
export interface ItemHighlight {
  itemId: string;
  attemptCount: number;
}

/** Item rows are memoized with this, because a refetch creates new objects even for unchanged items. */
export function isDeepEqual<Value>(previous: Value, next: Value): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

interface ItemFrameProps {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  highlight: ItemHighlight | null;
  children: ReactNode;
}

/** One item's part of a card. A highlighted item is a red card of its own, and scrolls into view. */
export function ItemFrame({ itemId, isFirst, isLast, highlight, children }: ItemFrameProps): ReactElement {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const attemptCount = highlight?.attemptCount;

  useEffect(() => {
    if (attemptCount !== undefined) scrollIntoView(viewRef.current);
  }, [attemptCount, scrollIntoView]);

  return (
    <View
      ref={viewRef}
      testID={`item-${itemId}`}
      collapsable={false}
      style={[styles.item, isFirst && styles.first, isLast && styles.last, highlight && styles.highlighted]}
    >
      {children}
    </View>
  );
}

export function ItemProgress({ doneCount, itemCount }: { doneCount: number; itemCount: number }): ReactElement {
  const t = useStrings(checklistStrings);
  return (
    <HStack gap="md" style={useStyles().progress}>
      {/* The text beside the bar says the same. */}
      <HStack fills aria-hidden>
        <ProgressBar label={t('progressLabel')} fraction={doneCount / itemCount} />
      </HStack>
      <Text variant="caption" color="textMuted" isTabular>
        {t('progress', { doneCount, itemCount })}
      </Text>
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { marginBottom: SPACING.md, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  highlighted: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  progress: { width: '100%' },
}));
