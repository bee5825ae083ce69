import { addMinutes } from '@car-wash/domain';
import { describe, expect, test } from 'vitest';
import { addDeliveredMessage, addUnsentMessage, truncateMessagePage } from '../../src/features/chat/message-page';
import { buildThreadRows } from '../../src/features/chat/thread-rows';

/** 23:50 on July 13 in America/Chicago. */
const START = '2026-07-14T04:50:00.000Z';

function createMessage(sequence, authorId = 'luis', minutes = 0) {
  const instant = addMinutes(START, minutes);
  return {
    id: `id-${sequence}`,
    sequence,
    author: { id: authorId },
    sentAt: instant,
    receivedAt: instant,
    deletedBy: null,
  };
}

describe('buildThreadRows', () => {
  function listRowValues(field, oldestFirstMessages, { lastReadSequence = 100, hasEarlierMessages = false } = {}) {
    const opening = { lastReadSequence, openedAt: addMinutes(START, 60) };
    const options = { memberId: 'ana', timezone: 'America/Chicago', hasEarlierMessages, opening };
    return buildThreadRows([...oldestFirstMessages].reverse(), options).map((row) => row[field]);
  }

  test('separates days at midnight in the workspace timezone', () => {
    const messages = [createMessage(1), createMessage(2, 'luis', 9), createMessage(3, 'luis', 10)];

    expect(listRowValues('hasDaySeparator', messages)).toEqual([true, false, true]);
  });

  test('omits the oldest loaded message while the one before it is not loaded', () => {
    const messages = [createMessage(51), createMessage(52)];

    expect(listRowValues('message', messages, { hasEarlierMessages: true })).toEqual([messages[1]]);
  });

  test('starts a group at another author, and after more than 5 minutes', () => {
    const messages = [
      createMessage(1),
      createMessage(2, 'luis', 1),
      createMessage(3, 'kim', 1),
      createMessage(4, 'kim', 7),
    ];

    expect(listRowValues('isGroupStart', messages)).toEqual([true, false, true, true]);
  });

  test('puts the unread divider above a coworker’s first unread message', () => {
    const messages = [createMessage(1), createMessage(2, 'ana'), createMessage(3), createMessage(4)];

    expect(listRowValues('hasUnreadDivider', messages, { lastReadSequence: 1 })).toEqual([false, false, true, false]);
  });

  test('puts no unread divider above a message that arrives while the thread is open', () => {
    expect(listRowValues('hasUnreadDivider', [createMessage(1, 'luis', 61)], { lastReadSequence: 0 })).toEqual([false]);
  });

  test('puts no unread divider while the first unread message is not loaded', () => {
    expect(listRowValues('hasUnreadDivider', [createMessage(81)], { lastReadSequence: 10 })).toEqual([false]);
  });
});

describe('cached messages', () => {
  const page = { items: [createMessage(2), createMessage(1)], nextCursor: null };
  const unsentMessage = { ...createMessage(3, 'ana'), sequence: 0 };
  const listSequences = ({ items }) => items.map(({ sequence }) => sequence);

  test('a delivered message replaces its unsent copy', () => {
    const updatedPage = addDeliveredMessage(addUnsentMessage(page, unsentMessage), createMessage(3, 'ana'));

    expect(listSequences(updatedPage)).toEqual([3, 2, 1]);
  });

  test('an unsent message stays newer than a coworker’s delivered one', () => {
    const updatedPage = addDeliveredMessage(addUnsentMessage(page, unsentMessage), {
      ...createMessage(3),
      id: 'other',
    });

    expect(listSequences(updatedPage)).toEqual([0, 3, 2, 1]);
  });

  test('a delivered message beyond a gap is not added', () => {
    expect(addDeliveredMessage(page, createMessage(4))).toBeUndefined();
  });

  test('a partly loaded thread keeps its length, and its cursor follows', () => {
    const partialPage = { items: [createMessage(9), createMessage(8)], nextCursor: '8' };

    expect(addDeliveredMessage(partialPage, createMessage(10))).toEqual({
      items: [createMessage(10), createMessage(9)],
      nextCursor: '9',
    });
  });

  test('truncation keeps the newest page of 10,000 messages', () => {
    const items = Array.from({ length: 10_000 }, (_, index) => createMessage(10_000 - index));

    expect(truncateMessagePage({ items, nextCursor: null })).toEqual({ items: items.slice(0, 50), nextCursor: '9951' });
  });
});
