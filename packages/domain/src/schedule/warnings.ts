import { getWorkweekOfDate, MINUTES_PER_HOUR } from '../time';
import { isWithinAvailability } from './availability';
import type { MemberCommitments, ShiftTimes, ShiftWarning } from './schemas';
import { doShiftsOverlap, getScheduledMinutes, getShiftDates } from './shift-rules';
import { doDateRangesOverlap } from './time-off-rules';

export const WEEKLY_SCHEDULE_LIMIT_MINUTES = 40 * MINUTES_PER_HOUR;

/** A new or changed shift. It replaces the member's shift with the same `id`. */
type ProposedShift = ShiftTimes & { id: string };

/** Returns the member's minutes in the workweek of `shift`, over all sites, with `shift` included. */
export function getProposedWeekMinutes(
  shift: ProposedShift,
  commitments: MemberCommitments,
  payPeriodStartDay: number,
): number {
  const { startDate, endDate } = getWorkweekOfDate(shift.date, payPeriodStartDay);
  const otherShifts = commitments.shifts.filter(
    ({ id, date }) => id !== shift.id && date >= startDate && date <= endDate,
  );
  return getScheduledMinutes([...otherShifts, shift]);
}

export function getShiftWarnings(
  shift: ProposedShift,
  commitments: MemberCommitments,
  payPeriodStartDay: number,
): ShiftWarning[] {
  const warnings: ShiftWarning[] = [];
  const shiftDates = getShiftDates(shift);
  if (commitments.approvedTimeOff.some((timeOff) => doDateRangesOverlap(timeOff, shiftDates))) {
    warnings.push('on_time_off');
  }
  if (!isWithinAvailability(shift, commitments.availability)) warnings.push('outside_availability');
  if (getProposedWeekMinutes(shift, commitments, payPeriodStartDay) > WEEKLY_SCHEDULE_LIMIT_MINUTES) {
    warnings.push('over_40_hours');
  }
  return warnings;
}

export function findOverlappingShift(shift: ProposedShift, commitments: MemberCommitments): ShiftTimes | undefined {
  return commitments.shifts.find((other) => other.id !== shift.id && doShiftsOverlap(other, shift));
}
