import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  INVITE_LIFETIME_DAYS,
  MINUTES_PER_DAY,
  type acceptInviteEndpoint,
  type InviteDetails,
  type ParsedEndpointInput,
  type SignedIn,
} from '@car-wash/domain';
import type { OperationContext } from '../../context';
import { ConflictError, InvalidInputError } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import { hashPassword } from '../../security/passwords';
import { hashToken } from '../../security/tokens';
import { publishMemberChange } from '../admin/member-events';
import { sendInviteMailJob } from './jobs';
import { createSession } from './sessions';

type WriteContext = Pick<OperationContext, 'database' | 'now'>;

/** Returns the id of the account for `email`. A new account has no password. */
export async function findOrCreateUser({ database, now }: WriteContext, email: string): Promise<string> {
  const user = await database
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Replaces the member's invite, which invalidates its link, and enqueues the mail. */
export async function issueInvite(context: WriteContext, memberId: string): Promise<void> {
  const inviteId = randomUUID();
  const expiresAt = addMinutes(context.now, INVITE_LIFETIME_DAYS * MINUTES_PER_DAY);
  await context.database.deleteFrom('invites').where('memberId', '=', memberId).execute();
  await context.database.insertInto('invites').values({ id: inviteId, memberId, expiresAt }).execute();
  await enqueueJob(context, sendInviteMailJob, { inviteId });
}

/** Locks and returns the invite of `inviteToken`. Of two concurrent acceptances, the second finds none. */
export async function lockInvite(
  context: OperationContext,
  inviteToken: string,
): Promise<InviteDetails & { memberId: string; userId: string }> {
  const invite = await context.database
    .selectFrom('invites')
    .innerJoin('members', 'members.id', 'invites.memberId')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['memberId', 'users.id as userId', 'members.name', 'email', 'passwordHash', 'expiresAt'])
    .select('workspaces.name as workspaceName')
    .where('tokenHash', '=', hashToken(inviteToken))
    .where('deactivatedAt', 'is', null)
    .forUpdate(['invites', 'users'])
    .executeTakeFirst();
  if (!invite) throw new ConflictError('invite_invalid', 'inviteToken is unknown, used or revoked');
  const { passwordHash, expiresAt, ...details } = invite;
  if (expiresAt <= context.now) throw new ConflictError('invite_expired', `The invite expired at ${expiresAt}`);
  return { ...details, needsPassword: passwordHash === null };
}

export async function acceptInvite(
  context: OperationContext,
  { inviteToken, name, language, password }: ParsedEndpointInput<typeof acceptInviteEndpoint>,
): Promise<SignedIn> {
  const { database, now } = context;
  const { memberId, userId, needsPassword } = await lockInvite(context, inviteToken);

  if (needsPassword) {
    if (password === undefined) {
      throw new InvalidInputError('invalid_input', 'password is required for a new account', { password: 'required' });
    }
    await database
      .updateTable('users')
      .set({ passwordHash: await hashPassword(password) })
      .where('id', '=', userId)
      .execute();
  }
  await database.updateTable('members').set({ name, language, joinedAt: now }).where('id', '=', memberId).execute();
  await database.deleteFrom('invites').where('memberId', '=', memberId).execute();

  const signedIn = await createSession(context, memberId);
  const { workspace, member } = signedIn.membership;
  publishMemberChange({ ...context, workspace }, memberId, member.siteIds);
  return signedIn;
}
