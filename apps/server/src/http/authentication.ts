import { addMinutes, DEACTIVATION_GRACE_DAYS, MINUTES_PER_DAY, type Workspace } from '@car-wash/domain';
import type { AuthenticatedMember, OperationContext } from '../context';
import { MEMBER_SITE_IDS } from '../features/workspace/members';
import { hashToken } from '../security/tokens';
import { UnauthorizedError } from './errors';

const SESSION_LIFETIME_DAYS = 90;
const SESSION_RENEWAL_INTERVAL_DAYS = 7;

export interface AuthenticatedSession {
  sessionId: string;
  member: AuthenticatedMember;
  workspace: Workspace;
}

export function getSessionExpiry(now: string): string {
  return addMinutes(now, SESSION_LIFETIME_DAYS * MINUTES_PER_DAY);
}

async function renewSession(context: OperationContext, sessionId: string, expiresAt: string): Promise<void> {
  const renewedExpiry = getSessionExpiry(context.now);
  if (addMinutes(expiresAt, SESSION_RENEWAL_INTERVAL_DAYS * MINUTES_PER_DAY) > renewedExpiry) return;
  await context.database
    .updateTable('sessions')
    .set({ expiresAt: renewedExpiry })
    .where('id', '=', sessionId)
    .execute();
}

export function createDeactivatedError(memberId: string): UnauthorizedError {
  return new UnauthorizedError('member_deactivated', `memberId=${memberId} is deactivated`);
}

/** Reads the member's current role and sites with the session, so a change applies to the next request. */
export async function authenticateSession(
  context: OperationContext,
  sessionToken: string,
  options: { allowsDeactivatedMember?: boolean } = {},
): Promise<AuthenticatedSession> {
  const row = await context.database
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['sessions.id as sessionId', 'sessions.expiresAt'])
    .select(['members.id', 'members.name', 'role', 'isTechnician', 'language', 'deactivatedAt', MEMBER_SITE_IDS])
    .select(['workspaceId', 'workspaces.name as workspaceName', 'timezone', 'payPeriodStartDay', 'isSetupComplete'])
    .where('tokenHash', '=', hashToken(sessionToken))
    .where('sessions.expiresAt', '>', context.now)
    .executeTakeFirst();
  if (!row) throw new UnauthorizedError('session_expired', 'The session token is unknown or expired');

  const { sessionId, expiresAt, workspaceId, workspaceName, timezone, payPeriodStartDay, isSetupComplete, ...member } =
    row;
  if (member.deactivatedAt === null) {
    await renewSession(context, sessionId, expiresAt);
  } else {
    const gracePeriodEnd = addMinutes(member.deactivatedAt, DEACTIVATION_GRACE_DAYS * MINUTES_PER_DAY);
    if (!options.allowsDeactivatedMember || context.now > gracePeriodEnd) throw createDeactivatedError(member.id);
  }
  const workspace = { id: workspaceId, name: workspaceName, timezone, payPeriodStartDay, isSetupComplete };
  return { sessionId, member, workspace };
}
