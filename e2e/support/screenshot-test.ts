import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { DEMO_NOW, test } from './demo-test';
import { createPhone, PHONE_VIEWPORT } from './phone';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const SETTLE_DELAY_MS = 300;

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

/** Returns the texts that extend past the screen's edge, outside any container that scrolls sideways. */
function findOverflowingTexts(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element))
      .map((element) => element.textContent);
  });
}

async function findAccessibilityProblems(page) {
  // Screen readers on a phone use neither the document's metadata nor keyboard focus.
  const browserOnlyRules = ['document-title', 'html-has-lang', 'scrollable-region-focusable', 'aria-hidden-focus'];
  // A spoken label can differ from the visible text, such as "Chat, 3 unread" for a tab with a badge.
  const disabledRules = [...browserOnlyRules, 'label-content-name-mismatch'];
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(disabledRules).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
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

async function captureScreen({ browser, previewUrl, demo }, outputPrefix, shot) {
  const { server } = demo;
  server.clock.setNow(DEMO_NOW);
  const member = typeof shot.member === 'function' ? await shot.member(demo) : demo.members[shot.member];
  const url = typeof shot.url === 'function' ? await shot.url(demo, member) : (shot.url ?? shot.route);
  const language = shot.language ?? 'en';
  if (member) await server.database.updateTable('members').set({ language }).where('id', '=', member.id).execute();

  const viewport = language === 'es' ? SMALL_VIEWPORT : PHONE_VIEWPORT;
  const contextOptions = { viewport, deviceScaleFactor: 1.5 };
  const phone = await createPhone(browser, {
    previewUrl,
    server,
    member,
    language,
    now: DEMO_NOW,
    settings: shot.settings,
    contextOptions,
  });
  const { page } = phone;
  const pendingRequests = shot.state === 'loading' ? new Set() : trackRequests(page);
  await simulateState(phone, shot.state);
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
  await waitUntilSettled(page, pendingRequests);
  if (shot.state === 'offline') await phone.changeSettings({ isOnline: false });
  await shot.act?.(phone, demo);
  await waitUntilSettled(page, pendingRequests);
  if (shot.height) await page.setViewportSize({ ...viewport, height: shot.height });

  await page.waitForTimeout(shot.height ? SETTLE_DELAY_MS : 0);
  await page.screenshot({ path: `${outputPrefix}.png` });
  expect.soft(await findOverflowingTexts(page)).toEqual([]);
  expect.soft(await findAccessibilityProblems(page)).toEqual([]);
  if (shot.hasDark) {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${outputPrefix}-dark.png` });
  }
  expect.soft(phone.consoleErrors).toEqual([]);
  await page.context().close();
}

const STANDARD_VARIANTS = {
  spanish: { language: 'es' },
  loading: { state: 'loading' },
  error: { state: 'error' },
  offline: { state: 'offline' },
};

/** Returns the standard variants of each route's first plain shot that `shots` does not already have. */
function listMissingVariants(shots) {
  const plainShots = shots.filter(({ member, act, state, language }) => member && !act && !state && !language);
  const baseShots = plainShots.filter((shot) => shot === plainShots.find(({ route }) => route === shot.route));
  const hasVariant = (route, { state, language }) =>
    shots.some((shot) => shot.route === route && (state ? shot.state === state : shot.language === language));

  return baseShots.flatMap(({ height, ...shot }) =>
    Object.entries(STANDARD_VARIANTS)
      .filter(([, variant]) => !hasVariant(shot.route, variant))
      .map(([variantName, variant]) => ({
        ...shot,
        ...variant,
        name: `${shot.name}.${variantName}`,
        hasDark: variantName === 'offline',
      })),
  );
}

/**
 * Declares the screenshots of a feature, as `screenshots/<featureName>/<name>.png`. Each also checks for horizontal
 * overflow, console errors and serious accessibility problems. A route's Spanish, loading, error and offline shots
 * are added where they are missing. A shot has:
 * - `name`, and `route`: the route's pattern, such as `/tasks/[taskId]`.
 * - `member`: a demo person's key, or `(demo) => member`. Omit it for a signed-out phone.
 * - `url`: a string or `(demo, member) => string`, when it differs from `route`.
 * - `state`: `loading`, `error` or `offline`. `settings` changes the simulated phone.
 * - `act`: `(phone, demo) => Promise`, which runs before the capture.
 * - `language: 'es'` also uses a 320 pt screen. `hasDark` adds the dark theme. `height` shows a long screen whole.
 */
export function defineScreenshots(featureName, shots) {
  for (const shot of [...shots, ...listMissingVariants(shots)]) {
    test(
      `${featureName}/${shot.name}`,
      { annotation: { type: 'route', description: shot.route } },
      ({ browser, previewUrl, demo }) =>
        captureScreen({ browser, previewUrl, demo }, `screenshots/${featureName}/${shot.name}`, shot),
    );
  }
}
