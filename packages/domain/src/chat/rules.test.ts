import { describe, expect, test } from 'vitest';
import { sendMessageEndpoint } from './contract';
import {
  applyDeliveredMessage,
  applyReadMarker,
  createMessagePreview,
  getModeratingSiteIds,
  getTotalUnreadCount,
  listMessageReaders,
  listSiteChannelKinds,
  MESSAGE_PREVIEW_LENGTH,
  sortChannels,
} from './rules';

const ID = '3f0e4c1a-7b52-4d0e-9a61-2c8f5b7d9e10';
const channel = { lastMessage: null, lastSequence: 10, lastReadSequence: 7, unreadCount: 3, isMuted: false };
const message = { sequence: 11, author: { id: 'luis' }, text: 'Hi', photos: [], deletedBy: null };

test.each([
  [{ role: 'staff', isTechnician: false }, ['site', 'staff']],
  [{ role: 'staff', isTechnician: true }, ['site', 'staff', 'technicians']],
  [{ role: 'manager', isTechnician: false }, ['site', 'managers']],
  [{ role: 'owner', isTechnician: false }, ['site', 'managers', 'staff', 'technicians']],
])('%o belongs to the channels %o', (member, expectedKinds) => {
  expect(listSiteChannelKinds(member)).toEqual(expectedKinds);
});

test('sorts channels by their latest message, and the empty ones last by kind', () => {
  const channels = [
    { id: 'empty staff', kind: 'staff', lastMessage: null },
    { id: 'older', kind: 'direct', lastMessage: { receivedAt: '2026-07-13T10:00:00.000Z' } },
    { id: 'empty site', kind: 'site', lastMessage: null },
    { id: 'newer', kind: 'direct', lastMessage: { receivedAt: '2026-07-14T10:00:00.000Z' } },
  ];

  expect(sortChannels(channels).map(({ id }) => id)).toEqual(['newer', 'older', 'empty site', 'empty staff']);
});

test('the total unread count omits muted channels', () => {
  expect(getTotalUnreadCount([channel, channel, { ...channel, isMuted: true }])).toBe(6);
});

test('a preview never splits an emoji', () => {
  const preview = createMessagePreview({ ...message, text: `a${'🚗'.repeat(200)}` });

  expect(preview.text).toBe(`a${'🚗'.repeat(MESSAGE_PREVIEW_LENGTH - 1)}`);
});

describe('applyDeliveredMessage', () => {
  test('counts a coworker’s message as unread', () => {
    expect(applyDeliveredMessage(channel, message, 'ana')).toMatchObject({ lastSequence: 11, unreadCount: 4 });
  });

  test('does not count the member’s own message', () => {
    expect(applyDeliveredMessage(channel, message, 'luis').unreadCount).toBe(3);
  });

  test('ignores a repeated delivery', () => {
    const updatedChannel = applyDeliveredMessage(channel, message, 'ana');

    expect(applyDeliveredMessage(updatedChannel, message, 'ana')).toBe(updatedChannel);
  });
});

describe('applyReadMarker', () => {
  test('clears the unread count at the last sequence', () => {
    expect(applyReadMarker(channel, 10)).toMatchObject({ lastReadSequence: 10, unreadCount: 0 });
  });

  test('keeps later messages unread', () => {
    expect(applyReadMarker(channel, 9).unreadCount).toBe(1);
  });

  test('ignores an earlier marker', () => {
    expect(applyReadMarker(channel, 5)).toBe(channel);
  });
});

test('the readers of a message are the other members whose marker reaches it', () => {
  const members = [
    { id: 'luis', lastReadSequence: 11 },
    { id: 'ana', lastReadSequence: 11 },
    { id: 'kim', lastReadSequence: 10 },
  ];

  expect(listMessageReaders(members, message).map(({ id }) => id)).toEqual(['ana']);
});

test('a direct message is moderated at the sites that both participants share', () => {
  expect(getModeratingSiteIds(null, { role: 'staff', siteIds: ['a', 'b'] }, { siteIds: ['b', 'c'] })).toEqual(['b']);
});

test('a message needs text or a photo', () => {
  const result = sendMessageEndpoint.input.safeParse({ channelId: ID, clientId: ID, text: ' \n ', photoKeys: [] });

  expect(result.error.issues).toMatchObject([{ path: ['text'], message: 'required' }]);
});
