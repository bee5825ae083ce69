import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING, type ColorName } from './theme';

/** A figure with its label. Several share an `HStack` inside a `Card`. */
export function StatTile({ value, label, color }: { value: string; label: string; color?: ColorName }): ReactElement {
  return (
    <View accessible style={useStyles().tile}>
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
    flex: 1,
    alignSelf: 'stretch',
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
