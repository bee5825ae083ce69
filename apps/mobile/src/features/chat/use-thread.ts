import { listMessagesEndpoint, type Channel } from '@car-wash/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useDevice } from '../../device/context';
import { patchCachedQuery } from '../../sync/socket-cache';
import {
  useCommands,
  useEndpointQuery,
  useIsScreenVisible,
  useMembership,
  usePendingUpdates,
  useRuntime,
  type EndpointQuery,
} from '../session';
import { createUnsentMessage, markChannelReadCommand, sendMessageCommand, type SendMessageCommand } from './commands';
import { EMPTY_MESSAGE_PAGE, truncateMessagePage, type MessagePage } from './message-page';
import { buildThreadRows, type ThreadRow } from './thread-rows';

export interface Thread {
  query: EndpointQuery<MessagePage>;
  rows: ThreadRow[];
  /** The channel's messages that are still in the outbox, refused ones included. */
  commandsByMessageId: Map<string, SendMessageCommand>;
}

export function useThread(channel: Channel): Thread {
  const channelId = channel.id;
  const { cache } = useRuntime();
  const { systemClock } = useDevice();
  const { member, workspace } = useMembership();
  const [opening] = useState(() => ({ lastReadSequence: channel.lastReadSequence, openedAt: systemClock.getNow() }));
  const fallbackData = channel.lastSequence === 0 ? EMPTY_MESSAGE_PAGE : undefined;
  const query = useEndpointQuery(listMessagesEndpoint, { channelId }, { fallbackData });
  // Unsent messages also show in a thread whose history is not cached.
  const unsentPage = usePendingUpdates(listMessagesEndpoint, { channelId }, EMPTY_MESSAGE_PAGE);
  const page = query.data ?? unsentPage ?? EMPTY_MESSAGE_PAGE;
  const allCommands = useCommands(sendMessageCommand);

  // The cache keeps one page of a thread that is closed, however far it was scrolled.
  useEffect(
    () => () => patchCachedQuery(cache, listMessagesEndpoint, { channelId }, truncateMessagePage),
    [cache, channelId],
  );

  const { rows, commandsByMessageId } = useMemo(() => {
    const channelCommands = allCommands.filter(({ input }) => input.channelId === channelId);
    const refusedMessages = channelCommands
      .filter(({ failure, input }) => failure && !page.items.some(({ id }) => id === input.clientId))
      .map((command) => createUnsentMessage(command, member))
      .reverse();
    const hasEarlierMessages = page.nextCursor !== null;
    const options = { memberId: member.id, timezone: workspace.timezone, hasEarlierMessages, opening };
    return {
      commandsByMessageId: new Map(channelCommands.map((command) => [command.input.clientId, command])),
      rows: buildThreadRows([...refusedMessages, ...page.items], options),
    };
  }, [allCommands, channelId, page, member, workspace.timezone, opening]);

  return { query, rows, commandsByMessageId };
}

/** Advances the read marker while the member sees the end of the thread, and a coworker's message is beyond it. */
export function useReadMarker(channel: Channel, rows: ThreadRow[], isAtLatest: boolean): void {
  const { outbox } = useRuntime();
  const isSeen = useIsScreenVisible() && isAtLatest;
  const channelId = channel.id;
  const hasUnreadMessage = rows.some(({ isOwn, message }) => !isOwn && message.sequence > channel.lastReadSequence);
  const sequence = rows.reduce((latest, { message }) => Math.max(latest, message.sequence), 0);
  // A refused marker leaves the messages unread, and must not be enqueued again.
  const enqueuedSequenceRef = useRef(0);

  useEffect(() => {
    if (!isSeen || !hasUnreadMessage || sequence <= enqueuedSequenceRef.current) return;
    enqueuedSequenceRef.current = sequence;
    outbox.enqueue(markChannelReadCommand, { channelId, sequence });
  }, [outbox, channelId, sequence, isSeen, hasUnreadMessage]);
}
