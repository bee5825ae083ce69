import { PUSH_CHANNEL_ID } from '@car-wash/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../push';
import { convertPermission } from './permission';

const TRANSIENT_ERROR_CODES = ['ERR_NOTIFICATIONS_NETWORK_ERROR', 'ERR_NOTIFICATIONS_SERVER_ERROR'];

/** Android shows no push for a channel that does not exist, and no permission prompt before the first one does. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Car Wash Staff',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getToken(): Promise<string | null> {
  await createChannel();
  try {
    return (await Notifications.getExpoPushTokenAsync()).data;
  } catch (error) {
    if (TRANSIENT_ERROR_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

export function createPushService(): PushService {
  // Without a handler, a push that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getToken,
    subscribeToTaps(listener) {
      function deliverResponse(response: Notifications.NotificationResponse): void {
        // The module keeps the last response until it is cleared, and the next subscription would deliver it again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) deliverResponse(earlierResponse);
      return () => subscription.remove();
    },
    dismissAll() {
      Notifications.clearLastNotificationResponse();
      return Notifications.dismissAllNotificationsAsync();
    },
  };
}
