import { randomUUID } from 'node:crypto';
import {
  approveTimeEntryEndpoint,
  clockInEndpoint,
  clockOutEndpoint,
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  getPaySettingsEndpoint,
  updateTimeEntryEndpoint,
} from '@car-wash/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  navigateTo,
  pickValue,
  press,
  server,
  waitUntilCached,
} from '../support/app';

let workspace, owner, manager, staff, site;

beforeEach(async () => {
  ({ workspace, owner, manager, staff, site } = await backend.createWorkspaceFixture(server));
});

async function punchShift(clockIn, clockOut) {
  const punch = { entryId: randomUUID(), siteId: site.id, location: site };
  await staff.call(clockInEndpoint, punch, { occurredAt: clockIn });
  await staff.call(clockOutEndpoint, punch, { occurredAt: clockOut });
}

const punchDay = (date, startTime, endTime) =>
  punchShift(backend.getTestInstant(`${date} ${startTime}`), backend.getTestInstant(`${date} ${endTime}`));
const getEntryRow = (day) => screen.getByRole('button', { name: day });
const getTimesheet = (date) => manager.call(getMemberTimesheetEndpoint, { memberId: staff.id, date });

async function shortenEntry(date) {
  const [entry] = (await getTimesheet(date)).entries;
  const clockOut = backend.getTestInstant(`${date} 16:00`);
  await owner.call(updateTimeEntryEndpoint, { ...entry, entryId: entry.id, clockOut, note: 'Left early' });
}

async function workOfflineOn(date) {
  const device = await launchAppAs(staff);
  await waitUntilCached(device, getOwnTimesheetEndpoint);
  changeDeviceSettings(device, { isOnline: false });
  for (const [time, buttonName] of [
    ['10:00', 'Clock in'],
    ['12:00', 'Start break'],
    ['12:15', 'End break'],
    ['14:00', 'Clock out'],
  ]) {
    server.clock.setNow(backend.getTestInstant(`${date} ${time}`));
    await press(buttonName);
  }
  navigateTo('/time-clock/timesheet');
}

test('queued punches show on the member’s timesheet with their paid break', async () => {
  await workOfflineOn('2026-07-14');

  await waitFor(() => expect(getEntryRow('Tue, Jul 14')).toHaveTextContent(/Sending.*3 h 45 m/));
  expect(screen.getByText('4 h 0 m')).toBeOnTheScreen();
});

test('queued punches show after the cached pay period has ended', async () => {
  await workOfflineOn('2026-07-20');

  await waitFor(() => expect(getEntryRow('Mon, Jul 20')).toHaveTextContent(/3 h 45 m/));
});

test('the member reads the old values and the note of an edit', async () => {
  await punchDay('2026-07-06', '09:00', '17:00');
  await shortenEntry('2026-07-06');
  await launchAppAs(staff, '/time-clock/timesheet?date=2026-07-06');

  await press(/Edited by Olivia/);

  expect(await screen.findByText('“Left early”')).toBeOnTheScreen();
  expect(screen.getByText('Jul 6 · 9:00 AM – 5:00 PM')).toBeOnTheScreen();
});

test('editing only the clock-out keeps a clock-in in the repeated hour', async () => {
  server.clock.setNow('2026-11-02T15:00:00.000Z');
  await punchShift('2026-11-01T07:05:00.000Z', '2026-11-01T13:00:00.000Z');
  await launchAppAs(manager, `/timesheets/${staff.id}`);
  await press(/Sun, Nov 1/);
  await press('Edit');

  await pickValue('Clock out', '06:00');
  await fillField('Reason', 'Left at six');
  await press('Save entry');

  await screen.findByText('Entry saved');
  expect((await getTimesheet('2026-11-01')).entries).toMatchObject([
    { clockIn: '2026-11-01T07:05:00.000Z', pay: { paidMs: 295 * 60_000 } },
  ]);
});

test('saving over another manager’s edit is refused', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);
  await press(/Mon, Jul 13/);
  await press('Edit');
  await fillField('Reason', 'Checked');
  await shortenEntry('2026-07-13');

  await press('Save entry');

  expect(await screen.findByText(/Someone changed this entry/)).toBeOnTheScreen();
});

test('the timesheet stays on its period after the last approval in it', async () => {
  await punchDay('2026-07-06', '09:00', '17:00');
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);

  await press('Approve 1 unflagged entry');

  await waitFor(() => expect(getEntryRow('Mon, Jul 6')).toHaveTextContent(/Approved/));
});

