import { randomUUID } from 'node:crypto';
import {
  clockInEndpoint,
  deactivateMemberEndpoint,
  getManagedMemberEndpoint,
  getMembershipEndpoint,
  listManagedMembersEndpoint,
  PAGE_SIZE,
  reactivateMemberEndpoint,
  setSiteArchivedEndpoint,
  updateMemberEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createMemberInput, createSecondSession, inviteTestMember, recordEvents } from './support';

const server = await startSuiteServer();
let fixture, workspace, owner, manager, staff, coworker, site, otherSite;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ workspace, owner, manager, staff, coworker, site, otherSite } = fixture);
});

const addMember = (options) => createTestMember(server, workspace.id, options);
const listNames = async (input) => (await owner.call(listManagedMembersEndpoint, input)).items.map(({ name }) => name);
const updateMember = (member, values) => owner.call(updateMemberEndpoint, createMemberInput(member, site, values));
const deactivateMember = (member) => owner.call(deactivateMemberEndpoint, { memberId: member.id });
const reactivateMember = (member) => owner.call(reactivateMemberEndpoint, { memberId: member.id });

describe('list', () => {
  test('is ordered by name, ignoring accents and letter case', async () => {
    await addMember({ name: 'ángel Soto' });

    expect((await listNames({})).slice(0, 3)).toEqual(['Ana Ruiz', 'ángel Soto', 'Dana Moss']);
  });

  test.each(['pena maria', ' PEÑA ', 'mar pe'])('finds "María Peña" by "%s"', async (search) => {
    await addMember({ name: 'María Peña' });

    expect(await listNames({ search })).toEqual(['María Peña']);
  });

  test('finds a member by e-mail address', async () => {
    expect(await listNames({ search: staff.email })).toEqual([staff.name]);
  });

  test('treats % as text', async () => {
    expect(await listNames({ search: '%' })).toEqual([]);
  });

  test('filters by status', async () => {
    await deactivateMember(staff);

    expect(await listNames({ status: 'deactivated' })).toEqual([staff.name]);
  });

  test('pages through members with the same name', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => addMember({ name: 'Jo | Park' })));

    const firstPage = await owner.call(listManagedMembersEndpoint, { search: 'park' });
    const secondPage = await owner.call(listManagedMembersEndpoint, { search: 'park', cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});

describe('updateMember', () => {
  test('applies the role and sites to the member’s next request', async () => {
    const access = { role: 'manager', siteIds: [otherSite.id], isTechnician: true };

    await updateMember(staff, access);

    expect((await staff.call(getMembershipEndpoint, {})).member).toMatchObject(access);
  });

  test('stores the name, phone and payrollId', async () => {
    const details = { name: 'Ana Ruiz-Peña', phone: '512 555 0100', payrollId: 'E-104' };

    await updateMember(staff, details);

    expect(await owner.call(getManagedMemberEndpoint, { memberId: staff.id })).toMatchObject(details);
  });

  test('refuses another member’s payrollId', async () => {
    await updateMember(coworker, { payrollId: 'E-104' });

    await expect(updateMember(staff, { payrollId: 'E-104' })).rejects.toMatchObject({ code: 'payroll_id_taken' });
  });

  test('refuses a site of another workspace', async () => {
    const foreignSite = (await createWorkspaceFixture(server)).site;

    await expect(updateMember(staff, { siteIds: [foreignSite.id] })).rejects.toMatchObject({ status: 404 });
  });

  test('accepts an archived site that the member already has', async () => {
    await owner.call(setSiteArchivedEndpoint, { siteId: site.id, isArchived: true });

    await expect(updateMember(staff, { siteIds: [site.id, otherSite.id] })).resolves.toBeUndefined();
  });

  test('notifies the member of a new role', async () => {
    await updateMember(staff, { role: 'manager' });

    expect(await listNotifications(server, staff)).toMatchObject([{ kind: 'account', title: 'You are now a manager' }]);
  });

  test('sends no notification when the access is unchanged', async () => {
    await updateMember(staff, { payrollId: 'E-104' });

    expect(await listNotifications(server, staff)).toEqual([]);
  });
});

test.each([
  ['role', () => updateMember(staff, { role: 'manager' })],
  ['sites', () => updateMember(staff, { siteIds: [otherSite.id] })],
  ['technician flag', () => updateMember(staff, { isTechnician: true })],
  ['active state', () => deactivateMember(staff)],
])('a change of the %s publishes an access change', async (_description, changeAccess) => {
  const events = recordEvents(server, workspace);

  await changeAccess();

  const expectedEvent = { type: 'access_changed', workspaceId: workspace.id, audience: { memberIds: [staff.id] } };
  await vi.waitFor(() => expect(events).toContainEqual(expectedEvent));
});

describe('last owner', () => {
  test('cannot be demoted', async () => {
    await expect(updateMember(owner, { role: 'manager' })).rejects.toMatchObject({ status: 409, code: 'last_owner' });
  });

  test('cannot be deactivated', async () => {
    await expect(deactivateMember(owner)).rejects.toMatchObject({ status: 409, code: 'last_owner' });
  });

  test('is not replaced by an invited owner', async () => {
    await inviteTestMember(fixture, { role: 'owner' });

    await expect(deactivateMember(owner)).rejects.toMatchObject({ code: 'last_owner' });
  });

  test('can be demoted after another member is promoted', async () => {
    await updateMember(manager, { role: 'owner' });

    await updateMember(owner, { role: 'manager' });

    expect((await owner.call(getMembershipEndpoint, {})).member.role).toBe('manager');
  });

  test('remains when five owners resign concurrently', async () => {
    const otherOwners = await Promise.all([1, 2, 3, 4].map(() => addMember({ name: 'Owner', role: 'owner' })));
    const requests = [owner, ...otherOwners].map((member, index) =>
      member.call(index % 2 === 0 ? deactivateMemberEndpoint : updateMemberEndpoint, createMemberInput(member, site)),
    );

    const results = await Promise.allSettled(requests);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['last_owner']);
  });
});

