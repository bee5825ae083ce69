import type { EndpointResponse, ParsedEndpointInput, signInEndpoint } from '@car-wash/domain';
import type { PublicContext } from '../../context';
import { ForbiddenError, UnauthorizedError } from '../../http/errors';
import { discountAttempt, recordAttempt } from '../../security/attempt-limits';
import { verifyPassword } from '../../security/passwords';
import { IS_ACTIVE_MEMBER } from '../workspace/members';
import { createSession } from './sessions';

async function authenticateUser(context: PublicContext, email: string, password: string): Promise<string> {
  const attempt = { action: 'sign_in', email, clientAddress: context.clientAddress };
  await recordAttempt(context, attempt);
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw new UnauthorizedError('invalid_credentials', 'email or password is incorrect');
  await discountAttempt(context, attempt);
  return user.id;
}

export async function signIn(
  context: PublicContext,
  { email, password, workspaceId }: ParsedEndpointInput<typeof signInEndpoint>,
): Promise<EndpointResponse<typeof signInEndpoint>> {
  const userId = await authenticateUser(context, email, password);
  const workspaces = await context.database
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['members.id as memberId', 'workspaces.id', 'workspaces.name'])
    .where('userId', '=', userId)
    .where(IS_ACTIVE_MEMBER)
    .orderBy('workspaces.name')
    .execute();

  if (workspaceId === undefined && workspaces.length > 1) return { status: 'workspace_required', workspaces };
  const workspace = workspaces.find(({ id }) => workspaceId === undefined || id === workspaceId);
  if (!workspace) throw new ForbiddenError('no_membership', `userId=${userId} has no active membership`);
  return createSession(context, workspace.memberId);
}
