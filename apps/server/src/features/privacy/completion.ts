import { runInTransaction, type RequestContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { enqueueJob, type QueuedJob } from '../../jobs/job';
import { encryptText } from '../../security/encryption';
import { assertNotLastOwner } from '../admin/members';
import { lockWorkspace } from '../admin/workspace';
import { deleteExpiredRecordsJob } from '../auth/jobs';
import { releaseEquipmentAssignments } from '../equipment/release-assignments';
import { getWorkspace } from '../workspace/queries';
import { deleteUnusedAccounts } from './accounts';
import { eraseMemberData } from './erasure';
import { sendDeletionNoticeJob } from './jobs';
import { publishDeletionRequestChange } from './requests';

/** Exceeds the duration of any request, and the window of the attempt counters. */
const FOLLOW_UP_DELAY_MINUTES = 20;

/** Erases what a request wrote that was authenticated before the first erasure and committed after it. */
export const repeatErasureJob: QueuedJob<{ memberId: string }> = {
  name: 'repeat_member_erasure',
  async run(context, { memberId }) {
    const member = await context.database
      .selectFrom('members')
      .select('workspaceId')
      .where('id', '=', memberId)
      .executeTakeFirst();
    if (!member) return;
    const workspace = await getWorkspace(context.database, member.workspaceId);
    await runInTransaction({ ...context, workspace }, (writeContext) => eraseMemberData(writeContext, memberId));
  },
};

/** Does nothing for a request that is already completed. */
export async function completeDeletionRequest(context: RequestContext, requestId: string): Promise<void> {
  const { database, services, workspace, now } = context;
  await lockWorkspace(context);
  const { memberId, completedAt } = await database
    .selectFrom('deletionRequests')
    .select(['memberId', 'completedAt'])
    .where('workspaceId', '=', workspace.id)
    .where('id', '=', requestId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('requestId', requestId));
  if (completedAt !== null) return;
  await assertNotLastOwner(context, memberId);

  const { userId, email, language } = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id as userId', 'email', 'language'])
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();
  await eraseMemberData(context, memberId);
  await releaseEquipmentAssignments(context, memberId);
  await deleteUnusedAccounts(database, [userId]);
  await database
    .updateTable('deletionRequests')
    .set({
      completedAt: now,
      completerId: context.member.id,
      noticeStatus: 'queued',
      encryptedNoticeEmail: encryptText(services.config.signingSecret, email),
    })
    .where('id', '=', requestId)
    .execute();

  await enqueueJob(context, sendDeletionNoticeJob, { requestId, language });
  await enqueueJob(context, repeatErasureJob, { memberId }, { delayMinutes: FOLLOW_UP_DELAY_MINUTES });
  // An attempt counter's key is a keyed hash that can include a network address, so it cannot be found by account.
  await enqueueJob(context, deleteExpiredRecordsJob, {}, { delayMinutes: FOLLOW_UP_DELAY_MINUTES });
  publishDeletionRequestChange(context, memberId);
}
