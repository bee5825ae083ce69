import { randomUUID } from 'node:crypto';
import {
  getDeletionDueDate,
  getDeletionRequestEndpoint,
  getLatestDeletionReminderDate,
  getLocalDate,
  getLocalTime,
  getPrivacyDetailsEndpoint,
  listDeletionRequestsEndpoint,
  type DeletionRequest,
} from '@car-wash/domain';
import type { RequestContext, WorkspaceContext } from '../../context';
import { enqueueJob, type WorkspaceJob } from '../../jobs/job';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { listOwnerIds } from '../workspace/members';
import { sendOwnerMailJob } from './jobs';
import { getOwnerHeadline, type RequestSummary } from './mail-content';

/** The workspace's local time from which a day's reminders are sent. */
const REMINDER_TIME = '09:00';

export function publishDeletionRequestChange(context: WorkspaceContext, memberId: string): void {
  publishInvalidation(context, { minimumRole: 'owner' }, [listDeletionRequestsEndpoint, getDeletionRequestEndpoint]);
  publishInvalidation(context, { memberIds: [memberId] }, [getPrivacyDetailsEndpoint]);
}

function getGroupKey(requestId: string): string {
  return `deletion_request:${requestId}`;
}

/** Notifies and mails every owner except the requester. */
async function notifyOwners(
  context: WorkspaceContext,
  request: RequestSummary & { id: string; memberId: string },
  isReminder: boolean,
): Promise<void> {
  const recipientIds = (await listOwnerIds(context)).filter((ownerId) => ownerId !== request.memberId);
  await notifyMembers(context, {
    recipientIds,
    kind: 'account',
    refType: 'deletion_request',
    refId: request.id,
    title: getOwnerHeadline(request, isReminder),
    groupKey: getGroupKey(request.id),
  });
  for (const ownerId of recipientIds) {
    await enqueueJob(context, sendOwnerMailJob, { requestId: request.id, ownerId, isReminder });
  }
}

/** Does nothing when the member already has a request. */
export async function createDeletionRequest(
  context: WorkspaceContext,
  member: { id: string; name: string },
  source: DeletionRequest['source'],
): Promise<void> {
  const { database, workspace, now } = context;
  const today = getLocalDate(now, workspace.timezone);
  const request = await database
    .insertInto('deletionRequests')
    .values({
      id: randomUUID(),
      workspaceId: workspace.id,
      memberId: member.id,
      source,
      requestedAt: now,
      dueDate: getDeletionDueDate(today),
      notifiedDate: today,
    })
    .onConflict((conflict) => conflict.column('memberId').doNothing())
    .returning(['id', 'memberId', 'dueDate'])
    .executeTakeFirst();
  if (!request) return;

  await notifyOwners(context, { ...request, memberName: member.name }, false);
  publishDeletionRequestChange(context, member.id);
}

export async function withdrawDeletionRequest(context: RequestContext): Promise<void> {
  const { id: memberId, name } = context.member;
  const request = await context.database
    .deleteFrom('deletionRequests')
    .where('memberId', '=', memberId)
    .where('completedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!request) return;

  await notifyMembers(context, {
    recipientIds: await listOwnerIds(context),
    kind: 'account',
    refType: 'withdrawn_deletion_request',
    refId: request.id,
    title: { en: `${name} withdrew their deletion request`, es: `${name} retiró su solicitud de eliminación` },
    groupKey: getGroupKey(request.id),
  });
  publishDeletionRequestChange(context, memberId);
}

export const remindOwnersJob: WorkspaceJob = {
  name: 'remind_of_deletion_requests',
  schedule: '5 * * * *',
  async runForWorkspace(context) {
    const { database, workspace, now } = context;
    if (getLocalTime(now, workspace.timezone) < REMINDER_TIME) return;
    const today = getLocalDate(now, workspace.timezone);
    const requests = await database
      .selectFrom('deletionRequests')
      .innerJoin('members', 'members.id', 'deletionRequests.memberId')
      .select(['deletionRequests.id', 'memberId', 'name as memberName', 'dueDate', 'notifiedDate'])
      .where('deletionRequests.workspaceId', '=', workspace.id)
      .where('completedAt', 'is', null)
      .forUpdate('deletionRequests')
      .skipLocked()
      .execute();

    for (const request of requests) {
      const reminderDate = getLatestDeletionReminderDate(request.dueDate, today);
      if (reminderDate === null || reminderDate <= request.notifiedDate) continue;
      await database
        .updateTable('deletionRequests')
        .set({ notifiedDate: today })
        .where('id', '=', request.id)
        .execute();
      await notifyOwners(context, request, true);
    }
  },
};
