import { getLocalDate, getMinutesBetween, type ChatMessage } from '@car-wash/domain';
import { hasSequence } from './message-page';

/** Messages of one author within this time share a name and an avatar. */
const MAX_GROUP_GAP_MINUTES = 5;

export interface ThreadRow {
  message: ChatMessage;
  isOwn: boolean;
  /** The workspace date of the message's arrival. */
  date: string;
  hasDaySeparator: boolean;
  hasUnreadDivider: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

interface ThreadOptions {
  memberId: string;
  timezone: string;
  hasEarlierMessages: boolean;
  /** The member's read marker and the time when they opened the thread. */
  opening: { lastReadSequence: number; openedAt: string };
}

function findFirstUnreadMessage(messages: ChatMessage[], options: ThreadOptions): ChatMessage | undefined {
  const { lastReadSequence, openedAt } = options.opening;
  const isMarkerLoaded = (messages[0]?.sequence ?? 0) <= lastReadSequence + 1;
  if (!isMarkerLoaded) return undefined;
  return messages.find(
    ({ sequence, author, receivedAt, deletedBy }) =>
      sequence > lastReadSequence && author.id !== options.memberId && receivedAt <= openedAt && deletedBy === null,
  );
}

/** Takes messages newest first, and returns their rows oldest first. */
export function buildThreadRows(newestFirstMessages: ChatMessage[], options: ThreadOptions): ThreadRow[] {
  const messages = [...newestFirstMessages].reverse();
  const firstUnreadMessage = findFirstUnreadMessage(messages, options);
  const rows: ThreadRow[] = [];

  for (const message of messages) {
    const previousRow = rows.at(-1);
    const arrivalDate = getLocalDate(message.receivedAt, options.timezone);
    // An unsent message can be older than the messages above it.
    const date =
      previousRow && !hasSequence(message) && arrivalDate < previousRow.date ? previousRow.date : arrivalDate;
    const hasDaySeparator = previousRow?.date !== date;
    const hasUnreadDivider = message === firstUnreadMessage;
    const continuesGroup =
      previousRow?.message.author.id === message.author.id &&
      Math.abs(getMinutesBetween(previousRow.message.sentAt, message.sentAt)) <= MAX_GROUP_GAP_MINUTES &&
      !hasDaySeparator &&
      !hasUnreadDivider;

    if (continuesGroup) previousRow.isGroupEnd = false;
    const isOwn = message.author.id === options.memberId;
    rows.push({
      message,
      isOwn,
      date,
      hasDaySeparator,
      hasUnreadDivider,
      isGroupStart: !continuesGroup,
      isGroupEnd: true,
    });
  }
  // A row's labels depend on the message before it. A row that changed height as history loads would move the list.
  return options.hasEarlierMessages ? rows.slice(1) : rows;
}
