import { messageSequenceSchema, type ChatMessage, type MemberSummary, type Page } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { OperationContext } from '../../context';
import { compileStatement, type Placeholders } from '../../database/compiled-statement';
import { selectIsoInstant } from '../../database/iso-instant';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { signPhotos } from '../../media/signed-urls';
import { createMemberSummary } from '../workspace/members';
import {
  getChannelCaller,
  getChannelScope,
  matchCallerChannels,
  type CallerContext,
  type ChannelCaller,
} from './channel-access';

const sequenceCursorSchema = z.tuple([z.coerce.number().pipe(messageSequenceSchema)]);
const MAX_SEQUENCE = 2 ** 31 - 1;

interface MessageRow extends Omit<ChatMessage, 'author' | 'photos'> {
  photoKeys: string[];
  authorId: string;
  name: string;
  photoKey: string | null;
}

/** Selects at most one page, newest first. */
function selectMessages(condition: RawBuilder<SqlBool>): RawBuilder<MessageRow> {
  return sql`
    select messages.id, sequence, text, photo_keys, deleted_by, author_id, name, photo_key,
      ${selectIsoInstant('sentAt')} as sent_at, ${selectIsoInstant('receivedAt')} as received_at
    from (select * from messages where ${condition} order by sequence desc limit ${sql.lit(PAGE_QUERY_LIMIT)}) as messages
    join members on members.id = author_id
    order by sequence desc`;
}

const selectMessagePage = compileStatement(
  (values: Placeholders<ChannelCaller & { channelId: string; beforeSequence: number }>) =>
    selectMessages(sql`channel_id = ${values.channelId} and sequence < ${values.beforeSequence}
      and exists (select from channels where id = ${values.channelId} and ${matchCallerChannels(values)})`),
);

const selectMessage = compileStatement(({ messageId }: Placeholders<{ messageId: string }>) =>
  selectMessages(sql`id = ${messageId}`),
);

function createMessages(context: OperationContext, rows: MessageRow[]): ChatMessage[] {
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
  const [beforeSequence] = cursor ? parseCursor(cursor, sequenceCursorSchema) : [MAX_SEQUENCE];
  const { rows } = await selectMessagePage(context.database, {
    channelId,
    beforeSequence,
    ...getChannelCaller(context),
  });
  // The query checks access itself. Only an empty result needs a second one, to tell an empty channel from a 404.
  if (rows.length === 0) await getChannelScope(context, channelId);
  return createPage(createMessages(context, rows), (message) => [message.sequence]);
}

/** Returns any message. The caller checks access. */
export async function getMessage(context: OperationContext, messageId: string): Promise<ChatMessage> {
  const { rows } = await selectMessage(context.database, { messageId });
  const [message] = createMessages(context, rows);
  if (!message) throw new Error(`messageId=${messageId} does not exist`);
  return message;
}
