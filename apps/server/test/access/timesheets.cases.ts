import { randomUUID } from 'node:crypto';
import {
  approveTimeEntriesEndpoint,
  approveTimeEntryEndpoint,
  createTimeEntryEndpoint,
  dismissPunchConflictsEndpoint,
  exportPayrollEndpoint,
  getMemberTimesheetEndpoint,
  getPayrollReadinessEndpoint,
  getPaySettingsEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  reopenTimeEntryEndpoint,
  updatePaySettingsEndpoint,
  updateTimeEntryEndpoint,
  voidTimeEntryEndpoint,
} from '@car-wash/domain';
import { getTestInstant } from '../support/factories';
import { punchDay } from '../support/time-entries';
import { defineAccessCase } from './access-case';

const date = '2026-07-13';

async function arrangeClosedEntry({ manager, staff, site }) {
  const entryId = await punchDay(staff, site, date);
  return {
    caller: manager,
    input: { entryId, version: 2, memberId: staff.id, siteId: site.id, date, note: 'Checked' },
  };
}

async function arrangeEdit(fixture) {
  const { caller, input } = await arrangeClosedEntry(fixture);
  const times = { clockIn: getTestInstant(`${date} 18:00`), clockOut: getTestInstant(`${date} 19:00`), breaks: [] };
  return { caller, input: { ...input, ...times } };
}

export const accessCases = [
  defineAccessCase(getPaySettingsEndpoint, 'caller', async ({ owner }) => ({ caller: owner, input: {} })),
  defineAccessCase(updatePaySettingsEndpoint, 'caller', async ({ owner }) => ({
    caller: owner,
    input: { payPeriodWeekCount: 2, payPeriodFirstDate: date, paidBreakLimitMinutes: 15, overtimeRule: 'none' },
  })),
  defineAccessCase(listPendingTimesheetsEndpoint, 'caller', arrangeClosedEntry),
  defineAccessCase(listTimesheetsEndpoint, 'site', arrangeClosedEntry),
  defineAccessCase(getMemberTimesheetEndpoint, 'site', arrangeClosedEntry),
  defineAccessCase(createTimeEntryEndpoint, 'site', async (fixture) => {
    const { caller, input } = await arrangeEdit(fixture);
    return { caller, input: { ...input, entryId: randomUUID() } };
  }),
  defineAccessCase(updateTimeEntryEndpoint, 'site', arrangeEdit),
  defineAccessCase(voidTimeEntryEndpoint, 'site', arrangeClosedEntry),
  defineAccessCase(approveTimeEntryEndpoint, 'site', arrangeClosedEntry),
  defineAccessCase(approveTimeEntriesEndpoint, 'site', async (fixture) => {
    const { caller, input } = await arrangeClosedEntry(fixture);
    return { caller, input: { entries: [{ id: input.entryId, version: input.version }] } };
  }),
  defineAccessCase(reopenTimeEntryEndpoint, 'site', async (fixture) => {
    const { caller, input } = await arrangeClosedEntry(fixture);
    await caller.call(approveTimeEntryEndpoint, input);
    return { caller, input: { ...input, version: input.version + 1 } };
  }),
  defineAccessCase(dismissPunchConflictsEndpoint, 'site', async (fixture) => {
    const { caller, input } = await arrangeClosedEntry(fixture);
    await punchDay(fixture.staff, fixture.site, date);
    const { conflicts } = await caller.call(getMemberTimesheetEndpoint, input);
    return { caller, input: { ...input, conflictIds: conflicts.map(({ id }) => id) } };
  }),
  defineAccessCase(getPayrollReadinessEndpoint, 'site', arrangeClosedEntry),
  defineAccessCase(exportPayrollEndpoint, 'site', async (fixture) => {
    const { caller, input } = await arrangeClosedEntry(fixture);
    return { caller, input: { ...input, fileKind: 'summary' } };
  }),
];
