import type { Language, SharedFile, SystemClock } from '@car-wash/domain';
import type { CameraService } from './camera';
import type { DateTimePickerService } from './date-time-picker';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { PushService } from './push';
import type { ScannerService } from './scanner';
import type { KeyValueStore, SecureStore } from './storage';
import type { VideoService } from './video';

export type Unsubscribe = () => void;

/** A value that the operating system changes. */
export interface ObservableValue<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

/** `inactive` is iOS's state in the app switcher and behind a system prompt such as Face ID. */
export type AppState = 'active' | 'inactive' | 'background';

export interface BiometricsService {
  isAvailable(): Promise<boolean>;
  /** Resolves to false for a failed, cancelled or locked-out attempt. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

export interface SystemService {
  getLanguage(): Language;
  /** A clock that the member cannot set. It can pause while the phone sleeps. */
  getUptimeMilliseconds(): number;
  generateUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  readCopiedText(): Promise<string>;
  shareFile(file: SharedFile): Promise<void>;
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
  /** Reports to the crash service. No member or content is attached. */
  reportError(error: unknown): void;
}

/** Everything outside the JavaScript runtime. An entry point passes one implementation to `Root`. */
export interface DeviceServices {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  systemClock: SystemClock;
  isOnline: ObservableValue<boolean>;
  appState: ObservableValue<AppState>;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  system: SystemService;
  biometrics: BiometricsService;
  location: LocationService;
  dateTimePicker: DateTimePickerService;
  camera: CameraService;
  files: FileService;
  push: PushService;
  scanner: ScannerService;
  video: VideoService;
}
