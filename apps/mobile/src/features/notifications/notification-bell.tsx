import { listUnreadNotificationsEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { createThemedStyles, Icon, RADIUS, SIZE, Touchable } from '../../ui';
import { useEndpointQuery } from '../session';
import { notificationStrings } from './strings';

/** The count stops at `MAX_UNREAD_REFERENCE_COUNT`. */
export function useUnreadNotificationCount(): number {
  return useEndpointQuery(listUnreadNotificationsEndpoint, {}).data?.references.length ?? 0;
}

export function NotificationBell(): ReactElement {
  const styles = useStyles();
  const t = useStrings(notificationStrings);
  const count = useUnreadNotificationCount();
  return (
    <Touchable
      aria-label={count > 0 ? t('bellUnread', { count }) : t('title')}
      onPress={() => router.push('/notifications')}
      style={styles.bell}
    >
      <Icon icon={Bell} size={22} />
      {count > 0 && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bell: {
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 13,
    height: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
