import {
  deleteMessageEndpoint,
  getChannelEndpoint,
  listChannelsEndpoint,
  listMessagesEndpoint,
  markChannelReadEndpoint,
  setChannelBlockedEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { getSiteChannel, openTestDirectChannel, sendNumberedMessages, sendTestMessage } from '../support/chat';
import { createTestMember, createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';

const server = await startSuiteServer();
let fixture, staff, coworker, site, channelId;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, site } = fixture);
  channelId = (await getSiteChannel(staff, site)).id;
});

const listChannels = async (member) => (await member.call(listChannelsEndpoint, {})).channels;
const listKinds = async (member) => (await listChannels(member)).map(({ kind }) => kind).sort();
const getUnreadCount = async (member) => (await getSiteChannel(member, site)).unreadCount;
const markRead = (member, sequence) => member.call(markChannelReadEndpoint, { channelId, sequence });
const getMembers = async (id) => (await fixture.owner.call(getChannelEndpoint, { channelId: id })).members;
const archiveSite = () =>
  server.database.updateTable('sites').set({ archivedAt: TEST_NOW }).where('id', '=', site.id).execute();

describe('membership', () => {
  test.each([
    ['staff', ['site', 'staff']],
    ['technician', ['site', 'staff', 'technicians']],
    ['manager', ['managers', 'site']],
  ])('the %s member lists the channels %o', async (memberKey, expectedKinds) => {
    expect(await listKinds(fixture[memberKey])).toEqual(expectedKinds);
  });

  test('the owner lists the four channels of both sites', async () => {
    expect(await listChannels(fixture.owner)).toHaveLength(8);
  });

  test('a promotion exchanges the staff channel for the managers channel', async () => {
    await server.database.updateTable('members').set({ role: 'manager' }).where('id', '=', staff.id).execute();

    expect(await listKinds(staff)).toEqual(['managers', 'site']);
  });

  test('staff cannot read the managers channel', async () => {
    const managersChannel = await getSiteChannel(fixture.manager, site, 'managers');
    await sendTestMessage(fixture.manager, managersChannel.id, 'Raises');

    await expect(staff.call(listMessagesEndpoint, { channelId: managersChannel.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a role channel lists the members of that role and the owner', async () => {
    const members = await getMembers((await getSiteChannel(fixture.owner, site, 'technicians')).id);

    expect(members.map(({ name }) => name)).toEqual(['Olivia Grant', 'Theo Banks']);
  });

  test('a deactivated member leaves the member list', async () => {
    await deactivateTestMember(server, coworker);

    expect((await getMembers(channelId)).map(({ id }) => id)).not.toContain(coworker.id);
  });

  test('an archived site has no channels in the list', async () => {
    await archiveSite();

    expect(await listChannels(staff)).toEqual([]);
  });

  test('a channel of an archived site refuses messages', async () => {
    await archiveSite();

    await expect(sendTestMessage(staff, channelId, 'Hello')).rejects.toMatchObject({ code: 'channel_archived' });
  });
});

describe('unread count and read state', () => {
  test('the list shows the last message', async () => {
    await sendNumberedMessages(coworker, channelId, 1, 2);

    expect((await getSiteChannel(staff, site)).lastMessage).toMatchObject({
      text: 'Message 2',
      authorName: 'Luis Ortega',
      receivedAt: TEST_NOW,
    });
  });

  test('an own message that arrives after three of a coworker leaves 3 unread', async () => {
    await sendNumberedMessages(coworker, channelId, 1, 3);
    await sendTestMessage(staff, channelId, 'Queued offline');

    expect(await getUnreadCount(staff)).toBe(3);
  });

  test('a deleted message is not unread', async () => {
    await sendTestMessage(coworker, channelId, 'Kept');
    const messageId = await sendTestMessage(coworker, channelId, 'Deleted');
    await coworker.call(deleteMessageEndpoint, { channelId, messageId });

    expect([await getUnreadCount(staff), await getUnreadCount(coworker)]).toEqual([1, 0]);
  });

  test('a marker at 10 stays when a stale phone reports 7', async () => {
    await sendNumberedMessages(coworker, channelId, 1, 12);
    await markRead(staff, 10);
    await markRead(staff, 7);

    expect(await getSiteChannel(staff, site)).toMatchObject({ lastReadSequence: 10, unreadCount: 2 });
  });

  test('a marker beyond the last message does not cover later ones', async () => {
    await markRead(staff, 1000);
    await sendTestMessage(coworker, channelId, 'Later');

    expect(await getUnreadCount(staff)).toBe(1);
  });

  test('the channel shows how far each member has read', async () => {
    await sendNumberedMessages(coworker, channelId, 1, 2);
    await markRead(staff, 2);

    const readers = (await getMembers(channelId)).filter(({ lastReadSequence }) => lastReadSequence > 0);
    expect(readers).toMatchObject([{ id: staff.id, lastReadSequence: 2 }]);
  });

  test('messages from before a member’s assignment to the site are not unread', async () => {
    await sendNumberedMessages(coworker, channelId, 1, 3);
    const newMember = await createTestMember(server, fixture.workspace.id, { name: 'Jo Park', sites: [site] });
    await sendTestMessage(coworker, channelId, 'Welcome');

    expect(await getUnreadCount(newMember)).toBe(1);
  });
});

describe('direct channels', () => {
  const setBlocked = (member, id, isBlocked) => member.call(setChannelBlockedEndpoint, { channelId: id, isBlocked });

  test('two members who open their channel at once get the same one', async () => {
    const [firstId, secondId] = await Promise.all([
      openTestDirectChannel(staff, coworker),
      openTestDirectChannel(coworker, staff),
    ]);

    expect(firstId).toBe(secondId);
  });

  test('the recipient does not list a channel without messages', async () => {
    await openTestDirectChannel(staff, coworker);

    expect(await listKinds(coworker)).not.toContain('direct');
  });

  test('the recipient lists the channel with the sender as its peer', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await sendTestMessage(staff, id, 'Hi');

    expect(await listChannels(coworker)).toContainEqual(
      expect.objectContaining({ id, unreadCount: 1, peer: { id: staff.id, name: 'Ana Ruiz', photo: null } }),
    );
  });

  test('the owner cannot read the channel of two other members', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await sendTestMessage(staff, id, 'Private');

    await expect(fixture.owner.call(listMessagesEndpoint, { channelId: id })).rejects.toMatchObject({ status: 404 });
  });

  test('a member cannot open a channel with themselves', async () => {
    await expect(openTestDirectChannel(staff, staff)).rejects.toMatchObject({ code: 'direct_channel_with_self' });
  });

  test('a blocked member cannot write', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await setBlocked(staff, id, true);

    await expect(sendTestMessage(coworker, id, 'Hi')).rejects.toMatchObject({ code: 'recipient_unavailable' });
  });

  test('the member who blocks cannot write', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await setBlocked(staff, id, true);

    await expect(sendTestMessage(staff, id, 'Hi')).rejects.toMatchObject({ code: 'recipient_blocked' });
  });

  test('unblocking lets messages arrive again', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await setBlocked(staff, id, true);
    await setBlocked(staff, id, false);
    await sendTestMessage(coworker, id, 'Sorry');

    expect((await staff.call(listMessagesEndpoint, { channelId: id })).items).toMatchObject([{ text: 'Sorry' }]);
  });

  test('a site channel cannot be blocked', async () => {
    await expect(setBlocked(staff, channelId, true)).rejects.toMatchObject({ status: 400 });
  });

  test('the channel closes when the peer is deactivated', async () => {
    const id = await openTestDirectChannel(staff, coworker);
    await deactivateTestMember(server, coworker);

    expect((await staff.call(getChannelEndpoint, { channelId: id })).channel.isClosed).toBe(true);
  });
});
