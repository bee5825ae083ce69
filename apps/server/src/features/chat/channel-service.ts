import { getChannelEndpoint, listChannelsEndpoint } from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { InvalidInputError, NotFoundError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';
import { IS_ACTIVE_MEMBER, matchSiteMembers } from '../workspace/members';
import { getChannelAudience, getChannelScope } from './channel-access';
import { markChannelNotificationRead } from './message-notifications';
import { publishRoomEvent } from './room-events';

const CHANNEL_QUERIES = [listChannelsEndpoint, getChannelEndpoint];

/** Returns the id of the caller's direct channel with `memberId`. A new one requires a shared site. */
export async function openDirectChannel(context: RequestContext, memberId: string): Promise<string> {
  const { database, member, workspace } = context;
  if (memberId === member.id) {
    throw new InvalidInputError('direct_channel_with_self', `memberId=${memberId} is the caller`);
  }

  const insertResult = await sql`
    insert into channels (workspace_id, kind, creator_id, recipient_id)
    select workspace_id, 'direct', ${member.id}, id from members
    where id = ${memberId} and workspace_id = ${workspace.id}
      and ${IS_ACTIVE_MEMBER} and ${matchSiteMembers(context, member.siteIds)}
    on conflict do nothing
  `.execute(database);
  if (insertResult.numAffectedRows) publishInvalidation(context, { memberIds: [member.id] }, [listChannelsEndpoint]);

  const channel = await database
    .selectFrom('channels')
    .select('id')
    .where('creatorId', 'in', [member.id, memberId])
    .where('recipientId', 'in', [member.id, memberId])
    .executeTakeFirstOrThrow(() => new NotFoundError('memberId', memberId));
  return channel.id;
}

export async function markChannelRead(context: RequestContext, channelId: string, sequence: number): Promise<void> {
  const channel = await getChannelScope(context, channelId);
  const memberId = context.member.id;
  const { rows } = await sql<{ lastReadSequence: number; isFullyRead: boolean }>`
    insert into channel_states (workspace_id, channel_id, member_id, last_read_sequence)
    select workspace_id, id, ${memberId}, least(${sequence}, last_sequence) from channels where id = ${channelId}
    on conflict (channel_id, member_id) do update set last_read_sequence = excluded.last_read_sequence
      where channel_states.last_read_sequence < excluded.last_read_sequence
    returning last_read_sequence, not exists (
      select from messages where channel_id = ${channelId} and sequence > last_read_sequence and author_id <> ${memberId}
    ) as is_fully_read
  `.execute(context.database);

  const [advancedState] = rows;
  if (!advancedState) return;
  if (advancedState.isFullyRead) await markChannelNotificationRead(context, channelId);
  publishRoomEvent(context, channel, { type: 'read', memberId, sequence: advancedState.lastReadSequence });
}

async function updateChannelState(
  { database, workspace, member }: RequestContext,
  channelId: string,
  values: { isMuted: boolean } | { isBlocked: boolean },
): Promise<void> {
  await database
    .insertInto('channelStates')
    .values({ workspaceId: workspace.id, channelId, memberId: member.id, ...values })
    .onConflict((conflict) => conflict.columns(['channelId', 'memberId']).doUpdateSet(values))
    .execute();
}

export async function setChannelMuted(context: RequestContext, channelId: string, isMuted: boolean): Promise<void> {
  await getChannelScope(context, channelId);
  await updateChannelState(context, channelId, { isMuted });
  publishInvalidation(context, { memberIds: [context.member.id] }, CHANNEL_QUERIES);
}

export async function setChannelBlocked(context: RequestContext, channelId: string, isBlocked: boolean): Promise<void> {
  const channel = await getChannelScope(context, channelId);
  if (channel.kind !== 'direct') {
    throw new InvalidInputError('invalid_input', `channelId=${channelId} has kind=${channel.kind}, expected direct`);
  }
  await updateChannelState(context, channelId, { isBlocked });
  publishInvalidation(context, getChannelAudience(channel), CHANNEL_QUERIES);
}
