import { randomUUID } from 'node:crypto';
import {
  ApiError,
  getMembershipEndpoint,
  getTimeClockEndpoint,
  listSiteMembersEndpoint,
  signInEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, deactivateTestMember, TEST_PASSWORD } from '../../../server/test/support/factories';
import { startSuiteServer, TEST_NOW } from '../../../server/test/support/suite-server';
import { clockInCommand, clockOutCommand, startBreakCommand } from '../../src/features/time-clock/commands';
import { MAX_CACHED_QUERY_COUNT } from '../../src/sync/cache-persistence';
import { classifyError } from '../../src/sync/classify-error';
import { createSyncPhone, waitUntil } from '../support/sync-harness';
import { getSignedIn } from '../support/test-device';

const server = await startSuiteServer();
let staff, coworker, site, phone, punch;

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(server));
  punch = { entryId: randomUUID(), breakId: randomUUID(), siteId: site.id, location: null };
  phone = createSyncPhone(server, [{ commands: [clockInCommand, startBreakCommand, clockOutCommand] }]);
  phone.sessionManager.startSession(await getSignedIn(staff));
});

const enqueue = (command, input, options) =>
  phone.getRuntime().outbox.enqueue(command, { ...punch, ...input }, options);
const waitUntilOutboxIsEmpty = () => waitUntil(() => expect(phone.getCommands()).toEqual([]));
const listRows = (table, member = staff) =>
  server.database.selectFrom(table).selectAll().where('memberId', '=', member.id).execute();
const getCached = (endpoint, input = {}) => phone.getRuntime().cache.queryClient.getQueryData([endpoint.name, input]);
const signInAgain = async () =>
  phone.sessionManager.startSession(await server.call(signInEndpoint, { email: staff.email, password: TEST_PASSWORD }));

function interceptPunches(intercept) {
  phone.interceptRequest = (url, sendRequest) =>
    url.includes('/time-entries/') ? intercept(sendRequest) : sendRequest();
}

test.each([
  [0, 'transient'],
  [408, 'transient'],
  [429, 'transient'],
  [503, 'transient'],
  [401, 'unauthorized'],
  [403, 'permanent'],
  [409, 'permanent'],
])('classifyError treats status %i as %s', (status, expectedClass) => {
  expect(classifyError(new ApiError(status, { code: '', message: '' }))).toBe(expectedClass);
});

describe('outbox', () => {
  test('sends offline punches after a restart, in order and with their device time', async () => {
    phone.setOnline(false);
    enqueue(clockInCommand);
    server.clock.advanceMinutes(480);
    enqueue(clockOutCommand);
    server.clock.advanceMinutes(120);

    phone.launch();
    phone.setOnline(true);
    await waitUntilOutboxIsEmpty();

    expect(await listRows('timeEntries')).toMatchObject([{ clockIn: TEST_NOW, clockOut: '2026-07-14T22:00:00.000Z' }]);
  });

  test('a lost response is retried and stored once', async () => {
    let requestCount = 0;
    interceptPunches(async (sendRequest) => {
      const response = await sendRequest();
      if (++requestCount === 1) throw new TypeError('Network request failed');
      return response;
    });

    enqueue(startBreakCommand);
    await waitUntilOutboxIsEmpty();

    expect([requestCount, (await listRows('punchConflicts')).length]).toEqual([2, 1]);
  });

  test.each([401, 404, 502])('an error page of a proxy with status %i is retried', async (status) => {
    let requestCount = 0;
    interceptPunches(async (sendRequest) =>
      ++requestCount === 1 ? new Response('<h1>Error</h1>', { status }) : sendRequest(),
    );

    enqueue(clockInCommand);
    await waitUntilOutboxIsEmpty();

    expect(await listRows('timeEntries')).toHaveLength(1);
  });

  test('a refused command stays visible and does not block its partition', async () => {
    enqueue(clockInCommand, { siteId: randomUUID() });
    enqueue(clockInCommand);

    await waitUntil(() => expect(phone.getCommands()).toMatchObject([{ failure: { code: 'not_found' } }]));
    expect(await listRows('timeEntries')).toHaveLength(1);
  });

  test('a punch waits for its location', async () => {
    enqueue(clockInCommand, {}, { lateInput: new Promise((resolve) => setTimeout(resolve, 100, { location: site })) });
    await waitUntilOutboxIsEmpty();

    expect(await listRows('timeEntries')).toMatchObject([{ offSite: false, clockInDistanceM: 0 }]);
  });

  test('a punch that was waiting for its location is sent without one after a restart', async () => {
    enqueue(clockInCommand, {}, { lateInput: new Promise(() => {}) });

    phone.launch();
    await waitUntilOutboxIsEmpty();

    expect(await listRows('timeEntries')).toMatchObject([{ flags: ['no_location'] }]);
  });
});

