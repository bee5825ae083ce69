import { getAssetEquipmentEndpoint } from '@car-wash/domain';
import { screen, within } from '@testing-library/react-native';
import { createTestAsset, createTestPmPlan } from '../../../server/test/equipment/equipment-factories';
import { backend, launchAppAs, press, server, waitUntilOutboxIsEmpty } from '../support/app';

test('closing the work order of a 30-day plan on 1 March shows 31 March as the next due date', async () => {
  server.clock.setNow(backend.getTestInstant('2026-03-01 20:30'));
  const { manager, technician, site } = await backend.createWorkspaceFixture(server);
  const assetId = await createTestAsset(manager, site);
  await createTestPmPlan(manager, assetId, { everyDays: 30, nextDue: '2026-03-01' });
  await server.runWorkspaceJob(backend.JOBS.find(({ name }) => name === 'create_due_pm_work_orders'));
  const device = await launchAppAs(technician, `/equipment/${assetId}`);

  await press(/Every 30 days/);
  await press('See its work order');
  await press('Mark done');
  await screen.findByLabelText('What did you do?');
  await press('Mark done');
  await waitUntilOutboxIsEmpty(device);
  await press('Back');

  expect(within(await screen.findByRole('button', { name: 'Every 30 days' })).getByText('Mar 31')).toBeOnTheScreen();
  expect((await manager.call(getAssetEquipmentEndpoint, { assetId })).pmPlans).toMatchObject([
    { nextDue: '2026-03-31' },
  ]);
});
