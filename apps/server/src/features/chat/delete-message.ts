import type { MessageDeleter } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { detachMediaFiles } from '../../media/attachments';
import { CHANNEL_SCOPE_COLUMNS, getChannelScope } from './channel-access';
import { publishRoomEvent } from './room-events';

export interface LockedMessage {
  id: string;
  channelId: string;
  authorId: string;
  text: string;
  photoKeys: string[];
  deletedBy: MessageDeleter | null;
}

/** The lock orders the deletion of a message and the changes to its reports. The caller checks channel access. */
export function lockMessage(context: RequestContext, channelId: string, messageId: string): Promise<LockedMessage> {
  return context.database
    .selectFrom('messages')
    .select(['id', 'channelId', 'authorId', 'text', 'photoKeys', 'deletedBy'])
    .where('id', '=', messageId)
    .where('channelId', '=', channelId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('messageId', messageId));
}

/** Releases the photos of a deleted message, unless an open report still shows them. */
export async function releaseMessagePhotos(
  context: RequestContext,
  messageId: string,
  photoKeys: string[],
): Promise<void> {
  const openReport = await context.database
    .selectFrom('messageReports')
    .select('id')
    .where('messageId', '=', messageId)
    .where('status', '=', 'open')
    .executeTakeFirst();
  if (!openReport) await detachMediaFiles(context, photoKeys);
}

export async function eraseMessage(
  context: RequestContext,
  message: LockedMessage,
  deletedBy: MessageDeleter,
): Promise<void> {
  if (message.deletedBy !== null) return;
  const channel = await context.database
    .updateTable('messages')
    .from('channels')
    .set({ text: '', photoKeys: [], deletedBy })
    .where('messages.id', '=', message.id)
    .whereRef('channels.id', '=', 'messages.channelId')
    .returning(CHANNEL_SCOPE_COLUMNS)
    .executeTakeFirstOrThrow();
  await releaseMessagePhotos(context, message.id, message.photoKeys);
  publishRoomEvent(context, channel, { type: 'message.deleted', messageId: message.id });
}

export async function deleteOwnMessage(context: RequestContext, channelId: string, messageId: string): Promise<void> {
  await getChannelScope(context, channelId);
  const message = await lockMessage(context, channelId, messageId);
  if (message.authorId !== context.member.id) {
    throw new ForbiddenError('forbidden', `messageId=${messageId} has authorId=${message.authorId}`);
  }
  await eraseMessage(context, message, 'author');
}
