import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../../src/push/push-sender';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

/** Creates a sender that keeps every message and reports it as delivered. */
export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    async sendMessages(messages) {
      sentMessages.push(...messages);
      return messages.map(() => ({ status: 'accepted', receiptId: randomUUID() }));
    },
    async getReceipts(receiptIds) {
      return Object.fromEntries(receiptIds.map((receiptId) => [receiptId, { status: 'delivered' }]));
    },
  };
}
