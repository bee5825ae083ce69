import {
  belongsToChannelKind,
  type MemberScope,
  type ParsedEndpointInput,
  type sendMessageEndpoint,
} from '@car-wash/domain';
import { sql } from 'kysely';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { compileStatement, type Placeholders } from '../../database/compiled-statement';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { attachMediaFiles } from '../../media/attachments';
import {
  CHANNEL_CANDIDATE_IDS,
  getChannelCaller,
  matchWritableChannels,
  type ChannelCaller,
  type ChannelScope,
} from './channel-access';
import { getChannel } from './channel-queries';
import { notifyNewMessage } from './message-notifications';
import { publishRoomEvent } from './room-events';

type NewMessage = ParsedEndpointInput<typeof sendMessageEndpoint>;

interface TargetChannel extends ChannelScope {
  siteName: string | null;
  unmutedCandidates: Pick<MemberScope, 'id' | 'role' | 'isTechnician'>[];
}

/**
 * Checks access, takes the next sequence, inserts the message and reads its recipients in one round trip. The update
 * locks the channel until the commit, so messages become visible in sequence order. Returns no row when the
 * channel is not writable or `clientId` exists.
 */
const insertMessage = compileStatement(
  (values: Placeholders<NewMessage & ChannelCaller & { sentAt: string; receivedAt: string }>) => sql<TargetChannel>`
    with updated_channel as (
      update channels set last_sequence = last_sequence + 1
      where id = ${values.channelId} and ${matchWritableChannels(values)}
        and not exists (select from messages where id = ${values.clientId})
      returning *
    ), inserted_message as (
      insert into messages (id, workspace_id, channel_id, sequence, author_id, text, photo_keys, sent_at, received_at)
      select ${values.clientId}, workspace_id, id, last_sequence, ${values.memberId},
        ${values.text}, ${values.photoKeys}, ${values.sentAt}, ${values.receivedAt}
      from updated_channel
    )
    select id, kind, site_id, creator_id, recipient_id,
      (select name from sites where id = channels.site_id) as site_name,
      (select coalesce(json_agg(json_build_object('id', id, 'role', role, 'isTechnician', is_technician)), '[]')
        from members
        where id = any(${CHANNEL_CANDIDATE_IDS})
          and id <> all(array(select member_id from channel_states where channel_id = channels.id and is_muted))
      ) as unmuted_candidates
    from updated_channel as channels`,
);

/** Returns when the caller has already sent this message. Otherwise throws the reason why it was not inserted. */
async function assertAlreadySent(context: RequestContext, { channelId, clientId }: NewMessage): Promise<void> {
  const storedMessage = await context.database
    .selectFrom('messages')
    .select(['authorId', 'channelId'])
    .where('id', '=', clientId)
    .executeTakeFirst();
  if (storedMessage?.authorId === context.member.id && storedMessage.channelId === channelId) return;

  const channel = await getChannel(context, channelId);
  if (storedMessage) throw new ConflictError('already_exists', `clientId=${clientId} belongs to another message`);
  if (channel.isBlocked) throw new ForbiddenError('recipient_blocked', `The caller blocks channelId=${channelId}`);
  const code = channel.kind === 'direct' ? 'recipient_unavailable' : 'channel_archived';
  throw new ForbiddenError(code, `channelId=${channelId} is closed`);
}

export async function sendMessage(context: RequestContext, message: NewMessage): Promise<void> {
  const { rows } = await insertMessage(context.database, {
    sentAt: getActionTime(context),
    receivedAt: context.now,
    ...message,
    ...getChannelCaller(context),
  });
  const [channel] = rows;
  if (!channel) return assertAlreadySent(context, message);

  await attachMediaFiles(context, message.photoKeys, message.clientId);
  const recipientIds = channel.unmutedCandidates
    .filter((candidate) => belongsToChannelKind(candidate, channel.kind))
    .map((recipient) => recipient.id);
  await notifyNewMessage(context, channel, recipientIds);
  publishRoomEvent(context, channel, { type: 'message.new', messageId: message.clientId });
}