describe('deactivated member', () => {
  beforeEach(async () => {
    server.clock.advanceMinutes(60);
    await deactivateMember(staff);
  });

  test('is refused on the next request', async () => {
    await expect(staff.call(getMembershipEndpoint, {})).rejects.toMatchObject({ code: 'member_deactivated' });
  });

  test('cannot sign in', async () => {
    await expect(createSecondSession(server, staff)).rejects.toMatchObject({ code: 'no_membership' });
  });

  test('still delivers an earlier punch to the manager', async () => {
    const punch = { entryId: randomUUID(), siteId: site.id, location: null };

    await staff.call(clockInEndpoint, punch, { occurredAt: TEST_NOW });

    expect(await listNotifications(server, manager)).toMatchObject([{ refType: 'punch_conflict' }]);
  });

  test('can sign in after reactivation', async () => {
    await reactivateMember(staff);

    const session = await createSecondSession(server, staff);

    expect((await session.call(getMembershipEndpoint, {})).member.siteIds).toEqual([site.id]);
  });

  test('loses the earlier sessions at reactivation', async () => {
    await reactivateMember(staff);

    await expect(staff.call(getMembershipEndpoint, {})).rejects.toMatchObject({ code: 'session_expired' });
  });

  test('cannot be reactivated without an account', async () => {
    await server.database.updateTable('members').set({ userId: null }).where('id', '=', staff.id).execute();

    await expect(reactivateMember(staff)).rejects.toMatchObject({ code: 'member_erased' });
  });
});

test('reactivating an active member keeps their sessions', async () => {
  await reactivateMember(staff);

  expect((await staff.call(getMembershipEndpoint, {})).member.id).toBe(staff.id);
});
