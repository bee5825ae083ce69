import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n';
import { createThemedStyles, HStack, Icon, RADIUS, SPACING, Text, Touchable } from '../../ui';
import { sortByOrder, useFeatures } from '../session';

export function QuickActions(): ReactElement {
  const styles = useStyles();
  const { language } = useLocale();
  const actions = sortByOrder(useFeatures().flatMap((feature) => feature.quickActions ?? []));
  return (
    <HStack align="stretch">
      {actions.map(({ label, icon, href }) => (
        <Touchable key={label.en} onPress={() => router.push(href)} style={styles.tile}>
          <Icon icon={icon} size={24} color="primary" />
          <Text variant="label" isCentered maxFontSizeMultiplier={1.5} style={styles.label}>
            {label[language]}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 13 },
}));
