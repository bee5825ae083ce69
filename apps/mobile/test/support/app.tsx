import path from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppProviders } from '../../src/app-providers';
import { storeSession, TEST_PIN } from '../fakes/stored-session';
import { createTestDevice, getSignedIn } from './test-device';

export const backend = globalThis.backend;
export const server = backend.server;

const routeContext = getMockContext(path.join(__dirname, '../../src/app'));

export function createDevice(settings = {}) {
  return createTestDevice(server, backend.transport, settings);
}

export function changeDeviceSettings(device, settings) {
  act(() => device.settings.setState(settings));
}

/** Starts the app as a cold start at `url` does. */
export function launchApp(device, url = '/') {
  render(
    <AppProviders services={device}>
      <ExpoRoot context={routeContext} location={url} />
    </AppProviders>,
  );
}

/** Presses the last control with this accessible name, which is the one on top. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in the date or time field named `label`. */
export async function pickValue(label, value) {
  await press(new RegExp(`^${label}:`));
  await fillField('Picker value', value);
  await press('Done');
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) await press(digit);
}

export async function signIn(email, password = backend.TEST_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await press('Sign in');
}

export function navigateTo(href) {
  act(() => router.push(href));
}

/** Kills the app and starts it again on the same storage, then unlocks it. */
export async function restartApp(device, url = '/') {
  screen.unmount();
  launchApp(device, url);
  await enterPin();
}

/** Starts the app at `url`, unlocked, with `member` signed in. Returns the simulated phone. */
export async function launchAppAs(member, url = '/', settings = {}) {
  const device = createDevice(settings);
  storeSession(device, await getSignedIn(member), 'pin');
  launchApp(device, url);
  await enterPin();
  return device;
}

export function listOutboxKeys(device) {
  return device.keyValueStore.getAllKeys().filter((key) => key.startsWith('outbox:'));
}

export function waitUntilOutboxIsEmpty(device) {
  return waitFor(() => expect(listOutboxKeys(device)).toEqual([]));
}

/** Waits until the named query is cached, so that a test can go offline with it. */
export function waitUntilCached(device, endpoint) {
  const isCached = () =>
    device.keyValueStore.getAllKeys().some((key) => key.startsWith('cache:') && key.includes(`"${endpoint.name}"`));
  return waitFor(() => expect(isCached()).toBe(true));
}
