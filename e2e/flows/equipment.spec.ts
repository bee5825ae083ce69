import { getSiteEquipmentEndpoint } from '@car-wash/domain';
import { createTestAsset } from '../../apps/server/test/equipment/equipment-factories';
import { expect, test } from '../support/flow-test';

test('a washer’s offline report reaches the technician, who closes it', async ({ fixture, openPhone }) => {
  await createTestAsset(fixture.manager, fixture.site, { name: 'Conveyor' });
  const washer = await openPhone(fixture.staff);
  const technician = await openPhone(fixture.technician, '/work-orders');

  await washer.waitUntilCached(getSiteEquipmentEndpoint);

  await washer.changeSettings({ isOnline: false });
  await washer.press(/^Work order$/);
  await washer.press(/^Equipment:/);
  await washer.press('Conveyor', 'radio');
  await washer.fillField('What’s wrong?', 'Roller jams at the entrance');
  await washer.press('Urgent', 'radio');
  await washer.press('Take photo');
  await washer.getControl('Photo 1 of 1').waitFor();
  await washer.press('Send work order');
  await expect(washer.getText('Sending')).toBeVisible();
  await expect(technician.getText('No open work orders')).toBeVisible();

  await washer.changeSettings({ isOnline: true });
  await technician.press('Roller jams at the entrance');
  await expect(technician.getControl('Photo 1 of 1')).toBeVisible();
  await technician.press('Take this job');
  await technician.press('Start work');
  await technician.getControl('Back to open').waitFor();
  await technician.press('Mark done');
  await technician.fillField('What did you do?', 'Replaced the roller');
  await technician.press('Mark done');

  await expect(washer.getText('Replaced the roller')).toBeVisible();
  await expect(washer.getText('Done')).toBeVisible();
});
