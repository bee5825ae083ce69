import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { backend, changeDeviceSettings, launchAppAs, press, server, waitUntilCached } from '../support/app';

let site, owner, staff;

beforeEach(async () => {
  ({ site, owner, staff } = await backend.createWorkspaceFixture(server));
});

const listRequests = async (status) => (await owner.call(domain.listDeletionRequestsEndpoint, { status })).items;

async function createRequest(member) {
  await member.call(domain.requestDeletionEndpoint, {});
  return (await listRequests('pending'))[0].id;
}

test('a member requests deletion from Profile', async () => {
  await launchAppAs(staff, '/profile');

  await press(/^Delete my data/);
  await press('Request deletion');
  await press('Request deletion');

  expect(await screen.findByText(/^Blue Wave Car Wash has until Aug 13/)).toBeOnTheScreen();
});

test('a member withdraws a request', async () => {
  await createRequest(staff);
  await launchAppAs(staff, '/privacy/delete');

  await press('Withdraw request');
  await screen.findByText('Request withdrawn');

  expect(await listRequests('pending')).toEqual([]);
});

test('the privacy screen shows the employer’s contact offline', async () => {
  const device = await launchAppAs(staff, '/more');
  await waitUntilCached(device, domain.getPrivacyDetailsEndpoint);
  changeDeviceSettings(device, { isOnline: false });

  await press('Privacy');

  expect(await screen.findByText(owner.email)).toBeOnTheScreen();
});

test('an owner completes a request after a confirmation', async () => {
  await createRequest(staff);
  await launchAppAs(owner, '/admin/deletion-requests');

  await press(/Ana Ruiz/);
  await press('Delete their data');
  await press('Delete for good');

  expect(await screen.findByText('Deleted by Olivia Grant')).toBeOnTheScreen();
});

test('the last owner’s request cannot be completed', async () => {
  await launchAppAs(owner, `/admin/deletion-requests/${await createRequest(owner)}`);

  expect(await screen.findByRole('button', { name: 'Delete their data' })).toBeDisabled();
});

test('the request of a member who is clocked in leads to their timesheet', async () => {
  await staff.call(domain.clockInEndpoint, { entryId: randomUUID(), siteId: site.id, location: null });
  await launchAppAs(owner, `/admin/deletion-requests/${await createRequest(staff)}`);

  await press('Open timesheet');

  expect(await screen.findByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
});

test('an off-site entry of a deleted member shows no distance', async () => {
  const punch = {
    entryId: randomUUID(),
    siteId: site.id,
    location: backend.offsetLocation(site, { northMeters: 900 }),
  };
  await staff.call(domain.clockInEndpoint, punch, { occurredAt: backend.getTestInstant('2026-07-13 09:00') });
  await staff.call(domain.clockOutEndpoint, punch, { occurredAt: backend.getTestInstant('2026-07-13 17:00') });
  await owner.call(domain.completeDeletionRequestEndpoint, { requestId: await createRequest(staff) });

  await launchAppAs(owner, `/timesheets/${staff.id}`);

  expect(await screen.findByText('Off site')).toBeOnTheScreen();
});
