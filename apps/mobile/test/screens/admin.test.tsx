import { getManagedMemberEndpoint, PAGE_SIZE } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { backend, fillField, launchAppAs, press, server } from '../support/app';

let workspace, owner, manager, staff, otherSite;

beforeEach(async () => {
  ({ workspace, owner, manager, staff, otherSite } = await backend.createWorkspaceFixture(server));
});

test('an edit stores the member’s role, sites and payroll id', async () => {
  await launchAppAs(owner, `/admin/members/${staff.id}/edit`);

  await press(/^Manager/, 'radio');
  await press('Oak Street', 'checkbox');
  await press('Riverside', 'checkbox');
  await fillField('Payroll ID', ' E-104 ');
  await press('Save');
  await screen.findByText('Saved');

  expect(await owner.call(getManagedMemberEndpoint, { memberId: staff.id })).toMatchObject({
    role: 'manager',
    siteIds: [otherSite.id],
    payrollId: 'E-104',
  });
});

test('deactivating the last owner names the cause of the refusal', async () => {
  await launchAppAs(owner, `/admin/members/${owner.id}`);

  await press('Deactivate');
  await screen.findByText('Deactivate Olivia Grant?');
  await press('Deactivate');

  expect(await screen.findByText(/Make someone else an owner first/)).toBeOnTheScreen();
});

test('search finds a member beyond the first page', async () => {
  const names = [...Array(PAGE_SIZE).fill('Alex Kim'), 'Zoë Peña'];
  await Promise.all(names.map((name) => backend.createTestMember(server, workspace.id, { name })));
  await launchAppAs(owner, '/admin/members');

  await fillField('Name, e-mail or payroll ID', 'zoe');

  expect(await screen.findByText('Zoë Peña')).toBeOnTheScreen();
});

test('"Use my location" offers Settings when the permission is blocked', async () => {
  const device = await launchAppAs(owner, '/admin/sites/new', { locationPermission: 'blocked' });

  await press('Use my location');
  await press('Open Settings');

  expect(device.openedUrls).toEqual(['app-settings:']);
});

test('the invite form asks for a connection before any input', async () => {
  await launchAppAs(owner, '/admin/members/invite', { isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

test('a manager’s deep link to Admin is refused', async () => {
  await launchAppAs(manager, '/admin/members');

  expect(await screen.findByText('Your role doesn’t allow this.')).toBeOnTheScreen();
});
