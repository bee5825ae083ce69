import {
  getOwnScheduleEndpoint,
  getSiteChecklistsEndpoint,
  listChannelsEndpoint,
  listOwnTasksEndpoint,
} from '@car-wash/domain';
import { expect } from '@playwright/test';
import { DEMO_NOW, test } from '../support/demo-test';
import { createPhone } from '../support/phone';

const PREFETCHED_ENDPOINTS = [
  listChannelsEndpoint,
  listOwnTasksEndpoint,
  getSiteChecklistsEndpoint,
  getOwnScheduleEndpoint,
];
const TAB_CONTENT = { Chat: 'Oak Street', Tasks: 'Opening checklist', Schedule: /shifts? · /, More: 'Time clock' };

async function openPhoneWithoutSocket({ browser, previewUrl, demo }, personKey) {
  const phone = await createPhone(browser, {
    previewUrl,
    server: demo.server,
    member: demo.members[personKey],
    now: DEMO_NOW,
  });
  await phone.page.routeWebSocket('**/v1/socket', () => {});
  return phone;
}

const stallRequests = (phone) => phone.page.route('**/v1/**', () => {});

test('one request fills Home', async ({ browser, previewUrl, demo }) => {
  const phone = await openPhoneWithoutSocket({ browser, previewUrl, demo }, 'dana');
  await stallRequests(phone);
  await phone.page.route('**/v1/home*', (route) => route.continue(), { times: 1 });

  await phone.page.goto('/');

  for (const text of ['Clock in', 'Waiting on you', 'On site now', 'Opening checklist'])
    await expect(phone.getText(text)).toBeVisible();
  await phone.page.context().close();
});

test('with a warm cache and a stalled network, a cold start shows Home and every tab that was never opened', async ({
  browser,
  previewUrl,
  demo,
}) => {
  const phone = await openPhoneWithoutSocket({ browser, previewUrl, demo }, 'devon');
  await phone.page.goto('/');
  for (const endpoint of PREFETCHED_ENDPOINTS) await phone.waitUntilCached(endpoint);
  await stallRequests(phone);

  await phone.restart();

  await expect(phone.getText('On the clock')).toBeVisible();
  for (const [tabName, text] of Object.entries(TAB_CONTENT)) {
    await phone.press(new RegExp(`^${tabName}`), 'tab');
    await expect(phone.getText(text)).toBeVisible();
    expect(await phone.page.getByLabel('Loading').count()).toBe(0);
  }
  await phone.page.context().close();
});
