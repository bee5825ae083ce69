import type {
  DeletionRequest,
  listDeletionRequestsEndpoint,
  Page,
  ParsedEndpointInput,
  PrivacyDetails,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext, WorkspaceContext } from '../../context';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary, IS_ACTIVE_MEMBER, listOwnerIds } from '../workspace/members';

const IS_CLOCKED_IN = sql<boolean>`exists (select from time_entries where member_id = members.id and status = 'open')`;

export async function getPrivacyDetails(context: RequestContext): Promise<PrivacyDetails> {
  const owners = await context.database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'name', 'photoKey', 'email', 'phone'])
    .where('workspaceId', '=', context.workspace.id)
    .where('role', '=', sql.lit('owner'))
    .where(IS_ACTIVE_MEMBER)
    .orderBy('name')
    .execute();
  const deletionRequest = await context.database
    .selectFrom('deletionRequests')
    .select(['requestedAt', 'dueDate'])
    .where('memberId', '=', context.member.id)
    .executeTakeFirst();
  return {
    contacts: owners.map((owner) => ({ ...owner, ...createMemberSummary(context, owner) })),
    deletionRequest: deletionRequest ?? null,
  };
}

async function findDeletionRequests(
  context: WorkspaceContext,
  conditions: RawBuilder<SqlBool>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<DeletionRequest[]> {
  const rows = await context.database
    .selectFrom('deletionRequests')
    .innerJoin('members', 'members.id', 'deletionRequests.memberId')
    .leftJoin('members as completers', 'completers.id', 'deletionRequests.completerId')
    .select(['deletionRequests.id', 'source', 'requestedAt', 'dueDate', 'completedAt', 'noticeStatus'])
    .select(['memberId', 'members.name', 'members.photoKey', 'completers.name as completerName'])
    .select(IS_CLOCKED_IN.as('isClockedIn'))
    .where('deletionRequests.workspaceId', '=', context.workspace.id)
    .where((builder) => builder.and(conditions))
    .orderBy('requestedAt', direction)
    .orderBy('deletionRequests.id', direction)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const ownerIds = await listOwnerIds(context);
  return rows.map(({ memberId, name, photoKey, completedAt, completerName, noticeStatus, ...row }) => ({
    ...row,
    member: createMemberSummary(context, { id: memberId, name, photoKey }),
    isLastOwner: ownerIds.length === 1 && ownerIds[0] === memberId,
    completion:
      completedAt && noticeStatus && completerName !== null ? { completedAt, completerName, noticeStatus } : null,
  }));
}

export async function listDeletionRequests(
  context: WorkspaceContext,
  { status, cursor }: ParsedEndpointInput<typeof listDeletionRequestsEndpoint>,
): Promise<Page<DeletionRequest>> {
  const isPending = status === 'pending';
  const conditions = [sql<SqlBool>`(completed_at is null) = ${isPending}`];
  if (cursor !== undefined) {
    const [requestedAt, id] = parseCursor(cursor, instantCursorSchema);
    conditions.push(sql`(requested_at, deletion_requests.id) ${isPending ? sql`>` : sql`<`} (${requestedAt}, ${id})`);
  }
  const requests = await findDeletionRequests(context, conditions, isPending ? 'asc' : 'desc');
  return createPage(requests, (request) => [request.requestedAt, request.id]);
}

export async function getDeletionRequest(context: WorkspaceContext, requestId: string): Promise<DeletionRequest> {
  const [request] = await findDeletionRequests(context, [sql`deletion_requests.id = ${requestId}`]);
  if (!request) throw new NotFoundError('requestId', requestId);
  return request;
}
