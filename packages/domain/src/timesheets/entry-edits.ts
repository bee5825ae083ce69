import {
  addDays,
  addMinutes,
  convertLocalTimeToInstant,
  getLocalDate,
  getLocalTime,
  getMillisecondsBetween,
  getMinutesBetween,
  MINUTES_PER_HOUR,
} from '../time';
import { MAX_CLOCK_SKEW_MINUTES, type Break } from '../time-clock';
import type { TimeEntryValues } from './schemas';

const MAX_EDITED_ENTRY_MINUTES = 48 * MINUTES_PER_HOUR;

type EntryTimes = Omit<TimeEntryValues, 'siteId'>;

/** The wall-clock values of the entry form. A null end time leaves the entry or the break open. */
export interface LocalEntryTimes {
  clockInDate: string;
  clockInTime: string;
  clockOutDate: string;
  clockOutTime: string | null;
  breaks: { id: string; startTime: string; endTime: string | null }[];
}

function isInFuture(instant: string | null, now: string): boolean {
  return instant !== null && getMinutesBetween(now, instant) > MAX_CLOCK_SKEW_MINUTES;
}

function findClockOutProblem({ clockIn, clockOut }: EntryTimes, now: string): string | undefined {
  if (clockOut === null) return undefined;
  if (clockOut <= clockIn) return 'clock_out_before_clock_in';
  if (isInFuture(clockOut, now)) return 'time_in_future';
  return getMinutesBetween(clockIn, clockOut) > MAX_EDITED_ENTRY_MINUTES ? 'entry_too_long' : undefined;
}

function areBreaksOverlapping(first: Break, second: Break): boolean {
  return (second.end === null || first.start < second.end) && (first.end === null || second.start < first.end);
}

function findBreakProblem(
  entry: EntryTimes,
  entryBreak: Break,
  earlierBreaks: Break[],
  now: string,
): string | undefined {
  const { id, start, end } = entryBreak;
  if (earlierBreaks.some((earlierBreak) => earlierBreak.id === id)) return 'invalid_value';
  if (end === null && entry.clockOut !== null) return 'break_end_required';
  if (end !== null && end < start) return 'break_end_before_start';
  if (start < entry.clockIn || (entry.clockOut !== null && (end ?? start) > entry.clockOut))
    return 'break_outside_entry';
  if (isInFuture(end ?? start, now)) return 'time_in_future';
  return earlierBreaks.some((other) => areBreaksOverlapping(entryBreak, other)) ? 'breaks_overlap' : undefined;
}

/** Returns error codes by input path: `clockIn`, `clockOut` or `breaks.<index>`. It is empty for valid times. */
export function getEntryTimeProblems(entry: EntryTimes, now: string): Record<string, string> {
  if (isInFuture(entry.clockIn, now)) return { clockIn: 'time_in_future' };
  const clockOutProblem = findClockOutProblem(entry, now);
  if (clockOutProblem) return { clockOut: clockOutProblem };

  const problems: Record<string, string> = {};
  for (const [index, entryBreak] of entry.breaks.entries()) {
    const problem = findBreakProblem(entry, entryBreak, entry.breaks.slice(0, index), now);
    if (problem) problems[`breaks.${index}`] = problem;
  }
  return problems;
}

export function sortBreaks(breaks: Break[]): Break[] {
  return [...breaks].sort((first, second) => getMillisecondsBetween(second.start, first.start));
}

export function getLocalEntryTimes({ clockIn, clockOut, breaks }: EntryTimes, timezone: string): LocalEntryTimes {
  return {
    clockInDate: getLocalDate(clockIn, timezone),
    clockInTime: getLocalTime(clockIn, timezone),
    clockOutDate: getLocalDate(clockOut ?? clockIn, timezone),
    clockOutTime: clockOut && getLocalTime(clockOut, timezone),
    breaks: breaks.map(({ id, start, end }) => ({
      id,
      startTime: getLocalTime(start, timezone),
      endTime: end && getLocalTime(end, timezone),
    })),
  };
}

interface InstantSearch {
  dates: string[];
  time: string;
  timezone: string;
  originalInstant: string | null | undefined;
  notBefore?: string;
}

/** Returns the first instant, from `notBefore`, that reads `time` on one of `dates`. The original one is preferred. */
function findInstant({ dates, time, timezone, originalInstant, notBefore = '' }: InstantSearch): string {
  const isMatch = (instant: string): boolean =>
    getLocalTime(instant, timezone) === time && dates.includes(getLocalDate(instant, timezone));
  if (originalInstant && isMatch(originalInstant)) return originalInstant;

  const candidates = dates.flatMap((date) => {
    const firstOccurrence = convertLocalTimeToInstant(date, time, timezone);
    // The end of daylight saving time repeats one hour.
    const secondOccurrence = addMinutes(firstOccurrence, MINUTES_PER_HOUR);
    return isMatch(secondOccurrence) ? [firstOccurrence, secondOccurrence] : [firstOccurrence];
  });
  return candidates.reduce((selected, candidate) => (selected >= notBefore ? selected : candidate));
}

/** Converts the form's values to instants. An unchanged value keeps its instant in `original`, seconds included. */
export function convertLocalEntryTimes(local: LocalEntryTimes, timezone: string, original?: EntryTimes): EntryTimes {
  const { clockInDate, clockInTime, clockOutDate, clockOutTime } = local;
  const clockIn = findInstant({
    dates: [clockInDate],
    time: clockInTime,
    timezone,
    originalInstant: original?.clockIn,
  });
  const clockOut =
    clockOutTime &&
    findInstant({
      dates: [clockOutDate],
      time: clockOutTime,
      timezone,
      originalInstant: original?.clockOut,
      notBefore: clockIn,
    });

  const isSingleDate = clockOutTime !== null && clockOutDate === clockInDate;
  const dates = isSingleDate ? [clockInDate] : [clockInDate, addDays(clockInDate, 1)];
  const isSameDate = original !== undefined && getLocalDate(original.clockIn, timezone) === clockInDate;
  const breaks = local.breaks.map(({ id, startTime, endTime }): Break => {
    const originalBreak = isSameDate ? original.breaks.find((entryBreak) => entryBreak.id === id) : undefined;
    const start = findInstant({
      dates,
      time: startTime,
      timezone,
      originalInstant: originalBreak?.start,
      notBefore: clockIn,
    });
    const end =
      endTime && findInstant({ dates, time: endTime, timezone, originalInstant: originalBreak?.end, notBefore: start });
    return { id, start, end };
  });
  return { clockIn, clockOut, breaks };
}
