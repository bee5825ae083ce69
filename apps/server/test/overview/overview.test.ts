import {
  assignCourseEndpoint,
  completeInspectionEndpoint,
  EMPTY_SITE_FIGURES,
  getOverviewEndpoint,
  listSiteTrainingEndpoint,
  listTimesheetsEndpoint,
  MILLISECONDS_PER_MINUTE,
  saveChecklistAnswerEndpoint,
  setCourseStatusEndpoint,
  setIncidentStatusEndpoint,
  startClaimReviewEndpoint,
  submitChecklistRunEndpoint,
  sumPay,
} from '@car-wash/domain';
import pg from 'pg';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestChecklist, READING_ITEM } from '../checklists/checklist-factories';
import { createTestClaim, decideTestClaim } from '../claims/claim-factories';
import {
  changeTestStatus,
  createTestAsset,
  createTestPmPlan,
  createTestWorkOrder,
  startTestPmPlan,
} from '../equipment/equipment-factories';
import { createTestIncident } from '../incidents/incident-factories';
import { startTestInspection } from '../inspections/inspection-factories';
import { createDraftShift, createPublishedShift } from '../schedule/schedule-factories';
import { createTestCourse } from '../support/courses';
import { createWorkspaceFixture, deactivateTestMember, getTestInstant } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { punchDay, punchShift } from '../support/time-entries';

const TODAY = '2026-07-14';

const server = await startSuiteServer();
let fixture, owner, manager, staff, coworker, technician, site;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, manager, staff, coworker, technician, site } = fixture);
});

const listSites = async (member) => (await member.call(getOverviewEndpoint, {})).sites;
const listSiteNames = async (member) => (await listSites(member)).map(({ name }) => name);
const getFigures = async () => (await listSites(manager))[0];
const setLocalTime = (localDateTime) => server.clock.setNow(getTestInstant(localDateTime));

describe('sites', () => {
  test('an owner gets every site', async () => {
    expect(await listSiteNames(owner)).toEqual(['Oak Street', 'Riverside']);
  });

  test('a manager gets only their own site, with none of another site’s data', async () => {
    await createTestIncident(server, fixture.otherSiteStaff, fixture.otherSite);

    expect(await listSites(manager)).toEqual([{ id: site.id, name: site.name, ...EMPTY_SITE_FIGURES }]);
  });

  test('an archived site is omitted', async () => {
    await server.database
      .updateTable('sites')
      .set({ archivedAt: server.clock.getNow() })
      .where('id', '=', site.id)
      .execute();

    expect(await listSiteNames(owner)).toEqual(['Oak Street']);
  });

  test('a site that needs attention comes first', async () => {
    await createTestIncident(server, staff, site);

    expect(await listSiteNames(owner)).toEqual(['Riverside', 'Oak Street']);
  });

  test('the number of queries does not depend on the number of sites', async () => {
    async function countQueries(member) {
      const querySpy = vi.spyOn(pg.Client.prototype, 'query');
      await listSites(member);
      const queryCount = querySpy.mock.calls.filter(([query]) => query.text?.includes('site')).length;
      querySpy.mockRestore();
      return queryCount;
    }

    const oneSiteQueryCount = await countQueries(manager);

    expect(oneSiteQueryCount).toBeGreaterThan(0);
    expect(await countQueries(owner)).toBe(oneSiteQueryCount);
  });
});

describe('attendance', () => {
  const MORNING_SHIFT = { date: TODAY, startTime: '10:00', endTime: '15:00' };

  test('compares who is clocked in with who is scheduled', async () => {
    await createPublishedShift(fixture, { ...MORNING_SHIFT, memberId: staff.id });
    await createPublishedShift(fixture, { ...MORNING_SHIFT, memberId: coworker.id });
    setLocalTime(`${TODAY} 10:06`);
    await punchShift(staff, site, { clockIn: `${TODAY} 10:00` });

    expect((await getFigures()).attendance).toEqual({ clockedInCount: 1, scheduledCount: 2, lateCount: 1 });
  });

  test('counts nobody as late within the grace period', async () => {
    await createPublishedShift(fixture, MORNING_SHIFT);
    setLocalTime(`${TODAY} 10:05`);

    expect((await getFigures()).attendance).toMatchObject({ scheduledCount: 1, lateCount: 0 });
  });

  test('counts the shift of an owner, who is assigned to no site', async () => {
    await createPublishedShift(fixture, { ...MORNING_SHIFT, memberId: owner.id });
    setLocalTime(`${TODAY} 11:00`);

    expect((await getFigures()).attendance.scheduledCount).toBe(1);
  });

  test('ignores the shift and the open entry of a deactivated member', async () => {
    await createPublishedShift(fixture, { ...MORNING_SHIFT, memberId: staff.id });
    setLocalTime(`${TODAY} 11:00`);
    await punchShift(staff, site, { clockIn: `${TODAY} 10:00` });
    await deactivateTestMember(server, staff);

    expect((await getFigures()).attendance).toEqual(EMPTY_SITE_FIGURES.attendance);
  });

  test('ignores a draft shift', async () => {
    await createDraftShift(fixture, MORNING_SHIFT);
    setLocalTime(`${TODAY} 11:00`);

    expect((await getFigures()).attendance.scheduledCount).toBe(0);
  });
});

