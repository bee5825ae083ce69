import {
  getPushSettingsEndpoint,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  registerPushTokenEndpoint,
  setPushKindEndpoint,
} from '@car-wash/domain';
import { sendTestNotification } from '../notifications/support';
import { defineAccessCase } from './access-case';

async function arrangeNotification({ staff }, server) {
  const reference = { refType: 'profile', refId: staff.id };
  await sendTestNotification(server, [staff], reference);
  return { caller: staff, input: { ...reference, kind: 'chat', isEnabled: false, pushToken: 'ExponentPushToken[a]' } };
}

export const accessCases = [
  defineAccessCase(listNotificationsEndpoint, 'caller', arrangeNotification),
  defineAccessCase(listUnreadNotificationsEndpoint, 'caller', arrangeNotification),
  defineAccessCase(markNotificationReadEndpoint, 'caller', arrangeNotification),
  defineAccessCase(markAllNotificationsReadEndpoint, 'caller', arrangeNotification),
  defineAccessCase(getPushSettingsEndpoint, 'caller', arrangeNotification),
  defineAccessCase(setPushKindEndpoint, 'caller', arrangeNotification),
  defineAccessCase(registerPushTokenEndpoint, 'caller', arrangeNotification),
];
