import type { SharedFile, SystemClock } from '@car-wash/domain';
import type { DeviceServices, ObservableValue } from '../../src/device/services';
import type { KeyValueStore } from '../../src/device/storage';
import { createFakePermission, type DeviceSettings, type DeviceSettingsStore } from './device-settings';
import { createFakeCamera } from './fake-camera';
import type { FakeContext } from './fake-context';
import { fakeDateTimePicker } from './fake-date-time-picker';
import { createFakeFiles } from './fake-files';
import { createFakeNetwork, type Transport } from './fake-network';
import { createFakePush } from './fake-push';
import { createFakeScanner } from './fake-scanner';
import { createFakeVideo } from './fake-video';

export interface FakeDeviceOptions {
  apiUrl: string;
  settings: DeviceSettingsStore;
  transport: Transport;
  systemClock: SystemClock;
  openStore: (name: string) => KeyValueStore;
}

export interface FakeDevice extends DeviceServices {
  settings: DeviceSettingsStore;
  /** What the app handed to the operating system. */
  openedUrls: string[];
  sharedFiles: SharedFile[];
  reportedErrors: unknown[];
}

function observeSetting<Name extends keyof DeviceSettings>(
  settings: DeviceSettingsStore,
  name: Name,
): ObservableValue<DeviceSettings[Name]> {
  return {
    getValue: () => settings.getState()[name],
    subscribe: (listener) =>
      settings.subscribe((state, previousState) => state[name] !== previousState[name] && listener()),
  };
}

export function createFakeDevice({
  apiUrl,
  settings,
  transport,
  systemClock,
  openStore,
}: FakeDeviceOptions): FakeDevice {
  const network = createFakeNetwork(settings, transport);
  const context: FakeContext = { settings, openStore, fetch: (url, init = {}) => network.fetch(url, init) };
  const secrets = openStore('secrets');
  const openedUrls: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const reportedErrors: unknown[] = [];

  return {
    ...network,
    apiUrl,
    settings,
    openedUrls,
    sharedFiles,
    reportedErrors,
    systemClock,
    isOnline: observeSetting(settings, 'isOnline'),
    appState: observeSetting(settings, 'appState'),
    keyValueStore: openStore('data'),
    secureStore: { getItem: (key) => secrets.getString(key) ?? null, setItem: secrets.set },
    system: {
      getLanguage: () => settings.getState().language,
      getUptimeMilliseconds: () => performance.now(),
      generateUuid: () => crypto.randomUUID(),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      openSettings: async () => void openedUrls.push('app-settings:'),
      openUrl: async (url) => void openedUrls.push(url),
      copyText: async (copiedText) => settings.setState({ copiedText }),
      readCopiedText: async () => settings.getState().copiedText,
      shareFile: async (file) => void sharedFiles.push(file),
      playHaptic: () => {},
      reportError: (error) => void reportedErrors.push(error),
    },
    biometrics: {
      isAvailable: async () => settings.getState().biometrics !== 'unavailable',
      authenticate: async () => settings.getState().biometrics === 'succeeds',
    },
    location: {
      ...createFakePermission(settings, 'locationPermission'),
      async getCurrentPosition() {
        const { position } = settings.getState();
        return position === 'pending' ? new Promise(() => {}) : position;
      },
    },
    dateTimePicker: fakeDateTimePicker,
    camera: createFakeCamera(context),
    files: createFakeFiles(context),
    push: createFakePush(context),
    scanner: createFakeScanner(context),
    video: createFakeVideo(context),
  };
}
