import { buildAssetLink, getSiteEquipmentEndpoint, getWorkOrderEndpoint } from '@car-wash/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import {
  assignTestWorkOrder,
  changeTestStatus,
  createTestAsset,
  createTestPmPlan,
  createTestWorkOrder,
} from '../../../server/test/equipment/equipment-factories';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  navigateTo,
  press,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let site, otherSite, owner, manager, staff, technician, assetId;

beforeEach(async () => {
  ({ site, otherSite, owner, manager, staff, technician } = await backend.createWorkspaceFixture(server));
  assetId = await createTestAsset(manager, site);
});

async function launchOffline(member, url, settings?) {
  const device = await launchAppAs(member, url, settings);
  await waitUntilCached(device, getSiteEquipmentEndpoint);
  changeDeviceSettings(device, { isOnline: false });
  return device;
}

test('scanning a label offline opens its asset', async () => {
  await launchOffline(staff, '/equipment', { scannedText: buildAssetLink('carwashstaff://', assetId) });

  await press('Scan QR label');

  expect(await screen.findByText('Serial CV-120-4471')).toBeOnTheScreen();
});

test('scanning a label from the form keeps what was typed', async () => {
  await launchAppAs(staff, '/work-orders/new', { scannedText: buildAssetLink('carwashstaff://', assetId) });
  await fillField('What’s wrong?', 'Roller jams');

  await press('Scan QR label');
  await screen.findByRole('button', { name: 'Equipment: Conveyor' });

  expect(screen.getByDisplayValue('Roller jams')).toBeOnTheScreen();
});

test('scanning a label from the form selects its asset', async () => {
  await launchAppAs(staff, '/work-orders/new', { scannedText: buildAssetLink('carwashstaff://', assetId) });

  await press('Scan QR label');

  expect(await screen.findByRole('button', { name: 'Equipment: Conveyor' })).toBeOnTheScreen();
});

test('the form lists the open work orders of the chosen asset', async () => {
  await createTestWorkOrder(manager, assetId, { title: 'Guide rail is loose' });
  await createTestWorkOrder(manager, await createTestAsset(manager, site, { name: 'Blower' }), { title: 'Rattles' });
  await launchAppAs(staff, '/work-orders/new');

  await press(/^Equipment:/);
  await press(/Conveyor/, 'radio');

  expect(await screen.findByText('Guide rail is loose')).toBeOnTheScreen();
  expect(screen.queryByText('Rattles')).toBeNull();
});

test('a plan that is started and closed offline shows its next due date at once', async () => {
  await createTestPmPlan(manager, assetId, { everyDays: 30, nextDue: '2026-07-25' });
  await launchOffline(technician, `/equipment/${assetId}`);

  await press(/Check chain tension/);
  await press('Take this job');
  await press('Mark done');
  await screen.findByLabelText('What did you do?');
  await press('Mark done');
  await screen.findByRole('button', { name: 'Reopen' });
  await press('Back');

  expect(within(await screen.findByRole('button', { name: 'Every 30 days' })).getByText('Aug 13')).toBeOnTheScreen();
});

test('a hold that arrives after a coworker’s close shows an error and keeps its reason', async () => {
  const workOrderId = await createTestWorkOrder(staff, assetId);
  const device = await launchOffline(technician, `/work-orders/${workOrderId}`);
  await changeTestStatus(manager, workOrderId, 'done');
  await press('Put on hold');
  await fillField('Why is it on hold?', 'Waiting for a roller');
  await press('Put on hold');

  changeDeviceSettings(device, { isOnline: true });
  await screen.findByRole('button', { name: 'Reopen' });

  expect(await screen.findByText('Waiting for a roller')).toBeOnTheScreen();
  navigateTo('/outbox');
  expect(await screen.findByText(/This work order is already done/)).toBeOnTheScreen();
});

