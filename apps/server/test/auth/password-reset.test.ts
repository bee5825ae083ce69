import {
  getMembershipEndpoint,
  requestPasswordResetEndpoint,
  resetPasswordEndpoint,
  signInEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let staff, coworker, code;

beforeEach(async () => {
  ({ staff, coworker } = await createWorkspaceFixture(server));
  await server.call(requestPasswordResetEndpoint, { email: staff.email, language: 'en' });
  await server.runDueJobs();
  [code] = /\d{8}/.exec(server.inbox.listMailsTo(staff.email)[0].text);
});

const resetPassword = (input) =>
  server.call(resetPasswordEndpoint, { email: staff.email, code, password: 'new-password', ...input });

test('the mailed code sets a new password', async () => {
  await resetPassword();

  expect((await server.call(signInEndpoint, { email: staff.email, password: 'new-password' })).status).toBe(
    'signed_in',
  );
});

test('accepts a code typed with spaces', async () => {
  await expect(resetPassword({ code: ` ${code.slice(0, 4)} ${code.slice(4)}` })).resolves.toBeUndefined();
});

test('a reset revokes the existing sessions', async () => {
  await resetPassword();

  await expect(staff.call(getMembershipEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('a code works once', async () => {
  await resetPassword();

  await expect(resetPassword()).rejects.toMatchObject({ code: 'reset_code_invalid' });
});

test('a code expires after 30 minutes', async () => {
  server.clock.advanceMinutes(30);

  await expect(resetPassword()).rejects.toMatchObject({ code: 'reset_code_invalid' });
});

test('a code does not reset another account', async () => {
  await expect(resetPassword({ email: coworker.email })).rejects.toMatchObject({ code: 'reset_code_invalid' });
});

test('refuses the correct code after 10 wrong ones', async () => {
  await Promise.allSettled(Array.from({ length: 10 }, () => resetPassword({ code: '00000000' })));

  await expect(resetPassword()).rejects.toMatchObject({ status: 429 });
});

test('a request for an unknown e-mail succeeds and sends nothing', async () => {
  await server.call(requestPasswordResetEndpoint, { email: 'unknown@example.com', language: 'en' });
  await server.runDueJobs();

  expect(server.inbox.listMailsTo('unknown@example.com')).toEqual([]);
});
