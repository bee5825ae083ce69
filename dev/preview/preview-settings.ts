import { createStore } from 'zustand/vanilla';
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  type DeviceSettingsStore,
} from '../../apps/mobile/test/fakes/device-settings';

const SETTINGS_KEY = 'preview.settings';

/** The browser tests set `preview.apiUrl`, because each of their servers has its own port. */
export function getApiUrl(): string {
  return localStorage.getItem('preview.apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);
}

function readSettings(): DeviceSettings {
  return { ...DEFAULT_DEVICE_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}') };
}

/** Creates settings that survive a reload, and that the control page and the phone frame share. */
export function createPreviewSettings(): DeviceSettingsStore {
  const settings = createStore(readSettings);
  settings.subscribe((state) => localStorage.setItem(SETTINGS_KEY, JSON.stringify(state)));
  window.addEventListener('storage', ({ key }) => key === SETTINGS_KEY && settings.setState(readSettings()));
  return settings;
}