test('a manager assigns a technician', async () => {
  const workOrderId = await createTestWorkOrder(staff, assetId);
  const device = await launchAppAs(manager, `/work-orders/${workOrderId}`);

  await press(/Unassigned/);
  await press(/Theo Banks/, 'radio');
  await waitUntilOutboxIsEmpty(device);

  expect((await staff.call(getWorkOrderEndpoint, { workOrderId })).assignee).toMatchObject({ id: technician.id });
});

test('a manager adds an asset with a photo', async () => {
  await launchAppAs(manager, '/equipment/new');
  await fillField('Name', 'Blower');
  await press('Tunnel');
  await press('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  await press('Save');
  await screen.findByText('Equipment added');

  expect((await staff.call(getSiteEquipmentEndpoint, { siteId: site.id })).assets[0]).toMatchObject({
    name: 'Blower',
    type: 'Tunnel',
    photo: { key: expect.any(String) },
  });
});

test('the plan form refuses an interval of 0 days beside the field', async () => {
  await launchAppAs(manager, `/equipment/${assetId}/plans/new`);
  await fillField('What needs doing', 'Grease the bearings');
  await fillField('Repeat every', '0');

  await press('Save');

  expect(await screen.findByText('The minimum is 1')).toBeOnTheScreen();
});

test('archiving a plan asks first, then returns to the asset without it', async () => {
  await createTestPmPlan(manager, assetId);
  await launchAppAs(manager, `/equipment/${assetId}`);
  await press(/Check chain tension/);
  await press('Edit');

  await press('Archive plan');
  await screen.findByText('Archive this plan?');
  await press('Archive plan');

  await screen.findByText('Plan archived');
  await waitFor(() => expect(screen.queryByText('Check chain tension')).toBeNull());
  expect(screen.getByText(/CV-120/)).toBeOnTheScreen();
});

test('search finds an asset by its serial in any letter case', async () => {
  await createTestAsset(manager, site, { name: 'Blower', serial: 'BL-15' });
  await launchAppAs(staff, '/equipment');

  await fillField('Search name, type or serial', 'cv-120');

  expect(await screen.findByText('Conveyor')).toBeOnTheScreen();
  expect(screen.queryByText('Blower')).toBeNull();
});

test('Mine lists what the member reported, and not a coworker’s report', async () => {
  await createTestWorkOrder(staff, assetId, { title: 'Guide rail is loose' });
  await createTestWorkOrder(manager, assetId, { title: 'Rattles' });
  await launchAppAs(staff, '/work-orders');

  await press('Mine', 'tab');

  expect(await screen.findByText('Guide rail is loose')).toBeOnTheScreen();
  expect(screen.queryByText('Rattles')).toBeNull();
});

test('printing labels shares the site’s PDF', async () => {
  const device = await launchAppAs(manager, '/equipment');

  await press('Print QR labels');

  await waitFor(() => expect(device.sharedFiles).toMatchObject([{ fileName: 'QR-labels-Riverside.pdf' }]));
});

test('Home shows a technician a work order that nobody has taken', async () => {
  await createTestWorkOrder(staff, assetId, { title: 'Guide rail is loose' });

  await launchAppAs(technician);

  expect(await screen.findByRole('heading', { name: 'Unassigned jobs' })).toBeOnTheScreen();
  expect(screen.getByText('Guide rail is loose')).toBeOnTheScreen();
});

test('Mine includes an assignment at another site than the current one', async () => {
  const workOrderId = await createTestWorkOrder(owner, await createTestAsset(owner, otherSite), { title: 'Rattles' });
  await assignTestWorkOrder(owner, workOrderId, owner);

  await launchAppAs(owner, '/work-orders?view=mine');

  expect(await screen.findByText('Conveyor · Oak Street')).toBeOnTheScreen();
});

test('the maintenance list switches site', async () => {
  await createTestPmPlan(owner, await createTestAsset(owner, otherSite), { title: 'Drain the tank' });
  await launchAppAs(owner, '/equipment/maintenance');

  await press('Switch site');
  await press('Oak Street', 'radio');

  expect(await screen.findByText('Drain the tank')).toBeOnTheScreen();
});
