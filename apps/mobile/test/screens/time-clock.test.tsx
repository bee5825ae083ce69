import { randomUUID } from 'node:crypto';
import { clockInEndpoint, getTimeClockEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import {
  backend,
  changeDeviceSettings,
  launchAppAs,
  listOutboxKeys,
  navigateTo,
  pickValue,
  press,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let staff, site;

beforeEach(async () => {
  ({ staff, site } = await backend.createWorkspaceFixture(server));
});

const listEntries = async () => (await staff.call(getTimeClockEndpoint, {})).entries;

test('the screen answers a clock-in before any location arrives', async () => {
  await launchAppAs(staff, '/time-clock', { position: 'pending' });

  await press('Clock in');

  expect(screen.getByText('On the clock')).toBeOnTheScreen();
  expect(screen.getByText('Locating')).toBeOnTheScreen();
});

test('a refused permission gives an entry labelled No location', async () => {
  await launchAppAs(staff, '/time-clock', { locationPermission: 'askable', promptAnswer: 'blocked' });

  await press('Clock in');
  await press('Allow location');

  expect(await screen.findByText('No location')).toBeOnTheScreen();
});

test('Home says that a week has no hours', async () => {
  await launchAppAs(staff);

  expect(await screen.findByText('No hours this week')).toBeOnTheScreen();
});

test('Home reports no total when the hours have never loaded', async () => {
  await launchAppAs(staff, '/', { isOnline: false });

  expect(await screen.findByText('Hours not loaded yet')).toBeOnTheScreen();
});

test('the timesheet shows the error, not zero hours, when it has never loaded', async () => {
  await launchAppAs(staff, '/time-clock/timesheet', { isOnline: false });

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

test('a double tap does not clock out again', async () => {
  const device = await launchAppAs(staff);

  await press('Clock in');
  await press('Clock out');
  await waitUntilOutboxIsEmpty(device);

  expect(await listEntries()).toMatchObject([{ status: 'open' }]);
});

function clockInYesterday() {
  const punch = { entryId: randomUUID(), siteId: site.id, location: site };
  return staff.call(clockInEndpoint, punch, { occurredAt: backend.getTestInstant('2026-07-13 09:00') });
}

test('the picker of a forgotten clock-out starts 8 hours after the clock-in', async () => {
  await clockInYesterday();
  await launchAppAs(staff, '/time-clock/left-at');

  await press('Time: Choose');
  await press('Done');

  expect(screen.getByRole('button', { name: 'Time: 5:00 PM' })).toBeOnTheScreen();
});

test('a member who forgot to clock out enters the time, then clocks in', async () => {
  await clockInYesterday();
  const device = await launchAppAs(staff);

  await press('Enter the time I left');
  await pickValue('Time', '17:00');
  await press('Save clock-out');
  await press('Clock in');
  await waitUntilOutboxIsEmpty(device);

  expect(await listEntries()).toMatchObject([
    { clockOut: backend.getTestInstant('2026-07-13 17:00'), flags: ['forgotten_clock_out'] },
    { status: 'open' },
  ]);
});

test('a sign-out with a pending punch names the count', async () => {
  await launchAppAs(staff, '/', { isOnline: false });
  await press('Clock in');

  navigateTo('/more');
  await press('Sign out');

  expect(await screen.findByText(/^1 change hasn’t been sent/)).toBeOnTheScreen();
});

async function openRefusedClockIn() {
  const device = await launchAppAs(staff, '/', { isOnline: false });
  await press('Clock in');
  const { fetch } = device;
  device.fetch = async (url, init) =>
    url.includes('clock-in') ? { ok: false, status: 403, text: async () => '{"code":"forbidden"}' } : fetch(url, init);
  changeDeviceSettings(device, { isOnline: true });

  await press('1 change wasn’t saved · Review');
  return device;
}

test('a refused write is listed with its reason until it is deleted', async () => {
  const device = await openRefusedClockIn();

  expect(await screen.findByText('Your role doesn’t allow this.')).toBeOnTheScreen();
  await press('Delete');
  await press('Delete');

  expect(listOutboxKeys(device)).toEqual([]);
});

test('deleting a refused punch warns that it is hours worked', async () => {
  await openRefusedClockIn();

  await press('Delete');

  expect(screen.getByText(/only record of these hours worked/)).toBeOnTheScreen();
});
