import {
  addMinutes,
  buildInviteLink,
  MINUTES_PER_DAY,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type Language,
} from '@car-wash/domain';
import { runInTransaction, type OperationContext } from '../../context';
import type { MaintenanceJob, QueuedJob } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import { generateNumericCode, generateToken, hashToken, hashWithSecret } from '../../security/tokens';
import { publishMemberChange } from '../admin/member-events';
import { getWorkspace } from '../workspace/queries';
import { getInviteMailContent, getResetMailContent } from './mail-content';

/** Exceeds any plausible time that a phone holds an unacknowledged command. */
const IDEMPOTENCY_RETENTION_DAYS = 400;

async function setInviteMailStatus(
  context: OperationContext,
  invite: { id: string; memberId: string; workspaceId: string },
  mailStatus: 'sent' | 'failed',
): Promise<void> {
  const workspace = await getWorkspace(context.database, invite.workspaceId);
  await runInTransaction({ ...context, workspace }, async (writeContext) => {
    await writeContext.database.updateTable('invites').set({ mailStatus }).where('id', '=', invite.id).execute();
    publishMemberChange(writeContext, invite.memberId, []);
  });
}

// Each mail job generates the secret that it sends, so that no job payload holds one.

export const sendInviteMailJob: QueuedJob<{ inviteId: string }> = {
  name: 'send_invite_mail',
  async run(context, { inviteId }) {
    const { database, services } = context;
    const invite = await database
      .selectFrom('invites')
      .innerJoin('members', 'members.id', 'invites.memberId')
      .innerJoin('users', 'users.id', 'members.userId')
      .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
      .select(['invites.id', 'memberId', 'workspaceId', 'email', 'language', 'workspaces.name as workspaceName'])
      .where('invites.id', '=', inviteId)
      .where('mailStatus', '!=', 'sent')
      .executeTakeFirst();
    if (!invite) return;

    const inviteToken = generateToken();
    const link = buildInviteLink(`${services.config.publicUrl}/`, inviteToken);
    await database
      .updateTable('invites')
      .set({ tokenHash: hashToken(inviteToken) })
      .where('id', '=', inviteId)
      .execute();
    try {
      await services.mailer.sendMail(
        composeMail(invite.email, getInviteMailContent(invite.language, invite.workspaceName, link)),
      );
    } catch (error) {
      await setInviteMailStatus(context, invite, 'failed');
      throw error;
    }
    await setInviteMailStatus(context, invite, 'sent');
  },
};

export const sendResetCodeJob: QueuedJob<{ userId: string | null; language: Language }> = {
  name: 'send_reset_code',
  async run({ database, services, now }, { userId, language }) {
    const user = await database.selectFrom('users').select(['id', 'email']).where('id', '=', userId).executeTakeFirst();
    if (!user) return;

    const code = generateNumericCode(RESET_CODE_LENGTH);
    const reset = {
      codeHash: hashWithSecret(services.config.signingSecret, code),
      expiresAt: addMinutes(now, RESET_CODE_LIFETIME_MINUTES),
    };
    await database
      .insertInto('passwordResets')
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    await services.mailer.sendMail(composeMail(user.email, getResetMailContent(language, code)));
  },
};

export const deleteExpiredRecordsJob: MaintenanceJob = {
  name: 'delete_expired_records',
  schedule: '17 8 * * *',
  async run({ database, now }) {
    for (const table of ['sessions', 'passwordResets', 'attemptCounters'] as const) {
      await database.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
    const retentionStart = addMinutes(now, -IDEMPOTENCY_RETENTION_DAYS * MINUTES_PER_DAY);
    await database.deleteFrom('idempotencyRecords').where('receivedAt', '<', retentionStart).execute();
  },
};
