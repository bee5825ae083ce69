import {
  addMinutes,
  getLocalDate,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
  MAX_UNREAD_REFERENCE_COUNT,
  MINUTES_PER_DAY,
  NOTIFICATION_RETENTION_DAYS,
  type MemberNotification,
  type NotificationReference,
  type Page,
} from '@car-wash/domain';
import { sql } from 'kysely';
import { getSkewCorrectedActionTime } from '../../action-time';
import type { RequestContext, WorkspaceContext } from '../../context';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import type { MaintenanceJob } from '../../jobs/job';
import { publishInvalidation } from '../../realtime/publish';

export function publishNotificationChange(context: WorkspaceContext, memberIds: string[]): void {
  publishInvalidation(context, { memberIds }, [listNotificationsEndpoint, listUnreadNotificationsEndpoint]);
}

export async function listNotifications(context: RequestContext, cursor?: string): Promise<Page<MemberNotification>> {
  let query = context.database
    .selectFrom('notifications')
    .select(['id', 'kind', 'refType', 'refId', 'title', 'createdAt', sql<boolean>`read_at is not null`.as('isRead')])
    .where('memberId', '=', context.member.id)
    .orderBy('createdDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined) {
    const [createdAt, id] = parseCursor(cursor, instantCursorSchema);
    const createdDate = getLocalDate(createdAt, 'UTC');
    query = query.where(sql<boolean>`(created_date, created_at, id) < (${createdDate}, ${createdAt}, ${id})`);
  }
  return createPage(await query.execute(), (row) => [row.createdAt, row.id]);
}

export function listUnreadReferences(context: RequestContext): Promise<NotificationReference[]> {
  return context.database
    .selectFrom('notifications')
    .select(['refType', 'refId'])
    .where('memberId', '=', context.member.id)
    .where('readAt', 'is', null)
    .orderBy('createdDate', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MAX_UNREAD_REFERENCE_COUNT)
    .execute();
}

/**
 * Marks the caller's notifications about `reference` as read, or all of them without one. A notification that was
 * created while the command waited in the outbox stays unread.
 */
export async function markNotificationsRead(context: RequestContext, reference?: NotificationReference): Promise<void> {
  const { numUpdatedRows } = await context.database
    .updateTable('notifications')
    .set({ readAt: context.now })
    .where('memberId', '=', context.member.id)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', getSkewCorrectedActionTime(context))
    .where((builder) => builder.and(reference ?? {}))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) publishNotificationChange(context, [context.member.id]);
}

export const deleteOldNotificationsJob: MaintenanceJob = {
  name: 'delete_old_notifications',
  schedule: '37 8 * * *',
  async run({ database, now }) {
    const retentionStart = addMinutes(now, -NOTIFICATION_RETENTION_DAYS * MINUTES_PER_DAY);
    await database.deleteFrom('notifications').where('createdAt', '<', retentionStart).execute();
  },
};
