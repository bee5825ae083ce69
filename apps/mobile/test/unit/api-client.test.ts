import { getEventListeners, once } from 'node:events';
import { getMembershipEndpoint, systemClock } from '@car-wash/domain';
import { expect, test } from 'vitest';
import { createApiClient } from '../../src/sync/api-client';

const REQUEST_COUNT = 20;

function startStalledRequests(signal) {
  const fetch = (_url, init) => once(init.signal, 'abort').then(() => Promise.reject(init.signal.reason));
  const api = createApiClient({ apiUrl: '', systemClock, fetch }, { sessionToken: 'token', signal });
  return Array.from({ length: REQUEST_COUNT }, () =>
    api.call(getMembershipEndpoint, {}, { timeoutMs: 60_000 }).catch((error) => error.code),
  );
}

test('concurrent requests share one abort listener on the session', () => {
  const session = new AbortController();

  startStalledRequests(session.signal);

  expect(getEventListeners(session.signal, 'abort')).toHaveLength(1);
  session.abort();
});

test('ending the session aborts every request in flight', async () => {
  const session = new AbortController();
  const errorCodes = startStalledRequests(session.signal);

  session.abort();

  expect(await Promise.all(errorCodes)).toEqual(Array(REQUEST_COUNT).fill('network_error'));
});
