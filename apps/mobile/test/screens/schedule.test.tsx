import {
  approveTimeOffEndpoint,
  getAvailabilityEndpoint,
  getOwnScheduleEndpoint,
  listOwnTimeOffEndpoint,
  setAvailabilityEndpoint,
} from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import {
  createDraftShift,
  createOfferedSwap,
  createPublishedShift,
  createTimeOffRequest,
  getTeamSchedule,
  listOwnShifts,
} from '../../../server/test/schedule/schedule-factories';
import {
  backend,
  changeDeviceSettings,
  enterPin,
  launchAppAs,
  navigateTo,
  pickValue,
  press,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let fixture;

beforeEach(async () => {
  fixture = await backend.createWorkspaceFixture(server);
});

async function launchOffline(member, cachedEndpoint) {
  const device = await launchAppAs(member);
  await waitUntilCached(device, cachedEndpoint);
  changeDeviceSettings(device, { isOnline: false });
  return device;
}

async function reconnect(device) {
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);
}

describe('Home', () => {
  test('shows today’s shift on the clock card', async () => {
    await createPublishedShift(fixture, { date: '2026-07-14', startTime: '09:19', endTime: '18:00' });

    await launchAppAs(fixture.staff);

    expect(await screen.findByText('Starts in 19 min · Loader')).toBeOnTheScreen();
  });

  test('skips a shift on approved time off', async () => {
    const today = '2026-07-14';
    await createPublishedShift(fixture, { date: today });
    await createPublishedShift(fixture, { date: '2026-07-15' });
    const timeOff = await createTimeOffRequest(fixture.staff, { startDate: today, endDate: today });
    await fixture.manager.call(approveTimeOffEndpoint, timeOff);

    await launchAppAs(fixture.staff);

    expect(await screen.findByText('Tomorrow · Loader')).toBeOnTheScreen();
  });

  test('leads to a swap that waits for the member', async () => {
    await createOfferedSwap(fixture);
    await launchAppAs(fixture.coworker);

    await press('Answer');

    expect(await screen.findByText('Waiting for you')).toBeOnTheScreen();
  });
});

describe('the Schedule tab', () => {
  test('returns to the current week on a new day', async () => {
    const device = await launchAppAs(fixture.staff, '/schedule?date=2026-07-13');
    await screen.findByText('Jul 13 – 19');
    changeDeviceSettings(device, { appState: 'background' });

    server.clock.setNow(backend.getTestInstant('2026-07-20 08:00'));
    changeDeviceSettings(device, { appState: 'active' });
    await enterPin();

    expect(await screen.findByText('Jul 20 – 26')).toBeOnTheScreen();
  });

  test('points a manager with no shifts to the team schedule', async () => {
    await launchAppAs(fixture.manager, '/schedule');

    expect(await screen.findByText(/Open the team schedule/)).toBeOnTheScreen();
  });
});

test('the attendance list offers to message a late member', async () => {
  await createPublishedShift(fixture, { date: '2026-07-14' });

  await launchAppAs(fixture.manager, '/attendance');

  expect(await screen.findByRole('button', { name: 'Message Ana Ruiz' })).toBeOnTheScreen();
});

describe('the team grid', () => {
  test('warns about availability, and still saves the draft', async () => {
    await fixture.staff.call(setAvailabilityEndpoint, { windows: [] });
    await createDraftShift(fixture, { memberId: fixture.coworker.id });
    await launchAppAs(fixture.manager, '/team-schedule');

    await press('Ana Ruiz · Thu, Jul 16 · Unavailable · Add shift');
    await screen.findByText('This is outside Ana’s availability.');
    await press('Save anyway');
    await screen.findByText('Draft saved');

    expect((await getTeamSchedule(fixture)).shifts[0]).toMatchObject({
      memberId: fixture.staff.id,
      date: '2026-07-16',
    });
  });

  test('names the available hours in the warning', async () => {
    await fixture.staff.call(setAvailabilityEndpoint, {
      windows: [{ weekday: 4, startTime: '12:00', endTime: '20:00' }],
    });
    await launchAppAs(fixture.manager, '/team-schedule');

    await press('Ana Ruiz · Thu, Jul 16 · Add shift');

    expect(await screen.findByText('Ana can only work 12:00 – 8:00 PM that day.')).toBeOnTheScreen();
  });

  test('suggests a first shift, not a copy, at a site with no recent shifts', async () => {
    await launchAppAs(fixture.manager, '/team-schedule');

    expect(await screen.findByText(/to add their first shift/)).toBeOnTheScreen();
  });

  test('publishes the week’s drafts', async () => {
    await createDraftShift(fixture);
    await launchAppAs(fixture.manager, '/team-schedule');

    await press('Publish 1 shift');
    await screen.findByText('Publish Jul 13 – 19?');
    await press('Publish 1 shift');
    await screen.findByText('Schedule published');

    expect(await listOwnShifts(fixture.staff)).toHaveLength(1);
  });
});

describe('swaps', () => {
  test('a shift is offered to a coworker from its detail', async () => {
    const { shiftId } = await createPublishedShift(fixture);
    await launchAppAs(fixture.staff, `/shifts/${shiftId}`);

    await press('Swap this shift');
    await press(/Luis Ortega/, 'radio');
    await press('Send request');

    expect(await screen.findByText('Waiting for Luis')).toBeOnTheScreen();
  });

  test('taking an overlapping shift says why it is refused', async () => {
    await createOfferedSwap(fixture);
    await createPublishedShift(fixture, { memberId: fixture.coworker.id });
    await launchAppAs(fixture.coworker, '/schedule?tab=swaps');

    await press('Take shift');

    expect(await screen.findByText('This overlaps another shift. Nobody can work two at once.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a shift that was never opened shows who else is working', async () => {
    const { shiftId } = await createPublishedShift(fixture);
    await createPublishedShift(fixture, { memberId: fixture.coworker.id });
    await launchOffline(fixture.staff, getOwnScheduleEndpoint);

    navigateTo(`/shifts/${shiftId}`);

    expect(await screen.findByText('Luis Ortega')).toBeOnTheScreen();
  });

  test('a time-off request is marked as sending, and arrives after reconnecting', async () => {
    const device = await launchOffline(fixture.staff, listOwnTimeOffEndpoint);
    navigateTo('/schedule?tab=timeOff');

    await press('Request time off');
    await pickValue('First day', '2026-08-06');
    await press('Send request');
    await screen.findByText('Sending');
    await reconnect(device);

    expect((await fixture.staff.call(listOwnTimeOffEndpoint, {})).timeOffRequests).toMatchObject([
      { startDate: '2026-08-06', endDate: '2026-08-06', status: 'pending' },
    ]);
  });

  test('an overlapping time-off request is refused before it is queued', async () => {
    await createTimeOffRequest(fixture.staff, { startDate: '2026-07-15' });
    await launchOffline(fixture.staff, listOwnTimeOffEndpoint);
    navigateTo('/time-off/new');

    await press('Send request');

    expect(await screen.findByText('You already asked for time off on some of these days.')).toBeOnTheScreen();
  });

  test('availability that is copied to another day arrives after reconnecting', async () => {
    const device = await launchOffline(fixture.staff, getAvailabilityEndpoint);
    navigateTo('/availability/1');

    await press('Unavailable', 'radio');
    await press('Tue', 'checkbox');
    await press('Save');
    await reconnect(device);

    const { windows } = await fixture.staff.call(getAvailabilityEndpoint, {});
    expect(windows.map(({ weekday }) => weekday)).toEqual([0, 3, 4, 5, 6]);
  });
});
