import { getPushSettingsEndpoint, listNotificationsEndpoint } from '@car-wash/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { Feature } from '../session';
import { markAllNotificationsReadCommand, markNotificationReadCommand, setPushKindCommand } from './commands';
import { PushEffects } from './push-effects';
import { PushPermissionSection } from './push-permission';
import { notificationStrings } from './strings';

export const notificationsFeature: Feature = {
  commands: [markNotificationReadCommand, markAllNotificationsReadCommand, setPushKindCommand],
  prefetch: ({ cache }) =>
    Promise.all([cache.fetchQuery(listNotificationsEndpoint, {}), cache.fetchQuery(getPushSettingsEndpoint, {})]),
  homeSections: [{ order: 5, Section: PushPermissionSection }],
  menuItems: [
    {
      group: 'account',
      order: 10,
      label: notificationStrings.getLocalizedText('settings'),
      icon: Bell,
      href: '/notifications/settings',
    },
  ],
  SessionEffects: PushEffects,
};
