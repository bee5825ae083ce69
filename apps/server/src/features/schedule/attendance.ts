import { addMinutes, findOpenBreak, getLocalDate, type Attendance, type Break } from '@car-wash/domain';
import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { createMemberSummary } from '../workspace/members';
import { IS_STAFFED_SHIFT, matchShiftsOverlapping } from './shift-queries';

/** A shift is listed this long before its start, so that the phone can mark it late without a new request. */
const LOOKAHEAD_MINUTES = 60;

async function listClockedInMembers(context: RequestContext): Promise<Attendance[]> {
  const rows = await context.database
    .selectFrom('timeEntries')
    .innerJoin('members', 'members.id', 'timeEntries.memberId')
    .select(['members.id', 'name', 'photoKey', 'siteId', 'clockIn', 'clockOut', sql<Break[]>`breaks`.as('breaks')])
    .where('status', '=', sql.lit('open'))
    .where('siteId', '=', sql<string>`any(${context.member.siteIds})`)
    .where('deactivatedAt', 'is', null)
    .orderBy('clockIn')
    .execute();
  return rows.map((row) => {
    const openBreak = findOpenBreak(row);
    return {
      member: createMemberSummary(context, row),
      siteId: row.siteId,
      state: openBreak ? 'on_break' : 'clocked_in',
      since: openBreak?.start ?? row.clockIn,
    };
  });
}

/** A member who already worked part of the shift, or who has approved time off today, is not expected. */
async function listExpectedMembers(context: RequestContext): Promise<Attendance[]> {
  const { now, workspace } = context;
  const today = getLocalDate(now, workspace.timezone);
  const rows = await context.database
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .select(['members.id', 'name', 'photoKey', 'siteId', 'startsAt'])
    .where('shifts.workspaceId', '=', workspace.id)
    .where('siteId', '=', sql<string>`any(${context.member.siteIds})`)
    .where('isPublished', '=', true)
    .where(matchShiftsOverlapping({ start: now, end: addMinutes(now, LOOKAHEAD_MINUTES) }))
    .where(
      sql<SqlBool>`not exists (
        select from time_entries
        where member_id = shifts.member_id and status <> 'voided'
          and tstzrange(clock_in, clock_out) && tstzrange(shifts.starts_at, shifts.ends_at))`,
    )
    .where(
      sql<SqlBool>`not exists (
        select from time_off_requests
        where member_id = shifts.member_id and status = 'approved' and end_date >= ${today} and start_date <= ${today})`,
    )
    .where(IS_STAFFED_SHIFT)
    .orderBy('startsAt')
    .execute();
  return rows
    .filter((row, index) => rows.findIndex(({ id }) => id === row.id) === index)
    .map((row) => ({
      member: createMemberSummary(context, row),
      siteId: row.siteId,
      state: 'expected',
      since: row.startsAt,
    }));
}

export async function listAttendance(context: RequestContext): Promise<Attendance[]> {
  return (await Promise.all([listClockedInMembers(context), listExpectedMembers(context)])).flat();
}
