import { expect, onTestFinished, test, vi } from 'vitest';
import {
  LOCATION_TIMEOUT_MS,
  PERMISSION_PROMPT_TIMEOUT_MS,
  readLocation,
} from '../../src/features/time-clock/read-location';
import { DEFAULT_DEVICE_SETTINGS } from '../fakes/device-settings';
import { createTestDevice } from '../support/test-device';

const createLocation = (settings) => createTestDevice({}, {}, settings).location;

async function readAfter(delayMs, ...readArguments) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const position = readLocation(...readArguments);
  await vi.advanceTimersByTimeAsync(delayMs);
  return position;
}

test('requests the permission once the explanation is accepted', async () => {
  expect(await readLocation(createLocation({ locationPermission: 'askable' }), async () => true)).toEqual(
    DEFAULT_DEVICE_SETTINGS.position,
  );
});

test('does not request the permission when the explanation is declined', async () => {
  const location = createLocation({ locationPermission: 'askable' });

  expect([await readLocation(location, async () => false), await location.getPermission()]).toEqual([null, 'askable']);
});

test('returns null for a refused permission', async () => {
  expect(await readLocation(createLocation({ locationPermission: 'blocked' }))).toBeNull();
});

test('returns null when the location module rejects', async () => {
  expect(
    await readLocation({ ...createLocation(), getCurrentPosition: () => Promise.reject(new Error('Unavailable')) }),
  ).toBeNull();
});

test('returns null when no fix arrives in 10 seconds', async () => {
  expect(await readAfter(LOCATION_TIMEOUT_MS, createLocation({ position: 'pending' }))).toBeNull();
});

test('returns null when the explanation stays unanswered', async () => {
  expect(
    await readAfter(
      PERMISSION_PROMPT_TIMEOUT_MS,
      createLocation({ locationPermission: 'askable' }),
      () => new Promise(() => {}),
    ),
  ).toBeNull();
});
