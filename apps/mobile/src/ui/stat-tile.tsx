import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING, type ColorName } from './theme';
import { useHasLargeText } from './use-screen-space';

/** A figure with its label. Several share an `HStack` that `wraps`, inside a `Card`. */
export function StatTile({ value, label, color }: { value: string; label: string; color?: ColorName }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.tile, { flexBasis: hasLargeText ? '100%' : 0 }]}>
      <Text variant="heading" color={color} isTabular>
        {value}
      </Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    // A date fits a third of a 320 pt screen only without padding at its end.
    paddingRight: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
