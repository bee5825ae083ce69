import { getSiteChecklistsEndpoint } from '@car-wash/domain';
import { screen, within } from '@testing-library/react-native';
import { createTestChecklist, PHOTO_ITEM, TICK_ITEM } from '../../../server/test/checklists/checklist-factories';
import { backend, launchAppAs, press, server, waitUntilOutboxIsEmpty } from '../support/app';

test('Submit is blocked while a required photo is missing, and the item is highlighted', async () => {
  const fixture = await backend.createWorkspaceFixture(server);
  await createTestChecklist(fixture, { items: [TICK_ITEM, PHOTO_ITEM] });
  const device = await launchAppAs(fixture.staff);
  await press(/Opening checklist/);
  await press(/Test every emergency stop/, 'checkbox');

  await press('Submit checklist');
  await waitUntilOutboxIsEmpty(device);

  const photoItem = screen.getByTestId(`item-${PHOTO_ITEM.id}`);
  expect(within(photoItem).getByText('Needed before you submit')).toBeOnTheScreen();
  expect(photoItem).toHaveStyle({ borderColor: '#C0262D' });
  const { runs } = await fixture.staff.call(getSiteChecklistsEndpoint, { siteId: fixture.site.id });
  expect(runs).toMatchObject([{ status: 'in_progress' }]);
});
