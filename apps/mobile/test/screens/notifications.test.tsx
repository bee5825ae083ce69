import { getPushSettingsEndpoint, listUnreadNotificationsEndpoint, updateMemberEndpoint } from '@car-wash/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeSession } from '../fakes/stored-session';
import {
  backend,
  changeDeviceSettings,
  createDevice,
  enterPin,
  launchApp,
  launchAppAs,
  listOutboxKeys,
  press,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';
import { getSignedIn } from '../support/test-device';

const NOTIFICATION_TITLE = 'You can now take work orders as a technician';
const PROFILE_TEXT = 'The owner can change your name, role and sites.';
let staff, pushPayload;

beforeEach(async () => {
  const fixture = await backend.createWorkspaceFixture(server);
  staff = fixture.staff;
  pushPayload = { refType: 'profile', refId: staff.id, title: NOTIFICATION_TITLE };
  const access = { role: 'staff', siteIds: [fixture.site.id], isTechnician: true };
  const details = { memberId: staff.id, name: staff.name, phone: '', payrollId: '' };
  await fixture.owner.call(updateMemberEndpoint, { ...details, ...access });
});

const listUnreadReferences = async () => (await staff.call(listUnreadNotificationsEndpoint, {})).references;
const listPushTokens = () =>
  server.database.selectFrom('pushTokens').select('token').where('memberId', '=', staff.id).execute();

test('the bell leads through the list to the item', async () => {
  await launchAppAs(staff);

  await press('Notifications, 1 unread');
  await press(new RegExp(NOTIFICATION_TITLE));

  expect(await screen.findByText(PROFILE_TEXT)).toBeOnTheScreen();
});

test('"Mark all read" made offline reaches the server after reconnecting', async () => {
  const device = await launchAppAs(staff, '/notifications');
  await screen.findByText('1 unread');
  changeDeviceSettings(device, { isOnline: false });

  await press('Mark all read');
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect(await listUnreadReferences()).toEqual([]);
});

test('a push tap on a cold start opens its item after the unlock', async () => {
  const device = createDevice();
  storeSession(device, await getSignedIn(staff), 'pin');
  device.push.tapPush(pushPayload);

  launchApp(device);
  await enterPin();

  expect(await screen.findByText(PROFILE_TEXT)).toBeOnTheScreen();
});

test('a push tap on a locked app marks the notification read only after the unlock', async () => {
  const device = await launchAppAs(staff, '/more');
  changeDeviceSettings(device, { appState: 'background' });
  server.clock.advanceMinutes(6);
  changeDeviceSettings(device, { appState: 'active' });

  act(() => device.push.tapPush(pushPayload));
  expect(listOutboxKeys(device)).toEqual([]);
  await enterPin();

  await waitFor(async () => expect(await listUnreadReferences()).toEqual([]));
});

test('a push with an unknown refType opens the list', async () => {
  const device = await launchAppAs(staff, '/more');

  act(() => device.push.tapPush({ ...pushPayload, refType: 'later_feature' }));

  expect(await screen.findByText(NOTIFICATION_TITLE)).toBeOnTheScreen();
});

test('accepting the explanation on Home registers the push token', async () => {
  const device = await launchAppAs(staff, '/', { pushPermission: 'askable' });

  await press('Turn on');

  await waitFor(async () => expect(await listPushTokens()).toEqual([{ token: await device.push.getToken() }]));
});

describe('with a registered token', () => {
  let device;

  beforeEach(async () => {
    device = await launchAppAs(staff, '/more');
    await waitFor(async () => expect(await listPushTokens()).toHaveLength(1));
  });

  test('sign-out removes the token and the delivered pushes', async () => {
    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');

    await waitFor(async () => expect(await listPushTokens()).toEqual([]));
    expect(device.push.dismissalCount).toBe(1);
  });

  test('a tap on the text of a kind toggles its switch', async () => {
    await press('Notification settings');

    fireEvent.press(await screen.findByText('New messages'));
    await waitUntilOutboxIsEmpty(device);

    expect(await staff.call(getPushSettingsEndpoint, {})).toEqual({ mutedKinds: ['chat'] });
  });

  test('switching a kind off mutes it on the server', async () => {
    await press('Notification settings');

    fireEvent(await screen.findByLabelText('Chat'), 'valueChange', false);
    await waitUntilOutboxIsEmpty(device);

    expect(await staff.call(getPushSettingsEndpoint, {})).toEqual({ mutedKinds: ['chat'] });
  });
});
