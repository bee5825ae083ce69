import {
  deleteMessageEndpoint,
  markChannelReadEndpoint,
  setChannelBlockedEndpoint,
  signOutEndpoint,
  SOCKET_CLOSE_CODES,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../support/chat';
import { createTestSite, createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { openMemberSocket } from '../support/test-socket';

const server = await startSuiteServer();
let fixture, staff, coworker, site, channelId;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, site } = fixture);
  channelId = (await getSiteChannel(staff, site)).id;
});

const publishEvent = (event) => server.services.eventBus.publish([{ workspaceId: fixture.workspace.id, ...event }]);
const publishAccessChange = (member) => publishEvent({ type: 'access_changed', audience: { memberIds: [member.id] } });
const listFramesOfType = async (socket, type) =>
  (await socket.listRemainingFrames()).filter((frame) => frame.type === type);

/** Returns after the broadcast, which the author's own socket observes. */
async function deliverMessage(author, targetChannelId) {
  const authorSocket = await openMemberSocket(server, author);
  await sendTestMessage(author, targetChannelId, 'Hello');
  await authorSocket.waitForFrame('message.new');
}

describe('invalidation', () => {
  async function listRecipientKeys(audience) {
    const memberKeys = ['owner', 'manager', 'staff', 'otherSiteManager'];
    const sockets = await Promise.all(memberKeys.map((key) => openMemberSocket(server, fixture[key])));
    publishEvent({ type: 'invalidate', audience, queryNames: ['getTimeClock'] });
    const frameLists = await Promise.all(sockets.map((socket) => socket.listRemainingFrames()));
    return frameLists.flatMap((frames, index) => frames.map(() => memberKeys[index]));
  }

  test('an empty audience is the whole workspace', async () => {
    expect(await listRecipientKeys({})).toEqual(['owner', 'manager', 'staff', 'otherSiteManager']);
  });

  test('siteIds reaches the site’s members and the owner', async () => {
    expect(await listRecipientKeys({ siteIds: [site.id] })).toEqual(['owner', 'manager', 'staff']);
  });

  test('siteIds with minimumRole reaches each matching member once', async () => {
    const audience = { siteIds: [site.id, site.id], minimumRole: 'manager' };

    expect(await listRecipientKeys(audience)).toEqual(['owner', 'manager']);
  });

  test('memberIds with siteIds reaches members who match both', async () => {
    const audience = { memberIds: [staff.id, fixture.otherSiteManager.id], siteIds: [site.id] };

    expect(await listRecipientKeys(audience)).toEqual(['staff']);
  });

  test('a member of another workspace receives nothing', async () => {
    const outsider = (await createWorkspaceFixture(server)).owner;
    const socket = await openMemberSocket(server, outsider);
    publishEvent({ type: 'invalidate', audience: { memberIds: [outsider.id] }, queryNames: ['getTimeClock'] });

    expect(await socket.listRemainingFrames()).toEqual([]);
  });
});

