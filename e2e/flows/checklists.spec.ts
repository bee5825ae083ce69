import { getChecklistRunEndpoint, getLocalDate, getSiteChecklistsEndpoint } from '@car-wash/domain';
import {
  buildChecklistItem,
  createTestChecklist,
  PHOTO_ITEM,
  READING_ITEM,
  TICK_ITEM,
} from '../../apps/server/test/checklists/checklist-factories';
import { expect, test } from '../support/flow-test';

test('two members who share a run, one of them offline, lose no answer', async ({ server, fixture, openPhone }) => {
  const gateItem = buildChecklistItem({ label: 'Unlock the gates' });
  const { templateId } = await createTestChecklist(fixture, { items: [TICK_ITEM, gateItem, READING_ITEM, PHOTO_ITEM] });
  const date = getLocalDate(server.clock.getNow(), fixture.workspace.timezone);
  const offlinePhone = await openPhone(fixture.staff);
  const onlinePhone = await openPhone(fixture.coworker);
  await offlinePhone.waitUntilCached(getSiteChecklistsEndpoint);
  await offlinePhone.changeSettings({ isOnline: false });

  await offlinePhone.press('Opening checklist');
  await offlinePhone.press(TICK_ITEM.label, 'checkbox');
  await offlinePhone.fillField(READING_ITEM.label, '0');
  await offlinePhone.press('Take photo');
  await expect(offlinePhone.getText('3 of 4')).toBeVisible();

  await onlinePhone.press('Opening checklist');
  await onlinePhone.press(gateItem.label, 'checkbox');
  await onlinePhone.press('Take photo');
  await expect(onlinePhone.getText('2 of 4')).toBeVisible();
  await onlinePhone.waitUntilOutboxIsEmpty();

  await offlinePhone.changeSettings({ isOnline: true });
  await offlinePhone.waitUntilOutboxIsEmpty();

  await expect(offlinePhone.getText('4 of 4')).toBeVisible();
  await expect(onlinePhone.getText('4 of 4')).toBeVisible();
  const { answers } = await fixture.manager.call(getChecklistRunEndpoint, { templateId, date });
  expect(Object.fromEntries(answers.map((answer) => [answer.itemId, answer]))).toMatchObject({
    [TICK_ITEM.id]: { value: true, authorName: 'Ana Ruiz' },
    [gateItem.id]: { value: true, authorName: 'Luis Ortega' },
    [READING_ITEM.id]: { value: 0, authorName: 'Ana Ruiz' },
    [PHOTO_ITEM.id]: { photos: [{}, {}] },
  });
});
