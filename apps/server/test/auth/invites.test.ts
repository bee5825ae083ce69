import { randomUUID } from 'node:crypto';
import {
  acceptInviteEndpoint,
  extractInviteToken,
  inspectInviteEndpoint,
  MINUTES_PER_DAY,
  signInEndpoint,
} from '@car-wash/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createOperationContext } from '../../src/context';
import { createWorkspace } from '../../src/features/workspace/create-workspace';
import { createTestUser, TEST_PASSWORD } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function inviteOwner({ email = `${randomUUID()}@example.com`, name = 'Shine Detailing', language = 'en' } = {}) {
  await createWorkspace(createOperationContext(server.services), {
    name,
    timezone: 'America/Chicago',
    site: 'Main',
    email,
    language,
  });
  await server.runDueJobs();
  const [mail] = server.inbox.listMailsTo(email);
  return { email, mail, inviteToken: extractInviteToken(mail.text) };
}

const acceptInvite = (inviteToken, input) =>
  server.call(acceptInviteEndpoint, {
    inviteToken,
    name: 'Olivia Grant',
    language: 'en',
    password: 'chosen-password',
    ...input,
  });

test('the mailed link carries the token in its fragment', async () => {
  const { mail, inviteToken } = await inviteOwner();

  expect(mail.text).toContain(`${server.url}/invite#${inviteToken}`);
});

test('the mail is in the language of the member', async () => {
  const { mail } = await inviteOwner({ language: 'es' });

  expect(mail.subject).toBe('Únete a Shine Detailing en Car Wash Staff');
});

test('the workspace name stays text in the HTML part', async () => {
  const { mail } = await inviteOwner({ name: '<b>Suds & Co</b>' });

  expect(mail.html).toContain('&lt;b&gt;Suds &amp; Co&lt;/b&gt;');
});

test('a line break in the workspace name stays text in the subject header', async () => {
  const { mail } = await inviteOwner({ name: 'Suds\r\nBcc: other@example.com' });

  expect(mail.subject).toBe('Join Suds Bcc: other@example.com on Car Wash Staff');
});

test('the token is in neither the invite row nor a job payload', async () => {
  const { inviteToken } = await inviteOwner();

  const { rows } =
    await sql`select (select json_agg(invites) from invites), (select json_agg(payload) from graphile_worker._private_jobs) as payloads`.execute(
      server.database,
    );

  expect(JSON.stringify(rows)).not.toContain(inviteToken);
});

test('a new invitee is asked for a password', async () => {
  const { email, inviteToken } = await inviteOwner();

  expect(await server.call(inspectInviteEndpoint, { inviteToken })).toEqual({
    workspaceName: 'Shine Detailing',
    email,
    name: '',
    needsPassword: true,
  });
});

test('a new invitee signs in with the chosen password', async () => {
  const { email, inviteToken } = await inviteOwner();

  await acceptInvite(inviteToken);

  expect((await server.call(signInEndpoint, { email, password: 'chosen-password' })).membership.member).toMatchObject({
    name: 'Olivia Grant',
    role: 'owner',
  });
});

test('a new invitee cannot omit the password', async () => {
  const { inviteToken } = await inviteOwner();

  await expect(acceptInvite(inviteToken, { password: undefined })).rejects.toMatchObject({
    fields: { password: 'required' },
  });
});

test('an invite never changes the password of an existing account', async () => {
  const { email, inviteToken } = await inviteOwner(await createTestUser(server));

  await acceptInvite(inviteToken, { password: 'another-password' });

  expect((await server.call(signInEndpoint, { email, password: TEST_PASSWORD })).status).toBe('signed_in');
});

test('of two concurrent acceptances, one succeeds', async () => {
  const { inviteToken } = await inviteOwner();

  const results = await Promise.allSettled([acceptInvite(inviteToken), acceptInvite(inviteToken)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an invite expires after 7 days', async () => {
  const { inviteToken } = await inviteOwner();

  server.clock.advanceMinutes(7 * MINUTES_PER_DAY);

  await expect(acceptInvite(inviteToken)).rejects.toMatchObject({ code: 'invite_expired' });
});

test('the invite page links to the app', async () => {
  const response = await server.app.inject('/invite');

  expect(response.body).toContain('href="carwashstaff://invite#"');
});
