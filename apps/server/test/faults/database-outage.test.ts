import { randomUUID } from 'node:crypto';
import {
  clockInEndpoint,
  getMembershipEndpoint,
  requestPasswordResetEndpoint,
  SOCKET_CLOSE_CODES,
} from '@car-wash/domain';
import { afterAll, afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createEndpointCaller } from '../support/api-client';
import { getSiteChannel, sendTestMessage } from '../support/chat';
import { createWorkspaceFixture } from '../support/factories';
import { startLocalServer } from '../support/local-server';
import { startTestServer } from '../support/test-server';
import { openMemberSocket, openSocket } from '../support/test-socket';
import { startLoopbackProxy } from './loopback-proxy';

const POSTGRESQL_PORT = 5432;
const WAIT_OPTIONS = { timeout: 20_000 };
const UNAVAILABLE_ERROR = { status: 503, code: 'service_unavailable' };

// `server` reaches PostgreSQL through the proxy. `directServer` arranges and reads rows during an outage.
const directServer = await startTestServer();
const proxy = await startLoopbackProxy(directServer.databaseUrl, POSTGRESQL_PORT);
const { mediaDirectory } = directServer;
const server = await startLocalServer({ databaseUrl: proxy.url, mediaDirectory, logger: createLogger('silent') });
await server.startJobs();
afterAll(async () => {
  await server.stop();
  await proxy.disconnect();
  await directServer.stop();
});

let staff, coworker, site, call, clockIn;

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(directServer));
  call = createEndpointCaller(server.app, staff.sessionToken);
  const punch = { entryId: randomUUID(), siteId: site.id, location: null };
  const idempotencyKey = randomUUID();
  clockIn = () => call(clockInEndpoint, punch, { idempotencyKey });
});
afterEach(() => proxy.restore());

const getHealthStatus = async () => (await server.app.inject('/health')).statusCode;
const listEntries = () => directServer.database.selectFrom('timeEntries').where('memberId', '=', staff.id).selectAll();
const requestResetMail = (caller) => caller.call(requestPasswordResetEndpoint, { email: staff.email, language: 'en' });

/** Cuts the connection of a clock-in that has written its idempotency record, and returns the request's error. */
async function interruptClockIn() {
  const lockClient = await directServer.services.pool.connect();
  await lockClient.query('begin; lock table time_entries');
  const outcome = clockIn().catch((error) => error);
  await vi.waitFor(async () => {
    const waitingLocks = "select 1 from pg_locks where relation = 'time_entries'::regclass and not granted";
    expect((await lockClient.query(waitingLocks)).rowCount).toBeGreaterThan(0);
  }, WAIT_OPTIONS);
  await proxy.disconnect();
  lockClient.release(true);
  return outcome;
}

describe('while PostgreSQL is unreachable', () => {
  test('a query answers 503', async () => {
    await proxy.disconnect();

    await expect(call(getMembershipEndpoint, {})).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  test('a command that loses its connection answers 503', async () => {
    expect(await interruptClockIn()).toMatchObject(UNAVAILABLE_ERROR);
  });

  test('a socket that authenticates closes with serverError', async () => {
    const socket = await openSocket(server);
    await proxy.disconnect();

    socket.send({ type: 'authenticate', sessionToken: staff.sessionToken });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serverError);
  });

  test('the health endpoint answers 503', async () => {
    await proxy.disconnect();

    expect(await getHealthStatus()).toBe(503);
  });

  test('the health endpoint answers 503 when the connections stall', async () => {
    await getHealthStatus();
    proxy.stall();

    expect(await getHealthStatus()).toBe(503);
  });
});

describe('when a connection stalls for longer than statementTimeoutMs', () => {
  async function callOnStalledConnection() {
    const options = { databaseUrl: proxy.url, mediaDirectory, logger: createLogger('silent') };
    const timeoutServer = await startLocalServer({ ...options, statementTimeoutMs: 2000 });
    onTestFinished(() => timeoutServer.stop());
    const getMembership = () => createEndpointCaller(timeoutServer.app, staff.sessionToken)(getMembershipEndpoint, {});
    await getMembership();
    proxy.stall();
    return { error: await getMembership().catch((error) => error), pool: timeoutServer.services.pool };
  }

  test('the request answers 503', async () => {
    const { error } = await callOnStalledConnection();

    expect(error).toMatchObject(UNAVAILABLE_ERROR);
  });

  test('the connection leaves the pool', async () => {
    const { pool } = await callOnStalledConnection();

    expect(pool.totalCount).toBe(0);
  });
});

describe('once PostgreSQL is reachable again', () => {
  test('the retry of an interrupted command is stored once', async () => {
    await interruptClockIn();
    await proxy.restore();

    await clockIn();

    expect(await listEntries().execute()).toHaveLength(1);
  });

  test('an open socket receives events', async () => {
    const channelId = (await getSiteChannel(staff, site)).id;
    await call(getMembershipEndpoint, {});
    const socket = await openMemberSocket(server, coworker);
    await proxy.disconnect();
    await proxy.restore();
    await socket.waitForFrame('ready');

    const messageId = await sendTestMessage(staff, channelId, 'Back online');

    expect((await socket.waitForFrame('message.new')).message.id).toBe(messageId);
  });

  test('a job that was enqueued during the outage runs', async () => {
    await proxy.disconnect();
    await requestResetMail(directServer);

    await proxy.restore();

    await vi.waitFor(() => expect(server.inbox.listMailsTo(staff.email)).toHaveLength(1), WAIT_OPTIONS);
  });

  test('jobs run although the result of an earlier job could not be written', async () => {
    const sendMail = vi.spyOn(server.services.mailer, 'sendMail').mockImplementationOnce(() => proxy.disconnect());
    const logError = vi.spyOn(server.services.logger, 'error');
    onTestFinished(() => [sendMail, logError].forEach((spy) => spy.mockRestore()));
    await requestResetMail(server);
    await vi.waitFor(() => expect(logError).toHaveBeenCalledWith(expect.anything(), 'Job worker failed'), WAIT_OPTIONS);

    await proxy.restore();
    await requestResetMail(server);

    await vi.waitFor(() => expect(server.inbox.listMailsTo(staff.email)).toHaveLength(1), WAIT_OPTIONS);
  });
});
