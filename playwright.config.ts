import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell is preferred, because it starts no browser interface for each simulated phone.
const BROWSER_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return path;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: '50%',
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
    { name: 'timing', testDir: 'e2e/timing', timeout: 300_000 },
  ],
});
