import {
  addDays,
  convertLocalTimeToInstant,
  DAYS_PER_WEEK,
  getDaysBetween,
  getLocalDate,
  getWorkweekOfDate,
  listDates,
  type DateRange,
} from '../time';
import type { PayPeriod, PaySettings } from './schemas';

export interface PayRules extends PaySettings {
  timezone: string;
  payPeriodStartDay: number;
}

/** The rules that govern all time from the previous snapshot's end through `endDate`, which ends at `endAt`. */
export interface PayRuleSnapshot extends PayRules {
  endDate: string;
  endAt: string;
}

/** Divides time into periods with no gap and no overlap. `currentRules` apply after the last snapshot. */
export interface PayCalendar {
  /** Ordered by `endDate`. */
  snapshots: PayRuleSnapshot[];
  currentRules: PayRules;
}

/** Returns the full-length period that contains `date`, ignoring snapshots. */
export function getRegularPeriodDates(
  rules: Pick<PayRules, 'payPeriodFirstDate' | 'payPeriodStartDay' | 'payPeriodWeekCount'>,
  date: string,
): DateRange {
  const firstDate = getWorkweekOfDate(rules.payPeriodFirstDate, rules.payPeriodStartDay).startDate;
  const dayCount = rules.payPeriodWeekCount * DAYS_PER_WEEK;
  const startDate = addDays(firstDate, Math.floor(getDaysBetween(firstDate, date) / dayCount) * dayCount);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

/** The first day after a snapshot starts exactly at its end, so a change of timezone skips and repeats no time. */
function getDayStart(date: string, timezone: string, previousSnapshot: PayRuleSnapshot | undefined): string {
  const midnight = convertLocalTimeToInstant(date, '00:00', timezone);
  if (!previousSnapshot) return midnight;

  const { endDate, endAt } = previousSnapshot;
  if (date <= endDate) return midnight < endAt ? midnight : endAt;
  if (date === addDays(endDate, 1)) return endAt;
  return midnight > endAt ? midnight : endAt;
}

export function getPayPeriod({ snapshots, currentRules }: PayCalendar, date: string): PayPeriod {
  const rules = snapshots.find(({ endDate }) => date <= endDate) ?? currentRules;
  const previousSnapshot = snapshots.filter(({ endDate }) => endDate < date).at(-1);
  const { timezone, paidBreakLimitMinutes, overtimeRule } = rules;

  const { startDate: regularStartDate, endDate } = getRegularPeriodDates(rules, date);
  const isShortened = previousSnapshot !== undefined && regularStartDate <= previousSnapshot.endDate;
  const startDate = isShortened ? addDays(previousSnapshot.endDate, 1) : regularStartDate;
  const workweekStartDate = getWorkweekOfDate(startDate, rules.payPeriodStartDay).startDate;

  return {
    startDate,
    endDate,
    start: getDayStart(startDate, timezone, previousSnapshot),
    end: getDayStart(addDays(endDate, 1), timezone, previousSnapshot),
    workdays: listDates({ startDate: workweekStartDate, endDate }).map((workday) => ({
      date: workday,
      start: getDayStart(workday, timezone, previousSnapshot),
    })),
    timezone,
    paidBreakLimitMinutes,
    overtimeRule,
  };
}

export function getPayPeriodOfInstant(calendar: PayCalendar, instant: string): PayPeriod {
  const { timezone } = calendar.snapshots.find(({ endAt }) => instant < endAt) ?? calendar.currentRules;
  const previousSnapshot = calendar.snapshots.filter(({ endAt }) => endAt <= instant).at(-1);
  const localDate = getLocalDate(instant, timezone);
  const isDateLocked = previousSnapshot !== undefined && localDate <= previousSnapshot.endDate;
  return getPayPeriod(calendar, isDateLocked ? addDays(previousSnapshot.endDate, 1) : localDate);
}

/** Returns the snapshot that locks `period` and every earlier period, or null when it is locked already. */
export function createPayRuleSnapshot(calendar: PayCalendar, period: PayPeriod): PayRuleSnapshot | null {
  if (calendar.snapshots.some(({ endDate }) => period.endDate <= endDate)) return null;
  return { ...calendar.currentRules, endDate: period.endDate, endAt: period.end };
}

export function isInPayPeriod(period: PayPeriod, instant: string): boolean {
  return period.start <= instant && instant < period.end;
}

/** Returns the instant from which entries count toward the overtime of `period`. */
export function getOvertimeCountStart(period: PayPeriod): string {
  return period.workdays[0]?.start ?? period.start;
}
