import { messageSequenceSchema, type ChatMessage, type MemberSummary, type Page } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { OperationContext } from '../../context';
import { selectIsoInstant } from '../../database/iso-instant';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { signPhotos } from '../../media/signed-urls';
import { createMemberSummary } from '../workspace/members';
import { getChannelScope, matchCallerChannels, type CallerContext } from './channel-access';

const sequenceCursorSchema = z.tuple([z.coerce.number().pipe(messageSequenceSchema)]);

/** Lists at most one page, newest first. */
async function listMatchingMessages(context: OperationContext, condition: RawBuilder<SqlBool>): Promise<ChatMessage[]> {
  const rows = await context.database
    .selectFrom((query) =>
      query
        .selectFrom('messages')
        .selectAll()
        .where(condition)
        .orderBy('sequence', 'desc')
        .limit(PAGE_QUERY_LIMIT)
        .as('messages'),
    )
    .innerJoin('members', 'members.id', 'messages.authorId')
    .select(['messages.id', 'sequence', 'text', 'photoKeys', 'deletedBy', 'authorId', 'name', 'photoKey'])
    .select([selectIsoInstant('sentAt').as('sentAt'), selectIsoInstant('receivedAt').as('receivedAt')])
    .orderBy('sequence', 'desc')
    .execute();

  // Signing a profile photo's URLs is the main cost of a row, so it happens once per author.
  const authorsById = new Map<string, MemberSummary>();
  return rows.map(({ id, sequence, text, photoKeys, sentAt, receivedAt, deletedBy, authorId, name, photoKey }) => {
    const author = authorsById.get(authorId) ?? createMemberSummary(context, { id: authorId, name, photoKey });
    authorsById.set(authorId, author);
    return { id, sequence, author, text, photos: signPhotos(context, photoKeys), sentAt, receivedAt, deletedBy };
  });
}

export async function listMessages(
  context: CallerContext,
  channelId: string,
  cursor: string | undefined,
): Promise<Page<ChatMessage>> {
  const isBeforeCursor = cursor ? sql`sequence < ${parseCursor(cursor, sequenceCursorSchema)[0]}` : sql`true`;
  const isCallerChannel = sql`exists (select from channels where id = ${channelId} and ${matchCallerChannels(context)})`;
  const messages = await listMatchingMessages(
    context,
    sql`channel_id = ${channelId} and ${isBeforeCursor} and ${isCallerChannel}`,
  );
  // The query checks access itself. Only an empty result needs a second one, to tell an empty channel from a 404.
  if (messages.length === 0) await getChannelScope(context, channelId);
  return createPage(messages, (message) => [message.sequence]);
}

/** Returns any message. The caller checks access. */
export async function getMessage(context: OperationContext, messageId: string): Promise<ChatMessage> {
  const [message] = await listMatchingMessages(context, sql`id = ${messageId}`);
  if (!message) throw new Error(`messageId=${messageId} does not exist`);
  return message;
}
