import {
  addMinutes,
  DEACTIVATION_GRACE_DAYS,
  getMinutesBetween,
  MINUTES_PER_DAY,
  type Workspace,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { AuthenticatedMember, OperationContext } from '../context';
import { compileStatement, type Placeholders } from '../database/compiled-statement';
import { selectIsoInstant } from '../database/iso-instant';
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

interface SessionRow extends AuthenticatedSession {
  expiresAt: string;
}

const selectSession = compileStatement(
  ({ tokenHash, now }: Placeholders<{ tokenHash: string; now: string }>) => sql<SessionRow>`
    select sessions.id as session_id, expires_at,
      json_build_object(
        'id', members.id, 'name', members.name, 'role', role, 'isTechnician', is_technician, 'language', language,
        'deactivatedAt', ${selectIsoInstant('deactivatedAt')}, 'siteIds', ${MEMBER_SITE_IDS.expression}
      ) as member,
      json_build_object(
        'id', workspace_id, 'name', workspaces.name, 'timezone', timezone,
        'payPeriodStartDay', pay_period_start_day, 'isSetupComplete', is_setup_complete
      ) as workspace
    from sessions
    join members on members.id = member_id
    join workspaces on workspaces.id = workspace_id
    where token_hash = ${tokenHash} and expires_at > ${now}`,
);

export function getSessionExpiry(now: string): string {
  return addMinutes(now, SESSION_LIFETIME_DAYS * MINUTES_PER_DAY);
}

async function renewSession(context: OperationContext, sessionId: string, expiresAt: string): Promise<void> {
  const remainingDayCount = getMinutesBetween(context.now, expiresAt) / MINUTES_PER_DAY;
  if (remainingDayCount > SESSION_LIFETIME_DAYS - SESSION_RENEWAL_INTERVAL_DAYS) return;
  await context.database
    .updateTable('sessions')
    .set({ expiresAt: getSessionExpiry(context.now) })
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
  const { rows } = await selectSession(context.database, { tokenHash: hashToken(sessionToken), now: context.now });
  const [row] = rows;
  if (!row) throw new UnauthorizedError('session_expired', 'The session token is unknown or expired');

  const { sessionId, expiresAt, member, workspace } = row;
  if (member.deactivatedAt === null) {
    await renewSession(context, sessionId, expiresAt);
  } else {
    const gracePeriodEnd = addMinutes(member.deactivatedAt, DEACTIVATION_GRACE_DAYS * MINUTES_PER_DAY);
    if (!options.allowsDeactivatedMember || context.now > gracePeriodEnd) throw createDeactivatedError(member.id);
  }
  return { sessionId, member, workspace };
}
