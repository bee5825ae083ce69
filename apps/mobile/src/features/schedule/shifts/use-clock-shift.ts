import {
  doDateRangesOverlap,
  findNextShift,
  findWorkedShift,
  getMinutesBetween,
  getShiftDates,
  listOwnTimeOffEndpoint,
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

/** Returns the shift being worked while clocked in, and otherwise the next unworked shift outside approved time off. */
export function useClockShift({ now, openEntry, todayEntries }: ClockState): Shift | undefined {
  const shifts = useEndpointQuery(listUpcomingShiftsEndpoint, {}).data?.shifts ?? [];
  const timeOffRequests = useEndpointQuery(listOwnTimeOffEndpoint, {}).data?.timeOffRequests ?? [];
  if (openEntry) return findWorkedShift(shifts, openEntry.clockIn, now);

  const isWorked = ({ start }: Shift): boolean => todayEntries.some(({ clockOut }) => clockOut && clockOut > start);
  const isOnTimeOff = (shift: Shift): boolean =>
    timeOffRequests.some(
      (request) => request.status === 'approved' && doDateRangesOverlap(request, getShiftDates(shift)),
    );
  return findNextShift(
    shifts.filter((shift) => !isWorked(shift) && !isOnTimeOff(shift)),
    now,
  );
}

/** Returns the elapsed fraction of a shift. It is below 0 before the start, and above 1 after the end. */
export function getShiftProgress({ start, end }: Shift, now: string): number {
  return getMinutesBetween(start, now) / getMinutesBetween(start, end);
}
