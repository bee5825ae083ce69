import {
  acceptInviteEndpoint,
  deactivateMemberEndpoint,
  getManagedMemberEndpoint,
  inspectInviteEndpoint,
  resendInviteEndpoint,
  revokeInviteEndpoint,
  setSiteArchivedEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { inviteTestMember, receiveInviteToken, recordEvents } from './support';

const server = await startSuiteServer({ logger: createLogger('silent') });
let fixture, owner;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  owner = fixture.owner;
  server.inbox.isRefusing = false;
});

const getMember = ({ memberId }) => owner.call(getManagedMemberEndpoint, { memberId });
const findUser = (email) =>
  server.database.selectFrom('users').where('email', '=', email).select('id').executeTakeFirst();
const acceptInvite = (inviteToken) =>
  server.call(acceptInviteEndpoint, { inviteToken, name: 'Nora Diaz', language: 'en', password: 'new-password' });

function waitUntilMemberListIsInvalidated(events) {
  return vi.waitFor(() => expect(events.flatMap(({ queryNames }) => queryNames)).toContain('listManagedMembers'));
}

describe('inviteMember', () => {
  test('gives the invitee the role, sites and technician flag', async () => {
    const access = { role: 'manager', siteIds: [fixture.otherSite.id], isTechnician: true };
    const { email } = await inviteTestMember(fixture, access);

    const { membership } = await acceptInvite(await receiveInviteToken(server, email));

    expect(membership.member).toMatchObject(access);
  });

  test('mails the invite in the chosen language', async () => {
    const { email } = await inviteTestMember(fixture, { language: 'es' });

    await server.runDueJobs();

    expect(server.inbox.listMailsTo(email)).toMatchObject([{ subject: expect.stringContaining('Únete') }]);
  });

  test('shows a delivered mail as sent', async () => {
    const invite = await inviteTestMember(fixture);

    await server.runDueJobs();

    expect(await getMember(invite)).toMatchObject({ status: 'invited', invite: { mailStatus: 'sent' } });
  });

  test('shows a refused mail as failed', async () => {
    server.inbox.isRefusing = true;
    const invite = await inviteTestMember(fixture);

    await server.runDueJobs();

    expect((await getMember(invite)).invite.mailStatus).toBe('failed');
  });

  test('invalidates the member list when the mail fails', async () => {
    server.inbox.isRefusing = true;
    await inviteTestMember(fixture);
    const events = recordEvents(server, fixture.workspace);

    await server.runDueJobs();

    await waitUntilMemberListIsInvalidated(events);
  });

  test('refuses a member’s e-mail address in another letter case', async () => {
    const email = ` ${fixture.staff.email.toUpperCase()} `;

    await expect(inviteTestMember(fixture, { email })).rejects.toMatchObject({
      fields: { email: 'email_of_active_member' },
    });
  });

  test('names a deactivated member as the cause of a refusal', async () => {
    await deactivateTestMember(server, fixture.staff);

    await expect(inviteTestMember(fixture, { email: fixture.staff.email })).rejects.toMatchObject({
      fields: { email: 'email_of_deactivated_member' },
    });
  });

  test('requires a site for staff', async () => {
    await expect(inviteTestMember(fixture, { siteIds: [] })).rejects.toMatchObject({
      fields: { siteIds: 'site_required' },
    });
  });

  test('requires no site for an owner', async () => {
    const invite = await inviteTestMember(fixture, { role: 'owner', siteIds: [] });

    expect((await getMember(invite)).siteIds).toHaveLength(2);
  });

  test('refuses an archived site', async () => {
    await owner.call(setSiteArchivedEndpoint, { siteId: fixture.site.id, isArchived: true });

    await expect(inviteTestMember(fixture)).rejects.toMatchObject({ fields: { siteIds: 'site_archived' } });
  });
});

describe('pending invite', () => {
  let invite, inviteToken;

  beforeEach(async () => {
    invite = await inviteTestMember(fixture);
    inviteToken = await receiveInviteToken(server, invite.email);
  });

  test('acceptInvite invalidates the member list', async () => {
    const events = recordEvents(server, fixture.workspace);

    await acceptInvite(inviteToken);

    await waitUntilMemberListIsInvalidated(events);
  });

  test('resendInvite mails a link that works', async () => {
    await owner.call(resendInviteEndpoint, invite);

    const signedIn = await acceptInvite(await receiveInviteToken(server, invite.email));

    expect(signedIn.membership.member.id).toBe(invite.memberId);
  });

  test.each([resendInviteEndpoint, revokeInviteEndpoint])('$name invalidates the link', async (endpoint) => {
    await owner.call(endpoint, invite);

    await expect(server.call(inspectInviteEndpoint, { inviteToken })).rejects.toMatchObject({ code: 'invite_invalid' });
  });

  test.each([resendInviteEndpoint, revokeInviteEndpoint])('$name refuses an accepted invite', async (endpoint) => {
    await acceptInvite(inviteToken);

    await expect(owner.call(endpoint, invite)).rejects.toMatchObject({ code: 'invite_accepted' });
  });

  test('revokeInvite deletes the account that the invite created', async () => {
    await owner.call(revokeInviteEndpoint, invite);

    expect(await findUser(invite.email)).toBeUndefined();
  });

  test('revokeInvite keeps an account that another workspace invited', async () => {
    await inviteTestMember(await createWorkspaceFixture(server), { email: invite.email });

    await owner.call(revokeInviteEndpoint, invite);

    expect(await findUser(invite.email)).toBeDefined();
  });

  test('only one of a concurrent acceptance and revocation succeeds', async () => {
    const results = await Promise.allSettled([acceptInvite(inviteToken), owner.call(revokeInviteEndpoint, invite)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('deactivateMember refuses the invitee', async () => {
    await expect(owner.call(deactivateMemberEndpoint, invite)).rejects.toMatchObject({ code: 'member_not_joined' });
  });
});
