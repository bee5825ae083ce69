import { listSiteChannelKinds, type ChannelKind } from '@car-wash/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { OperationContext, RequestContext } from '../../context';
import type { Placeholders } from '../../database/compiled-statement';
import { NotFoundError } from '../../http/errors';
import type { Audience } from '../../realtime/events';

/** The context of a request or of a socket frame. */
export type CallerContext = OperationContext & Pick<RequestContext, 'member' | 'workspace'>;

/** The columns of a channel that decide who belongs to it. */
export interface ChannelScope {
  id: string;
  kind: ChannelKind;
  siteId: string | null;
  creatorId: string | null;
  recipientId: string | null;
}

export const CHANNEL_SCOPE_COLUMNS = [
  'channels.id',
  'channels.kind',
  'channels.siteId',
  'channels.creatorId',
  'channels.recipientId',
] as const;

/** The values that decide which channels a member belongs to. */
export interface ChannelCaller {
  memberId: string;
  siteIds: string[];
  channelKinds: ChannelKind[];
}

export function getChannelCaller({ member }: CallerContext): ChannelCaller {
  return { memberId: member.id, siteIds: member.siteIds, channelKinds: listSiteChannelKinds(member) };
}

/** Matches a `channels` row that the caller belongs to. */
export function matchCallerChannels(caller: ChannelCaller | Placeholders<ChannelCaller>): RawBuilder<SqlBool> {
  const { memberId, siteIds, channelKinds } = caller;
  return sql`(channels.site_id = any(${siteIds}) and channels.kind = any(${channelKinds})
    or channels.creator_id = ${memberId} or channels.recipient_id = ${memberId})`;
}

/** Matches a direct `channels` row whose other participant is deactivated or blocks `memberId`. */
export function matchUnavailablePeer(memberId: string | Expression<string>): RawBuilder<boolean> {
  return sql`(channels.kind = 'direct' and (
    select peer.deactivated_at is not null or coalesce(peer_state.is_blocked, false)
    from members as peer
    left join channel_states as peer_state on peer_state.channel_id = channels.id and peer_state.member_id = peer.id
    where peer.id = ${selectPeerId(memberId)}))`;
}

/** Matches a `channels` row that the caller belongs to and may write in. */
export function matchWritableChannels(caller: ChannelCaller | Placeholders<ChannelCaller>): RawBuilder<SqlBool> {
  const { memberId } = caller;
  return sql`${matchCallerChannels(caller)} and case channels.kind
    when 'direct' then not ${matchUnavailablePeer(memberId)}
      and not exists (select from channel_states where channel_id = channels.id and member_id = ${memberId} and is_blocked)
    else (select archived_at is null from sites where id = channels.site_id) end`;
}

/** Selects the other participant of a direct `channels` row. */
export function selectPeerId(memberId: string | Expression<string>): RawBuilder<string> {
  return sql`case channels.creator_id when ${memberId} then channels.recipient_id else channels.creator_id end`;
}

/**
 * Selects the ids of the members of a `channels` row's site, owners included, or of its two participants.
 * `belongsToChannelKind` narrows them to the channel's members.
 */
export const CHANNEL_CANDIDATE_IDS = sql<string[]>`(
  array(select member_id from member_sites where site_id = channels.site_id)
  || array(select id from members where role = 'owner' and workspace_id = channels.workspace_id and channels.kind <> 'direct')
  || array[channels.creator_id, channels.recipient_id])`;

/** Throws 404 unless the caller belongs to the channel. */
export function getChannelScope(context: CallerContext, channelId: string): Promise<ChannelScope> {
  return context.database
    .selectFrom('channels')
    .select(CHANNEL_SCOPE_COLUMNS)
    .where('id', '=', channelId)
    .where(matchCallerChannels(getChannelCaller(context)))
    .executeTakeFirstOrThrow(() => new NotFoundError('channelId', channelId));
}

export function getChannelAudience({ siteId, creatorId, recipientId }: ChannelScope): Audience {
  return siteId ? { siteIds: [siteId] } : { memberIds: [creatorId, recipientId].filter((id) => id !== null) };
}
