import type { MemberSummary, TeamMember } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OperationContext, WorkspaceContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { signOptionalPhoto } from '../../media/signed-urls';

/** Selects the sites that a `members` row reaches: all of the workspace for an owner. JSON parses faster than an array. */
export const MEMBER_SITE_IDS = sql<string[]>`to_json(case when members.role = 'owner'
  then array(select sites.id from sites where sites.workspace_id = members.workspace_id)
  else array(select site_id from member_sites where member_sites.member_id = members.id) end)`.as('siteIds');

/** Matches a `members` row that has accepted its invite and is not deactivated. */
export const IS_ACTIVE_MEMBER = sql<SqlBool>`(members.joined_at is not null and members.deactivated_at is null)`;

/** Matches a row whose `memberIdColumn` names no invited or deactivated member. It needs no join with `members`. */
export function excludeInactiveMembers(memberIdColumn: string): RawBuilder<SqlBool> {
  return sql`not exists (select from members where members.id = ${sql.ref(memberIdColumn)} and not ${IS_ACTIVE_MEMBER})`;
}

/** Matches a `members` row that reaches one of `siteIds`, which includes the owners. */
export function matchSiteMembers(context: WorkspaceContext, siteIds: string[]): RawBuilder<SqlBool> {
  return sql`members.id = any(array(
    select member_id from member_sites where site_id = any(${siteIds}) and workspace_id = ${context.workspace.id}
    union all
    select id from members as owners where role = 'owner' and workspace_id = ${context.workspace.id}))`;
}

export function createMemberSummary(
  context: OperationContext,
  row: { id: string; name: string; photoKey: string | null },
): MemberSummary {
  return { id: row.id, name: row.name, photo: signOptionalPhoto(context, row.photoKey) };
}

/** Loads the members that `memberIds` reference, deactivated ones included, and returns a lookup by id. */
export async function loadMemberSummaries(
  context: WorkspaceContext,
  memberIds: (string | null)[],
): Promise<(memberId: string) => MemberSummary> {
  const rows = await context.database
    .selectFrom('members')
    .select(['id', 'name', 'photoKey'])
    .where('workspaceId', '=', context.workspace.id)
    .where('id', '=', sql<string>`any(${[...new Set(memberIds)]})`)
    .execute();
  const summariesById = new Map(rows.map((row) => [row.id, createMemberSummary(context, row)]));
  return (memberId) => {
    const summary = summariesById.get(memberId);
    if (!summary) throw new Error(`memberId=${memberId} was not passed to loadMemberSummaries`);
    return summary;
  };
}

/** Lists the active members who reach one of `siteIds`, owners included, by name. */
export async function listSiteMembers(context: WorkspaceContext, siteIds: string[]): Promise<TeamMember[]> {
  const rows = await context.database
    .selectFrom('members')
    .select(['id', 'name', 'photoKey', 'role', 'isTechnician', 'phone', MEMBER_SITE_IDS])
    .where(IS_ACTIVE_MEMBER)
    .where(matchSiteMembers(context, siteIds))
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, ...createMemberSummary(context, row) }));
}

/** Checks a member id from a request body. Throws 404 unless that member is active and reaches `siteId`. */
export async function getSiteMember(context: WorkspaceContext, siteId: string, memberId: string): Promise<TeamMember> {
  const member = (await listSiteMembers(context, [siteId])).find(({ id }) => id === memberId);
  if (!member) throw new NotFoundError('memberId', memberId);
  return member;
}

/** Returns who is notified as "the managers" of a site: its managers, or the owners when no other manager exists. */
export async function listSiteManagerIds(context: WorkspaceContext, siteId: string): Promise<string[]> {
  const members = await listSiteMembers(context, [siteId]);
  const managers = members.filter(({ id, role }) => role === 'manager' && id !== context.member?.id);
  return (managers.length > 0 ? managers : members.filter(({ role }) => role === 'owner')).map(({ id }) => id);
}

export async function listOwnerIds(context: WorkspaceContext): Promise<string[]> {
  return (await listSiteMembers(context, [])).map(({ id }) => id);
}
