import type { Language } from '../input';
import {
  addDays,
  convertLocalTimeToInstant,
  formatDate,
  formatLocalTime,
  getMinutesBetween,
  type DateRange,
  type InstantRange,
} from '../time';
import type { LocalShiftTimes, ShiftTimes } from './schemas';

const MIDNIGHT = '00:00';
/** A member who clocks in this long before a shift is working that shift. */
const EARLY_CLOCK_IN_MINUTES = 120;

type WallClockRange = Pick<LocalShiftTimes, 'startTime' | 'endTime'>;

export function doesEndNextDay({ startTime, endTime }: WallClockRange): boolean {
  return endTime <= startTime;
}

export function getShiftTimes({ date, startTime, endTime }: LocalShiftTimes, timezone: string): ShiftTimes {
  const endDate = doesEndNextDay({ startTime, endTime }) ? addDays(date, 1) : date;
  const start = convertLocalTimeToInstant(date, startTime, timezone);
  return { date, startTime, endTime, start, end: convertLocalTimeToInstant(endDate, endTime, timezone) };
}

/** Returns the dates on which a shift has working time. A shift that ends at midnight has none on the next day. */
export function getShiftDates(shift: LocalShiftTimes): DateRange {
  const continuesNextDay = doesEndNextDay(shift) && shift.endTime !== MIDNIGHT;
  return { startDate: shift.date, endDate: continuesNextDay ? addDays(shift.date, 1) : shift.date };
}

export function doShiftsOverlap(first: InstantRange, second: InstantRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getScheduledMinutes(shifts: InstantRange[]): number {
  return shifts.reduce((total, { start, end }) => total + getMinutesBetween(start, end), 0);
}

/** Returns the shift in progress, or else the next one. `shifts` is ordered by start. */
export function findNextShift<Item extends InstantRange>(shifts: Item[], now: string): Item | undefined {
  return shifts.find((shift) => shift.end > now);
}

/** Returns the shift that an open time entry belongs to, which may have ended. `shifts` is ordered by start. */
export function findWorkedShift<Item extends InstantRange>(
  shifts: Item[],
  clockIn: string,
  now: string,
): Item | undefined {
  const unfinishedAtClockIn = shifts.filter((shift) => shift.end > clockIn);
  return (
    unfinishedAtClockIn.filter((shift) => shift.start <= now).at(-1) ??
    unfinishedAtClockIn.find((shift) => getMinutesBetween(now, shift.start) <= EARLY_CLOCK_IN_MINUTES)
  );
}

/** Formats as `7:00 AM – 3:00 PM`, or `12:00 – 8:00 PM` within one half of a day. */
export function formatShiftHours(range: WallClockRange): string {
  const [startText, endText] = [formatLocalTime(range.startTime), formatLocalTime(range.endTime)];
  const isSameHalfDay = !doesEndNextDay(range) && startText.slice(-2) === endText.slice(-2);
  return `${isSameHalfDay ? startText.slice(0, -3) : startText} – ${endText}`;
}

/** Formats as `Sat, Jan 16 · 7:00 AM – 3:00 PM`. */
export function formatShiftDateAndHours(shift: LocalShiftTimes, language: Language): string {
  return `${formatDate(shift.date, 'weekdayMonthDay', language)} · ${formatShiftHours(shift)}`;
}

/** Formats `HH:mm` as `7a` or `7:30p`, for a cell of the team grid. */
export function formatCompactTime(time: string): string {
  return formatLocalTime(time).replace(':00', '').replace(' AM', 'a').replace(' PM', 'p');
}
