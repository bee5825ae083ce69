import type { DeviceServices } from '../../src/device/services';
import type { DeviceSettingsStore } from './device-settings';

export type Transport = Pick<DeviceServices, 'fetch' | 'createWebSocket'>;

/** Wraps a real transport so that it fails while `settings.isOnline` is false. */
export function createFakeNetwork(settings: DeviceSettingsStore, transport: Transport): Transport {
  return {
    async fetch(url, init) {
      if (!settings.getState().isOnline) throw new TypeError('Network request failed');
      return transport.fetch(url, init);
    },
    createWebSocket(url) {
      const socket = transport.createWebSocket(url);
      const closeWhenOffline = (): void => {
        if (!settings.getState().isOnline) socket.close();
      };
      socket.addEventListener('close', settings.subscribe(closeWhenOffline));
      // The `ws` package throws an error event that has no listener.
      socket.addEventListener('error', () => {});
      setTimeout(closeWhenOffline);
      return socket;
    },
  };
}
