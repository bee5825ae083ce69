import { expect } from '@playwright/test';
import { DEMO_NOW } from './demo-test';
import { lengthenResponses, lengthenTexts } from './long-text';
import { createPhone, PHONE_VIEWPORT } from './phone';
import { findAccessibilityProblems, findClippedTexts, findOverflowingTexts, findSplitWords } from './screen-checks';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const MAX_EXPANDED_HEIGHT = 1600;
const SETTLE_DELAY_MS = 300;
const LARGE_FONT_SCALE = 2;

async function waitUntilSettled(page, pendingRequests) {
  do {
    await expect.poll(() => pendingRequests.size).toBe(0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } while (pendingRequests.size > 0);
}

function trackRequests(page) {
  const pendingRequests = new Set();
  // A video keeps its request open.
  page.on('request', (request) => request.resourceType() !== 'media' && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('load', () => pendingRequests.clear());
  return pendingRequests;
}

async function simulateState(phone, state) {
  if (state === 'loading') await phone.page.route('**/v1/**', () => {});
  if (state === 'error') {
    const headers = { 'access-control-allow-origin': '*' };
    await phone.page.route('**/v1/**', (route) =>
      route.fulfill({ status: 500, headers, json: { code: 'server_error', message: '' } }),
    );
  }
}

/** Opens `url` on a new phone, and brings it to the state of `shot`. */
async function openScreen({ browser, previewUrl, demo }, shot, { member, url }) {
  const { server } = demo;
  const language = shot.language ?? 'en';
  if (member) await server.database.updateTable('members').set({ language }).where('id', '=', member.id).execute();

  const phone = await createPhone(browser, {
    previewUrl,
    server,
    member,
    language,
    now: DEMO_NOW,
    settings: shot.settings,
    mapMembership: shot.hasLongText ? lengthenTexts : undefined,
    contextOptions: { viewport: language === 'es' ? SMALL_VIEWPORT : PHONE_VIEWPORT, deviceScaleFactor: 1.5 },
  });
  const { page } = phone;
  const pendingRequests = shot.state === 'loading' ? new Set() : trackRequests(page);
  if (shot.hasLongText) await lengthenResponses(page);
  await simulateState(phone, shot.state);
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
  await waitUntilSettled(page, pendingRequests);
  if (shot.state === 'offline') await phone.changeSettings({ isOnline: false });
  await shot.act?.(phone, demo);
  if (shot.act || shot.state === 'offline') await waitUntilSettled(page, pendingRequests);
  return phone;
}

async function closePhone({ page }) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
}

function isUrlOfRoute(url, route) {
  const pattern = route.replace(/\[\w+\]/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(new URL(url, 'http://localhost').pathname);
}

/** Returns the member and the URL of `shot`. An added variant has no `act`, so it starts where its source ends. */
async function resolveLocation(fixtures, shot) {
  const { demo } = fixtures;
  const member = typeof shot.member === 'function' ? await shot.member(demo) : demo.members[shot.member];
  const url = typeof shot.url === 'function' ? await shot.url(demo, member) : (shot.url ?? shot.route);
  if (!shot.sourceShot?.act || isUrlOfRoute(url, shot.route)) return { member, url };

  const sourcePhone = await openScreen(fixtures, shot.sourceShot, { member, url });
  const finalUrl = sourcePhone.page.url();
  await closePhone(sourcePhone);
  return { member, url: finalUrl };
}

async function setViewportHeight(page, height) {
  if (height === page.viewportSize().height) return;
  await page.setViewportSize({ ...page.viewportSize(), height });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Grows the viewport until the screen's content needs no scrolling, up to `MAX_EXPANDED_HEIGHT`. */
async function expandViewport(page) {
  const hiddenHeights = await page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );
  const { height } = page.viewportSize();
  await setViewportHeight(
    page,
    Math.max(height, Math.min(height + Math.max(0, ...hiddenHeights), MAX_EXPANDED_HEIGHT)),
  );
}

/** The web pages of the server have no `applyFontScale`. */
function applyFontScale(page, fontScale) {
  return page.evaluate((scale) => window.applyFontScale?.(scale), fontScale);
}

async function captureImage(page, path, fontScale = 1) {
  await applyFontScale(page, fontScale);
  await page.screenshot({ path });
  const layoutProblems = await Promise.all([findOverflowingTexts(page), findClippedTexts(page), findSplitWords(page)]);
  expect.soft([...new Set(layoutProblems.flat())], path).toEqual([]);
}

async function captureDarkImage(page, path) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await captureImage(page, path);
  await page.emulateMedia({ colorScheme: 'light' });
}

async function captureLargeTextImage(page, path) {
  const { height } = page.viewportSize();
  await applyFontScale(page, LARGE_FONT_SCALE);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expandViewport(page);
  // A list mounts more rows in the taller viewport, and measures them again once they are scaled.
  await applyFontScale(page, LARGE_FONT_SCALE);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await captureImage(page, path, LARGE_FONT_SCALE);
  await applyFontScale(page, 1);
  await setViewportHeight(page, height);
}

/** Writes the images of `shot`, all from one page load, to paths that start with `outputPrefix`. */
export async function captureScreen(fixtures, outputPrefix, shot) {
  fixtures.demo.server.clock.setNow(DEMO_NOW);
  const phone = await openScreen(fixtures, shot, await resolveLocation(fixtures, shot));
  const { page } = phone;
  const { height } = page.viewportSize();
  if (shot.height) await setViewportHeight(page, shot.height);
  else if (shot.hasLongText) await expandViewport(page);

  await captureImage(page, `${outputPrefix}.png`);
  // axe is the slowest step. These added variants have the controls of their source, or only shared components.
  const repeatsSourceControls = shot.sourceShot && (shot.state || shot.hasLongText);
  if (!repeatsSourceControls) expect.soft(await findAccessibilityProblems(page)).toEqual([]);
  if (shot.hasDark) await captureDarkImage(page, `${outputPrefix}-dark.png`);
  if (shot.hasLargeText) await captureLargeTextImage(page, `${outputPrefix}.large-text.png`);
  if (shot.hasOffline) {
    await setViewportHeight(page, height);
    await phone.changeSettings({ isOnline: false });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await captureDarkImage(page, `${outputPrefix}.offline-dark.png`);
  }
  expect.soft(phone.consoleErrors).toEqual([]);
  await closePhone(phone);
}
