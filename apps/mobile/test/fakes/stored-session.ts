import type { SignedIn } from '@car-wash/domain';
import type { DeviceServices } from '../../src/device/services';
import { createAppLock } from '../../src/features/lock/app-lock';
import { createSessionManager } from '../../src/sync/session-manager';

export const TEST_PIN = '2468';

/** Leaves `device` as after a sign-in and the lock setup with `TEST_PIN`, so that the next launch restores the session. */
export function storeSession(device: DeviceServices, signedIn: SignedIn, lockMethod: 'pin' | 'biometric'): void {
  const offlineDevice = { ...device, fetch: () => Promise.reject(new TypeError('Network request failed')) };
  const sessionManager = createSessionManager(offlineDevice, []);
  sessionManager.startSession(signedIn);
  sessionManager.stop();
  const memberId = signedIn.membership.member.id;
  createAppLock({ device, memberId, startsLocked: false, onTooManyAttempts: () => {} }).setPin(TEST_PIN, lockMethod);
}
