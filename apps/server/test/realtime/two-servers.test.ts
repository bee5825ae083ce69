import { randomUUID } from 'node:crypto';
import { signOutEndpoint, SOCKET_CLOSE_CODES } from '@car-wash/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { EVENT_BUS_APPLICATION_NAME } from '../../src/realtime/event-bus';
import { getSiteChannel, sendTestMessage } from '../support/chat';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startLocalServer } from '../support/local-server';
import { startSuiteServer } from '../support/suite-server';
import { openMemberSocket } from '../support/test-socket';

// The members call `server`, and their sockets are on `secondServer`. The two share only the database.
const server = await startSuiteServer();
const { databaseUrl, mediaDirectory } = server;
const secondServer = await startLocalServer({ databaseUrl, mediaDirectory, logger: createLogger('error') });
afterAll(() => secondServer.stop());

let staff, coworker, site, channelId;

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(server));
  channelId = (await getSiteChannel(staff, site)).id;
});

function publishInvalidation(memberIds) {
  const event = {
    type: 'invalidate',
    workspaceId: staff.workspaceId,
    audience: { memberIds },
    queryNames: ['getHome'],
  };
  server.services.eventBus.publish([event]);
}

/** Returns when both servers have reconnected. */
async function dropEventBusConnections() {
  const sockets = [await openMemberSocket(server, coworker), await openMemberSocket(secondServer, coworker)];
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${EVENT_BUS_APPLICATION_NAME}`.execute(server.database);
  await Promise.all(sockets.map((socket) => socket.waitForFrame('ready')));
}

test('a message reaches a socket on the other server', async () => {
  const socket = await openMemberSocket(secondServer, staff);
  await sendTestMessage(coworker, channelId, 'Across servers');

  expect(await socket.waitForFrame('message.new')).toMatchObject({ message: { text: 'Across servers' } });
});

test('the publishing server delivers an event once', async () => {
  const localSocket = await openMemberSocket(server, staff);
  const remoteSocket = await openMemberSocket(secondServer, staff);
  publishInvalidation([staff.id]);
  await remoteSocket.waitForFrame('invalidate');

  expect(await localSocket.listRemainingFrames()).toEqual([{ type: 'invalidate', queryNames: ['getHome'] }]);
});

test('an event of more than 8,000 bytes reaches the other server', async () => {
  const socket = await openMemberSocket(secondServer, staff);
  publishInvalidation([...Array.from({ length: 5000 }, () => randomUUID()), staff.id]);

  expect(await socket.waitForFrame('invalidate')).toEqual({ type: 'invalidate', queryNames: ['getHome'] });
});

test('signing out closes the socket on the other server', async () => {
  const socket = await openMemberSocket(secondServer, staff);
  await staff.call(signOutEndpoint, {});

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('phones are told to refetch after PostgreSQL drops the connections', async () => {
  const socket = await openMemberSocket(secondServer, staff);
  await dropEventBusConnections();

  expect(await socket.waitForFrame('ready')).toEqual({ type: 'ready' });
});

test('a deactivation whose event was lost closes the socket after the reconnect', async () => {
  const socket = await openMemberSocket(secondServer, staff);
  await deactivateTestMember(server, staff);
  await dropEventBusConnections();

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('delivery resumes after the reconnect', async () => {
  await dropEventBusConnections();
  const socket = await openMemberSocket(secondServer, staff);
  await sendTestMessage(coworker, channelId, 'Back again');

  expect(await socket.waitForFrame('message.new')).toMatchObject({ message: { text: 'Back again' } });
});
