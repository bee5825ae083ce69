import type { KeyValueStore } from '../../src/device/storage';
import type { DeviceSettingsStore } from './device-settings';

/** What each fake service is built from. */
export interface FakeContext {
  settings: DeviceSettingsStore;
  /** Returns a named store that survives a restart of the app. */
  openStore(name: string): KeyValueStore;
  /** Rejects while the simulated phone is offline. */
  fetch(url: string, init?: RequestInit): Promise<Response>;
}

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
