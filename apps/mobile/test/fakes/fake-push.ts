import type { PushService } from '../../src/device/push';
import { createFakePermission } from './device-settings';
import type { FakeContext } from './fake-context';

export interface FakePush extends PushService {
  /** Simulates a tap on a push. With no subscriber, the tap is kept for the next one, across a restart too. */
  tapPush(payload: unknown): void;
  dismissalCount: number;
}

export function createFakePush({ settings, openStore }: FakeContext): FakePush {
  const store = openStore('push');
  let tapListener: ((payload: unknown) => void) | undefined;

  function deliverTap(): void {
    const payloadText = store.getString('tap');
    if (!tapListener || payloadText === undefined) return;
    store.remove('tap');
    tapListener(JSON.parse(payloadText));
  }

  const fakePush: FakePush = {
    ...createFakePermission(settings, 'pushPermission'),
    dismissalCount: 0,
    async getToken() {
      const token = store.getString('token') ?? `ExponentPushToken[${crypto.randomUUID()}]`;
      store.set('token', token);
      return settings.getState().isOnline ? token : null;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      deliverTap();
      return () => (tapListener = undefined);
    },
    dismissAll: async () => void fakePush.dismissalCount++,
    tapPush(payload) {
      store.set('tap', JSON.stringify(payload));
      deliverTap();
    },
  };
  return fakePush;
}
