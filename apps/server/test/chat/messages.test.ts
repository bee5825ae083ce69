import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  deleteMessageEndpoint,
  listMessagesEndpoint,
  markChannelReadEndpoint,
  MAX_MESSAGE_LENGTH,
  MINUTES_PER_DAY,
  sendMessageEndpoint,
  setChannelMutedEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { registerTestPushToken } from '../notifications/support';
import { getSiteChannel, openTestDirectChannel, sendNumberedMessages, sendTestMessage } from '../support/chat';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';

const server = await startSuiteServer();
let fixture, staff, coworker, channelId, input;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker } = fixture);
  channelId = (await getSiteChannel(staff, fixture.site)).id;
  input = { channelId, clientId: randomUUID(), text: 'Two on prep', photoKeys: [] };
});

const listPage = (cursor?) => coworker.call(listMessagesEndpoint, { channelId, cursor });
const listMessages = async () => (await listPage()).items;

describe('sending', () => {
  test('stores text as typed, without the surrounding spaces', async () => {
    await sendTestMessage(staff, channelId, "  ¿Qué tal? 🚗 <b>'); --\nLine 2 ");

    expect(await listMessages()).toMatchObject([{ text: "¿Qué tal? 🚗 <b>'); --\nLine 2", author: { id: staff.id } }]);
  });

  test('stores one message when its clientId is resent a week later with a new idempotency key', async () => {
    await staff.call(sendMessageEndpoint, input);
    server.clock.advanceMinutes(7 * MINUTES_PER_DAY);
    await staff.call(sendMessageEndpoint, input);

    expect(await listMessages()).toMatchObject([{ id: input.clientId, sequence: 1, receivedAt: TEST_NOW }]);
  });

  test('refuses the clientId of another member’s message', async () => {
    await staff.call(sendMessageEndpoint, input);

    await expect(coworker.call(sendMessageEndpoint, input)).rejects.toMatchObject({ status: 409 });
  });

  test('gives concurrent messages consecutive sequences', async () => {
    await Promise.all(Array.from({ length: 8 }, () => sendTestMessage(staff, channelId, 'Concurrent')));

    expect((await listMessages()).map(({ sequence }) => sequence)).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  });

  test('orders an offline message by its arrival, and keeps its device time', async () => {
    const occurredAt = addMinutes(TEST_NOW, -90);
    await sendTestMessage(coworker, channelId, 'Earlier arrival');
    await staff.call(sendMessageEndpoint, input, { occurredAt });

    expect((await listMessages())[0]).toMatchObject({ id: input.clientId, sentAt: occurredAt, receivedAt: TEST_NOW });
  });

  test('replaces a device time in the future with the server time', async () => {
    await staff.call(sendMessageEndpoint, input, { occurredAt: addMinutes(TEST_NOW, 600) });

    expect(await listMessages()).toMatchObject([{ sentAt: TEST_NOW }]);
  });

  test('refuses text over MAX_MESSAGE_LENGTH', async () => {
    await expect(sendTestMessage(staff, channelId, 'a'.repeat(MAX_MESSAGE_LENGTH + 1))).rejects.toMatchObject({
      fields: { text: 'too_long' },
    });
  });

  test('refuses 11 photos', async () => {
    const photoKeys = Array.from({ length: 11 }, () => createPhotoKey(staff, 'message'));

    await expect(sendTestMessage(staff, channelId, '', photoKeys)).rejects.toMatchObject({
      fields: { photoKeys: 'too_many' },
    });
  });

  test('returns the signed photo of a message without text', async () => {
    const key = await createUploadedPhoto(server, staff, 'message');
    await sendTestMessage(staff, channelId, '', [key]);

    expect(await listMessages()).toMatchObject([{ photos: [{ key, url: expect.stringContaining('signature=') }] }]);
  });

  test('a message that is refused for a missing photo leaves no gap in the sequence', async () => {
    await expect(sendTestMessage(staff, channelId, '', [createPhotoKey(staff, 'message')])).rejects.toMatchObject({
      code: 'photo_missing',
    });
    await staff.call(sendMessageEndpoint, input);

    expect(await listMessages()).toMatchObject([{ sequence: 1 }]);
  });
});

