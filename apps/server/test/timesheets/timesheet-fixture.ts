import { randomUUID } from 'node:crypto';
import { exportPayrollEndpoint, getMemberTimesheetEndpoint, MILLISECONDS_PER_HOUR } from '@car-wash/domain';
import { createTestMember, createWorkspaceFixture, getTestInstant } from '../support/factories';

/** The Monday of the last complete period before `TEST_NOW`. */
export const MONDAY = '2026-07-06';
export const WEEKDAYS = [MONDAY, '2026-07-07', '2026-07-08', '2026-07-09', '2026-07-10'];
export const DEFAULT_PAY_SETTINGS = {
  payPeriodWeekCount: 1,
  payPeriodFirstDate: MONDAY,
  paidBreakLimitMinutes: 20,
  overtimeRule: 'weekly',
};

export const convertToHours = (milliseconds) => milliseconds / MILLISECONDS_PER_HOUR;

export function createTimes(startTime, endTime, date = MONDAY) {
  return { clockIn: getTestInstant(`${date} ${startTime}`), clockOut: getTestInstant(`${date} ${endTime}`) };
}

export function createBreak(startTime, endTime) {
  const { clockIn: start, clockOut: end } = createTimes(startTime, endTime);
  return { id: randomUUID(), start, end };
}

export async function createTimesheetFixture(server) {
  const fixture = await createWorkspaceFixture(server);
  const { workspace, manager, staff, site, otherSite } = fixture;
  const getTimesheet = (member = staff, date = MONDAY, viewer = manager) =>
    viewer.call(getMemberTimesheetEndpoint, { memberId: member.id, date });

  return {
    ...fixture,
    twoSiteStaff: await createTestMember(server, workspace.id, { name: 'Kim Walsh', sites: [site, otherSite] }),
    getTimesheet,
    /** Returns the first entry of `member` in the period of `MONDAY`, as the input of an edit or an approval. */
    async getEntryInput(member = staff) {
      const [entry] = (await getTimesheet(member)).entries;
      return { ...entry, entryId: entry.id, note: 'Checked with the member' };
    },
    async exportCsv(input = {}, caller = manager) {
      const file = await caller.call(exportPayrollEndpoint, { date: MONDAY, fileKind: 'summary', ...input });
      return Buffer.from(file.base64, 'base64').toString();
    },
  };
}