describe('rooms', () => {
  test('a member receives message.new with the message', async () => {
    const socket = await openMemberSocket(server, staff);
    await sendTestMessage(coworker, channelId, 'Line is long');

    expect(await socket.waitForFrame('message.new')).toMatchObject({
      room: `ws-${fixture.workspace.id}-ch-${channelId}`,
      message: { text: 'Line is long', sequence: 1, author: { name: 'Luis Ortega' } },
    });
  });

  test('a member receives message.deleted without the content', async () => {
    const messageId = await sendTestMessage(coworker, channelId, 'Wrong chat');
    const socket = await openMemberSocket(server, staff);
    await coworker.call(deleteMessageEndpoint, { channelId, messageId });

    expect(await socket.waitForFrame('message.deleted')).toMatchObject({ message: { id: messageId, text: '' } });
  });

  test('a member receives typing', async () => {
    const socket = await openMemberSocket(server, staff);
    (await openMemberSocket(server, coworker)).send({ type: 'typing', channelId });

    expect(await socket.waitForFrame('typing')).toMatchObject({ channelId, memberId: coworker.id });
  });

  test('a member receives read', async () => {
    await sendTestMessage(staff, channelId, 'Anyone?');
    const socket = await openMemberSocket(server, staff);
    await coworker.call(markChannelReadEndpoint, { channelId, sequence: 1 });

    expect(await socket.waitForFrame('read')).toMatchObject({ channelId, memberId: coworker.id, sequence: 1 });
  });

  test('staff do not receive the managers channel', async () => {
    const socket = await openMemberSocket(server, staff);
    await deliverMessage(fixture.manager, (await getSiteChannel(fixture.manager, site, 'managers')).id);

    expect(await listFramesOfType(socket, 'message.new')).toEqual([]);
  });

  test('the owner does not receive the direct channel of two other members', async () => {
    const socket = await openMemberSocket(server, fixture.owner);
    await deliverMessage(staff, await openTestDirectChannel(staff, coworker));

    expect(await listFramesOfType(socket, 'message.new')).toEqual([]);
  });

  test('the owner receives the channel of a site that is newer than the socket', async () => {
    const socket = await openMemberSocket(server, fixture.owner);
    const newSite = await createTestSite(server, fixture.workspace.id, { name: 'Airport' });
    await sendTestMessage(fixture.owner, (await getSiteChannel(fixture.owner, newSite)).id, 'Opening soon');

    expect(await socket.waitForFrame('message.new')).toMatchObject({ message: { text: 'Opening soon' } });
  });

  test('typing of a blocked member is not delivered', async () => {
    const directChannelId = await openTestDirectChannel(staff, coworker);
    await staff.call(setChannelBlockedEndpoint, { channelId: directChannelId, isBlocked: true });
    const socket = await openMemberSocket(server, staff);
    (await openMemberSocket(server, coworker)).send({ type: 'typing', channelId: directChannelId });
    await deliverMessage(coworker, channelId);

    expect(await listFramesOfType(socket, 'typing')).toEqual([]);
  });

  test('typing of a member of another site is not delivered', async () => {
    const socket = await openMemberSocket(server, staff);
    (await openMemberSocket(server, fixture.otherSiteStaff)).send({ type: 'typing', channelId });
    await deliverMessage(coworker, channelId);

    expect(await listFramesOfType(socket, 'typing')).toEqual([]);
  });
});

describe('access changes', () => {
  test('losing a site ends delivery', async () => {
    const socket = await openMemberSocket(server, staff);
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();
    publishAccessChange(staff);
    await deliverMessage(coworker, channelId);

    expect(await socket.listRemainingFrames()).toEqual([{ type: 'ready' }]);
  });

  test('losing a role ends delivery', async () => {
    const { manager, owner } = fixture;
    const socket = await openMemberSocket(server, manager);
    await server.database.updateTable('members').set({ role: 'staff' }).where('id', '=', manager.id).execute();
    publishAccessChange(manager);
    await deliverMessage(owner, (await getSiteChannel(owner, site, 'managers')).id);

    expect(await socket.listRemainingFrames()).toEqual([{ type: 'ready' }]);
  });

  test('an event that follows the change is withheld while the socket authenticates again', async () => {
    const socket = await openMemberSocket(server, staff);
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();
    publishAccessChange(staff);
    publishEvent({ type: 'invalidate', audience: { siteIds: [site.id] }, queryNames: ['getTimeClock'] });

    expect(await listFramesOfType(socket, 'invalidate')).toEqual([]);
  });

  test('gaining a site starts delivery', async () => {
    const { otherSiteStaff, workspace } = fixture;
    const socket = await openMemberSocket(server, otherSiteStaff);
    const assignment = { workspaceId: workspace.id, memberId: otherSiteStaff.id, siteId: site.id };
    await server.database.insertInto('memberSites').values(assignment).execute();
    publishAccessChange(otherSiteStaff);
    await socket.waitForFrame('ready');
    await sendTestMessage(coworker, channelId, 'Welcome');

    expect(await socket.waitForFrame('message.new')).toMatchObject({ channelId });
  });

  test('deactivation closes the socket', async () => {
    const socket = await openMemberSocket(server, staff);
    await deactivateTestMember(server, staff);
    publishAccessChange(staff);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('signing out closes the socket', async () => {
    const socket = await openMemberSocket(server, staff);
    await staff.call(signOutEndpoint, {});

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });
});
