import type { changePasswordEndpoint, EndpointResponse, ParsedEndpointInput, ProfileChanges } from '@car-wash/domain';
import { getActionTime, isActionBefore } from '../../action-time';
import type { RequestContext } from '../../context';
import { attachMediaFiles, detachMediaFiles } from '../../media/attachments';
import { discountAttempt, recordAttempt } from '../../security/attempt-limits';
import { hashPassword, verifyPassword } from '../../security/passwords';
import { publishMemberChange } from '../admin/member-events';
import { revokeUserSessions } from '../auth/sessions';

const EDIT_TIME_COLUMNS = [
  ['phone', 'phoneEditedAt'],
  ['language', 'languageEditedAt'],
  ['photoKey', 'photoEditedAt'],
] as const;

/** Ignores the change of a field whose stored value was edited later. */
export async function updateProfile(context: RequestContext, changes: ProfileChanges): Promise<void> {
  const { database, member } = context;
  const current = await database
    .selectFrom('members')
    .select(EDIT_TIME_COLUMNS.flat())
    .where('id', '=', member.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  let updated = current;
  for (const [field, editTimeColumn] of EDIT_TIME_COLUMNS) {
    const editedAt = current[editTimeColumn];
    if (changes[field] === undefined || (editedAt !== null && isActionBefore(context, editedAt))) continue;
    updated = { ...updated, [field]: changes[field], [editTimeColumn]: getActionTime(context) };
  }

  if (updated.photoKey !== current.photoKey) {
    if (updated.photoKey) await attachMediaFiles(context, [updated.photoKey], member.id);
    if (current.photoKey) await detachMediaFiles(context, [current.photoKey]);
  }
  await database.updateTable('members').set(updated).where('id', '=', member.id).execute();
  publishMemberChange(context, member.id, member.siteIds);
}

/** A wrong password is a result, not an error: an error would roll the attempt counter back with the transaction. */
export async function changePassword(
  context: RequestContext,
  { currentPassword, newPassword }: ParsedEndpointInput<typeof changePasswordEndpoint>,
): Promise<EndpointResponse<typeof changePasswordEndpoint>> {
  const { database, sessionId } = context;
  const user = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'email', 'passwordHash'])
    .where('members.id', '=', context.member.id)
    .executeTakeFirstOrThrow();

  // The session identifies the client more exactly than its network address does.
  const attempt = { action: 'change_password', email: user.email, clientAddress: sessionId };
  await recordAttempt(context, attempt);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) return { status: 'wrong_password' };
  await discountAttempt(context, attempt);

  const passwordHash = await hashPassword(newPassword);
  await database.deleteFrom('passwordResets').where('userId', '=', user.id).execute();
  await database.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await revokeUserSessions(context, user.id, sessionId);
  return { status: 'changed' };
}
