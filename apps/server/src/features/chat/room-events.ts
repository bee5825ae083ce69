import { getChannelRoom, type ServerFrame } from '@car-wash/domain';
import type { OperationContext, WorkspaceContext } from '../../context';
import type { RoomEvent, RoomEventPayload } from '../../realtime/events';
import {
  CHANNEL_SCOPE_COLUMNS,
  getChannelAudience,
  getChannelCaller,
  matchWritableChannels,
  type CallerContext,
  type ChannelScope,
} from './channel-access';
import { getMessage } from './message-queries';

/** After the commit, delivers `payload` to the open sockets of the channel's members. */
export function publishRoomEvent(context: WorkspaceContext, channel: ChannelScope, payload: RoomEventPayload): void {
  context.pendingEvents.push({
    type: 'room',
    workspaceId: context.workspace.id,
    audience: getChannelAudience(channel),
    channelId: channel.id,
    channelKind: channel.kind,
    payload,
  });
}

/** Ignores a channel in which the caller may not write. */
export async function publishTyping(context: CallerContext, channelId: string): Promise<void> {
  const channel = await context.database
    .selectFrom('channels')
    .select(CHANNEL_SCOPE_COLUMNS)
    .where('id', '=', channelId)
    .where(matchWritableChannels(getChannelCaller(context)))
    .executeTakeFirst();
  if (!channel) return;
  publishRoomEvent(context, channel, { type: 'typing', memberId: context.member.id });
  context.services.eventBus.publish(context.pendingEvents);
}

/** Adds the content that an event refers to by id. */
export async function createRoomFrame(context: OperationContext, event: RoomEvent): Promise<ServerFrame> {
  const { workspaceId, channelId, payload } = event;
  const address = { room: getChannelRoom(workspaceId, channelId), channelId };
  if (!('messageId' in payload)) return { ...payload, ...address };
  return { type: payload.type, ...address, message: await getMessage(context, payload.messageId) };
}
