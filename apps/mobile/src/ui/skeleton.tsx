import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { Card, RowGroup } from './card';
import { HStack, VStack } from './layout';
import { RADIUS, SIZE, SPACING, useColors, type ColorName } from './theme';

export function SkeletonBlock({
  width = '100%',
  height,
  color = 'surfaceMuted',
}: {
  width?: DimensionValue;
  height: number;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: RADIUS.tile, backgroundColor: colors[color] }} />;
}

/** Placeholder rows, below a summary card when `hasSummary` is set. */
export function Skeleton({ rowCount = 5, hasSummary }: { rowCount?: number; hasSummary?: boolean }): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <VStack gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {hasSummary && (
        <Card>
          <SkeletonBlock width="35%" height={14} />
          <SkeletonBlock width="55%" height={28} />
          <SkeletonBlock height={64} />
        </Card>
      )}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <HStack key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={SIZE.leading} height={SIZE.leading} />
            <VStack fills>
              <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <SkeletonBlock width="40%" height={12} />
            </VStack>
          </HStack>
        ))}
      </RowGroup>
    </VStack>
  );
}

/** Placeholder cards, each with a byline and two lines of text. */
export function CardListSkeleton(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <VStack gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <HStack gap="md">
            <SkeletonBlock width={SIZE.leading} height={SIZE.leading} />
            <SkeletonBlock width="45%" height={14} />
          </HStack>
          <SkeletonBlock width="80%" height={18} />
          <SkeletonBlock height={36} />
        </Card>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