describe('history', () => {
  test('pages of 50 reach all of 130 messages', async () => {
    await sendNumberedMessages(staff, channelId, 1, 130);

    const pages = [await listPage()];
    while (pages.at(-1).nextCursor) pages.push(await listPage(pages.at(-1).nextCursor));

    expect(pages.flatMap(({ items }) => items.map(({ sequence }) => sequence))).toEqual(
      Array.from({ length: 130 }, (_, index) => 130 - index),
    );
  });

  test.each(['latest', '1.5', '99999999999'])('refuses cursor=%s', async (cursor) => {
    await expect(listPage(cursor)).rejects.toMatchObject({ status: 400 });
  });
});

describe('deleting', () => {
  test('erases the content and keeps the position', async () => {
    const key = await createUploadedPhoto(server, staff, 'message');
    const messageId = await sendTestMessage(staff, channelId, 'Wrong chat', [key]);
    await staff.call(deleteMessageEndpoint, { channelId, messageId });

    expect(await listMessages()).toMatchObject([{ sequence: 1, text: '', photos: [], deletedBy: 'author' }]);
  });

  test('a manager cannot delete a message that nobody reported', async () => {
    const messageId = await sendTestMessage(staff, channelId, 'Mine');

    await expect(fixture.manager.call(deleteMessageEndpoint, { channelId, messageId })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('notifications', () => {
  const getReadAt = async (member) =>
    (await server.database.selectFrom('notifications').select('readAt').where('memberId', '=', member.id).execute())[0]
      .readAt;

  test('a member has one notification for several messages of a channel', async () => {
    await sendTestMessage(fixture.manager, channelId, 'First');
    await sendTestMessage(staff, channelId, 'Second');

    expect(await listNotifications(server, coworker)).toEqual([
      { kind: 'chat', refType: 'channel', refId: channelId, title: 'Ana Ruiz wrote in Riverside' },
    ]);
  });

  test('the title is in the recipient’s language', async () => {
    const options = { name: 'María', sites: [fixture.site], language: 'es' };
    const recipient = await createTestMember(server, fixture.workspace.id, options);
    await sendTestMessage(staff, (await getSiteChannel(staff, fixture.site, 'staff')).id, 'Hola');

    expect(await listNotifications(server, recipient)).toMatchObject([
      { title: 'Ana Ruiz escribió en Personal · Riverside' },
    ]);
  });

  test('a member who muted the channel is not notified', async () => {
    await coworker.call(setChannelMutedEndpoint, { channelId, isMuted: true });
    await staff.call(sendMessageEndpoint, input);

    expect(await listNotifications(server, coworker)).toEqual([]);
  });

  test('a push goes to the members who have not muted the channel', async () => {
    const pushToken = await registerTestPushToken(coworker);
    await registerTestPushToken(fixture.technician);
    await fixture.technician.call(setChannelMutedEndpoint, { channelId, isMuted: true });
    await staff.call(sendMessageEndpoint, input);
    await server.runDueJobs();

    expect(server.pushSender.sentMessages).toMatchObject([
      { pushToken, payload: { refType: 'channel', refId: channelId, title: 'Ana Ruiz wrote in Riverside' } },
    ]);
  });

  test('staff are not notified of the managers channel', async () => {
    await sendTestMessage(fixture.manager, (await getSiteChannel(fixture.manager, fixture.site, 'managers')).id, 'Hi');

    expect(await listNotifications(server, staff)).toEqual([]);
  });

  test('the owner is not notified of a direct message between two other members', async () => {
    await sendTestMessage(staff, await openTestDirectChannel(staff, coworker), 'Hi');

    expect(await listNotifications(server, fixture.owner)).toEqual([]);
  });

  test('reading the last message marks the notification read', async () => {
    await sendNumberedMessages(staff, channelId, 1, 2);
    await coworker.call(markChannelReadEndpoint, { channelId, sequence: 2 });

    expect(await getReadAt(coworker)).toBe(TEST_NOW);
  });

  test('reading an earlier message leaves the notification unread', async () => {
    await sendNumberedMessages(staff, channelId, 1, 2);
    await coworker.call(markChannelReadEndpoint, { channelId, sequence: 1 });

    expect(await getReadAt(coworker)).toBeNull();
  });
});
