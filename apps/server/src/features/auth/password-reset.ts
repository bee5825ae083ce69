import type { ParsedEndpointInput, requestPasswordResetEndpoint, resetPasswordEndpoint } from '@car-wash/domain';
import { runInTransaction, type PublicContext } from '../../context';
import { InvalidInputError } from '../../http/errors';
import { recordAttempt } from '../../security/attempt-limits';
import { requestMailedCode } from '../../security/mailed-codes';
import { hashPassword } from '../../security/passwords';
import { hashWithSecret } from '../../security/tokens';
import { sendResetCodeJob } from './jobs';
import { revokeUserSessions } from './sessions';

export async function requestPasswordReset(
  context: PublicContext,
  { email, language }: ParsedEndpointInput<typeof requestPasswordResetEndpoint>,
): Promise<void> {
  await requestMailedCode(context, sendResetCodeJob, { action: 'request_reset', email, language });
}

export async function resetPassword(
  context: PublicContext,
  { email, code, password }: ParsedEndpointInput<typeof resetPasswordEndpoint>,
): Promise<void> {
  await recordAttempt(context, { action: 'confirm_reset', email, clientAddress: context.clientAddress });
  await runInTransaction(context, async (writeContext) => {
    const { database, services, now } = writeContext;
    const reset = await database
      .deleteFrom('passwordResets')
      .where('userId', '=', database.selectFrom('users').select('id').where('email', '=', email))
      .where('codeHash', '=', hashWithSecret(services.config.signingSecret, code))
      .where('expiresAt', '>', now)
      .returning('userId')
      .executeTakeFirst();
    if (!reset)
      throw new InvalidInputError('reset_code_invalid', 'code is incorrect or expired', { code: 'reset_code_invalid' });

    await database
      .updateTable('users')
      .set({ passwordHash: await hashPassword(password) })
      .where('id', '=', reset.userId)
      .execute();
    await revokeUserSessions(writeContext, reset.userId);
  });
}
