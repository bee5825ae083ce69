import {
  approveTimeEntriesEndpoint,
  approveTimeEntryEndpoint,
  createTimeEntryEndpoint,
  dismissPunchConflictsEndpoint,
  exportPayrollEndpoint,
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  getPayrollReadinessEndpoint,
  getPaySettingsEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  reopenTimeEntryEndpoint,
  updatePaySettingsEndpoint,
  updateTimeEntryEndpoint,
  voidTimeEntryEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import { publishInvalidation } from '../../realtime/publish';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from '../workspace/access';
import { approveTimeEntry, approveUnflaggedEntries, reopenTimeEntry } from './approvals';
import { dismissConflicts } from './conflicts';
import { createTimeEntry, updateTimeEntry, voidTimeEntry } from './entry-edits';
import { loadPayCalendar, updatePaySettings } from './pay-calendar';
import { exportPayroll, getPayrollReadiness } from './payroll-export';
import { listPendingTimesheets } from './pending-timesheets';
import { MANAGER_TIME_QUERIES } from './timesheet-events';
import { getMemberTimesheet, getOwnTimesheet, listTimesheets } from './timesheets';

export const timesheetsFeature: ServerFeature = {
  routes: [
    createRoute(getOwnTimesheetEndpoint, (context, { date }) => getOwnTimesheet(context, date)),

    createRoute(getPaySettingsEndpoint, async (context) => {
      const { currentRules, snapshots } = await loadPayCalendar(context);
      return { ...currentRules, lockedThroughDate: snapshots.at(-1)?.endDate ?? null };
    }),

    createRoute(updatePaySettingsEndpoint, async (context, settings) => {
      await updatePaySettings(context, settings);
      publishInvalidation(context, {}, [getPaySettingsEndpoint, getOwnTimesheetEndpoint, ...MANAGER_TIME_QUERIES]);
    }),

    createRoute(listPendingTimesheetsEndpoint, async (context) => ({
      timesheets: await listPendingTimesheets(context),
    })),

    createRoute(listTimesheetsEndpoint, (context, { siteId, date }) => {
      assertSiteAccess(context, siteId);
      return listTimesheets(context, siteId, date);
    }),

    createRoute(getMemberTimesheetEndpoint, (context, { memberId, date }) =>
      getMemberTimesheet(context, memberId, date),
    ),

    createRoute(createTimeEntryEndpoint, createTimeEntry),
    createRoute(updateTimeEntryEndpoint, updateTimeEntry),
    createRoute(voidTimeEntryEndpoint, voidTimeEntry),
    createRoute(approveTimeEntryEndpoint, approveTimeEntry),
    createRoute(approveTimeEntriesEndpoint, (context, { entries }) => approveUnflaggedEntries(context, entries)),
    createRoute(reopenTimeEntryEndpoint, reopenTimeEntry),
    createRoute(dismissPunchConflictsEndpoint, dismissConflicts),
    createRoute(getPayrollReadinessEndpoint, getPayrollReadiness),
    createRoute(exportPayrollEndpoint, exportPayroll),
  ],
};
