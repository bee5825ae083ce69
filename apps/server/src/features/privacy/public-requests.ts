import type { Language } from '@car-wash/domain';
import { runInTransaction, type PublicContext } from '../../context';
import { recordAttempt } from '../../security/attempt-limits';
import { requestMailedCode } from '../../security/mailed-codes';
import { hashWithSecret } from '../../security/tokens';
import { getWorkspace } from '../workspace/queries';
import { deleteUnusedAccounts } from './accounts';
import { sendDeletionCodeJob } from './jobs';
import { createDeletionRequest } from './requests';

/** The `scope` that selects every workspace of the account. */
export const ALL_WORKSPACES_SCOPE = 'all';

export interface DeletionConfirmation {
  email: string;
  code: string;
  /** A workspace id, or `ALL_WORKSPACES_SCOPE`. It is required when the account belongs to several workspaces. */
  scope?: string;
}

export interface RequestReceipt {
  workspaceName: string;
  dueDate: string;
}

type ConfirmationResult =
  | { status: 'code_invalid' | 'account_deleted' }
  | { status: 'scope_required'; workspaces: { workspaceId: string; workspaceName: string }[] }
  | { status: 'requested'; requests: RequestReceipt[] };

export async function requestDeletionCode(context: PublicContext, email: string, language: Language): Promise<void> {
  await requestMailedCode(context, sendDeletionCodeJob, { action: 'request_deletion_code', email, language });
}

/** Returns the due date, which is that of the member's earlier request if there is one. */
async function requestMemberDeletion(
  context: PublicContext,
  member: { id: string; name: string; workspaceId: string },
): Promise<string> {
  const workspace = await getWorkspace(context.database, member.workspaceId);
  await createDeletionRequest({ ...context, workspace }, member, 'web');
  const { dueDate } = await context.database
    .selectFrom('deletionRequests')
    .select('dueDate')
    .where('memberId', '=', member.id)
    .executeTakeFirstOrThrow();
  return dueDate;
}

async function redeemCode(
  context: PublicContext,
  { email, code, scope }: DeletionConfirmation,
): Promise<ConfirmationResult> {
  const { database, services, now } = context;
  const storedCode = await database
    .selectFrom('deletionCodes')
    .select('userId')
    .where('userId', '=', database.selectFrom('users').select('id').where('email', '=', email))
    .where('codeHash', '=', hashWithSecret(services.config.signingSecret, code))
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode) return { status: 'code_invalid' };

  const members = await database
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['members.id', 'members.name', 'workspaceId', 'workspaces.name as workspaceName'])
    .where('userId', '=', storedCode.userId)
    .orderBy('workspaces.name')
    .execute();
  if (members.length === 0) {
    await deleteUnusedAccounts(database, [storedCode.userId]);
    return { status: 'account_deleted' };
  }
  const isEveryWorkspaceSelected = members.length === 1 || scope === ALL_WORKSPACES_SCOPE;
  const selectedMembers = members.filter(({ workspaceId }) => isEveryWorkspaceSelected || workspaceId === scope);
  if (selectedMembers.length === 0) return { status: 'scope_required', workspaces: members };

  await database.deleteFrom('deletionCodes').where('userId', '=', storedCode.userId).execute();
  const requests: RequestReceipt[] = [];
  for (const member of selectedMembers) {
    requests.push({ workspaceName: member.workspaceName, dueDate: await requestMemberDeletion(context, member) });
  }
  return { status: 'requested', requests };
}

/** Files the request if `code` is valid. An account with no membership has no owner to ask, so it is deleted at once. */
export async function confirmDeletionRequest(
  context: PublicContext,
  confirmation: DeletionConfirmation,
): Promise<ConfirmationResult> {
  const { clientAddress } = context;
  await recordAttempt(context, { action: 'confirm_deletion', email: confirmation.email, clientAddress });
  return runInTransaction(context, (writeContext) => redeemCode(writeContext, confirmation));
}
