import {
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
