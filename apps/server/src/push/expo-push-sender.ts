import { PUSH_CHANNEL_ID } from '@car-wash/domain';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { PushFailure, PushMessage, PushSender } from './push-sender';

const FAILURE_REASONS: Record<string, PushFailure['reason']> = {
  DeviceNotRegistered: 'token_invalid',
  MessageRateExceeded: 'rate_limited',
};

function createExpoMessage({ pushToken, payload }: PushMessage): ExpoPushMessage {
  return {
    to: pushToken,
    body: payload.title,
    data: { ...payload },
    sound: 'default',
    // Android delays a push of default priority while the phone sleeps.
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
  };
}

// The error's `message` is omitted because it quotes the push token.
function createFailure(error: ExpoPushErrorReceipt): PushFailure {
  const errorCode = error.details?.error ?? 'Unknown';
  return { status: 'failed', reason: FAILURE_REASONS[errorCode] ?? 'refused', errorCode };
}

/** The SDK retries a 429 twice. Any other failed request rejects, and the job queue retries it. */
export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendMessages(messages) {
      const tickets = await expo.sendPushNotificationsAsync(messages.map(createExpoMessage));
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : createFailure(ticket),
      );
    },

    async getReceipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      return Object.fromEntries(
        Object.entries(receipts).map(([receiptId, receipt]) => [
          receiptId,
          receipt.status === 'ok' ? { status: 'delivered' } : createFailure(receipt),
        ]),
      );
    },
  };
}
