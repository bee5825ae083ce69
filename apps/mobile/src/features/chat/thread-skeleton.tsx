import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { commonStrings, useStrings } from '../../i18n';
import { SkeletonBlock, VStack } from '../../ui';

const BUBBLES: { width: DimensionValue; height: number; isOwn?: boolean }[] = [
  { width: '70%', height: 64 },
  { width: '45%', height: 42, isOwn: true },
  { width: '55%', height: 42 },
  { width: '75%', height: 64 },
  { width: '60%', height: 42, isOwn: true },
];

export function ThreadSkeleton(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <VStack fills gap="md" justify="flex-end" accessible role="progressbar" aria-label={t('loading')}>
      {BUBBLES.map(({ width, height, isOwn }, index) => (
        <VStack key={index} align={isOwn ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={height} color={isOwn ? 'primaryMuted' : 'surfaceMuted'} />
        </VStack>
      ))}
    </VStack>
  );
}
