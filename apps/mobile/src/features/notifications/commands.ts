import {
  applyPushKindSetting,
  getPushSettingsEndpoint,
  isSameNotificationReference,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  setPushKindEndpoint,
} from '@car-wash/domain';
import { defineOutboxCommand } from '../../sync/command';
import { notificationStrings } from './strings';

const getPartitionKey = (): string => 'notifications';

export const markNotificationReadCommand = defineOutboxCommand(markNotificationReadEndpoint, {
  getPartitionKey,
  describe: (_command, language) => ({ title: notificationStrings.translate(language, 'markRead') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listNotificationsEndpoint, (page, { input }) => ({
      ...page,
      items: page.items.map((item) => (isSameNotificationReference(item, input) ? { ...item, isRead: true } : item)),
    })),
    defineUpdate(listUnreadNotificationsEndpoint, ({ references }, { input }) => ({
      references: references.filter((reference) => !isSameNotificationReference(reference, input)),
    })),
  ],
});

export const markAllNotificationsReadCommand = defineOutboxCommand(markAllNotificationsReadEndpoint, {
  getPartitionKey,
  describe: (_command, language) => ({ title: notificationStrings.translate(language, 'markAllRead') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listNotificationsEndpoint, (page) => ({
      ...page,
      items: page.items.map((item) => ({ ...item, isRead: true })),
    })),
    defineUpdate(listUnreadNotificationsEndpoint, () => ({ references: [] })),
  ],
});

export const setPushKindCommand = defineOutboxCommand(setPushKindEndpoint, {
  getPartitionKey,
  describe: ({ input }, language) => ({
    title: notificationStrings.translate(language, 'settings'),
    content: notificationStrings.translate(language, input.kind),
  }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getPushSettingsEndpoint, ({ mutedKinds }, { input }) => ({
      mutedKinds: applyPushKindSetting(mutedKinds, input),
    })),
  ],
});
