import { getSiteEquipmentEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { backend, launchAppAs, press, server } from '../support/app';

let owner, manager, staff, site, otherSite;

beforeEach(async () => {
  ({ owner, manager, staff, site, otherSite } = await backend.createWorkspaceFixture(server));
});

test.each([
  ['/checklists', 'Closing checklist'],
  ['/equipment', 'Air compressor'],
  ['/inspections', 'Tunnel safety inspection'],
  ['/courses', 'Chemical safety'],
  ['/training', 'Chemical safety'],
])('the empty state of %s adds its starter content', async (url, expectedTitle) => {
  await launchAppAs(manager, url);

  await press('Use starter content');
  await press(/^Add \d+ selected$/);

  await screen.findByText('Starter content added');
  expect(await screen.findByRole('button', { name: new RegExp(`^${expectedTitle}`) })).toBeOnTheScreen();
});

test('only the selected items are added, in the selected language', async () => {
  await launchAppAs(manager, '/starter-content?category=equipment');

  await press('Detail shop', 'radio');
  await press('Español', 'radio');
  await press('Clear');
  await press(/^Vaporizadora/, 'checkbox');
  await press('Add 1 selected');

  await screen.findByText('Starter content added');
  const { assets } = await manager.call(getSiteEquipmentEndpoint, { siteId: site.id });
  expect(assets).toMatchObject([{ name: 'Vaporizadora' }]);
});

test('an owner adds content to another site', async () => {
  await launchAppAs(owner, '/starter-content?category=equipment');

  await press('Switch site');
  await press('Oak Street', 'radio');
  await press(/^Add \d+ selected$/);

  await screen.findByText('Starter content added');
  expect((await owner.call(getSiteEquipmentEndpoint, { siteId: otherSite.id })).assets).not.toEqual([]);
});

test('staff are not offered starter content', async () => {
  await launchAppAs(staff, '/inspections');

  await screen.findByText(/^No inspection/);

  expect(screen.queryByText('Use starter content')).toBeNull();
});
