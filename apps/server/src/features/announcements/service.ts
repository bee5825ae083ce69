import {
  getAnnouncementEndpoint,
  getAnnouncementProgressEndpoint,
  listAnnouncementRecipientsEndpoint,
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  type Announcement,
  type AnnouncementFields,
  type LocalizedText,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { assertSiteAccess } from '../workspace/access';
import { getAnnouncement } from './queries';
import { listPendingRecipientIds } from './recipients';

const READER_QUERIES = [listAnnouncementsEndpoint, listUnacknowledgedAnnouncementsEndpoint, getAnnouncementEndpoint];
const PROGRESS_QUERIES = [getAnnouncementProgressEndpoint, listAnnouncementRecipientsEndpoint];

function publishAnnouncementChange(context: RequestContext, siteIds: string[]): void {
  publishInvalidation(context, { siteIds }, [...READER_QUERIES, ...PROGRESS_QUERIES]);
}

function notifyRecipients(
  context: RequestContext,
  announcementId: string,
  recipientIds: string[],
  title: LocalizedText,
): Promise<void> {
  return notifyMembers(context, {
    recipientIds,
    kind: 'announcements',
    refType: 'announcement',
    refId: announcementId,
    title,
    groupKey: `announcement:${announcementId}`,
  });
}

function createPostedTitle(title: string): LocalizedText {
  return { en: `Announcement: ${title}`, es: `Anuncio: ${title}` };
}

async function getEditableAnnouncement(context: RequestContext, announcementId: string): Promise<Announcement> {
  const announcement = await getAnnouncement(context, announcementId);
  if (!announcement.canEdit) {
    throw new ForbiddenError(
      'forbidden',
      `memberId=${context.member.id} may not edit announcementId=${announcementId}`,
    );
  }
  return announcement;
}

export async function createAnnouncement(
  context: RequestContext,
  { announcementId: id, ...fields }: AnnouncementFields & { announcementId: string },
): Promise<void> {
  const { siteIds, title } = fields;
  for (const siteId of siteIds) assertSiteAccess(context, siteId);
  await context.database
    .insertInto('announcements')
    .values({ ...fields, id, workspaceId: context.workspace.id, authorId: context.member.id, createdAt: context.now })
    .execute();
  await notifyRecipients(
    context,
    id,
    await listPendingRecipientIds(context, { id, siteIds }),
    createPostedTitle(title),
  );
  publishAnnouncementChange(context, siteIds);
}

export async function updateAnnouncement(
  context: RequestContext,
  { announcementId: id, ...fields }: AnnouncementFields & { announcementId: string },
): Promise<void> {
  const { siteIds, title, body } = fields;
  const announcement = await getEditableAnnouncement(context, id);
  for (const siteId of siteIds) assertSiteAccess(context, siteId);

  const previousRecipientIds = new Set(await listPendingRecipientIds(context, announcement));
  const isTextChanged = title !== announcement.title || body !== announcement.body;
  await context.database
    .updateTable('announcements')
    .set({ ...fields, editedAt: isTextChanged ? context.now : announcement.editedAt })
    .where('id', '=', id)
    .execute();

  if (!announcement.isArchived) {
    const recipientIds = await listPendingRecipientIds(context, { id, siteIds });
    const newRecipientIds = recipientIds.filter((recipientId) => !previousRecipientIds.has(recipientId));
    await notifyRecipients(context, id, newRecipientIds, createPostedTitle(title));
  }
  publishAnnouncementChange(context, [...new Set([...announcement.siteIds, ...siteIds])]);
}

export async function setAnnouncementArchived(
  context: RequestContext,
  { announcementId, isArchived }: { announcementId: string; isArchived: boolean },
): Promise<void> {
  const announcement = await getEditableAnnouncement(context, announcementId);
  await context.database
    .updateTable('announcements')
    .set({ archivedAt: isArchived ? context.now : null })
    .where('id', '=', announcementId)
    .execute();
  publishAnnouncementChange(context, announcement.siteIds);
}

export async function acknowledgeAnnouncement(context: RequestContext, announcementId: string): Promise<void> {
  const { siteIds } = await getAnnouncement(context, announcementId);
  const memberId = context.member.id;
  await context.database
    .insertInto('announcementAcknowledgements')
    .values({
      workspaceId: context.workspace.id,
      announcementId,
      memberId,
      acknowledgedAt: getActionTime(context),
      receivedAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publishInvalidation(context, { memberIds: [memberId] }, READER_QUERIES);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, PROGRESS_QUERIES);
}

export async function remindRecipients(context: RequestContext, announcementId: string): Promise<void> {
  const announcement = await getAnnouncement(context, announcementId);
  if (announcement.isArchived) {
    throw new ConflictError('announcement_archived', `announcementId=${announcementId} is archived`);
  }
  await notifyRecipients(context, announcementId, await listPendingRecipientIds(context, announcement), {
    en: `Please read and acknowledge: ${announcement.title}`,
    es: `Por favor, lee y confirma: ${announcement.title}`,
  });
}