describe('cache', () => {
  test('an acknowledged command is in the persisted cache before any refetch', async () => {
    await phone.getRuntime().cache.fetchQuery(getTimeClockEndpoint, {});
    phone.interceptRequest = (url, sendRequest) => (url.includes('/home') ? new Promise(() => {}) : sendRequest());

    enqueue(clockInCommand);
    await waitUntilOutboxIsEmpty();
    phone.launch();

    expect(getCached(getTimeClockEndpoint).entries).toMatchObject([{ id: punch.entryId, status: 'open' }]);
  });

  test('a failed refetch keeps the persisted response', async () => {
    await phone.getRuntime().cache.fetchQuery(getTimeClockEndpoint, {});
    phone.setOnline(false);
    await phone.getRuntime().synchronize();
    await expect(phone.getRuntime().cache.fetchQuery(getTimeClockEndpoint, {})).rejects.toThrow();

    phone.launch();

    expect(getCached(getTimeClockEndpoint)).toEqual({ entries: [], conflicts: [] });
  });

  test('the persisted cache keeps at most MAX_CACHED_QUERY_COUNT queries', () => {
    const { queryClient } = phone.getRuntime().cache;

    for (let index = 0; index < 3 * MAX_CACHED_QUERY_COUNT; index++)
      queryClient.setQueryData(['getTask', { index }], {});

    const cacheKeys = phone.device.keyValueStore.getAllKeys().filter((key) => key.startsWith('cache:'));
    expect(cacheKeys.length).toBeLessThanOrEqual(MAX_CACHED_QUERY_COUNT);
  });

  test('losing a site drops the cached queries', async () => {
    const { cache } = phone.getRuntime();
    await Promise.all([
      cache.fetchQuery(getMembershipEndpoint, {}),
      cache.fetchQuery(listSiteMembersEndpoint, { siteId: site.id }),
    ]);
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();

    await cache.invalidateQueries();
    await cache.fetchQuery(getMembershipEndpoint, {});
    phone.launch();

    expect(getCached(listSiteMembersEndpoint, { siteId: site.id })).toBeUndefined();
  });
});

describe('sign-out', () => {
  test('a response in flight reaches neither the cache nor the next member', async () => {
    let releaseResponse;
    const responseGate = new Promise((resolve) => (releaseResponse = resolve));
    phone.interceptRequest = async (_url, sendRequest) => (await Promise.all([sendRequest(), responseGate]))[0];
    const firstMemberRequest = phone.getRuntime().cache.fetchQuery(listSiteMembersEndpoint, { siteId: site.id });

    phone.sessionManager.startSession(await getSignedIn(coworker));
    releaseResponse();
    await expect(firstMemberRequest).rejects.toThrow();

    expect(getCached(listSiteMembersEndpoint, { siteId: site.id })).toBeUndefined();
    expect(phone.device.keyValueStore.getAllKeys().filter((key) => key.includes(staff.id))).toEqual([]);
  });

  test('the next member neither sees nor sends the pending writes', async () => {
    phone.setOnline(false);
    enqueue(clockInCommand);

    phone.sessionManager.startSession(await getSignedIn(coworker));
    phone.setOnline(true);
    await phone.getRuntime().cache.fetchQuery(getTimeClockEndpoint, {});

    expect([phone.getCommands(), await listRows('timeEntries'), await listRows('timeEntries', coworker)]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('an expired session keeps the outbox, which resumes at the next sign-in', async () => {
    await server.database.deleteFrom('sessions').where('memberId', '=', staff.id).execute();
    enqueue(clockInCommand);
    await waitUntil(() => expect(phone.sessionManager.store.getState().signOutReason).toBe('session_expired'));

    await signInAgain();
    await waitUntilOutboxIsEmpty();

    expect(await listRows('timeEntries')).toHaveLength(1);
  });

  test('a sign-out made offline revokes the session once online', async () => {
    phone.setOnline(false);
    phone.sessionManager.signOut('chosen');

    phone.setOnline(true);

    await waitUntil(async () => expect(await listRows('sessions')).toEqual([]));
  });

  test('a deactivated member submits earlier punches, then is signed out', async () => {
    phone.setOnline(false);
    enqueue(clockInCommand);
    server.clock.advanceMinutes(60);
    enqueue(clockOutCommand);
    server.clock.advanceMinutes(60);
    await deactivateTestMember(server, staff);

    phone.launch();
    phone.setOnline(true);
    await waitUntil(() => expect(phone.sessionManager.store.getState().signOutReason).toBe('member_deactivated'));

    expect((await listRows('punchConflicts')).map(({ kind }) => kind).sort()).toEqual(['clock_in', 'clock_out']);
  });
});
