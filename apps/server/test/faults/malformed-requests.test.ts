import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const { staff } = await createWorkspaceFixture(server);
const headers = {
  authorization: `Bearer ${staff.sessionToken}`,
  'idempotency-key': randomUUID(),
  'content-type': 'application/json',
};

test.each([
  ['no body', ''],
  ['null', 'null'],
  ['a string', '"text"'],
  ['an array', '[1]'],
  ['a __proto__ key', '{"__proto__":{"siteId":1}}'],
  ['100,000 nested arrays', `{"people":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['300,000 invalid items', JSON.stringify({ people: Array(300_000).fill(0) })],
  ['invalid UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d])],
])('a command with %s answers 400', async (_name, body) => {
  const response = await server.app.inject({ method: 'POST', url: '/v1/incidents', headers, body });

  expect(response.statusCode).toBe(400);
});

test.each([
  '/v1/tasks/%zz',
  '/v1/tasks/%00',
  '/v1/incidents?stage=open&stage=closed',
  '/v1/incidents?cursor=%ed%a0%80',
  '/media/%00?expires=1&signature=%00',
  '/media/key?expires=1e400&signature=',
])('GET %s answers 4xx', async (url) => {
  const response = await server.app.inject({ url, headers });

  expect(String(response.statusCode)).toMatch(/^4/);
});

test('a chunked body answers 413 at the limit, without waiting for its end', async () => {
  const upload = request(`${server.url}/v1/incidents`, { method: 'POST', headers });
  onTestFinished(() => upload.destroy());

  upload.write(' '.repeat(1024 * 1024 + 1));
  const [response] = await once(upload, 'response');

  expect(response.statusCode).toBe(413);
});
