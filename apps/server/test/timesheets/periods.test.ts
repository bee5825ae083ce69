import {
  approveTimeEntryEndpoint,
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  sumPay,
  voidTimeEntryEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestMember, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { punchDay, punchShift } from '../support/time-entries';
import { convertToHours, createTimesheetFixture, MONDAY, WEEKDAYS } from './timesheet-fixture';

const server = await startSuiteServer();
let workspace, owner, manager, staff, coworker, twoSiteStaff, site, otherSite, getTimesheet, getEntryInput;

beforeEach(async () => {
  ({ workspace, owner, manager, staff, coworker, twoSiteStaff, site, otherSite, getTimesheet, getEntryInput } =
    await createTimesheetFixture(server));
});

const listSummaries = async (date = MONDAY) =>
  (await manager.call(listTimesheetsEndpoint, { siteId: site.id, date })).timesheets;
const getSummary = async (member, date) =>
  (await listSummaries(date)).find((summary) => summary.member.id === member.id);

describe('period list', () => {
  test('counts a Sunday night shift in the week of its clock-in', async () => {
    await punchShift(staff, site, { clockIn: '2026-06-07 22:00', clockOut: '2026-06-08 02:00' });

    expect((await getSummary(staff, '2026-06-01')).dailyPaidMs.map(convertToHours)).toEqual([0, 0, 0, 0, 0, 0, 4]);
    expect((await getSummary(staff, '2026-06-08')).pay.paidMs).toBe(0);
  });

  test('returns 60 members in one response', async () => {
    const existingCount = (await listSummaries()).length;
    for (let index = existingCount; index < 60; index++) {
      await punchDay(
        await createTestMember(server, workspace.id, { name: `Washer ${index}`, sites: [site] }),
        site,
        MONDAY,
      );
    }

    expect(await listSummaries()).toHaveLength(60);
  });

  test('lists a deactivated member only in periods that they worked', async () => {
    await punchDay(staff, site, MONDAY);
    await deactivateTestMember(server, staff);

    expect((await getSummary(staff)).member.isDeactivated).toBe(true);
    expect(await getSummary(staff, '2026-07-13')).toBeUndefined();
  });

  test('reports the flags of unapproved entries', async () => {
    await punchShift(staff, site, { clockIn: `${MONDAY} 05:00`, clockOut: `${MONDAY} 22:00`, northMeters: 510 });

    expect(await getSummary(staff)).toMatchObject({ flags: ['off_site', 'over_16_hours'], approvableEntries: [] });
  });

  test('offers none of a manager’s own entries for approval', async () => {
    await punchDay(manager, site, MONDAY);

    expect(await getSummary(manager)).toMatchObject({ unapprovedCount: 1, approvableEntries: [] });
  });
});

describe('member timesheet', () => {
  async function punchTwoSiteWeek() {
    for (const date of WEEKDAYS.slice(0, 4)) await punchDay(twoSiteStaff, otherSite, date, '08:00', '17:00');
    await punchDay(twoSiteStaff, site, WEEKDAYS[4], '08:00', '17:00');
  }

  test('computes overtime over all sites before filtering to the manager’s site', async () => {
    await punchTwoSiteWeek();

    const { entries } = await getTimesheet(twoSiteStaff);

    expect(
      entries.map(({ siteId, pay }) => [siteId, convertToHours(pay.regularMs), convertToHours(pay.overtimeMs)]),
    ).toEqual([[site.id, 4, 5]]);
  });

  test('shows the owner every site', async () => {
    await punchTwoSiteWeek();

    expect(convertToHours(sumPay((await getTimesheet(twoSiteStaff, MONDAY, owner)).entries).paidMs)).toBe(45);
  });

  test('reports a short break apart from the worked time', async () => {
    const breaks = [[`${MONDAY} 11:00`, `${MONDAY} 11:15`]];
    await punchShift(staff, site, { clockIn: `${MONDAY} 09:00`, clockOut: `${MONDAY} 17:00`, breaks });

    const [{ pay }] = (await getTimesheet()).entries;

    expect([pay.workedMs, pay.paidBreakMs, pay.paidMs].map(convertToHours)).toEqual([7.75, 0.25, 8]);
  });

  test('stays visible after the member leaves the site', async () => {
    await punchDay(staff, site, MONDAY);
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();

    expect((await getTimesheet()).entries).toHaveLength(1);
  });

  test('defaults to the period of the oldest unapproved entry', async () => {
    await punchDay(staff, site, '2026-06-24');
    await punchDay(staff, site, MONDAY);

    const { period } = await manager.call(getMemberTimesheetEndpoint, { memberId: staff.id });

    expect(period.startDate).toBe('2026-06-22');
  });
});

describe('own timesheet', () => {
  test('defaults to the current period', async () => {
    expect((await staff.call(getOwnTimesheetEndpoint, {})).period.startDate).toBe('2026-07-13');
  });

  test('includes a voided entry with the manager’s note', async () => {
    await punchDay(staff, site, MONDAY);
    await manager.call(voidTimeEntryEndpoint, { ...(await getEntryInput()), note: 'Day off' });

    expect(await staff.call(getOwnTimesheetEndpoint, { date: MONDAY })).toMatchObject({
      entries: [{ status: 'voided' }],
      changes: [{ kind: 'voided', editorName: 'Dana Moss', note: 'Day off' }],
    });
  });

  test('includes the entries at a site that the member has left', async () => {
    await punchDay(twoSiteStaff, otherSite, MONDAY);
    await server.database.deleteFrom('memberSites').where('siteId', '=', otherSite.id).execute();

    expect((await twoSiteStaff.call(getOwnTimesheetEndpoint, { date: MONDAY })).entries).toHaveLength(1);
  });

  test('includes nothing of a coworker', async () => {
    await punchDay(coworker, site, MONDAY);
    await punchDay(coworker, site, MONDAY);

    expect(await staff.call(getOwnTimesheetEndpoint, { date: MONDAY })).toMatchObject({ entries: [], conflicts: [] });
  });
});

describe('pending timesheets', () => {
  const listPending = async (viewer = manager) => (await viewer.call(listPendingTimesheetsEndpoint, {})).timesheets;

  test('counts the unapproved entries at the caller’s sites', async () => {
    await punchDay(twoSiteStaff, site, WEEKDAYS[0]);
    await punchDay(twoSiteStaff, site, WEEKDAYS[1]);
    await punchDay(twoSiteStaff, otherSite, WEEKDAYS[2]);

    expect(await listPending()).toMatchObject([
      { member: { id: twoSiteStaff.id }, siteIds: [site.id], entryCount: 2, conflictCount: 0 },
    ]);
  });

  test('lists a member with a conflict first', async () => {
    await punchDay(staff, site, WEEKDAYS[0]);
    await punchDay(coworker, site, WEEKDAYS[1]);
    await punchDay(coworker, site, WEEKDAYS[1]);

    expect(await listPending()).toMatchObject([
      { member: { id: coworker.id }, conflictCount: 1 },
      { member: { id: staff.id } },
    ]);
  });

  test('shows a manager’s entries to the owner only', async () => {
    await punchDay(manager, site, MONDAY);

    expect(await listPending()).toEqual([]);
    expect(await listPending(owner)).toMatchObject([{ member: { id: manager.id } }]);
  });

  test('omits approved and open entries', async () => {
    await punchDay(staff, site, MONDAY);
    await manager.call(approveTimeEntryEndpoint, await getEntryInput());
    await punchShift(staff, site, { clockIn: '2026-07-14 07:00' });

    expect(await listPending()).toEqual([]);
  });
});
