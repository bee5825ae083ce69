import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { emptyInputSchema } from '../input';
import { DAYS_PER_WEEK, getWeekday, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time';
import { availabilityWindowSchema, type AvailabilityWindow, type LocalShiftTimes } from './schemas';

export const MAX_WINDOWS_PER_WEEKDAY = 6;
export const WHOLE_DAY_TIMES = { startTime: '00:00', endTime: '00:00' };

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

export const getAvailabilityEndpoint = defineQuery({
  name: 'getAvailability',
  summary: 'Returns the caller’s weekly availability. `windows` is null until it is set, which means always available.',
  path: '/v1/availability',
  access: 'staff',
  input: emptyInputSchema,
  response: z.object({ windows: z.array(availabilityWindowSchema).nullable() }),
});

export const setAvailabilityEndpoint = defineCommand({
  name: 'setAvailability',
  summary: 'Replaces the caller’s weekly availability. A weekday with no window is unavailable.',
  method: 'PUT',
  path: '/v1/availability',
  access: 'staff',
  input: z.object({ windows: z.array(availabilityWindowSchema).max(DAYS_PER_WEEK * MAX_WINDOWS_PER_WEEKDAY) }),
});

export type WindowTimes = Omit<AvailabilityWindow, 'weekday'>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Returns the bounds of a window in wall-clock minutes since Sunday 00:00. */
function getWeekMinutes({ weekday, startTime, endTime }: AvailabilityWindow): { start: number; end: number } {
  const endWeekday = endTime > startTime ? weekday : weekday + 1;
  return {
    start: weekday * MINUTES_PER_DAY + getMinuteOfDay(startTime),
    end: endWeekday * MINUTES_PER_DAY + getMinuteOfDay(endTime),
  };
}

/** Adjacent and overlapping windows combine, also across midnight and across the end of the week. */
export function isWithinAvailability(shift: LocalShiftTimes, windows: AvailabilityWindow[] | null): boolean {
  if (windows === null) return true;
  const shiftRange = getWeekMinutes({ ...shift, weekday: getWeekday(shift.date) });
  const windowRanges = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]
    .flatMap((offset) =>
      windows.map(getWeekMinutes).map(({ start, end }) => ({ start: start + offset, end: end + offset })),
    )
    .sort((first, second) => first.start - second.start);

  let coveredUntil = shiftRange.start;
  for (const { start, end } of windowRanges) {
    if (start <= coveredUntil && end > coveredUntil) coveredUntil = end;
  }
  return coveredUntil >= shiftRange.end;
}

export function isWholeDayWindow({ startTime, endTime }: WindowTimes): boolean {
  return startTime === WHOLE_DAY_TIMES.startTime && endTime === WHOLE_DAY_TIMES.endTime;
}

/** Returns the windows that start on `weekday`, in order. Availability that was never set is the whole day. */
export function listWeekdayWindows(windows: AvailabilityWindow[] | null, weekday: number): WindowTimes[] {
  if (windows === null) return [WHOLE_DAY_TIMES];
  return windows
    .filter((window) => window.weekday === weekday)
    .map(({ startTime, endTime }) => ({ startTime, endTime }))
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

/** Gives each of `weekdays` the windows in `times`, and leaves the other weekdays unchanged. */
export function replaceWeekdayWindows(
  windows: AvailabilityWindow[] | null,
  weekdays: number[],
  times: WindowTimes[],
): AvailabilityWindow[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
    const weekdayTimes = weekdays.includes(weekday) ? times : listWeekdayWindows(windows, weekday);
    return weekdayTimes.map((windowTimes) => ({ ...windowTimes, weekday }));
  }).flat();
}
