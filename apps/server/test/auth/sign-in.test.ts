import { getMembershipEndpoint, MINUTES_PER_DAY, signInEndpoint, signOutEndpoint } from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createTestMember,
  createTestUser,
  createTestWorkspace,
  createWorkspaceFixture,
  deactivateTestMember,
  TEST_PASSWORD,
} from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let fixture, staff;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  staff = fixture.staff;
});

const signIn = (input, options) =>
  server.call(signInEndpoint, { email: staff.email, password: TEST_PASSWORD, ...input }, options);
const getMembership = ({ sessionToken }) => server.call(getMembershipEndpoint, {}, { sessionToken });
const captureError = (request) => request.catch(({ status, code, message }) => ({ status, code, message }));

test('returns a session token that authenticates the member', async () => {
  const session = await signIn();

  expect((await getMembership(session)).member.id).toBe(staff.id);
});

test('accepts an e-mail in upper case with surrounding spaces', async () => {
  const session = await signIn({ email: ` ${staff.email.toUpperCase()} ` });

  expect(session.status).toBe('signed_in');
});

test('stores the session token only as a hash', async () => {
  const { sessionToken } = await signIn();

  expect(JSON.stringify(await server.database.selectFrom('sessions').selectAll().execute())).not.toContain(
    sessionToken,
  );
});

test('answers an unknown e-mail exactly like a wrong password', async () => {
  const wrongPasswordError = await captureError(signIn({ password: 'wrong' }));

  expect(wrongPasswordError).toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect(await captureError(signIn({ email: 'unknown@example.com' }))).toEqual(wrongPasswordError);
});

test('refuses an account with no membership', async () => {
  const { email } = await createTestUser(server);

  await expect(signIn({ email })).rejects.toMatchObject({ status: 403, code: 'no_membership' });
});

test('refuses a deactivated member', async () => {
  await deactivateTestMember(server, staff);

  await expect(signIn()).rejects.toMatchObject({ code: 'no_membership' });
});

describe('with several memberships', () => {
  let secondWorkspace;

  beforeEach(async () => {
    secondWorkspace = await createTestWorkspace(server, { name: 'Shine Detailing' });
    await createTestMember(server, secondWorkspace.id, { name: 'Ana Ruiz', email: staff.email });
  });

  test('lists the workspaces', async () => {
    expect(await signIn()).toMatchObject({
      status: 'workspace_required',
      workspaces: [{ name: 'Blue Wave Car Wash' }, { name: 'Shine Detailing' }],
    });
  });

  test('signs in to the chosen workspace', async () => {
    expect((await signIn({ workspaceId: secondWorkspace.id })).membership.workspace.id).toBe(secondWorkspace.id);
  });

  test('refuses a workspace that the account is not in', async () => {
    const { id: workspaceId } = await createTestWorkspace(server);

    await expect(signIn({ workspaceId })).rejects.toMatchObject({ code: 'no_membership' });
  });
});

describe('after 10 wrong passwords from one address', () => {
  const crewWifi = { clientAddress: '127.0.0.7' };

  beforeEach(() =>
    Promise.all(Array.from({ length: 10 }, () => captureError(signIn({ password: 'wrong' }, crewWifi)))),
  );

  test('refuses that account from that address', async () => {
    await expect(signIn({}, crewWifi)).rejects.toMatchObject({ status: 429 });
  });

  test('accepts a coworker from the same address', async () => {
    expect((await signIn({ email: fixture.coworker.email }, crewWifi)).status).toBe('signed_in');
  });

  test('accepts that account from another address', async () => {
    expect((await signIn({}, { clientAddress: '127.0.0.8' })).status).toBe('signed_in');
  });

  test('accepts that account again after 15 minutes', async () => {
    server.clock.advanceMinutes(15);

    expect((await signIn({}, crewWifi)).status).toBe('signed_in');
  });
});

test('successful sign-ins do not count toward the limit', async () => {
  for (let index = 0; index < 10; index++) await signIn();

  expect((await signIn()).status).toBe('signed_in');
});

describe('session lifetime', () => {
  test('a sign-out revokes the token', async () => {
    await staff.call(signOutEndpoint, {});

    await expect(getMembership(staff)).rejects.toMatchObject({ status: 401, code: 'session_expired' });
  });

  test('a session expires after 90 days without a request', async () => {
    const session = await signIn();

    server.clock.advanceMinutes(90 * MINUTES_PER_DAY);

    await expect(getMembership(session)).rejects.toMatchObject({ code: 'session_expired' });
  });

  test('a request renews the session', async () => {
    const session = await signIn();
    server.clock.advanceMinutes(60 * MINUTES_PER_DAY);
    await getMembership(session);

    server.clock.advanceMinutes(60 * MINUTES_PER_DAY);

    expect((await getMembership(session)).member.id).toBe(staff.id);
  });
});
