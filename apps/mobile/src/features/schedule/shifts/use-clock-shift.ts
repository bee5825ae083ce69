import {
  findNextShift,
  findWorkedShift,
  getMinutesBetween,
  listUpcomingShiftsEndpoint,
  type Shift,
  type TimeEntry,
} from '@car-wash/domain';
import { useEndpointQuery } from '../../session';

interface ClockState {
  now: string;
  openEntry: TimeEntry | undefined;
  todayEntries: TimeEntry[];
}

/** Returns the shift being worked while clocked in, and otherwise the next shift that has not been worked. */
export function useClockShift({ now, openEntry, todayEntries }: ClockState): Shift | undefined {
  const shifts = useEndpointQuery(listUpcomingShiftsEndpoint, {}).data?.shifts ?? [];
  if (openEntry) return findWorkedShift(shifts, openEntry.clockIn, now);
  const unworkedShifts = shifts.filter(
    ({ start }) => !todayEntries.some(({ clockOut }) => clockOut && clockOut > start),
  );
  return findNextShift(unworkedShifts, now);
}

/** Returns the elapsed fraction of a shift. It is below 0 before the start, and above 1 after the end. */
export function getShiftProgress({ start, end }: Shift, now: string): number {
  return getMinutesBetween(start, now) / getMinutesBetween(start, end);
}
