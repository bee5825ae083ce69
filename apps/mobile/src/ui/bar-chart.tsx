import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';

const CHART_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 4;

export interface Bar {
  key: string;
  label: string;
  value: number;
  accessibilityLabel: string;
}

/** `minScale` is the least value that fills the height, so that a small maximum does not look large. */
export function BarChart({ bars, minScale = 1 }: { bars: Bar[]; minScale?: number }): ReactElement {
  const styles = useStyles();
  const scale = Math.max(minScale, ...bars.map(({ value }) => value));
  return (
    <HStack gap={bars.length > 7 ? 'xs' : 'sm'}>
      {bars.map(({ key, label, value, accessibilityLabel }) => (
        <VStack key={key} fills gap="xs" accessible role="img" aria-label={accessibilityLabel}>
          <View style={styles.column}>
            <View
              style={[
                value > 0 ? styles.bar : styles.emptyBar,
                { height: Math.max(EMPTY_BAR_HEIGHT, (value / scale) * CHART_HEIGHT) },
              ]}
            />
          </View>
          <Text variant="label" color="textMuted" isCentered numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </VStack>
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: SPACING.sm, backgroundColor: colors.primary },
  emptyBar: { borderRadius: SPACING.sm, backgroundColor: colors.primaryMuted },
}));
