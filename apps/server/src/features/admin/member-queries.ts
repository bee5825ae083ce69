import {
  idSchema,
  type listManagedMembersEndpoint,
  type ManagedMember,
  type MemberStatus,
  type Page,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { WorkspaceContext } from '../../context';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary, MEMBER_SITE_IDS } from '../workspace/members';

const MEMBER_STATUS = sql<MemberStatus>`case
  when members.deactivated_at is not null then 'deactivated'
  when members.joined_at is null then 'invited'
  else 'active' end`;

/** Returns at most `PAGE_QUERY_LIMIT` members that match every condition, by name. */
async function findMembers(context: WorkspaceContext, conditions: RawBuilder<SqlBool>[]): Promise<ManagedMember[]> {
  const rows = await context.database
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.userId')
    .leftJoin('invites', 'invites.memberId', 'members.id')
    .select(['members.id', 'name', 'photoKey', 'role', 'isTechnician', 'phone', 'payrollId', 'email'])
    .select(['mailStatus', 'expiresAt', MEMBER_SITE_IDS, MEMBER_STATUS.as('status')])
    .where('workspaceId', '=', context.workspace.id)
    .where((builder) => builder.and(conditions))
    .orderBy('searchName')
    .orderBy('members.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return rows.map(({ mailStatus, expiresAt, ...row }) => ({
    ...row,
    ...createMemberSummary(context, row),
    invite: mailStatus && expiresAt ? { mailStatus, expiresAt } : null,
  }));
}

function matchSearchWord(word: string): RawBuilder<SqlBool> {
  return sql`strpos(concat_ws(' ', search_name, email, lower(payroll_id)), normalize_search_text(${word})) > 0`;
}

// The cursor is the id of the page's last member, because a name can contain the cursor's separator.
function matchRowsAfterCursor(context: WorkspaceContext, cursor: string): RawBuilder<SqlBool> {
  const [memberId] = parseCursor(cursor, z.tuple([idSchema]));
  const cursorName = sql`select search_name from members
    where id = ${memberId} and workspace_id = ${context.workspace.id}`;
  return sql`(search_name, members.id) > ((${cursorName}), ${memberId})`;
}

export async function listManagedMembers(
  context: WorkspaceContext,
  { search = '', status, cursor }: ParsedEndpointInput<typeof listManagedMembersEndpoint>,
): Promise<Page<ManagedMember>> {
  const conditions = search.split(/\s+/).filter(Boolean).map(matchSearchWord);
  if (status !== undefined) conditions.push(sql`${MEMBER_STATUS} = ${status}`);
  if (cursor !== undefined) conditions.push(matchRowsAfterCursor(context, cursor));
  return createPage(await findMembers(context, conditions), (member) => [member.id]);
}

export async function getManagedMember(context: WorkspaceContext, memberId: string): Promise<ManagedMember> {
  const [member] = await findMembers(context, [sql`members.id = ${memberId}`]);
  if (!member) throw new NotFoundError('memberId', memberId);
  return member;
}

export async function findMemberByEmail(context: WorkspaceContext, email: string): Promise<ManagedMember | undefined> {
  return (await findMembers(context, [sql`email = ${email}`]))[0];
}

/** Ignores deleted members, so that a person who is hired again can have their former payroll id. */
export async function findMemberByPayrollId(
  context: WorkspaceContext,
  payrollId: string,
): Promise<ManagedMember | undefined> {
  return (await findMembers(context, [sql`payroll_id = ${payrollId}`, sql`user_id is not null`]))[0];
}
