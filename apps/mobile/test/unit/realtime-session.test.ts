import { randomUUID } from 'node:crypto';
import { clockInEndpoint, getTimeClockEndpoint } from '@car-wash/domain';
import { QueryObserver } from '@tanstack/react-query';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createWorkspaceFixture, deactivateTestMember } from '../../../server/test/support/factories';
import { startSuiteServer } from '../../../server/test/support/suite-server';
import { createSessionManager } from '../../src/sync/session-manager';
import { createTestDevice, getSignedIn } from '../support/test-device';

const WAIT_OPTIONS = { timeout: 10_000 };

const server = await startSuiteServer();
let staff, site, sessionManager, timeClockObserver;

const clockInOnAnotherPhone = () =>
  staff.call(clockInEndpoint, { entryId: randomUUID(), siteId: site.id, location: null });
const getEntryCount = () => timeClockObserver.getCurrentResult().data?.entries.length;

beforeEach(async () => {
  ({ staff, site } = await createWorkspaceFixture(server));
  const device = createTestDevice(server, { fetch, createWebSocket: (url) => new WebSocket(url) });
  sessionManager = createSessionManager(device, []);
  onTestFinished(() => sessionManager.stop());
  sessionManager.startSession(await getSignedIn(staff));

  const { cache, socket } = sessionManager.store.getState().runtime;
  timeClockObserver = new QueryObserver(cache.queryClient, cache.getQueryOptions(getTimeClockEndpoint, {}));
  timeClockObserver.subscribe(() => {});
  await new Promise((resolve) => socket.subscribe(resolve));
  // The first fetch, and the one that follows `ready`.
  await vi.waitUntil(() => timeClockObserver.getCurrentQuery().state.dataUpdateCount === 2, WAIT_OPTIONS);
});

test('an invalidation refetches the query on screen', async () => {
  await clockInOnAnotherPhone();

  await expect.poll(getEntryCount, WAIT_OPTIONS).toBe(1);
});

test('a reconnect fetches what changed while the socket was down', async () => {
  server.app.websocketServer.clients.forEach((socket) => socket.terminate());
  await clockInOnAnotherPhone();

  await expect.poll(getEntryCount, WAIT_OPTIONS).toBe(1);
});

test('a deactivation signs the member out', async () => {
  await deactivateTestMember(server, staff);
  server.services.eventBus.publish([{ type: 'access_changed', workspaceId: staff.workspaceId, audience: {} }]);

  await expect.poll(() => sessionManager.store.getState().signOutReason, WAIT_OPTIONS).toBe('member_deactivated');
});
