import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  clockInEndpoint,
  getHomeEndpoint,
  getOwnTimesheetEndpoint,
  getTimeClockEndpoint,
  signInEndpoint,
  startBreakEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/features';
import { serializeOpenApiDocument } from '../../src/http/openapi';
import { createLogger } from '../../src/logger';
import { createWorkspaceFixture, TEST_PASSWORD } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const logLines = [];
const server = await startSuiteServer({ logger: createLogger('info', { write: (line) => logLines.push(line) }) });
let staff, coworker, punch;

beforeEach(async () => {
  const fixture = await createWorkspaceFixture(server);
  ({ staff, coworker } = fixture);
  punch = { entryId: randomUUID(), breakId: randomUUID(), siteId: fixture.site.id, location: null };
});

const postSignIn = (body) =>
  server.app.inject({
    method: 'POST',
    url: signInEndpoint.path,
    headers: { 'content-type': 'application/json' },
    body,
  });

describe('idempotency', () => {
  const idempotencyKey = randomUUID();

  test('a replayed command has no second effect', async () => {
    await staff.call(startBreakEndpoint, punch, { idempotencyKey });
    await staff.call(startBreakEndpoint, punch, { idempotencyKey });

    expect((await staff.call(getTimeClockEndpoint, {})).conflicts).toHaveLength(1);
  });

  test('a key is scoped to its member', async () => {
    await coworker.call(clockInEndpoint, { ...punch, entryId: randomUUID() }, { idempotencyKey });
    await staff.call(clockInEndpoint, punch, { idempotencyKey });

    expect((await staff.call(getTimeClockEndpoint, {})).entries).toHaveLength(1);
  });

  test('a refused command does not consume its key', async () => {
    await expect(staff.call(clockInEndpoint, { ...punch, siteId: randomUUID() }, { idempotencyKey })).rejects.toThrow();
    await staff.call(clockInEndpoint, punch, { idempotencyKey });

    expect((await staff.call(getTimeClockEndpoint, {})).entries).toHaveLength(1);
  });

  test('a command without a key is refused', async () => {
    await expect(staff.call(clockInEndpoint, punch, { idempotencyKey: undefined })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('bad input', () => {
  test('malformed JSON answers 400', async () => {
    expect((await postSignIn('{"email":')).statusCode).toBe(400);
  });

  test('an oversized body answers 413 with a stable code', async () => {
    const response = await postSignIn(JSON.stringify({ email: 'x'.repeat(5_000_000) }));

    expect([response.statusCode, response.json().code]).toEqual([413, 'request_too_large']);
  });

  test('a NUL character is refused with the name of its field', async () => {
    const request = server.call(signInEndpoint, { email: 'a\0@example.com', password: 'x' });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { email: 'invalid_character' } });
  });

  test('30 February is refused with the name of its field', async () => {
    await expect(staff.call(getOwnTimesheetEndpoint, { date: '2026-02-30' })).rejects.toMatchObject({
      fields: { date: 'invalid_value' },
    });
  });
});

describe('Home', () => {
  test('returns the requested sections', async () => {
    const home = await staff.call(getHomeEndpoint, { sections: 'getTimeClock,getMembership' });

    expect(Object.keys(home).sort()).toEqual(['getMembership', 'getTimeClock']);
  });

  test('omits the section of a site that the caller cannot access', async () => {
    const home = await staff.call(getHomeEndpoint, {
      sections: 'getSiteChecklists,getMembership',
      siteId: randomUUID(),
    });

    expect(Object.keys(home)).toEqual(['getMembership']);
  });

  test('omits the sections above the role of the caller', async () => {
    const managerSections = ROUTES.filter(({ endpoint }) => endpoint.isHomeSection && endpoint.access !== 'staff').map(
      ({ endpoint }) => endpoint.name,
    );

    expect(managerSections).not.toEqual([]);
    expect(await staff.call(getHomeEndpoint, { sections: managerSections.join() })).toEqual({});
  });
});

test('the log holds no password, token or query string', async () => {
  const { sessionToken } = await server.call(signInEndpoint, { email: staff.email, password: TEST_PASSWORD });
  await server.call(getHomeEndpoint, { sections: 'getMembership' }, { sessionToken });

  expect(logLines.join()).toContain('/v1/home');
  expect(logLines.join()).not.toMatch(new RegExp(`${TEST_PASSWORD}|${sessionToken}|sections=`));
});

test('the health endpoint reports a reachable database', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test('docs/openapi.json matches the endpoint definitions', async () => {
  expect(await readFile('docs/openapi.json', 'utf8')).toBe(
    serializeOpenApiDocument(ROUTES.map((route) => route.endpoint)),
  );
});
