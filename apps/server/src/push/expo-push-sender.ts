import { Expo } from 'expo-server-sdk';
import type { PushSender } from './push-sender';

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendMessages(messages) {
      const expoMessages = messages.map(({ pushToken, payload }) => ({
        to: pushToken,
        body: payload.title,
        data: { ...payload },
      }));
      for (const chunk of expo.chunkPushNotifications(expoMessages)) await expo.sendPushNotificationsAsync(chunk);
    },
  };
}
