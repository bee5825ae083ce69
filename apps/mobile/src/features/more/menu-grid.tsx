import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLocale } from '../../i18n';
import { Card, IconTile, SPACING, Text, Touchable } from '../../ui';
import type { MenuItem } from '../session';

/** The width that the longest one-word label needs at the default text size. */
const MIN_TILE_WIDTH = 100;
const MAX_COLUMN_COUNT = 4;
const HORIZONTAL_INSETS = 40;

export function MenuGrid({ items }: { items: MenuItem[] }): ReactElement {
  const { language } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor((width - HORIZONTAL_INSETS) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingColumnCount));

  return (
    <Card style={styles.grid}>
      {items.map(({ label, icon, href }) => (
        <Touchable
          key={label.en}
          onPress={() => router.push(href)}
          style={[styles.tile, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <IconTile icon={icon} size={48} />
          <Text variant="label" isCentered>
            {label[language]}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  tile: { alignItems: 'center', gap: 6, paddingVertical: SPACING.sm, paddingHorizontal: 2 },
});
