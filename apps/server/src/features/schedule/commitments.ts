import {
  addDays,
  getInstantRange,
  type AvailabilityWindow,
  type DateRange,
  type MemberCommitments,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { WorkspaceContext } from '../../context';
import { matchShiftsOverlapping, selectShifts } from './shift-queries';

export function listAvailabilities(
  context: WorkspaceContext,
  memberIds: string[],
): Promise<{ memberId: string; windows: AvailabilityWindow[] }[]> {
  return context.database
    .selectFrom('availabilities')
    .select(['memberId', sql<AvailabilityWindow[]>`windows`.as('windows')])
    .where('workspaceId', '=', context.workspace.id)
    .where('memberId', '=', sql<string>`any(${memberIds})`)
    .execute();
}

/** Loads what limits a shift that starts within `dates`, and returns a lookup by member id. */
export async function loadCommitments(
  context: WorkspaceContext,
  memberIds: string[],
  dates: DateRange,
): Promise<(memberId: string) => MemberCommitments> {
  // A shift that starts on the last date can end on the day after.
  const affectedDates = { startDate: dates.startDate, endDate: addDays(dates.endDate, 1) };
  const [availabilities, timeOff, shifts] = await Promise.all([
    listAvailabilities(context, memberIds),
    context.database
      .selectFrom('timeOffRequests')
      .select(['id', 'memberId', 'startDate', 'endDate', 'type'])
      .where('memberId', '=', sql<string>`any(${memberIds})`)
      .where('status', '=', 'approved')
      .where('endDate', '>=', affectedDates.startDate)
      .where('startDate', '<=', affectedDates.endDate)
      .execute(),
    selectShifts(context)
      .where('memberId', '=', sql<string>`any(${memberIds})`)
      .where(matchShiftsOverlapping(getInstantRange(affectedDates, context.workspace.timezone)))
      .execute(),
  ]);
  return (memberId) => ({
    availability: availabilities.find((row) => row.memberId === memberId)?.windows ?? null,
    approvedTimeOff: timeOff.filter((row) => row.memberId === memberId),
    shifts: shifts.filter((row) => row.memberId === memberId),
  });
}
