import { getLocalDate, getMillisecondsBetween, getMinutesBetween, MILLISECONDS_PER_MINUTE } from '../time';
import type { Break, TimeEntry, TimeEntryFlag } from './contract';

const LONG_ENTRY_MINUTES = 16 * 60;
const FORGOTTEN_CLOCK_OUT_MINUTES = 12 * 60;

export type ReviewFlag = TimeEntryFlag | 'over_16_hours';

interface ClosedEntryTimes {
  clockIn: string;
  clockOut: string;
  breaks: { start: string; end: string }[];
}

type EntryTimes = Pick<TimeEntry, 'clockIn' | 'clockOut' | 'breaks'>;

function getBreakMilliseconds(breaks: ClosedEntryTimes['breaks']): number {
  return breaks.reduce((total, { start, end }) => total + getMillisecondsBetween(start, end), 0);
}

/** Returns (clockOut − clockIn) − breaks. The result is not rounded. */
export function getEntryDurationMinutes(entry: ClosedEntryTimes): number {
  const elapsedMilliseconds = getMillisecondsBetween(entry.clockIn, entry.clockOut);
  return (elapsedMilliseconds - getBreakMilliseconds(entry.breaks)) / MILLISECONDS_PER_MINUTE;
}

export function getLastPunchTime(entry: EntryTimes): string {
  const lastBreak = entry.breaks.at(-1);
  return entry.clockOut ?? lastBreak?.end ?? lastBreak?.start ?? entry.clockIn;
}

/** Ends an open entry and an open break at `now`, or at the last punch when `now` precedes it. */
function getClosedTimes(entry: EntryTimes, now: string): ClosedEntryTimes {
  const lastPunchTime = getLastPunchTime(entry);
  const clockOut = entry.clockOut ?? (now > lastPunchTime ? now : lastPunchTime);
  const breaks = entry.breaks.map(({ start, end }) => ({ start, end: end ?? clockOut }));
  return { clockIn: entry.clockIn, clockOut, breaks };
}

/** Returns the duration of a closed entry, or the duration of an open entry until `now`. */
export function getWorkedMinutes(entry: EntryTimes, now: string): number {
  return getEntryDurationMinutes(getClosedTimes(entry, now));
}

export function getTotalWorkedMinutes(entries: EntryTimes[], now: string): number {
  return entries.reduce((total, entry) => total + getWorkedMinutes(entry, now), 0);
}

export function getBreakMinutes(entry: EntryTimes, now: string): number {
  return getBreakMilliseconds(getClosedTimes(entry, now).breaks) / MILLISECONDS_PER_MINUTE;
}

export function findOpenEntry(entries: TimeEntry[]): TimeEntry | undefined {
  return entries.find((entry) => entry.status === 'open');
}

export function findOpenBreak(entry: EntryTimes): Break | undefined {
  return entry.breaks.find(({ end }) => end === null);
}

export function getReviewFlags(entry: EntryTimes & Pick<TimeEntry, 'flags'>, now: string): ReviewFlag[] {
  return getWorkedMinutes(entry, now) > LONG_ENTRY_MINUTES ? [...entry.flags, 'over_16_hours'] : entry.flags;
}

/** An entry open since an earlier date may be a night shift, so the elapsed time must also exceed 12 hours. */
export function isClockOutProbablyForgotten(entry: EntryTimes, now: string, timezone: string): boolean {
  return (
    entry.clockOut === null &&
    getMinutesBetween(entry.clockIn, now) > FORGOTTEN_CLOCK_OUT_MINUTES &&
    getLocalDate(entry.clockIn, timezone) < getLocalDate(now, timezone)
  );
}