test('a manager adds the punches of a deactivated member as an entry', async () => {
  await backend.deactivateTestMember(server, staff);
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);

  await press('Add as an entry');
  await fillField('Reason', 'Last shift');
  await press('Save entry');

  await waitFor(() => expect(getEntryRow('Mon, Jul 13')).toHaveTextContent(/Added by Dana.*8 h 0 m/));
  expect(screen.queryByText('Punches not counted yet')).toBeNull();
});

test('an entry moved to another period opens that period', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);
  await press(/Mon, Jul 13/);
  await press('Edit');

  await pickValue('Start date', '2026-07-10');
  await fillField('Reason', 'Wrong day');
  await press('Save entry');

  await waitFor(() => expect(getEntryRow('Fri, Jul 10')).toHaveTextContent(/8 h 0 m/));
});

test('a voided entry stays on screen with its note', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);
  await press(/Mon, Jul 13/);

  await press('Void entry');
  await fillField('Reason', 'Day off');
  await press('Void entry');

  expect(await screen.findByText('“Day off”')).toBeOnTheScreen();
});

test('the export names the unapproved entries before it shares the summary', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  const device = await launchAppAs(manager, '/timesheets/export');
  await screen.findByText(/1 entry isn’t approved/);

  await press('Share CSV');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(Buffer.from(device.sharedFiles[0].base64, 'base64').toString()).toContain('Ana Ruiz,,8.00,0.00,0.00');
});

test('the period list of 60 members mounts only the rows near the viewport', async () => {
  await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      backend.createTestMember(server, workspace.id, { name: `Washer ${index}`, sites: [site] }),
    ),
  );
  await launchAppAs(manager, '/timesheets');

  expect((await screen.findAllByText(/^Washer /)).length).toBeLessThan(30);
});

test('the owner saves two-week periods with their first date', async () => {
  await launchAppAs(owner, '/admin/payroll');

  await press('2 weeks', 'radio');
  await press('Mon, Jul 6', 'radio');
  await press('Save');

  await screen.findByText('Pay settings saved');
  expect(await owner.call(getPaySettingsEndpoint, {})).toMatchObject({
    payPeriodWeekCount: 2,
    payPeriodFirstDate: '2026-07-06',
  });
});

test('a manager reopens an approved entry and merges punches into it', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  const [{ id, version }] = (await getTimesheet('2026-07-13')).entries;
  await manager.call(approveTimeEntryEndpoint, { entryId: id, version });
  await punchDay('2026-07-13', '16:00', '18:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);

  await press('Reopen the entry and merge');
  await fillField('Reason', 'Stayed late');
  await press('Save entry');

  expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
});

test('closing the note sheet asks first, and Keep editing keeps the note', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, `/timesheets/${staff.id}`);
  await press(/Mon, Jul 13/);
  await press('Void entry');
  await fillField('Reason', 'Day off');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Day off')).toBeOnTheScreen();
});

test('the export becomes the main action once the period is approved', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, '/timesheets');

  await press('Approve 1 unflagged entry');
  await screen.findByText('Approve the team’s hours?');
  await press(/^Approve/);

  expect(await screen.findByText('Export payroll')).toBeOnTheScreen();
});

test('the entry form shows the worked time of the unsaved values', async () => {
  await launchAppAs(manager, `/timesheets/${staff.id}/edit`);

  await pickValue('Clock in', '06:00');
  await pickValue('Clock out', '08:30');

  expect(screen.getByText('2 h 30 m')).toBeOnTheScreen();
});

test('a manager’s own row does not ask them to approve it', async () => {
  const punch = { entryId: randomUUID(), siteId: site.id, location: site };
  await manager.call(clockInEndpoint, punch, { occurredAt: backend.getTestInstant('2026-07-13 09:00') });
  await manager.call(clockOutEndpoint, punch, { occurredAt: backend.getTestInstant('2026-07-13 17:00') });

  await launchAppAs(manager, '/timesheets');

  expect(await screen.findByRole('button', { name: /Dana Moss/ })).toHaveTextContent(/Not approved yet/);
});

test('the export’s count of unapproved entries leads to the approvals', async () => {
  await punchDay('2026-07-13', '09:00', '17:00');
  await launchAppAs(manager, '/timesheets/export');

  await press(/1 entry isn’t approved/);

  expect(await screen.findByText('1 entry to approve')).toBeOnTheScreen();
});
