import {
  formatDate,
  getLocalDate,
  getMemberTimesheetEndpoint,
  getOwnTimesheetEndpoint,
  getPayPeriodOfInstant,
  getPayrollReadinessEndpoint,
  getTimeClockEndpoint,
  listAttendanceEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  type LocalizedText,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { loadPayCalendar } from './pay-calendar';

export const MANAGER_TIME_QUERIES = [
  listAttendanceEndpoint,
  listPendingTimesheetsEndpoint,
  listTimesheetsEndpoint,
  getMemberTimesheetEndpoint,
  getPayrollReadinessEndpoint,
];

const NOTIFICATION_TITLES = {
  created: (name, date) => ({
    en: `${name} added hours to your timesheet for ${date.en}`,
    es: `${name} agregó horas a tu hoja del ${date.es}`,
  }),
  edited: (name, date) => ({
    en: `${name} changed your hours for ${date.en}`,
    es: `${name} cambió tus horas del ${date.es}`,
  }),
  voided: (name, date) => ({
    en: `${name} voided your hours for ${date.en}`,
    es: `${name} anuló tus horas del ${date.es}`,
  }),
  dismissed: (name, date) => ({
    en: `${name} dismissed your punch from ${date.en}`,
    es: `${name} descartó tu registro del ${date.es}`,
  }),
} satisfies Record<string, (editorName: string, date: LocalizedText) => LocalizedText>;

/** Refreshes the phones of the records' members, and of the managers of their sites. */
export function publishTimeRecords(context: RequestContext, records: { memberId: string; siteId: string }[]): void {
  const memberIds = [...new Set(records.map(({ memberId }) => memberId))];
  const siteIds = [...new Set(records.map(({ siteId }) => siteId))];
  publishInvalidation(context, { memberIds }, [getTimeClockEndpoint, getOwnTimesheetEndpoint]);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, MANAGER_TIME_QUERIES);
}

/** Tells a member that their record at `instant` changed. `refId` is the start date of its pay period. */
export async function notifyTimesheetChange(
  context: RequestContext,
  kind: keyof typeof NOTIFICATION_TITLES,
  memberId: string,
  instant: string,
): Promise<void> {
  const period = getPayPeriodOfInstant(await loadPayCalendar(context), instant);
  const date = getLocalDate(instant, period.timezone);
  await notifyMembers(context, {
    recipientIds: [memberId],
    kind: 'time_clock',
    refType: 'own_timesheet',
    refId: period.startDate,
    title: NOTIFICATION_TITLES[kind](context.member.name, {
      en: formatDate(date, 'monthDay', 'en'),
      es: formatDate(date, 'monthDay', 'es'),
    }),
  });
}
