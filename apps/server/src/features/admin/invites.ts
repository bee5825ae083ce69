import type { inviteMemberEndpoint, ParsedEndpointInput } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { findOrCreateUser, issueInvite } from '../auth/invites';
import { publishMemberChange } from './member-events';
import { findMemberByEmail } from './member-queries';
import { assertPayrollIdAvailable, lockManagedMember, replaceMemberSites } from './members';
import { lockWorkspace } from './workspace';

async function assertEmailAvailable(context: RequestContext, email: string): Promise<void> {
  const member = await findMemberByEmail(context, email);
  if (!member) return;
  const code = `email_of_${member.status}_member`;
  throw new ConflictError(code, `email belongs to memberId=${member.id} with status=${member.status}`, { email: code });
}

export async function inviteMember(
  context: RequestContext,
  input: ParsedEndpointInput<typeof inviteMemberEndpoint>,
): Promise<void> {
  const { memberId, siteIds, email, ...columns } = input;
  await lockWorkspace(context);
  await assertEmailAvailable(context, email);
  await assertPayrollIdAvailable(context, input);

  const userId = await findOrCreateUser(context, email);
  await context.database
    .insertInto('members')
    .values({ ...columns, id: memberId, workspaceId: context.workspace.id, userId, createdAt: context.now })
    .execute();
  await replaceMemberSites(context, input, []);
  await issueInvite(context, memberId);
  publishMemberChange(context, memberId, []);
}

/** The delete waits for an acceptance in progress, and then finds no invite. */
async function deletePendingInvite(context: RequestContext, memberId: string): Promise<void> {
  await lockManagedMember(context, memberId);
  const { numDeletedRows } = await context.database
    .deleteFrom('invites')
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ConflictError('invite_accepted', `memberId=${memberId} has no pending invite`);
}

export async function resendInvite(context: RequestContext, memberId: string): Promise<void> {
  await deletePendingInvite(context, memberId);
  await issueInvite(context, memberId);
  publishMemberChange(context, memberId, []);
}

/** Deletes the member, and the account too when only this invite created it. */
export async function revokeInvite(context: RequestContext, memberId: string): Promise<void> {
  const { database } = context;
  await deletePendingInvite(context, memberId);
  const { userId } = await database
    .deleteFrom('members')
    .where('id', '=', memberId)
    .returning('userId')
    .executeTakeFirstOrThrow();
  await database
    .deleteFrom('users')
    .where('id', '=', userId)
    .where('passwordHash', 'is', null)
    .where(({ not, exists }) => not(exists(database.selectFrom('members').select('id').where('userId', '=', userId))))
    .execute();
  publishMemberChange(context, memberId, []);
}
