import { listNotificationsEndpoint, MAX_UNREAD_REFERENCE_COUNT, type MemberNotification } from '@car-wash/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import { Button, createThemedStyles, EmptyState, QueryList, RADIUS, Row, Screen } from '../../ui';
import { useEndpointQuery, useRuntime } from '../session';
import { markAllNotificationsReadCommand } from './commands';
import { KIND_ICONS } from './kind-icons';
import { useUnreadNotificationCount } from './notification-bell';
import { notificationStrings } from './strings';
import { useOpenNotification } from './use-open-notification';

function NotificationRow({ notification }: { notification: MemberNotification }): ReactElement {
  const styles = useStyles();
  const t = useStrings(notificationStrings);
  const format = useFormat();
  const openNotification = useOpenNotification();
  const { kind, title, isRead, createdAt } = notification;
  return (
    <Row
      icon={KIND_ICONS[kind]}
      iconTone={isRead ? 'neutral' : 'primary'}
      title={title}
      titleColor={isRead ? 'textMuted' : 'text'}
      caption={`${t(kind)} · ${format.formatTime(createdAt)}`}
      trailing={isRead ? null : <View role="img" aria-label={t('unread')} style={styles.unreadDot} />}
      onPress={() => openNotification(notification)}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const t = useStrings(notificationStrings);
  const format = useFormat();
  const { system } = useDevice();
  const { outbox } = useRuntime();
  const query = useEndpointQuery(listNotificationsEndpoint, {});
  const count = useUnreadNotificationCount();
  const countText = t(count < MAX_UNREAD_REFERENCE_COUNT ? 'unreadCount' : 'manyUnread', { count });

  function markAllRead(): void {
    outbox.enqueue(markAllNotificationsReadCommand, {});
    system.playHaptic('success');
  }

  return (
    <Screen
      title={t('title')}
      subtitle={count > 0 ? countText : undefined}
      actions={[{ icon: Settings, label: t('settings'), onPress: () => router.push('/notifications/settings') }]}
      isScrollable={false}
      footer={
        count > 0 && <Button variant="secondary" icon={CheckCheck} label={t('markAllRead')} onPress={markAllRead} />
      }
    >
      <QueryList
        query={query}
        getItems={(page) => page.items}
        getSectionTitle={({ createdAt }) => format.formatDay(format.getDate(createdAt))}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
