import { listIncidentsEndpoint } from '@car-wash/domain';
import { expect, test } from '../support/flow-test';

test('a photo taken offline reaches the manager after a restart and a reconnect', async ({ fixture, openPhone }) => {
  const washer = await openPhone(fixture.staff, '/incidents/new', { isOnline: false });
  await washer.press('Property', 'radio');
  await washer.fillField('What happened', 'The exit gate arm is bent.');
  await washer.press('Take photo');
  await expect(washer.getText(/^Saved on this phone/)).toBeVisible();
  await washer.press('Send report');
  await expect(washer.getControl('Photo 1 of 1').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);

  await washer.restart();
  await expect(washer.getText('Offline · 1 change will send later')).toBeVisible();
  await washer.changeSettings({ isOnline: true });
  await washer.waitUntilOutboxIsEmpty();

  const [incident] = (await fixture.manager.call(listIncidentsEndpoint, {})).items;
  const manager = await openPhone(fixture.manager, `/incidents/${incident.id}`);
  await manager.press('Photo 1 of 1');
  await expect(manager.page.locator(`img[src*="/media/${incident.photos[0].key}?"]`)).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});
