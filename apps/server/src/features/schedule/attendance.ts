import { addMinutes, findOpenBreak, getLocalDate, type Attendance, type Break } from '@car-wash/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { createMemberSummary, excludeInactiveMembers } from '../workspace/members';
import { IS_STAFFED_SHIFT, matchShiftsOverlapping } from './shift-queries';

/** A shift is listed this long before its start, so that the phone can mark it late without a new request. */
const LOOKAHEAD_MINUTES = 60;

/** Selects the open entries of active members at the caller's sites. */
export function selectOpenEntries(context: RequestContext): SelectQueryBuilder<DB, 'timeEntries', object> {
  return context.database
    .selectFrom('timeEntries')
    .where('status', '=', sql.lit('open'))
    .where(matchCallerSites(context))
    .where(excludeInactiveMembers('timeEntries.memberId'));
}

/** The end of the member's last entry that starts before a `shifts` row ends. Entries do not overlap. */
const LAST_WORKED_INSTANT = sql<string | null>`(
  select coalesce(clock_out, 'infinity') from time_entries
  where member_id = shifts.member_id and status <> 'voided' and clock_in < shifts.ends_at
    and clock_out is distinct from clock_in
  order by clock_in desc limit 1)`;

/** Matches a `shifts` row whose member has worked no part of it and has no approved time off today. */
export function matchAwaitedShifts({ now, workspace }: RequestContext): RawBuilder<SqlBool> {
  const today = getLocalDate(now, workspace.timezone);
  return sql`(
    coalesce(${LAST_WORKED_INSTANT} <= shifts.starts_at, true)
    and not exists (
      select from time_off_requests
      where member_id = shifts.member_id and status = 'approved' and end_date >= ${today} and start_date <= ${today}))`;
}

async function listClockedInMembers(context: RequestContext, siteId: string): Promise<Attendance[]> {
  const rows = await selectOpenEntries(context)
    .innerJoin('members', 'members.id', 'timeEntries.memberId')
    .select(['members.id', 'name', 'photoKey', 'clockIn', 'clockOut', sql<Break[]>`breaks`.as('breaks')])
    .where('siteId', '=', siteId)
    .orderBy('clockIn')
    .execute();
  return rows.map((row) => {
    const openBreak = findOpenBreak(row);
    return {
      member: createMemberSummary(context, row),
      state: openBreak ? 'on_break' : 'clocked_in',
      since: openBreak?.start ?? row.clockIn,
    };
  });
}

async function listExpectedMembers(context: RequestContext, siteId: string): Promise<Attendance[]> {
  const { now } = context;
  const rows = await context.database
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .select(['members.id', 'name', 'photoKey', 'startsAt'])
    .where('siteId', '=', siteId)
    .where('isPublished', '=', true)
    .where(matchShiftsOverlapping({ start: now, end: addMinutes(now, LOOKAHEAD_MINUTES) }))
    .where(matchAwaitedShifts(context))
    .where(IS_STAFFED_SHIFT)
    .orderBy('startsAt')
    .execute();
  return rows
    .filter((row, index) => rows.findIndex(({ id }) => id === row.id) === index)
    .map((row) => ({
      member: createMemberSummary(context, row),
      state: 'expected',
      since: row.startsAt,
    }));
}

export async function listAttendance(context: RequestContext, siteId: string): Promise<Attendance[]> {
  assertSiteAccess(context, siteId);
  return (await Promise.all([listClockedInMembers(context, siteId), listExpectedMembers(context, siteId)])).flat();
}
