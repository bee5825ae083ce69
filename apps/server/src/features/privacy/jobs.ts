import {
  addMinutes,
  getDeletionRequestEndpoint,
  listDeletionRequestsEndpoint,
  MINUTES_PER_DAY,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type Language,
} from '@car-wash/domain';
import { runInTransaction } from '../../context';
import type { MaintenanceJob, QueuedJob } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import { publishInvalidation } from '../../realtime/publish';
import { decryptText } from '../../security/encryption';
import { generateNumericCode, hashWithSecret } from '../../security/tokens';
import { IS_ACTIVE_MEMBER } from '../workspace/members';
import { getWorkspace } from '../workspace/queries';
import { getCodeMailContent, getNoticeMailContent, getOwnerMailContent } from './mail-content';

/** Exceeds the time over which a queued job is retried. */
const NOTICE_EMAIL_RETENTION_DAYS = 2;

export const sendOwnerMailJob: QueuedJob<{ requestId: string; ownerId: string; isReminder: boolean }> = {
  name: 'send_deletion_request_mail',
  async run({ database, services }, { requestId, ownerId, isReminder }) {
    const request = await database
      .selectFrom('deletionRequests')
      .innerJoin('members', 'members.id', 'deletionRequests.memberId')
      .innerJoin('workspaces', 'workspaces.id', 'deletionRequests.workspaceId')
      .select(['dueDate', 'members.name as memberName', 'workspaces.name as workspaceName'])
      .where('deletionRequests.id', '=', requestId)
      .where('completedAt', 'is', null)
      .executeTakeFirst();
    const owner = await database
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.userId')
      .select(['email', 'language'])
      .where('members.id', '=', ownerId)
      .where('role', '=', 'owner')
      .where(IS_ACTIVE_MEMBER)
      .executeTakeFirst();
    if (!request || !owner) return;
    await services.mailer.sendMail(composeMail(owner.email, getOwnerMailContent(owner.language, request, isReminder)));
  },
};

export const sendDeletionCodeJob: QueuedJob<{ userId: string | null; language: Language }> = {
  name: 'send_deletion_code',
  async run({ database, services, now }, { userId, language }) {
    const user = await database.selectFrom('users').select(['id', 'email']).where('id', '=', userId).executeTakeFirst();
    if (!user) return;

    const code = generateNumericCode(RESET_CODE_LENGTH);
    const codeHash = hashWithSecret(services.config.signingSecret, code);
    const expiresAt = addMinutes(now, RESET_CODE_LIFETIME_MINUTES);
    await database
      .insertInto('deletionCodes')
      .values({ userId: user.id, codeHash, expiresAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ codeHash, expiresAt }))
      .execute();
    await services.mailer.sendMail(composeMail(user.email, getCodeMailContent(language, code)));
  },
};

export const sendDeletionNoticeJob: QueuedJob<{ requestId: string; language: Language }> = {
  name: 'send_deletion_notice',
  async run(context, { requestId, language }) {
    const { config, mailer } = context.services;
    const request = await context.database
      .selectFrom('deletionRequests')
      .select(['workspaceId', 'encryptedNoticeEmail'])
      .where('id', '=', requestId)
      .executeTakeFirst();
    if (!request?.encryptedNoticeEmail) return;

    const workspace = await getWorkspace(context.database, request.workspaceId);
    const email = decryptText(config.signingSecret, request.encryptedNoticeEmail);
    await mailer.sendMail(composeMail(email, getNoticeMailContent(language, workspace.name))).catch((error) => {
      // The queue stores the message of a thrown error, and an SMTP response can quote the address.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      throw new Error(`The notice of requestId=${requestId} failed with code=${code}, responseCode=${responseCode}`);
    });

    await runInTransaction({ ...context, workspace }, async (writeContext) => {
      await writeContext.database
        .updateTable('deletionRequests')
        .set({ noticeStatus: 'sent', encryptedNoticeEmail: null })
        .where('id', '=', requestId)
        .execute();
      const queries = [listDeletionRequestsEndpoint, getDeletionRequestEndpoint];
      publishInvalidation(writeContext, { minimumRole: 'owner' }, queries);
    });
  },
};

export const deleteExpiredPrivacyRecordsJob: MaintenanceJob = {
  name: 'delete_expired_privacy_records',
  schedule: '27 * * * *',
  async run({ database, now }) {
    await database.deleteFrom('deletionCodes').where('expiresAt', '<', now).execute();
    await database
      .updateTable('deletionRequests')
      .set({ noticeStatus: 'failed', encryptedNoticeEmail: null })
      .where('noticeStatus', '=', 'queued')
      .where('completedAt', '<', addMinutes(now, -NOTICE_EMAIL_RETENTION_DAYS * MINUTES_PER_DAY))
      .execute();
  },
};
