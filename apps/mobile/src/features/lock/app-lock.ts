import { getMillisecondsBetween } from '@car-wash/domain';
import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices, Unsubscribe } from '../../device/services';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

const LOCK_TIMEOUT_MS = 5 * 60_000;
/** Allows for network time corrections between the wall clock and the uptime clock. */
const CLOCK_DRIFT_TOLERANCE_MS = 5000;
// The keychain and the attempt limit protect a PIN. No iteration count could protect six digits.
const PIN_HASH_ITERATIONS = 500;
const SALT_BYTE_COUNT = 16;

export type LockMethod = 'biometric' | 'pin';

/** The stored format, in the secure store. */
export interface LockSettings {
  lockMethod: LockMethod;
  pinLength: number;
  salt: string;
  pinHash: string;
  failedAttemptCount: number;
}

export interface AppLock {
  /** `settings` is null until the member has chosen a PIN on this phone. */
  store: StoreApi<{ settings: LockSettings | null; isLocked: boolean }>;
  setPin(pin: string, lockMethod: LockMethod): void;
  setLockMethod(lockMethod: LockMethod): void;
  /** Unlocks and returns true for the correct PIN. The last allowed wrong PIN calls `onTooManyAttempts`. */
  submitPin(pin: string): boolean;
  unlock(): void;
  /** Deletes the PIN, so that the next sign-in sets a new one. */
  deletePin(): void;
  /** Restarts the timeout while the member uses a part of the app that the system reports as the background. */
  recordActivity(): void;
  watchAppState(): Unsubscribe;
}

interface AppLockOptions {
  device: DeviceServices;
  memberId: string;
  startsLocked: boolean;
  onTooManyAttempts: () => void;
}

interface ClockReading {
  instant: string;
  uptimeMs: number;
}

function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: PIN_HASH_ITERATIONS }));
}

export function createAppLock({ device, memberId, startsLocked, onTooManyAttempts }: AppLockOptions): AppLock {
  const { secureStore, system, systemClock, appState } = device;
  const storageKey = `lock.${memberId}`;
  const storedSettings = JSON.parse(secureStore.getItem(storageKey) ?? 'null') as LockSettings | null;
  const store = createStore(() => ({ settings: storedSettings, isLocked: startsLocked && storedSettings !== null }));
  const readClocks = (): ClockReading => ({ instant: systemClock.getNow(), uptimeMs: system.getUptimeMilliseconds() });
  let backgroundStart: ClockReading | null = null;

  function saveSettings(settings: LockSettings | null): void {
    secureStore.setItem(storageKey, JSON.stringify(settings));
    store.setState({ settings });
  }

  function updateSettings(changes: Partial<LockSettings>): void {
    const { settings } = store.getState();
    if (settings) saveSettings({ ...settings, ...changes });
  }

  function unlock(): void {
    updateSettings({ failedAttemptCount: 0 });
    store.setState({ isLocked: false });
  }

  function submitPin(pin: string): boolean {
    const { settings } = store.getState();
    if (!settings) return false;
    if (hashPin(pin, settings.salt) === settings.pinHash) {
      unlock();
      return true;
    }
    const failedAttemptCount = settings.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_PIN_ATTEMPTS) {
      updateSettings({ failedAttemptCount });
    } else {
      // The session ends first: a session without a PIN would let anyone choose one.
      onTooManyAttempts();
      saveSettings(null);
    }
    return false;
  }

  function lockIfTimedOut({ instant, uptimeMs }: ClockReading): void {
    const elapsedWallClockMs = getMillisecondsBetween(instant, systemClock.getNow());
    const elapsedUptimeMs = system.getUptimeMilliseconds() - uptimeMs;
    const wasClockSetBack = elapsedWallClockMs < elapsedUptimeMs - CLOCK_DRIFT_TOLERANCE_MS;
    if (elapsedWallClockMs >= LOCK_TIMEOUT_MS || wasClockSetBack)
      store.setState({ isLocked: store.getState().settings !== null });
  }

  function recordActivity(): void {
    if (!backgroundStart) return;
    lockIfTimedOut(backgroundStart);
    backgroundStart = readClocks();
  }

  function watchAppState(): Unsubscribe {
    // `inactive` is ignored, because the Face ID prompt causes it.
    return appState.subscribe(() => {
      const state = appState.getValue();
      if (state === 'background') backgroundStart ??= readClocks();
      if (state !== 'active' || !backgroundStart) return;
      lockIfTimedOut(backgroundStart);
      backgroundStart = null;
    });
  }

  return {
    store,
    setPin(pin, lockMethod) {
      const salt = bytesToHex(system.getRandomBytes(SALT_BYTE_COUNT));
      saveSettings({ lockMethod, pinLength: pin.length, salt, pinHash: hashPin(pin, salt), failedAttemptCount: 0 });
    },
    setLockMethod: (lockMethod) => updateSettings({ lockMethod }),
    submitPin,
    unlock,
    deletePin: () => saveSettings(null),
    recordActivity,
    watchAppState,
  };
}
