import { getMembershipEndpoint } from '@car-wash/domain';
import { expect, type Browser, type Locator, type Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** One simulated phone: a browser context with its own storage. */
export class Phone {
  readonly page: Page;
  readonly consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // The browser logs every refused request and socket, which the app handles.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !isNetworkLog) this.consoleErrors.push(message.text());
    });
  }

  /** Finds visible text. Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** A string matches any part of the accessible name, as a row's name includes its caption. */
  getControl(name: string | RegExp, role = 'button'): Locator {
    return this.page.getByRole(role, { name }).last();
  }

  press(name: string | RegExp, role = 'button'): Promise<void> {
    return this.getControl(name, role).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Chooses `YYYY-MM-DD` or `HH:mm` in the date or time field named `label`. */
  async pickValue(label: string, value: string): Promise<void> {
    await this.press(new RegExp(`^${label}:`));
    await this.fillField('Picker value', value);
    await this.press(/^(Done|Listo)$/);
  }

  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) await this.press(new RegExp(`^${digit}$`));
  }

  changeSettings(settings: object): Promise<void> {
    return this.page.evaluate((changes) => window.previewDevice.settings.setState(changes), settings);
  }

  /** Kills the app and starts it again at `url`, on the same storage. */
  async restart(url = '/'): Promise<void> {
    await this.page.goto(url);
  }

  async waitUntilOutboxIsEmpty(): Promise<void> {
    const listOutboxKeys = () =>
      this.page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('outbox:')));
    await expect.poll(listOutboxKeys).toEqual([]);
  }

  /** Waits until the named query is cached, so that a test can go offline with it. */
  async waitUntilCached(endpoint: { name: string }): Promise<void> {
    await this.page.waitForFunction(
      (name) => Object.keys(localStorage).some((key) => key.includes(`"${name}"`)),
      endpoint.name,
    );
  }
}

/** Creates a phone that has not loaded the app yet. A `member` is signed in, and unlocks by simulated biometrics. */
export async function createPhone(
  browser: Browser,
  { previewUrl, server, member, language, now, settings, contextOptions, mapMembership = (membership) => membership },
) {
  const storage = {
    'preview.apiUrl': server.url,
    'preview.settings': JSON.stringify({ biometrics: member ? 'succeeds' : 'unavailable', language, ...settings }),
    'preview.now': now,
    'preview.pendingSession':
      member &&
      JSON.stringify({
        sessionToken: member.sessionToken,
        membership: mapMembership(await member.call(getMembershipEndpoint, {})),
      }),
  };
  const localStorage = Object.entries(storage).flatMap(([name, value]) => (value ? [{ name, value }] : []));
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
    // Differs from the workspace timezone, so that a use of the phone's timezone fails.
    timezoneId: 'America/New_York',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  return new Phone(await context.newPage());
}
