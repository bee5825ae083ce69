import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@car-wash/domain';
import type { OperationContext, RequestContext } from '../../context';
import { getSessionExpiry } from '../../http/authentication';
import { publishAccessChange } from '../../realtime/publish';
import { generateToken, hashToken } from '../../security/tokens';
import { getMembership } from '../workspace/queries';

export async function createSession(context: OperationContext, memberId: string): Promise<SignedIn> {
  const sessionToken = generateToken();
  await context.database
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: hashToken(sessionToken),
      memberId,
      expiresAt: getSessionExpiry(context.now),
    })
    .execute();
  return { status: 'signed_in', sessionToken, membership: await getMembership(context, memberId) };
}

export async function revokeCurrentSession(context: RequestContext): Promise<void> {
  await context.database.deleteFrom('sessions').where('id', '=', context.sessionId).execute();
  publishAccessChange(context, context.workspace.id, { memberIds: [context.member.id] });
}

/** Revokes the sessions of an account in every workspace, except `retainedSessionId`. */
export async function revokeUserSessions(
  context: OperationContext,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  const members = await context.database
    .selectFrom('members')
    .select(['id', 'workspaceId'])
    .where('userId', '=', userId)
    .execute();
  for (const member of members) {
    await context.database
      .deleteFrom('sessions')
      .where('memberId', '=', member.id)
      .where('id', 'is distinct from', retainedSessionId ?? null)
      .execute();
    publishAccessChange(context, member.workspaceId, { memberIds: [member.id] });
  }
}
