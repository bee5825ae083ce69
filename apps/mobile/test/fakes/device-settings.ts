import type { Coordinates, Language } from '@car-wash/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { PermissionService, PermissionStatus } from '../../src/device/permission';
import type { AppState } from '../../src/device/services';

/** The state of the simulated phone. Tests and the preview's controls change it. */
export interface DeviceSettings {
  isOnline: boolean;
  appState: AppState;
  language: Language;
  /** Null stands for location services that are off. `pending` never answers. */
  position: Coordinates | null | 'pending';
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  pushPermission: PermissionStatus;
  /** How the member answers a system permission prompt. */
  promptAnswer: 'granted' | 'blocked';
  biometrics: 'unavailable' | 'succeeds' | 'fails';
  /** What text recognition and the barcode scanner read. */
  scannedText: string;
  copiedText: string;
}

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOnline: true,
  appState: 'active',
  language: 'en',
  // 35 m north of the Riverside site of the fixtures and the demo data.
  position: { lat: 30.240815, lng: -97.7277 },
  locationPermission: 'granted',
  cameraPermission: 'granted',
  pushPermission: 'granted',
  promptAnswer: 'granted',
  biometrics: 'unavailable',
  scannedText: 'MFD BY HONDA 10/02\nVIN: 1HGCM82633A004352\nPASSENGER CAR',
  copiedText: '',
};

export function createFakePermission(
  settings: DeviceSettingsStore,
  settingName: 'locationPermission' | 'cameraPermission' | 'pushPermission',
): PermissionService {
  return {
    getPermission: async () => settings.getState()[settingName],
    async requestPermission() {
      const { promptAnswer, [settingName]: status } = settings.getState();
      if (status === 'askable') settings.setState({ [settingName]: promptAnswer });
      return settings.getState()[settingName];
    },
  };
}
