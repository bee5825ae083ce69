import type { PushMessage, PushSender } from '../../src/push/push-sender';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    async sendMessages(messages) {
      sentMessages.push(...messages);
    },
  };
}
