import { systemClock } from '@car-wash/domain';
import type { DeviceServices } from '../services';
import { appState } from './app-state';
import { biometricsService } from './biometrics';
import { cameraService } from './camera';
import { dateTimePickerService } from './date-time-picker';
import { fileService } from './files';
import { locationService } from './location';
import { observeIsOnline } from './network';
import { createPushService } from './push';
import { scannerService } from './scanner';
import { createKeyValueStore, createSecureStore } from './storage';
import { createSystemService } from './system';
import { videoService } from './video';

export function createNativeServices(apiUrl: string): DeviceServices {
  const system = createSystemService();
  const secureStore = createSecureStore();
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    systemClock,
    isOnline: observeIsOnline(apiUrl),
    appState,
    keyValueStore: createKeyValueStore(secureStore),
    secureStore,
    system,
    biometrics: biometricsService,
    location: locationService,
    dateTimePicker: dateTimePickerService,
    camera: cameraService,
    files: fileService,
    push: createPushService(),
    scanner: scannerService,
    video: videoService,
  };
}
