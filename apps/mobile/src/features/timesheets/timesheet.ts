import {
  formatDuration,
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  getPayrollReadinessEndpoint,
  getTimeClockEndpoint,
  listAttendanceEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  MILLISECONDS_PER_MINUTE,
  type EntryWithPay,
  type OwnTimesheet,
} from '@car-wash/domain';

/** One member's pay period, as the member and their managers both see it. */
export type Timesheet = Omit<OwnTimesheet, 'entries'> & { entries: EntryWithPay[] };

/** The queries that a change to an entry affects. An owner can change their own entries. */
export const TIMESHEET_QUERIES = [
  getMemberTimesheetEndpoint,
  listTimesheetsEndpoint,
  listPendingTimesheetsEndpoint,
  getPayrollReadinessEndpoint,
  getOwnTimesheetEndpoint,
  getTimeClockEndpoint,
  listAttendanceEndpoint,
];

export function formatMilliseconds(milliseconds: number): string {
  return formatDuration(milliseconds / MILLISECONDS_PER_MINUTE);
}
