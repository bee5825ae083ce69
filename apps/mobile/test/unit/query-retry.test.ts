import { listMessagesEndpoint } from '@car-wash/domain';
import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeClock } from '../../../server/test/support/fake-clock';
import { createSessionRuntime } from '../../src/sync/session-runtime';
import { patchCachedQuery } from '../../src/sync/socket-cache';
import { createTestDevice } from '../support/test-device';

const FIRST_RETRY_DELAY_MS = 1000;
const MEMBERSHIP = {
  member: { id: 'member', role: 'staff', siteIds: [] },
  workspace: { timezone: 'UTC' },
  sites: [],
};
const THREAD_INPUT = { channelId: 'channel' };

let device, runtime, respond;

const respondWith = (body) => respond.mockImplementation(async () => Response.json(body));
const failWith = (status) =>
  respond.mockImplementation(async () => Response.json({ code: 'error', message: '' }, { status }));
const getCached = () => runtime.cache.queryClient.getQueryData([listMessagesEndpoint.name, THREAD_INPUT]);

function mountQuery() {
  const { queryClient, getQueryOptions } = runtime.cache;
  const observer = new QueryObserver(queryClient, getQueryOptions(listMessagesEndpoint, THREAD_INPUT));
  observer.subscribe(() => {});
  return observer;
}

/** Leaves a mounted thread with a cached response, whose refetch has failed with `status`. */
async function failRefetch(status = 503) {
  respondWith({ items: ['old'], nextCursor: '1' });
  const observer = mountQuery();
  await vi.advanceTimersByTimeAsync(0);
  failWith(status);
  await runtime.cache.invalidateQueries([listMessagesEndpoint.name]);
  respond.mockClear();
  return observer;
}

beforeEach(() => {
  vi.useFakeTimers();
  respond = vi.fn();
  const transport = {
    fetch: (url) => (url.includes('/channels') ? respond(url) : new Promise(() => {})),
    createWebSocket: () => ({ close() {}, addEventListener() {} }),
  };
  device = createTestDevice({ url: 'https://api.example.com', clock: createFakeClock() }, transport);
  runtime = createSessionRuntime({ device, features: [], sessionToken: 'token', membership: MEMBERSHIP });
});

afterEach(() => {
  runtime.stop();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a failed refetch is retried without an event', async () => {
  await failRefetch();
  respondWith({ items: ['new'], nextCursor: null });

  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(getCached().items).toEqual(['new']);
});

test('the delay doubles with each failure', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  await failRefetch();

  await vi.advanceTimersByTimeAsync((1 + 2 + 4 + 8) * FIRST_RETRY_DELAY_MS);

  expect(respond).toHaveBeenCalledTimes(4);
});

test('a refusal is not retried', async () => {
  await failRefetch(403);

  await vi.advanceTimersByTimeAsync(10 * FIRST_RETRY_DELAY_MS);

  expect(respond).not.toHaveBeenCalled();
});

test('a query that has left the screen is not retried', async () => {
  (await failRefetch()).destroy();

  await vi.advanceTimersByTimeAsync(10 * FIRST_RETRY_DELAY_MS);

  expect(respond).not.toHaveBeenCalled();
});

test('nothing is retried in the background', async () => {
  await failRefetch();
  device.settings.setState({ appState: 'background' });

  await vi.advanceTimersByTimeAsync(10 * FIRST_RETRY_DELAY_MS);

  expect(respond).not.toHaveBeenCalled();
});

test("a socket frame's update of the stale response does not end the retries", async () => {
  await failRefetch();
  patchCachedQuery(runtime.cache, listMessagesEndpoint, THREAD_INPUT, (page) => ({ ...page, items: ['patched'] }));
  respondWith({ items: ['new'], nextCursor: null });

  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(getCached().items).toEqual(['new']);
});

test('a next page of the stale response does not end the retries', async () => {
  await failRefetch();
  respondWith({ items: ['older'], nextCursor: null });
  await runtime.cache.fetchNextPage(listMessagesEndpoint, THREAD_INPUT);
  respondWith({ items: ['new', 'older'], nextCursor: null });

  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(getCached().items).toEqual(['new', 'older']);
});

test('a failed first fetch keeps its error while it is retried', async () => {
  failWith(503);
  const observer = mountQuery();
  await vi.advanceTimersByTimeAsync(0);
  respond.mockImplementation(() => new Promise(() => {}));

  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(observer.getCurrentResult()).toMatchObject({ isFetching: true, error: { status: 503 } });
});

test('an invalidation during a first fetch discards its response', async () => {
  let releaseResponse;
  respond.mockImplementation(() => new Promise((resolve) => (releaseResponse = resolve)));
  mountQuery();
  respondWith({ items: ['new'], nextCursor: null });

  const refetch = runtime.cache.invalidateQueries([listMessagesEndpoint.name]);
  releaseResponse(Response.json({ items: ['old'], nextCursor: null }));
  await refetch;

  expect(getCached().items).toEqual(['new']);
});
