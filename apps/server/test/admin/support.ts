import { randomUUID } from 'node:crypto';
import { extractInviteToken, inviteMemberEndpoint, signInEndpoint } from '@car-wash/domain';
import { createEndpointCaller } from '../support/api-client';
import { TEST_PASSWORD } from '../support/factories';

export function createMemberInput(member, site, values = {}) {
  const defaults = { role: 'staff', siteIds: [site.id], isTechnician: false, phone: '', payrollId: '' };
  return { memberId: member.id, name: member.name, ...defaults, ...values };
}

export function createInviteInput(site, values = {}) {
  const member = { id: randomUUID(), name: 'Nora Diaz' };
  return createMemberInput(member, site, { email: `${member.id}@example.com`, language: 'en', ...values });
}

export async function inviteTestMember({ owner, site }, values = {}) {
  const input = createInviteInput(site, values);
  await owner.call(inviteMemberEndpoint, input);
  return input;
}

/** Runs the mail job, and returns the token of the newest invite to `email`. */
export async function receiveInviteToken(server, email) {
  await server.runDueJobs();
  return extractInviteToken(server.inbox.listMailsTo(email).at(-1).text);
}

/** Signs `member` in on another phone. */
export async function createSecondSession(server, member, password = TEST_PASSWORD) {
  const { sessionToken } = await server.call(signInEndpoint, { email: member.email, password });
  return { call: createEndpointCaller(server.app, sessionToken) };
}

/** Returns an array that receives every later event of the workspace. */
export function recordEvents(server, workspace) {
  const events = [];
  server.services.eventBus.subscribe((event) => {
    if (event.workspaceId === workspace.id) events.push(event);
  });
  return events;
}
