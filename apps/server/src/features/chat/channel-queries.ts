import { belongsToChannelKind, MESSAGE_PREVIEW_LENGTH, type Channel, type ChannelMember } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectIsoInstant } from '../../database/iso-instant';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary, IS_ACTIVE_MEMBER } from '../workspace/members';
import {
  CHANNEL_CANDIDATE_IDS,
  getChannelCaller,
  matchCallerChannels,
  matchUnavailablePeer,
  selectPeerId,
  type CallerContext,
} from './channel-access';

const READ_SEQUENCE = sql<number>`coalesce(greatest(state.last_read_sequence, state.joined_sequence), 0)`;

/**
 * Sequences have no gaps, so the count is a subtraction, less the caller's own messages and the deleted ones.
 * Its cost does not depend on the length of the channel.
 */
function selectUnreadCount(memberId: string): RawBuilder<number> {
  const isAfterMarker = sql`channel_id = channels.id and sequence > ${READ_SEQUENCE}`;
  return sql`case when channels.last_sequence <= ${READ_SEQUENCE} then 0 else channels.last_sequence - ${READ_SEQUENCE}
    - (select count(*) from messages where ${isAfterMarker} and author_id = ${memberId})
    - (select count(*) from messages where ${isAfterMarker} and author_id <> ${memberId} and deleted_by is not null)
    end`;
}

const CHANNEL_SITE = sql<Channel['site']>`
  case when kind <> 'direct' then json_build_object('id', sites.id, 'name', sites.name) end`;

const LAST_MESSAGE = sql<Channel['lastMessage']>`case when channels.last_sequence > 0 then (
  select json_build_object(
    'id', messages.id, 'authorId', author_id, 'authorName', (select name from members where id = author_id),
    'text', left(text, ${sql.lit(MESSAGE_PREVIEW_LENGTH)}), 'photoCount', cardinality(photo_keys),
    'receivedAt', ${selectIsoInstant('receivedAt')},
    'isDeleted', deleted_by is not null)
  from messages where channel_id = channels.id and sequence = channels.last_sequence) end`;

async function listMatchingChannels(context: CallerContext, condition: RawBuilder<SqlBool>): Promise<Channel[]> {
  const memberId = context.member.id;
  const rows = await context.database
    .selectFrom('channels')
    .leftJoin('sites', 'sites.id', 'channels.siteId')
    .leftJoin('channelStates as state', (join) =>
      join.onRef('state.channelId', '=', 'channels.id').on('state.memberId', '=', memberId),
    )
    .select(['channels.id', 'kind', 'lastSequence'])
    .select([
      CHANNEL_SITE.as('site'),
      sql<{ id: string; name: string; photoKey: string | null } | null>`case when kind = 'direct' then (
        select json_build_object('id', id, 'name', name, 'photoKey', photo_key)
        from members where id = ${selectPeerId(memberId)}) end`.as('peer'),
      sql<boolean>`is_muted is true`.as('isMuted'),
      sql<boolean>`is_blocked is true`.as('isBlocked'),
      LAST_MESSAGE.as('lastMessage'),
      READ_SEQUENCE.as('lastReadSequence'),
      selectUnreadCount(memberId).as('unreadCount'),
      sql<boolean>`sites.archived_at is not null or ${matchUnavailablePeer(memberId)}`.as('isClosed'),
    ])
    .where(matchCallerChannels(getChannelCaller(context)))
    .where(condition)
    .execute();

  return rows.map((row) => ({ ...row, peer: row.peer && createMemberSummary(context, row.peer) }));
}

/** Omits the channels of archived sites, and direct channels that another member opened and has not written in. */
export function listChannels(context: CallerContext): Promise<Channel[]> {
  return listMatchingChannels(
    context,
    sql`sites.archived_at is null and (last_sequence > 0 or recipient_id is distinct from ${context.member.id})`,
  );
}

export async function getChannel(context: CallerContext, channelId: string): Promise<Channel> {
  const [channel] = await listMatchingChannels(context, sql`channels.id = ${channelId}`);
  if (!channel) throw new NotFoundError('channelId', channelId);
  return channel;
}

/** Lists the active members of `channel`, by name. */
export async function listChannelMembers(context: CallerContext, channel: Channel): Promise<ChannelMember[]> {
  const rows = await context.database
    .selectFrom('members')
    .leftJoin('channelStates as state', (join) =>
      join.onRef('state.memberId', '=', 'members.id').on('state.channelId', '=', channel.id),
    )
    .select(['id', 'name', 'photoKey', 'role', 'isTechnician', 'lastReadSequence'])
    .where(
      'id',
      '=',
      sql<string>`any((select ${CHANNEL_CANDIDATE_IDS} from channels where id = ${channel.id})::uuid[])`,
    )
    .where(IS_ACTIVE_MEMBER)
    .orderBy('name')
    .execute();
  return rows
    .filter((row) => belongsToChannelKind(row, channel.kind))
    .map((row) => ({ ...row, ...createMemberSummary(context, row), lastReadSequence: row.lastReadSequence ?? 0 }));
}
