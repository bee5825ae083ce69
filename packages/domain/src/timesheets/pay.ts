import { DAYS_PER_WEEK, getMillisecondsBetween, MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../time';
import type { Break, TimeEntry } from '../time-clock';
import { isInPayPeriod } from './pay-periods';
import type { OvertimeRule, PayPeriod, PayTotals } from './schemas';

export const MILLISECONDS_PER_HOUR = MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;

type PayableEntry = Pick<TimeEntry, 'clockIn' | 'clockOut' | 'breaks' | 'status'>;
type PaidTime = Pick<PayTotals, 'workedMs' | 'paidBreakMs' | 'paidMs'>;

export type EntryWithPay<Entry = TimeEntry> = Entry & { date: string; pay: PayTotals };

/** The paid hours after which a higher rate starts. */
interface OvertimeThresholds {
  weeklyOvertimeHours: number;
  dailyOvertimeHours: number;
  dailyDoubleTimeHours: number;
}

const THRESHOLDS: Record<OvertimeRule, OvertimeThresholds> = {
  none: { weeklyOvertimeHours: Infinity, dailyOvertimeHours: Infinity, dailyDoubleTimeHours: Infinity },
  weekly: { weeklyOvertimeHours: 40, dailyOvertimeHours: Infinity, dailyDoubleTimeHours: Infinity },
  california: { weeklyOvertimeHours: 40, dailyOvertimeHours: 8, dailyDoubleTimeHours: 12 },
};
const CALIFORNIA_SEVENTH_DAY_THRESHOLDS = { ...THRESHOLDS.california, dailyOvertimeHours: 0, dailyDoubleTimeHours: 8 };

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getBreakMs({ start, end }: Break): number {
  return end === null ? 0 : getMillisecondsBetween(start, end);
}

/** A break no longer than the limit is paid whole, and a longer one is unpaid whole. */
export function isPaidBreak(entryBreak: Break, paidBreakLimitMinutes: number): boolean {
  return entryBreak.end !== null && getBreakMs(entryBreak) <= paidBreakLimitMinutes * MILLISECONDS_PER_MINUTE;
}

/** An open or voided entry has no paid time. */
export function getPaidTime(entry: PayableEntry, paidBreakLimitMinutes: number): PaidTime {
  if (entry.clockOut === null || entry.status === 'voided') return { workedMs: 0, paidBreakMs: 0, paidMs: 0 };

  const paidBreaks = entry.breaks.filter((entryBreak) => isPaidBreak(entryBreak, paidBreakLimitMinutes));
  const workedMs = getMillisecondsBetween(entry.clockIn, entry.clockOut) - sumValues(entry.breaks.map(getBreakMs));
  const paidBreakMs = sumValues(paidBreaks.map(getBreakMs));
  return { workedMs, paidBreakMs, paidMs: workedMs + paidBreakMs };
}

function getRemainingMs(thresholdHours: number, countedMs: number): number {
  return Math.max(0, thresholdHours * MILLISECONDS_PER_HOUR - countedMs);
}

/** Only regular time counts toward the weekly threshold, so daily overtime is not counted twice. */
function splitPaidTime(
  paidTime: PaidTime,
  thresholds: OvertimeThresholds,
  earlier: { dayPaidMs: number; weekRegularMs: number },
): PayTotals {
  const { paidMs } = paidTime;
  const regularMs = Math.min(
    paidMs,
    getRemainingMs(thresholds.dailyOvertimeHours, earlier.dayPaidMs),
    getRemainingMs(thresholds.weeklyOvertimeHours, earlier.weekRegularMs),
  );
  const belowDoubleTimeMs = Math.min(paidMs, getRemainingMs(thresholds.dailyDoubleTimeHours, earlier.dayPaidMs));
  return {
    ...paidTime,
    regularMs,
    overtimeMs: belowDoubleTimeMs - regularMs,
    doubleTimeMs: paidMs - belowDoubleTimeMs,
  };
}

/**
 * Returns the entries of `period` in time order, each with its date and pay.
 * `entries` holds one member's entries at all sites, from `getOvertimeCountStart(period)`.
 */
export function attributePay<Entry extends PayableEntry>(period: PayPeriod, entries: Entry[]): EntryWithPay<Entry>[] {
  const sortedEntries = [...entries].sort((first, second) => getMillisecondsBetween(second.clockIn, first.clockIn));
  const entriesWithPay: EntryWithPay<Entry>[] = [];
  let week = { regularMs: 0, workedDayCount: 0 };

  for (const [dayIndex, { date, start }] of period.workdays.entries()) {
    if (dayIndex % DAYS_PER_WEEK === 0) week = { regularMs: 0, workedDayCount: 0 };
    const end = period.workdays[dayIndex + 1]?.start ?? period.end;
    const isCaliforniaSeventhDay = period.overtimeRule === 'california' && week.workedDayCount === DAYS_PER_WEEK - 1;
    const thresholds = isCaliforniaSeventhDay ? CALIFORNIA_SEVENTH_DAY_THRESHOLDS : THRESHOLDS[period.overtimeRule];

    let dayPaidMs = 0;
    for (const entry of sortedEntries.filter(({ clockIn }) => start <= clockIn && clockIn < end)) {
      const paidTime = getPaidTime(entry, period.paidBreakLimitMinutes);
      const pay = splitPaidTime(paidTime, thresholds, { dayPaidMs, weekRegularMs: week.regularMs });
      entriesWithPay.push({ ...entry, date, pay });
      dayPaidMs += pay.paidMs;
      week.regularMs += pay.regularMs;
    }
    if (dayPaidMs > 0) week.workedDayCount += 1;
  }
  return entriesWithPay.filter(({ clockIn }) => isInPayPeriod(period, clockIn));
}

export function sumPay(items: { pay: PayTotals }[]): PayTotals {
  const sumField = (field: keyof PayTotals): number => sumValues(items.map(({ pay }) => pay[field]));
  return {
    workedMs: sumField('workedMs'),
    paidBreakMs: sumField('paidBreakMs'),
    paidMs: sumField('paidMs'),
    regularMs: sumField('regularMs'),
    overtimeMs: sumField('overtimeMs'),
    doubleTimeMs: sumField('doubleTimeMs'),
  };
}

export function listPayPeriodDates(period: PayPeriod): string[] {
  return period.workdays.map(({ date }) => date).filter((date) => date >= period.startDate);
}

/** Returns one value for each date of `period`. */
export function getDailyPaidMs(period: PayPeriod, entries: { date: string; pay: PayTotals }[]): number[] {
  return listPayPeriodDates(period).map((date) => sumPay(entries.filter((entry) => entry.date === date)).paidMs);
}
