import { PAGE_SIZE, type ChatMessage, type Page } from '@car-wash/domain';
import { updateItem } from '../../sync/list-updates';

// Pure updates of a thread's cached messages, which are newest first.

export type MessagePage = Page<ChatMessage>;

/** The sequence of a message that the server has not numbered yet. */
export const UNASSIGNED_SEQUENCE = 0;

export const EMPTY_MESSAGE_PAGE: MessagePage = { items: [], nextCursor: null };

export function hasSequence(message: ChatMessage): boolean {
  return message.sequence !== UNASSIGNED_SEQUENCE;
}

function getLatestSequence(messages: ChatMessage[]): number {
  return messages.find(hasSequence)?.sequence ?? 0;
}

/** Keeps the newest `messageCount` messages. The others stay reachable through the cursor. */
export function truncateMessagePage(page: MessagePage, messageCount = PAGE_SIZE): MessagePage {
  const oldestKeptMessage = page.items[messageCount - 1];
  if (page.items.length <= messageCount || !oldestKeptMessage || !hasSequence(oldestKeptMessage)) return page;
  return { items: page.items.slice(0, messageCount), nextCursor: String(oldestKeptMessage.sequence) };
}

/** A refetch restores the cached length in whole pages, so a partly loaded thread keeps its length. */
function replaceItems(page: MessagePage, items: ChatMessage[]): MessagePage {
  const updatedPage = { ...page, items };
  return page.nextCursor === null ? updatedPage : truncateMessagePage(updatedPage, page.items.length);
}

export function addUnsentMessage(page: MessagePage, message: ChatMessage): MessagePage {
  return page.items.some(({ id }) => id === message.id) ? page : replaceItems(page, [message, ...page.items]);
}

/** Returns undefined when messages are missing between the page and `message`. */
export function addDeliveredMessage(page: MessagePage, message: ChatMessage): MessagePage | undefined {
  const latestSequence = getLatestSequence(page.items);
  if (message.sequence <= latestSequence) return page;
  if (message.sequence > latestSequence + 1) return undefined;

  const unsentMessages = page.items.filter((other) => !hasSequence(other) && other.id !== message.id);
  return replaceItems(page, [...unsentMessages, message, ...page.items.filter(hasSequence)]);
}

export function updateMessage(
  page: MessagePage,
  messageId: string,
  update: (message: ChatMessage) => ChatMessage,
): MessagePage {
  return { ...page, items: updateItem(page.items, messageId, update) };
}
