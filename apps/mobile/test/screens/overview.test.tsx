import { getOverviewEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { createTestAsset, createTestPmPlan, startTestPmPlan } from '../../../server/test/equipment/equipment-factories';
import { createTestIncident } from '../../../server/test/incidents/incident-factories';
import { backend, changeDeviceSettings, launchAppAs, press, server, waitUntilCached } from '../support/app';

let fixture;

beforeEach(async () => {
  fixture = await backend.createWorkspaceFixture(server);
});

test('the overview opens offline from Home', async () => {
  await createTestIncident(server, fixture.staff, fixture.site);
  const device = await launchAppAs(fixture.manager);
  await waitUntilCached(device, getOverviewEndpoint);
  changeDeviceSettings(device, { isOnline: false });

  await press(/^Overview/);

  expect(await screen.findByRole('button', { name: /^Riverside, Incidents, 1,.*1 new$/ })).toBeOnTheScreen();
});

test.each([
  ['On the clock', 'On site now'],
  ['Checklists today', 'Checklists'],
  ['Work orders', 'Work orders'],
  ['Claims', 'Damage claims'],
  ['Incidents', 'Incident reports'],
  ['Hours', 'Timesheets'],
  ['Inspection', 'Inspections'],
  ['Training', 'Training'],
])('the figure "%s" opens its list for a site that is not the current one', async (figureLabel, screenTitle) => {
  await launchAppAs(fixture.owner, '/overview');

  await press(new RegExp(`^Oak Street, ${figureLabel},`));

  expect(await screen.findByRole('heading', { name: screenTitle })).toBeOnTheScreen();
  expect(screen.getByText('Oak Street')).toBeOnTheScreen();
});

test('an overdue work order is marked in the list behind its figure', async () => {
  const { manager, technician, site } = fixture;
  const assetId = await createTestAsset(manager, site);
  await startTestPmPlan(technician, await createTestPmPlan(manager, assetId, { nextDue: '2020-01-01' }));
  await launchAppAs(manager, '/overview');

  await press(/^Riverside, Work orders,.*1 overdue$/);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('staff have no overview on Home', async () => {
  await launchAppAs(fixture.staff);

  await screen.findByRole('button', { name: 'Clock in' });

  expect(screen.queryByText('Overview')).toBeNull();
});

test('the summary on Home is current when the member returns to it', async () => {
  await launchAppAs(fixture.manager);
  await screen.findByText('Everything is on track');
  await press(/^Incident$/);
  await createTestIncident(server, fixture.staff, fixture.site);

  await press('Back');

  expect(await screen.findByText('1 thing needs attention')).toBeOnTheScreen();
});
