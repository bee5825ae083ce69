import { listDeletionRequestsEndpoint } from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createTestMember, createTestUser, createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { findTablesContaining } from './support';

const UNKNOWN_EMAIL = 'nobody@example.com';
const WRONG_CODE = '00000000';

const server = await startSuiteServer();
let owner, staff;

beforeEach(async () => {
  ({ owner, staff } = await createWorkspaceFixture(server));
});

function submitForm(url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return server.app.inject({ method: 'POST', url, headers, payload: new URLSearchParams(fields).toString() });
}

const submitEmail = (email) => submitForm('/delete-account', { email });
const submitCode = (fields) => submitForm('/delete-account/confirmation', fields);
const listRequests = async (caller = owner) =>
  (await caller.call(listDeletionRequestsEndpoint, { status: 'pending' })).items;

async function requestCode(email) {
  await submitEmail(email);
  await server.runDueJobs();
  return /\d{8}/.exec(server.inbox.listMailsTo(email).at(-1).text)[0];
}

async function joinSecondWorkspace() {
  const other = await createWorkspaceFixture(server, { name: 'Suds <&> Co' });
  await createTestMember(server, other.workspace.id, { name: staff.name, email: staff.email });
  return other;
}

test.each([
  ['en-US', 'What your employer must keep'],
  ['es-MX', 'Qué debe conservar tu empleador'],
])('the page explains the deletion for accept-language=%s', async (language, expectedText) => {
  const response = await server.app.inject({ url: '/delete-account', headers: { 'accept-language': language } });

  expect(response.body).toContain(expectedText);
});

test('a deactivated member files a request with the mailed code', async () => {
  await deactivateTestMember(server, staff);

  await submitCode({ email: staff.email, code: await requestCode(staff.email) });

  expect(await listRequests()).toMatchObject([{ member: { id: staff.id }, source: 'web', dueDate: '2026-08-13' }]);
});

test('the receipt shows the due date', async () => {
  const response = await submitCode({ email: staff.email, code: await requestCode(staff.email) });

  expect(response.body).toContain('Aug 13, 2026');
});

test('an address in upper case and a code with spaces are accepted', async () => {
  const code = await requestCode(staff.email);

  await submitCode({ email: ` ${staff.email.toUpperCase()} `, code: `${code.slice(0, 4)} ${code.slice(4)} ` });

  expect(await listRequests()).toHaveLength(1);
});

test.each([
  ['e-mail form', (email) => submitEmail(email)],
  ['code form', (email) => submitCode({ email, code: WRONG_CODE })],
])('the %s answers the same for a known and an unknown address', async (_name, submit) => {
  await requestCode(staff.email);
  const describeResponse = async (email) => {
    const { statusCode, body } = await submit(email);
    return { statusCode, body: body.replaceAll(email, '') };
  };

  expect(await describeResponse(UNKNOWN_EMAIL)).toEqual(await describeResponse(staff.email));
});

test('an unknown address gets no mail', async () => {
  await submitEmail(UNKNOWN_EMAIL);
  await server.runDueJobs();

  expect(server.inbox.listMailsTo(UNKNOWN_EMAIL)).toEqual([]);
});

test('the code of another account files no request', async () => {
  await submitCode({ email: staff.email, code: await requestCode(owner.email) });

  expect(await listRequests()).toEqual([]);
});

test('an expired code is refused', async () => {
  const code = await requestCode(staff.email);
  server.clock.setNow('2026-07-14T14:31:00.000Z');

  expect((await submitCode({ email: staff.email, code })).statusCode).toBe(400);
});

test('a code works once', async () => {
  const fields = { email: staff.email, code: await requestCode(staff.email) };
  await submitCode(fields);

  expect((await submitCode(fields)).statusCode).toBe(400);
});

test('the correct code is refused after 10 wrong ones', async () => {
  const code = await requestCode(staff.email);
  for (let count = 0; count < 10; count++) await submitCode({ email: staff.email, code: WRONG_CODE });

  const response = await submitCode({ email: staff.email, code });

  expect(response).toMatchObject({ statusCode: 429, body: expect.stringContaining('Too many tries') });
});

test('an invalid address is shown again as escaped text', async () => {
  const response = await submitEmail('"><b>ana');

  expect(response).toMatchObject({ statusCode: 400, body: expect.stringContaining('value="&quot;&gt;&lt;b&gt;ana"') });
});

test('a member of two workspaces is asked to choose', async () => {
  await joinSecondWorkspace();

  const response = await submitCode({ email: staff.email, code: await requestCode(staff.email) });

  expect(response.body).toContain('>Suds &lt;&amp;&gt; Co</button>');
});

test.each([
  ['one workspace', (other) => other.workspace.id, [0, 1]],
  ['all workspaces', () => 'all', [1, 1]],
])('choosing %s files a request only there', async (_name, getScope, expectedCounts) => {
  const other = await joinSecondWorkspace();
  const fields = { email: staff.email, code: await requestCode(staff.email) };
  await submitCode(fields);

  await submitCode({ ...fields, scope: getScope(other) });

  expect([(await listRequests()).length, (await listRequests(other.owner)).length]).toEqual(expectedCounts);
});

test('an account with no membership is deleted at once', async () => {
  const { email } = await createTestUser(server);

  await submitCode({ email, code: await requestCode(email) });

  expect(await findTablesContaining(server, email)).toEqual([]);
});
