import { dayjs } from './dayjs';
import { getEpochMilliseconds, getWallClock, getWallClockDate } from './timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: string;
  end: string;
}

/**
 * Intl also accepts abbreviations and offsets, which PostgreSQL reads differently: to it, `CST` has no daylight saving
 * time and `IST` is not India. Only an `Area/Location` name and `UTC` mean the same to both.
 */
export function isValidTimezone(timezone: string): boolean {
  try {
    return (timezone === 'UTC' || timezone.includes('/')) && dayjs(0).tz(timezone).isValid();
  } catch {
    return false;
  }
}

export function getLocalDate(instant: string, timezone: string): string {
  return getWallClockDate(instant, timezone);
}

/** Returns the wall-clock time as `HH:mm`. */
export function getLocalTime(instant: string, timezone: string): string {
  return getWallClock(instant, timezone).format('HH:mm');
}

/** A repeated wall-clock time resolves to its first occurrence; a skipped one moves forward. */
export function convertLocalTimeToInstant(date: string, time: string, timezone: string): string {
  return new Date(getEpochMilliseconds(`${date} ${time}`, timezone)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return Array.from({ length: getDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

export function getWorkweekOfDate(date: string, payPeriodStartDay: number): DateRange {
  const daysSinceStart = (getWeekday(date) - payPeriodStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -daysSinceStart);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getWorkweek(instant: string, timezone: string, payPeriodStartDay: number): DateRange {
  return getWorkweekOfDate(getLocalDate(instant, timezone), payPeriodStartDay);
}

export function getInstantRange({ startDate, endDate }: DateRange, timezone: string): InstantRange {
  return {
    start: convertLocalTimeToInstant(startDate, '00:00', timezone),
    end: convertLocalTimeToInstant(addDays(endDate, 1), '00:00', timezone),
  };
}
