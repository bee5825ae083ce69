import { z } from 'zod';
import { createPageSchema, defineAction, defineCommand, defineQuery, pageInputShape } from '../api';
import { createRequiredTextSchema, createTextSchema, emptyInputSchema, idSchema } from '../input';
import { notificationKindSchema } from './kinds';

/** The Android channel that the app creates and that every push names. */
export const PUSH_CHANNEL_ID = 'default';
export const MAX_UNREAD_REFERENCE_COUNT = 100;

/** Identifies the item that a notification opens. */
export const notificationReferenceSchema = z.object({
  refType: createRequiredTextSchema(100),
  refId: createTextSchema(200),
});
export type NotificationReference = z.infer<typeof notificationReferenceSchema>;

export const memberNotificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  refType: z.string(),
  refId: z.string(),
  title: z.string(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type MemberNotification = z.infer<typeof memberNotificationSchema>;

export const listNotificationsEndpoint = defineQuery({
  name: 'listNotifications',
  summary: 'Lists the caller’s notifications, newest first.',
  path: '/v1/notifications',
  access: 'staff',
  input: z.object(pageInputShape),
  response: createPageSchema(memberNotificationSchema),
});

export const listUnreadNotificationsEndpoint = defineQuery({
  name: 'listUnreadNotifications',
  summary: `Lists the references of the caller’s newest ${MAX_UNREAD_REFERENCE_COUNT} unread notifications.`,
  path: '/v1/notifications/unread',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ references: z.array(z.object({ refType: z.string(), refId: z.string() })) }),
});

export const markNotificationReadEndpoint = defineCommand({
  name: 'markNotificationRead',
  summary: 'Marks the notifications about one item as read, except those created after the action.',
  method: 'POST',
  path: '/v1/notifications/read',
  access: 'staff',
  input: notificationReferenceSchema,
});

export const markAllNotificationsReadEndpoint = defineCommand({
  name: 'markAllNotificationsRead',
  summary: 'Marks every notification as read, except those created after the action.',
  method: 'POST',
  path: '/v1/notifications/read-all',
  access: 'staff',
  input: emptyInputSchema,
});

export const getPushSettingsEndpoint = defineQuery({
  name: 'getPushSettings',
  summary: 'Returns the kinds for which the caller has switched push off.',
  path: '/v1/push-settings',
  access: 'staff',
  input: emptyInputSchema,
  response: z.object({ mutedKinds: z.array(notificationKindSchema) }),
});

export const setPushKindEndpoint = defineCommand({
  name: 'setPushKind',
  summary: 'Switches push on or off for one kind. The notification list is not affected.',
  method: 'PUT',
  path: '/v1/push-settings/:kind',
  access: 'staff',
  input: z.object({ kind: notificationKindSchema, isEnabled: z.boolean() }),
});

export const registerPushTokenEndpoint = defineAction({
  name: 'registerPushToken',
  summary: 'Binds an Expo push token to the current session, and removes it from any other session.',
  path: '/v1/push-tokens',
  access: 'staff',
  input: z.object({ pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/) }),
  response: z.void(),
});
