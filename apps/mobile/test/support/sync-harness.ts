import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createSessionManager } from '../../src/sync/session-manager';
import { createTestDevice } from './test-device';

/**
 * Creates a simulated phone for sync engine tests. `phone.interceptRequest(url, sendRequest)` replaces the network,
 * and `phone.launch()` starts the engine as a cold start does.
 */
export function createSyncPhone(server, features) {
  const phone = {
    interceptRequest: (_url, sendRequest) => sendRequest(),
    device: createTestDevice(server, {
      fetch: (url, init) => phone.interceptRequest(url, () => fetch(url, init), init),
      createWebSocket: (url) => new WebSocket(url),
    }),
    launch() {
      phone.sessionManager?.stop();
      phone.sessionManager = createSessionManager(phone.device, features);
    },
    getRuntime: () => phone.sessionManager.store.getState().runtime,
    getCommands: () => phone.getRuntime().outbox.store.getState().commands,
    setOnline: (isOnline) => phone.device.settings.setState({ isOnline }),
  };
  phone.launch();
  onTestFinished(() => phone.sessionManager.stop());
  return phone;
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 15_000, interval: 10 });
}
