import {
  addMinutes,
  approveTimeOffEndpoint,
  copyPreviousWeekEndpoint,
  getAvailabilityEndpoint,
  setAvailabilityEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestMember, createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createDraftShift, createPublishedShift, createTimeOffRequest, getTeamSchedule } from './schedule-factories';

const NEXT_WEEK_DATE = '2026-07-20';
const server = await startSuiteServer();
let fixture, staff, manager;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, manager } = fixture);
});

const getGridMember = async (member) => (await getTeamSchedule(fixture)).members.find(({ id }) => id === member.id);
const copyPreviousWeek = (date = NEXT_WEEK_DATE) =>
  manager.call(copyPreviousWeekEndpoint, { siteId: fixture.site.id, date });

describe('the grid', () => {
  test('holds 60 members and their shifts in one response', async () => {
    const siteMemberCount = (await getTeamSchedule(fixture)).members.length;
    for (let index = siteMemberCount; index < 60; index++) {
      const member = await createTestMember(server, fixture.workspace.id, {
        name: `Washer ${index}`,
        sites: [fixture.site],
      });
      await createDraftShift(fixture, { memberId: member.id });
    }

    const { members, shifts } = await getTeamSchedule(fixture);

    expect([members.length, shifts.length]).toEqual([60, 60 - siteMemberCount]);
  });

  test('gives only the times of a member’s shift at another site', async () => {
    const sites = [fixture.site, fixture.otherSite];
    const member = await createTestMember(server, fixture.workspace.id, { name: 'Kim Walsh', sites });
    await createPublishedShift(fixture, { memberId: member.id, siteId: fixture.otherSite.id });

    const [shift] = (await getGridMember(member)).commitments.shifts;

    expect(Object.keys(shift).sort()).toEqual(['date', 'end', 'endTime', 'id', 'start', 'startTime']);
  });

  test('holds approved time off, and no pending request', async () => {
    await createTimeOffRequest(staff, { startDate: '2026-07-16', endDate: '2026-07-16' });
    await manager.call(approveTimeOffEndpoint, await createTimeOffRequest(staff));

    expect((await getGridMember(staff)).commitments.approvedTimeOff).toMatchObject([{ startDate: '2026-07-18' }]);
  });

  test('keeps the row of a deactivated member who has a shift', async () => {
    await createPublishedShift(fixture);
    await deactivateTestMember(server, staff);

    expect(await getGridMember(staff)).toMatchObject({ name: 'Ana Ruiz', isAtSite: false });
  });

  test('lists recent times, most used first', async () => {
    await createDraftShift(fixture, { position: 'Prep', startTime: '06:00' });
    await createDraftShift(fixture, { date: '2026-07-06' });
    await createDraftShift(fixture, { date: '2026-07-07' });

    expect((await getTeamSchedule(fixture)).presets).toEqual([
      { position: 'Loader', startTime: '07:00', endTime: '15:00' },
      { position: 'Prep', startTime: '06:00', endTime: '15:00' },
    ]);
  });
});

describe('availability', () => {
  const windows = [
    { weekday: 1, startTime: '07:00', endTime: '11:00' },
    { weekday: 1, startTime: '16:00', endTime: '20:00' },
  ];

  test('is null until it is set', async () => {
    expect(await staff.call(getAvailabilityEndpoint, {})).toEqual({ windows: null });
  });

  test('is replaced by the next write', async () => {
    await staff.call(setAvailabilityEndpoint, { windows: [{ weekday: 2, startTime: '00:00', endTime: '00:00' }] });
    await staff.call(setAvailabilityEndpoint, { windows });

    expect(await staff.call(getAvailabilityEndpoint, {})).toEqual({ windows });
  });

  test('is kept when an older offline edit arrives', async () => {
    const occurredAt = addMinutes(server.clock.getNow(), -30);
    await staff.call(setAvailabilityEndpoint, { windows });

    await staff.call(setAvailabilityEndpoint, { windows: [] }, { occurredAt });

    expect(await staff.call(getAvailabilityEndpoint, {})).toEqual({ windows });
  });

  test('is replaced after an edit from a phone whose clock is ahead', async () => {
    const deviceTime = addMinutes(server.clock.getNow(), 600);
    await staff.call(setAvailabilityEndpoint, { windows: [] }, { occurredAt: deviceTime, deviceTime });

    await staff.call(setAvailabilityEndpoint, { windows });

    expect(await staff.call(getAvailabilityEndpoint, {})).toEqual({ windows });
  });

  test('reaches the grid', async () => {
    await staff.call(setAvailabilityEndpoint, { windows });

    expect((await getGridMember(staff)).commitments.availability).toEqual(windows);
  });
});

describe('copying the previous week', () => {
  test('creates drafts seven days later', async () => {
    await createPublishedShift(fixture);

    await copyPreviousWeek();

    expect((await getTeamSchedule(fixture, NEXT_WEEK_DATE)).shifts).toMatchObject([
      { memberId: staff.id, position: 'Loader', date: '2026-07-25', isPublished: false },
    ]);
  });

  test('keeps wall-clock times across a daylight-saving change', async () => {
    await createPublishedShift(fixture, { date: '2026-10-27' });

    await copyPreviousWeek('2026-11-03');

    expect((await getTeamSchedule(fixture, '2026-11-03')).shifts).toMatchObject([
      { startTime: '07:00', start: '2026-11-03T13:00:00.000Z' },
    ]);
  });

  test('skips a shift that would overlap', async () => {
    await createPublishedShift(fixture);
    await createDraftShift(fixture, { date: '2026-07-25', startTime: '12:00', endTime: '20:00' });

    expect(await copyPreviousWeek()).toEqual({ copiedCount: 0, skippedCount: 1 });
  });

  test('twice adds each shift once, equal open shifts included', async () => {
    await createDraftShift(fixture, { memberId: null });
    await createDraftShift(fixture, { memberId: null });
    await createPublishedShift(fixture);

    await Promise.all([copyPreviousWeek(), copyPreviousWeek()]);

    expect((await getTeamSchedule(fixture, NEXT_WEEK_DATE)).shifts).toHaveLength(3);
  });

  test('makes the shift of a deactivated member open', async () => {
    await createPublishedShift(fixture);
    await deactivateTestMember(server, staff);

    await copyPreviousWeek();

    expect((await getTeamSchedule(fixture, NEXT_WEEK_DATE)).shifts).toMatchObject([{ memberId: null }]);
  });
});