describe('checklists', () => {
  async function createAnsweredRun(value) {
    const { templateId } = await createTestChecklist(fixture, { items: [READING_ITEM] });
    await staff.call(saveChecklistAnswerEndpoint, { templateId, date: TODAY, itemId: READING_ITEM.id, value });
    return { templateId, date: TODAY };
  }

  test('counts today’s submitted runs', async () => {
    await staff.call(submitChecklistRunEndpoint, await createAnsweredRun(5));
    await createTestChecklist(fixture, { kind: 'closing' });

    expect((await getFigures()).checklists).toEqual({
      runCount: 2,
      submittedCount: 1,
      outOfRangeCount: 0,
      missedCount: 0,
    });
  });

  test('counts today’s out-of-range readings', async () => {
    await createAnsweredRun(34);

    expect((await getFigures()).checklists.outOfRangeCount).toBe(1);
  });

  test('counts yesterday’s unsubmitted run only as missed', async () => {
    await createAnsweredRun(34);
    setLocalTime('2026-07-15 06:00');

    expect((await getFigures()).checklists).toEqual({
      runCount: 0,
      submittedCount: 0,
      outOfRangeCount: 0,
      missedCount: 1,
    });
  });
});

describe('hours', () => {
  test('equal the total of the site’s timesheets', async () => {
    const breaks = [
      ['2026-07-13 10:00', '2026-07-13 10:10'],
      ['2026-07-13 12:00', '2026-07-13 12:35'],
    ];
    await punchShift(staff, site, { clockIn: '2026-07-13 09:00', clockOut: '2026-07-13 17:00', breaks });
    await punchDay(coworker, site, '2026-07-13');
    await punchShift(staff, site, { clockIn: `${TODAY} 07:00` });

    const { timesheets } = await manager.call(listTimesheetsEndpoint, { siteId: site.id, date: TODAY });
    expect((await getFigures()).hours.workedMinutes).toBe(sumPay(timesheets).workedMs / MILLISECONDS_PER_MINUTE);
  });

  test('exclude an entry that started in the previous workweek', async () => {
    await punchShift(staff, site, { clockIn: '2026-07-12 22:00', clockOut: '2026-07-13 02:00' });
    await punchDay(staff, site, '2026-07-13', '09:00', '10:30');

    expect((await getFigures()).hours.workedMinutes).toBe(90);
  });
});

describe('work orders', () => {
  test('counts the urgent ones that are open', async () => {
    const assetId = await createTestAsset(manager, site);
    await createTestWorkOrder(staff, assetId);
    await createTestWorkOrder(staff, assetId, { priority: 'urgent' });
    await changeTestStatus(technician, await createTestWorkOrder(staff, assetId, { priority: 'urgent' }), 'done');

    expect((await getFigures()).workOrders).toEqual({ openCount: 2, urgentCount: 1, overdueCount: 0 });
  });

  test('counts one as overdue from the day after its due date', async () => {
    const assetId = await createTestAsset(manager, site);
    for (const nextDue of ['2026-07-13', TODAY]) {
      await startTestPmPlan(technician, await createTestPmPlan(manager, assetId, { nextDue }));
    }

    expect((await getFigures()).workOrders).toMatchObject({ openCount: 2, overdueCount: 1 });
  });
});

test('counts open and new claims', async () => {
  await createTestClaim(server, staff, site);
  await manager.call(startClaimReviewEndpoint, { claimId: await createTestClaim(server, staff, site) });
  await decideTestClaim(manager, await createTestClaim(server, staff, site));

  expect((await getFigures()).claims).toEqual({ openCount: 2, newCount: 1 });
});

test('counts open and new incidents', async () => {
  await createTestIncident(server, staff, site);
  for (const status of ['reviewed', 'closed']) {
    const incidentId = await createTestIncident(server, staff, site);
    await manager.call(setIncidentStatusEndpoint, { incidentId, status, note: 'Checked' });
  }

  expect((await getFigures()).incidents).toEqual({ openCount: 2, newCount: 1 });
});

test('returns the latest inspection that has a score', async () => {
  async function completeInspection(localTime, outcomes) {
    setLocalTime(`${TODAY} ${localTime}`);
    await staff.call(completeInspectionEndpoint, await startTestInspection(fixture, outcomes));
  }
  await completeInspection('10:00', ['pass', 'pass', 'pass']);
  await completeInspection('11:00', ['pass', 'fail', 'na']);
  await completeInspection('12:00', ['na', 'na', 'na']);

  expect((await getFigures()).inspection).toEqual({ score: 50, completedAt: getTestInstant(`${TODAY} 11:00`) });
});

describe('training', () => {
  let courseId;

  beforeEach(async () => {
    ({ courseId } = await createTestCourse(manager));
    const memberIds = [staff.id, coworker.id];
    await manager.call(assignCourseEndpoint, { courseId, memberIds, siteIds: [], roles: [], dueDate: TODAY });
    await server.database
      .updateTable('enrollments')
      .set({ passedAt: server.clock.getNow() })
      .where('memberId', '=', staff.id)
      .execute();
    setLocalTime('2026-07-15 09:00');
  });

  test('counts passed and overdue assignments', async () => {
    expect((await getFigures()).training).toEqual({ assignedCount: 2, passedCount: 1, overdueCount: 1 });
  });

  test('ignores a deactivated member', async () => {
    await deactivateTestMember(server, coworker);

    expect((await getFigures()).training).toEqual({ assignedCount: 1, passedCount: 1, overdueCount: 0 });
  });

  test('ignores an archived course', async () => {
    await manager.call(setCourseStatusEndpoint, { courseId, status: 'archived' });

    expect((await getFigures()).training).toEqual(EMPTY_SITE_FIGURES.training);
  });

  test('lists the member with an overdue course first', async () => {
    const { members } = await manager.call(listSiteTrainingEndpoint, { siteId: site.id });

    expect(members).toMatchObject([
      { member: { id: coworker.id }, overdueCount: 1, unfinishedTitles: ['Lockout and tagout'] },
      { member: { id: staff.id }, passedCount: 1, unfinishedTitles: [] },
    ]);
  });
});
