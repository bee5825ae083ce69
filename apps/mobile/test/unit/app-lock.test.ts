import { beforeEach, expect, test, vi } from 'vitest';
import { createFakeClock } from '../../../server/test/support/fake-clock';
import { createAppLock } from '../../src/features/lock/app-lock';
import { createTestDevice } from '../support/test-device';

let clock, device, onTooManyAttempts, appLock;

function launchLock() {
  const launchedLock = createAppLock({ device, memberId: 'member', startsLocked: true, onTooManyAttempts });
  launchedLock.watchAppState();
  return launchedLock;
}

function leaveApp(appState, minutes) {
  device.settings.setState({ appState });
  clock.advanceMinutes(minutes);
  device.settings.setState({ appState: 'active' });
}

const isLocked = () => appLock.store.getState().isLocked;

beforeEach(() => {
  clock = createFakeClock();
  clock.setNow('2026-07-14T14:00:00Z');
  device = createTestDevice({ url: '', clock }, {});
  onTooManyAttempts = vi.fn();
  appLock = launchLock();
  appLock.setPin('135790', 'pin');
});

test('a cold start is locked', () => {
  appLock = launchLock();

  expect(isLocked()).toBe(true);
});

test('the correct PIN unlocks', () => {
  appLock = launchLock();

  appLock.submitPin('135790');

  expect(isLocked()).toBe(false);
});

test.each([
  ['4 minutes in the background', 'background', 4, false],
  ['5 minutes in the background', 'background', 5, true],
  ['the clock is set back in the background', 'background', -1, true],
  ['10 minutes behind a system prompt', 'inactive', 10, false],
])('the lock state after %s', (_name, appState, minutes, expectedIsLocked) => {
  leaveApp(appState, minutes);

  expect(isLocked()).toBe(expectedIsLocked);
});

test.each([
  ['restarts the timeout', 4, false],
  ['does not cancel a timeout that has elapsed', 5, true],
])('activity in the background %s', (_name, minutesBeforeActivity, expectedIsLocked) => {
  device.settings.setState({ appState: 'background' });
  clock.advanceMinutes(minutesBeforeActivity);

  appLock.recordActivity();
  leaveApp('background', 4);

  expect(isLocked()).toBe(expectedIsLocked);
});

test('the same PIN is stored with another salt and hash each time', () => {
  const firstHash = appLock.store.getState().settings.pinHash;

  appLock.setPin('135790', 'pin');

  expect(appLock.store.getState().settings.pinHash).not.toBe(firstHash);
  expect(device.secureStore.getItem('lock.member')).not.toContain('"135790"');
});

test('the fifth wrong PIN ends the session, also when a restart precedes it', () => {
  for (let index = 0; index < 4; index++) appLock.submitPin('000000');
  expect(onTooManyAttempts).not.toHaveBeenCalled();

  launchLock().submitPin('000000');

  expect(onTooManyAttempts).toHaveBeenCalledOnce();
});

test('the correct PIN resets the count of wrong ones', () => {
  for (let index = 0; index < 4; index++) appLock.submitPin('000000');

  appLock.submitPin('135790');
  appLock.submitPin('000000');

  expect(onTooManyAttempts).not.toHaveBeenCalled();
});
