import { canApproveFor, MAX_PENDING_TIMESHEETS, type PendingTimesheet } from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { matchCallerScope, matchCallerSites } from '../workspace/access';
import { createMemberSummary } from '../workspace/members';

/** The members come from this many of the oldest unapproved entries, which bounds the work in a large workspace. */
const SCANNED_ENTRY_LIMIT = 2000;

type PendingRow = Omit<PendingTimesheet, 'member'> & { id: string; name: string; photoKey: string | null };

export async function listPendingTimesheets(context: RequestContext): Promise<PendingTimesheet[]> {
  const { member } = context;
  const excludedMemberIds = canApproveFor(member, member.id) ? [] : [member.id];
  const isVisible = sql`${matchCallerScope(context)} and member_id <> all(${excludedMemberIds})`;

  const { rows } = await sql<PendingRow>`
    with conflicts as (
      select member_id, site_id, entry_id, occurred_at from punch_conflicts where resolved_at is null and ${isVisible}
    ), oldest_entries as (
      select member_id, clock_in from time_entries
      where status = 'closed' and ${isVisible}
      order by clock_in limit ${SCANNED_ENTRY_LIMIT}
    ), pending_members as (
      select member_id, row_number() over (order by bool_or(is_conflict) desc, min(pending_at), member_id) as position
      from (
        select member_id, occurred_at as pending_at, true as is_conflict from conflicts
        union all select member_id, clock_in, false from oldest_entries
      ) as candidates
      group by member_id order by position limit ${MAX_PENDING_TIMESHEETS}
    )
    select members.id, members.name, members.photo_key, totals.*
    from pending_members
    join members on members.id = pending_members.member_id
    cross join lateral (
      select array_agg(distinct site_id) as site_ids, min(pending_at) as oldest_pending_at,
        count(*) filter (where conflict_entry_id is null) as entry_count,
        count(distinct conflict_entry_id) as conflict_count
      from (
        select site_id, occurred_at as pending_at, entry_id as conflict_entry_id from conflicts
        where member_id = members.id
        union all
        select site_id, clock_in, null from time_entries
        where member_id = members.id and status = 'closed' and ${matchCallerSites(context)}
      ) as items
    ) as totals
    order by position
  `.execute(context.database);
  return rows.map((row) => ({ ...row, member: createMemberSummary(context, row) }));
}
