import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n';
import { RADIUS, Text, useColors } from '../../ui';
import { chatStrings } from './strings';

const MAX_BADGE_COUNT = 99;

export function UnreadBadge({ count, isMuted }: { count: number; isMuted?: boolean }): ReactElement {
  const t = useStrings(chatStrings);
  const colors = useColors();
  return (
    <View
      role="img"
      aria-label={t('unreadCount', { count })}
      style={[styles.badge, { backgroundColor: isMuted ? colors.surfaceMuted : colors.primary }]}
    >
      <Text variant="label" color={isMuted ? 'textMuted' : 'onPrimary'} isTabular>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 3, alignItems: 'center', borderRadius: RADIUS.pill },
});
