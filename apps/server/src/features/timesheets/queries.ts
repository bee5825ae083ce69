import {
  getOvertimeCountStart,
  type DismissedPunch,
  type PayPeriod,
  type PunchConflict,
  type TimeEntry,
  type TimeEntryChange,
  type TimeEntryValues,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { TIME_ENTRY_COLUMNS } from '../time-clock/queries';
import { MEMBER_SITE_IDS } from '../workspace/members';

export type StoredEntry = TimeEntry & { memberId: string; version: number };
export type StoredConflict = PunchConflict & { memberId: string };

export interface TimesheetMemberRow {
  id: string;
  name: string;
  photoKey: string | null;
  payrollId: string;
  isDeactivated: boolean;
}

export const STORED_ENTRY_COLUMNS = [...TIME_ENTRY_COLUMNS, 'memberId', 'version'] as const;

const CONFLICT_COLUMNS = ['punchConflicts.id', 'entryId', 'siteId', 'kind', 'occurredAt', 'reason'] as const;
const MEMBER_COLUMNS = [
  'id',
  'name',
  'photoKey',
  'payrollId',
  sql<boolean>`deactivated_at is not null`.as('isDeactivated'),
] as const;

/** The right side of `=` that matches any of `ids`, as one parameter. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql<string>`any(${ids})`;
}

/** Returns the member with the caller's sites at which they work or have worked. Throws 404 when there is none. */
export async function getTimesheetMember(
  context: RequestContext,
  memberId: string,
): Promise<TimesheetMemberRow & { siteIds: string[] }> {
  const row = await context.database
    .selectFrom('members')
    .select([...MEMBER_COLUMNS, MEMBER_SITE_IDS])
    .select(
      sql<string[]>`array(
        select site_id from time_entries where member_id = members.id
        union select site_id from punch_conflicts where member_id = members.id and resolved_at is null
        union select site_id from punch_conflicts where member_id = members.id and is_dismissed
      )`.as('workedSiteIds'),
    )
    .where('workspaceId', '=', context.workspace.id)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('memberId', memberId));

  const memberSiteIds = new Set([...row.siteIds, ...row.workedSiteIds]);
  const siteIds = context.member.siteIds.filter((siteId) => memberSiteIds.has(siteId));
  if (siteIds.length === 0) throw new NotFoundError('memberId', memberId);
  return { ...row, siteIds };
}

/** Lists the active members of `siteIds`, and everyone else with an entry or a conflict there in `period`. */
export function listPeriodMembers(
  context: RequestContext,
  siteIds: string[],
  { start, end }: PayPeriod,
): Promise<TimesheetMemberRow[]> {
  return context.database
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where(
      sql<SqlBool>`id in (
        select member_id from member_sites join members on members.id = member_id
        where site_id = any(${siteIds}) and joined_at is not null and deactivated_at is null
        union select member_id from time_entries
        where site_id = any(${siteIds}) and clock_in >= ${start} and clock_in < ${end}
        union select member_id from punch_conflicts
        where site_id = any(${siteIds}) and resolved_at is null and occurred_at >= ${start} and occurred_at < ${end})`,
    )
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Lists the entries that `attributePay` needs. They cover all sites, so the caller filters after the calculation. */
export function listWorkweekEntries(
  context: RequestContext,
  memberIds: string[],
  period: PayPeriod,
): Promise<StoredEntry[]> {
  return context.database
    .selectFrom('timeEntries')
    .select(STORED_ENTRY_COLUMNS)
    .where('memberId', '=', matchAnyId(memberIds))
    .where('clockIn', '>=', getOvertimeCountStart(period))
    .where('clockIn', '<', period.end)
    .orderBy('clockIn')
    .execute();
}

/** Lists unresolved conflicts of any date, because the punches of one shift can span two periods. */
export function listUnresolvedConflicts(context: RequestContext, memberIds: string[]): Promise<StoredConflict[]> {
  return context.database
    .selectFrom('punchConflicts')
    .select([...CONFLICT_COLUMNS, 'memberId'])
    .where('memberId', '=', matchAnyId(memberIds))
    .where('resolvedAt', 'is', null)
    .orderBy('occurredAt')
    .execute();
}

export function listDismissedPunches(
  context: RequestContext,
  memberId: string,
  { start, end }: PayPeriod,
): Promise<DismissedPunch[]> {
  return context.database
    .selectFrom('punchConflicts')
    .innerJoin('members', 'members.id', 'resolverId')
    .select([...CONFLICT_COLUMNS, 'members.name as resolverName', sql<string>`resolution_note`.as('note')])
    .where('memberId', '=', memberId)
    .where(sql<SqlBool>`is_dismissed`)
    .where('occurredAt', '>=', start)
    .where('occurredAt', '<', end)
    .orderBy('occurredAt')
    .execute();
}

export function listEntryChanges(context: RequestContext, entries: { id: string }[]): Promise<TimeEntryChange[]> {
  return context.database
    .selectFrom('timeEntryChanges')
    .innerJoin('members', 'members.id', 'editorId')
    .select(['entryId', 'kind', 'note', 'timeEntryChanges.createdAt', 'members.name as editorName'])
    .select(sql<TimeEntryValues | null>`old_values`.as('oldValues'))
    .select(sql<TimeEntryValues | null>`new_values`.as('newValues'))
    .where('entryId', '=', matchAnyId(entries.map(({ id }) => id)))
    .orderBy('timeEntryChanges.id')
    .execute();
}

export async function findOldestUnapprovedClockIn(
  context: RequestContext,
  memberId: string,
): Promise<string | undefined> {
  const row = await context.database
    .selectFrom('timeEntries')
    .select('clockIn')
    .where('memberId', '=', memberId)
    .where('status', '=', sql.lit('closed'))
    .where('siteId', '=', matchAnyId(context.member.siteIds))
    .orderBy('clockIn')
    .limit(1)
    .executeTakeFirst();
  return row?.clockIn;
}
