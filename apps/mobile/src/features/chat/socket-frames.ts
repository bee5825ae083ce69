import {
  applyDeliveredMessage,
  applyReadMarker,
  getChannelEndpoint,
  listChannelsEndpoint,
  listMessagesEndpoint,
  type ServerFrame,
} from '@car-wash/domain';
import { updateItem } from '../../sync/list-updates';
import type { FrameContext } from '../../sync/session-runtime';
import { patchCachedQuery } from '../../sync/socket-cache';
import { addDeliveredMessage, updateMessage } from './message-page';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

function handleNewMessage({ channelId, message }: FrameOf<'message.new'>, { cache, memberId }: FrameContext): void {
  patchCachedQuery(cache, listMessagesEndpoint, { channelId }, (page) => addDeliveredMessage(page, message));
  patchCachedQuery(cache, listChannelsEndpoint, {}, ({ channels }) => {
    const channel = channels.find(({ id }) => id === channelId);
    if (!channel || message.sequence > channel.lastSequence + 1) return undefined;
    return { channels: updateItem(channels, channelId, () => applyDeliveredMessage(channel, message, memberId)) };
  });
}

function handleDeletedMessage({ channelId, message }: FrameOf<'message.deleted'>, context: FrameContext): void {
  patchCachedQuery(context.cache, listMessagesEndpoint, { channelId }, (page) =>
    updateMessage(page, message.id, () => message),
  );
  void context.invalidateQueries([listChannelsEndpoint.name]);
}

function handleRead({ channelId, memberId: readerId, sequence }: FrameOf<'read'>, context: FrameContext): void {
  patchCachedQuery(context.cache, getChannelEndpoint, { channelId }, (detail) => ({
    ...detail,
    members: updateItem(detail.members, readerId, (reader) => ({
      ...reader,
      lastReadSequence: Math.max(reader.lastReadSequence, sequence),
    })),
  }));
  if (readerId !== context.memberId) return;
  patchCachedQuery(context.cache, listChannelsEndpoint, {}, ({ channels }) => ({
    channels: updateItem(channels, channelId, (channel) => applyReadMarker(channel, sequence)),
  }));
}

/** Writes a room's frame to the cache, so that a message costs its recipients no request. */
export function handleChatFrame(frame: ServerFrame, context: FrameContext): void {
  if (frame.type === 'message.new') handleNewMessage(frame, context);
  if (frame.type === 'message.deleted') handleDeletedMessage(frame, context);
  if (frame.type === 'read') handleRead(frame, context);
}
