import { randomUUID } from 'node:crypto';
import { listChannelsEndpoint, listMessagesEndpoint, MINUTES_PER_DAY } from '@car-wash/domain';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getSiteChannel, sendNumberedMessages, sendTestMessage } from '../../../server/test/support/chat';
import { createWorkspaceFixture } from '../../../server/test/support/factories';
import { startSuiteServer } from '../../../server/test/support/suite-server';
import { markChannelReadCommand, sendMessageCommand } from '../../src/features/chat/commands';
import { handleChatFrame } from '../../src/features/chat/socket-frames';
import { applyCommands } from '../../src/sync/command';
import { createSessionManager } from '../../src/sync/session-manager';
import { createTestDevice, getSignedIn } from '../support/test-device';

const WAIT_OPTIONS = { timeout: 10_000 };
const FEATURES = [{ commands: [sendMessageCommand, markChannelReadCommand], handleFrame: handleChatFrame }];

const server = await startSuiteServer();
let staff, coworker, site, channelId, device, sendRequest, sessionManager, runtime;

function launchApp() {
  sessionManager = createSessionManager(device, FEATURES);
  ({ runtime } = sessionManager.store.getState());
}

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(server));
  channelId = (await getSiteChannel(staff, site)).id;
  sendRequest = vi.fn(fetch);
  device = createTestDevice(server, { fetch: sendRequest, createWebSocket: (url) => new WebSocket(url) });
  launchApp();
  onTestFinished(() => sessionManager.stop());
  sessionManager.startSession(await getSignedIn(staff));
  ({ runtime } = sessionManager.store.getState());
  await waitForFrame('ready');
  await vi.waitUntil(() => runtime.cache.queryClient.isFetching() === 0, WAIT_OPTIONS);
});

const waitForFrame = (type) =>
  new Promise((resolve) => runtime.socket.subscribe((frame) => frame.type === type && resolve(frame)));
const getCommands = () => runtime.outbox.store.getState().commands;
const waitUntilOutboxIsEmpty = () => vi.waitUntil(() => getCommands().length === 0, WAIT_OPTIONS);
const getCached = (endpoint, input) => runtime.cache.queryClient.getQueryData([endpoint.name, input]);
const listServerTexts = async () =>
  (await coworker.call(listMessagesEndpoint, { channelId })).items.map(({ text }) => text).reverse();

function enqueueMessage(text) {
  const input = { channelId, clientId: randomUUID(), text, photoKeys: [] };
  runtime.outbox.enqueue(sendMessageCommand, input, { metadata: { channelName: 'Riverside' } });
}

test('a message whose response was lost is stored once when it is resent a week later', async () => {
  sendRequest.mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    sessionManager.stop();
    throw new TypeError('Network request failed');
  });
  enqueueMessage('Once');
  await vi.waitUntil(() => sendRequest.mock.settledResults.some(({ type }) => type === 'rejected'), WAIT_OPTIONS);

  server.clock.advanceMinutes(7 * MINUTES_PER_DAY);
  launchApp();
  expect(getCommands()).toHaveLength(1);
  await waitUntilOutboxIsEmpty();

  expect(await listServerTexts()).toEqual(['Once']);
});

test('messages B and C arrive after A, whose first request timed out', async () => {
  sendRequest.mockRejectedValueOnce(new DOMException('The request timed out', 'AbortError'));

  ['A', 'B', 'C'].forEach(enqueueMessage);
  await waitUntilOutboxIsEmpty();

  expect(await listServerTexts()).toEqual(['A', 'B', 'C']);
});

test('one message queued offline, while a coworker sends three, leaves 3 unread', async () => {
  device.settings.setState({ isOnline: false });
  enqueueMessage('Queued');
  await sendNumberedMessages(coworker, channelId, 1, 3);

  device.settings.setState({ isOnline: true });
  await waitUntilOutboxIsEmpty();

  expect((await getSiteChannel(staff, site)).unreadCount).toBe(3);
});

test('a queued marker at 7 does not lower a fetched marker at 10', () => {
  device.settings.setState({ isOnline: false });
  runtime.outbox.enqueue(markChannelReadCommand, { channelId, sequence: 7 });
  const response = { channels: [{ id: channelId, lastSequence: 10, lastReadSequence: 10, unreadCount: 0 }] };

  const context = { queryInput: {}, membership: runtime.getMembership() };

  expect(applyCommands(runtime.registry, getCommands(), listChannelsEndpoint.name, response, context)).toEqual(
    response,
  );
});

test('with 10 messages cached and 120 missed, paging reaches all 130 with no gap', async () => {
  await sendNumberedMessages(coworker, channelId, 1, 10);
  await runtime.cache.fetchQuery(listMessagesEndpoint, { channelId });
  device.settings.setState({ isOnline: false });
  await sendNumberedMessages(coworker, channelId, 11, 130);
  device.settings.setState({ isOnline: true });
  await waitForFrame('ready');

  await runtime.cache.fetchQuery(listMessagesEndpoint, { channelId });
  await runtime.cache.fetchNextPage(listMessagesEndpoint, { channelId });
  await runtime.cache.fetchNextPage(listMessagesEndpoint, { channelId });

  expect(getCached(listMessagesEndpoint, { channelId }).items.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 130 }, (_, index) => 130 - index),
  );
});

test('a delivered message updates the cached list with no request', async () => {
  await runtime.cache.fetchQuery(listChannelsEndpoint, {});
  sendRequest.mockClear();

  await Promise.all([waitForFrame('message.new'), sendTestMessage(coworker, channelId, 'Line is long')]);

  expect(getCached(listChannelsEndpoint, {}).channels.find(({ id }) => id === channelId)).toMatchObject({
    unreadCount: 1,
    lastMessage: { text: 'Line is long' },
  });
  expect(sendRequest.mock.calls.filter(([url]) => url.includes(listChannelsEndpoint.name))).toEqual([]);
});

test('a message that arrives during a fetch is not lost when the older response lands', async () => {
  sendRequest.mockImplementationOnce(async (url, init) => {
    const response = await fetch(url, init);
    await Promise.all([waitForFrame('message.new'), sendTestMessage(coworker, channelId, 'In between')]);
    return response;
  });

  await runtime.cache.fetchQuery(listMessagesEndpoint, { channelId });

  await expect.poll(() => getCached(listMessagesEndpoint, { channelId }).items).toMatchObject([{ text: 'In between' }]);
});
