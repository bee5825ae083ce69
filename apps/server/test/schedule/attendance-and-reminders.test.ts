import { randomUUID } from 'node:crypto';
import {
  approveTimeOffEndpoint,
  clockInEndpoint,
  clockOutEndpoint,
  listAttendanceEndpoint,
  startBreakEndpoint,
  updateShiftEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendShiftRemindersJob } from '../../src/features/schedule/jobs';
import { createWorkspaceFixture, getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { listNotificationTitles } from './notification-titles';
import { createDraftShift, createPublishedShift, createTimeOffRequest, SHIFT_DATE } from './schedule-factories';

const server = await startSuiteServer();
let fixture, staff, manager, shift, punch;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, manager } = fixture);
  shift = await createPublishedShift(fixture, { startTime: '07:00', endTime: '15:00' });
  punch = { entryId: randomUUID(), breakId: randomUUID(), siteId: fixture.site.id, location: null };
});

const getShiftDayInstant = (time) => getTestInstant(`${SHIFT_DATE} ${time}`);
const approveTimeOff = async () => manager.call(approveTimeOffEndpoint, await createTimeOffRequest(staff));

async function punchAt(time, endpoint) {
  server.clock.setNow(getShiftDayInstant(time));
  await staff.call(endpoint, punch);
}

async function runJobAt(...times) {
  for (const time of times) {
    server.clock.setNow(getShiftDayInstant(time));
    await server.runWorkspaceJob(sendShiftRemindersJob);
  }
}

describe('attendance', () => {
  async function listAttendanceAt(time, site = fixture.site) {
    server.clock.setNow(getShiftDayInstant(time));
    return (await fixture.owner.call(listAttendanceEndpoint, { siteId: site.id })).attendance;
  }

  test('expects a member whose shift has started', async () => {
    expect(await listAttendanceAt('07:20')).toMatchObject([
      { member: { id: staff.id }, state: 'expected', since: getShiftDayInstant('07:00') },
    ]);
  });

  test('lists a clocked-in member once', async () => {
    await punchAt('06:55', clockInEndpoint);

    expect(await listAttendanceAt('07:20')).toMatchObject([{ state: 'clocked_in' }]);
  });

  test('gives the start of an open break', async () => {
    await punchAt('07:00', clockInEndpoint);
    await punchAt('11:00', startBreakEndpoint);

    expect(await listAttendanceAt('11:10')).toMatchObject([{ state: 'on_break', since: getShiftDayInstant('11:00') }]);
  });

  test('omits a member who left early', async () => {
    await punchAt('07:00', clockInEndpoint);
    await punchAt('12:00', clockOutEndpoint);

    expect(await listAttendanceAt('13:00')).toEqual([]);
  });

  test('expects a member whose last entry ended when the shift started', async () => {
    await punchAt('05:00', clockInEndpoint);
    await punchAt('07:00', clockOutEndpoint);

    expect(await listAttendanceAt('07:20')).toMatchObject([{ state: 'expected' }]);
  });

  test('expects a member whose entry has no duration', async () => {
    await punchAt('07:05', clockInEndpoint);
    await punchAt('07:05', clockOutEndpoint);

    expect(await listAttendanceAt('07:20')).toMatchObject([{ state: 'expected' }]);
  });

  test('omits a member on approved time off', async () => {
    await approveTimeOff();

    expect(await listAttendanceAt('07:20')).toEqual([]);
  });

  test('omits a shift that has ended', async () => {
    expect(await listAttendanceAt('15:00')).toEqual([]);
  });

  test('omits other sites', async () => {
    await punchAt('07:00', clockInEndpoint);

    expect(await listAttendanceAt('07:20', fixture.otherSite)).toEqual([]);
  });
});

describe('the start reminder', () => {
  const listReminders = async (member = staff) =>
    (await listNotificationTitles(server, member)).filter((title) => title.startsWith('Your shift starts'));

  test('is not sent 31 minutes before the shift', async () => {
    await runJobAt('06:29');

    expect(await listReminders()).toEqual([]);
  });

  test('is sent once, from 30 minutes before the shift', async () => {
    await runJobAt('06:30', '06:31');

    expect(await listReminders()).toEqual(['Your shift starts at 7:00 AM']);
  });

  test('is not sent after the shift started', async () => {
    await runJobAt('07:01');

    expect(await listReminders()).toEqual([]);
  });

  test('is sent again for a new start time', async () => {
    await runJobAt('06:30');
    await manager.call(updateShiftEndpoint, { ...shift, startTime: '09:00' });

    await runJobAt('08:30');

    expect(await listReminders()).toEqual(['Your shift starts at 7:00 AM', 'Your shift starts at 9:00 AM']);
  });

  test('is not sent for a draft', async () => {
    await createDraftShift(fixture, { memberId: fixture.coworker.id });

    await runJobAt('06:30');

    expect(await listReminders(fixture.coworker)).toEqual([]);
  });

  test('is not sent on approved time off', async () => {
    await approveTimeOff();

    await runJobAt('06:30');

    expect(await listReminders()).toEqual([]);
  });

  test('is not sent to a member who lost the site', async () => {
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();

    await runJobAt('06:30');

    expect(await listReminders()).toEqual([]);
  });
});

describe('the clock-out reminder', () => {
  const listReminders = async () =>
    (await listNotifications(server, staff)).filter(({ kind }) => kind === 'time_clock');

  test('is not sent 59 minutes after the shift', async () => {
    await punchAt('07:00', clockInEndpoint);

    await runJobAt('15:59');

    expect(await listReminders()).toEqual([]);
  });

  test('is sent once, from an hour after the shift', async () => {
    await punchAt('07:00', clockInEndpoint);

    await runJobAt('16:00', '16:01');

    expect(await listReminders()).toMatchObject([{ title: 'You are still clocked in. Your shift ended at 3:00 PM' }]);
  });

  test('catches up after downtime', async () => {
    await punchAt('07:00', clockInEndpoint);

    await runJobAt('23:00');

    expect(await listReminders()).toHaveLength(1);
  });

  test('is not sent after a clock-out', async () => {
    await punchAt('07:00', clockInEndpoint);
    await punchAt('15:10', clockOutEndpoint);

    await runJobAt('16:00');

    expect(await listReminders()).toEqual([]);
  });

  test('is not sent during a second shift', async () => {
    await createPublishedShift(fixture, { startTime: '15:00', endTime: '20:00' });
    await punchAt('07:00', clockInEndpoint);

    await runJobAt('16:00');

    expect(await listReminders()).toEqual([]);
  });

  test('is not sent for an entry that started after the shift', async () => {
    await punchAt('15:30', clockInEndpoint);

    await runJobAt('16:00');

    expect(await listReminders()).toEqual([]);
  });
});
