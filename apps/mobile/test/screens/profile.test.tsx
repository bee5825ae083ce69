import { getMembershipEndpoint, updateProfileEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import {
  backend,
  changeDeviceSettings,
  enterPin,
  fillField,
  launchApp,
  launchAppAs,
  press,
  restartApp,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let staff, coworker;

beforeEach(async () => {
  ({ staff, coworker } = await backend.createWorkspaceFixture(server));
});

test('a language chosen offline applies at once and after a restart', async () => {
  const device = await launchAppAs(staff, '/profile', { isOnline: false });

  await press(/Language/);
  await press('Español', 'radio');
  await restartApp(device, '/profile');

  expect(await screen.findByText('Perfil')).toBeOnTheScreen();
});

test('a photo taken offline becomes the profile photo after reconnecting', async () => {
  const device = await launchAppAs(staff, '/profile', { isOnline: false });

  await press('Take photo');
  await screen.findByText('Sending');
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect((await staff.call(getMembershipEndpoint, {})).member.photo).toMatchObject({ url: expect.any(String) });
});

test('an incorrect current password is shown beside its field', async () => {
  await launchAppAs(staff, '/profile/password');

  await fillField('Current password', 'incorrect');
  await fillField('New password', 'another-password');
  await press('Change password');

  expect(await screen.findByText('That isn’t your current password')).toBeOnTheScreen();
});

test('a changed PIN unlocks the next launch', async () => {
  const device = await launchAppAs(staff, '/profile/pin');
  await enterPin();
  await enterPin('13579');
  await press('Continue');
  await enterPin('13579');

  screen.unmount();
  launchApp(device, '/profile/lock');
  await enterPin('13579');

  expect(await screen.findByText('5 digits')).toBeOnTheScreen();
});

test('the directory opens the dialer with a coworker’s number', async () => {
  await coworker.call(updateProfileEndpoint, { phone: '(512) 555-0114' });
  const device = await launchAppAs(staff, '/directory');

  await press('Call Luis Ortega');

  expect(device.openedUrls).toEqual(['tel:5125550114']);
});

test('More shows neither Manage nor Admin to staff', async () => {
  await launchAppAs(staff, '/more');

  await screen.findByRole('heading', { name: 'Work' });

  expect(screen.queryAllByRole('heading', { name: /^(Manage|Admin)$/ })).toEqual([]);
});
