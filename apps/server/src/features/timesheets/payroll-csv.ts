import { MILLISECONDS_PER_HOUR, sumPay, type PayPeriod, type PayTotals, type Site } from '@car-wash/domain';
import { stringify } from 'csv-stringify/sync';
import type { MemberPay } from './timesheets';

const SUMMARY_DECIMAL_COUNT = 2;
/** A spreadsheet's sum of the detail rows then rounds to the summary's figure. */
const DETAIL_DECIMAL_COUNT = 4;

const MEMBER_HEADERS = ['Name', 'Payroll ID'];
const RATE_HEADERS = ['Regular hours', 'Overtime hours', 'Double-time hours'];
const STATUS_LABELS = { open: 'Open', closed: 'Unapproved', approved: 'Approved', voided: 'Voided' };

/** Rounds in integers, because `toFixed` rounds a half such as 1.005 down. */
function formatHours(milliseconds: number, decimalCount: number): string {
  const scale = 10 ** decimalCount;
  return (Math.round((milliseconds * scale) / MILLISECONDS_PER_HOUR) / scale).toFixed(decimalCount);
}

function formatRateHours(pay: PayTotals, decimalCount: number): string[] {
  return [pay.regularMs, pay.overtimeMs, pay.doubleTimeMs].map((milliseconds) =>
    formatHours(milliseconds, decimalCount),
  );
}

/** The Swedish locale writes `2026-07-06 22:00`. One formatter serves the whole file, since creating one is slow. */
function createDateTimeFormatter(timeZone: string): (instant: string | null) => string {
  const dateTimeFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (instant) => (instant === null ? '' : dateTimeFormat.format(Date.parse(instant)));
}

/** Excel needs the byte order mark to read UTF-8, and would run a cell that starts with `=` as a formula. */
function encodeCsv(rows: string[][]): string {
  return stringify(rows, { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}

export function createSummaryCsv(timesheets: MemberPay[]): string {
  return encodeCsv([
    [...MEMBER_HEADERS, ...RATE_HEADERS],
    ...timesheets.map(({ member, entries }) => [
      member.name,
      member.payrollId,
      ...formatRateHours(sumPay(entries), SUMMARY_DECIMAL_COUNT),
    ]),
  ]);
}

export function createDetailCsv(period: PayPeriod, timesheets: MemberPay[], sites: Site[]): string {
  const formatDateTime = createDateTimeFormatter(period.timezone);
  const siteNamesById = new Map(sites.map(({ id, name }) => [id, name]));
  return encodeCsv([
    [
      ...MEMBER_HEADERS,
      'Date',
      'Site',
      'Clock in',
      'Clock out',
      'Worked hours',
      'Paid break hours',
      ...RATE_HEADERS,
      'Status',
    ],
    ...timesheets.flatMap(({ member, entries }) =>
      entries.map((entry) => [
        member.name,
        member.payrollId,
        entry.date,
        siteNamesById.get(entry.siteId) ?? '',
        formatDateTime(entry.clockIn),
        formatDateTime(entry.clockOut),
        formatHours(entry.pay.workedMs, DETAIL_DECIMAL_COUNT),
        formatHours(entry.pay.paidBreakMs, DETAIL_DECIMAL_COUNT),
        ...formatRateHours(entry.pay, DETAIL_DECIMAL_COUNT),
        STATUS_LABELS[entry.status],
      ]),
    ),
  ]);
}
