import { systemClock, type SharedFile } from '@car-wash/domain';
import { createElement } from 'react';
import type { DateTimePickerService } from '../../apps/mobile/src/device/date-time-picker';
import type { KeyValueStore } from '../../apps/mobile/src/device/storage';
import { createFakeDevice, type FakeDevice } from '../../apps/mobile/test/fakes/create-fake-device';
import { storeSession } from '../../apps/mobile/test/fakes/stored-session';
import { browserVideoService } from './browser-video';
import { createPreviewSettings, getApiUrl } from './preview-settings';

/** A sign-in response that the control page or a browser test left for the next launch. */
export const PENDING_SESSION_KEY = 'preview.pendingSession';

function openLocalStorage(name: string): KeyValueStore {
  const prefix = `device.${name}.`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const browserDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: ({ mode, value, minimumDate, maximumDate, onChange }) =>
    createElement('input', {
      type: mode,
      'aria-label': 'Picker value',
      defaultValue: value,
      min: minimumDate,
      max: maximumDate,
      onChange: ({ target }) => target.value && onChange(target.value),
      style: { font: '24px system-ui', padding: 16, border: 0, borderRadius: 14 },
    }),
};

async function downloadFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: `data:${mimeType};base64,${base64}`, download: fileName }).click();
}

export function createPreviewDevice(): FakeDevice {
  const fakeDevice = createFakeDevice({
    apiUrl: getApiUrl(),
    settings: createPreviewSettings(),
    transport: { fetch: (url, init) => fetch(url, init), createWebSocket: (url) => new WebSocket(url) },
    systemClock: { getNow: () => localStorage.getItem('preview.now') ?? systemClock.getNow() },
    openStore: openLocalStorage,
  });
  const device = {
    ...fakeDevice,
    system: { ...fakeDevice.system, shareFile: downloadFile, reportError: console.error },
    dateTimePicker: browserDateTimePicker,
    video: browserVideoService,
  };

  const pendingSession = localStorage.getItem(PENDING_SESSION_KEY);
  localStorage.removeItem(PENDING_SESSION_KEY);
  if (pendingSession) storeSession(device, JSON.parse(pendingSession), 'biometric');
  // The browser tests drive the simulated phone through this property.
  Object.assign(window, { previewDevice: device });
  return device;
}
