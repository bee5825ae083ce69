import { afterAll, beforeEach } from 'vitest';
import type { LocalServer, LocalServerOptions } from './local-server';
import { startTestServer } from './test-server';

/** Tuesday, 09:00 in America/Chicago. */
export const TEST_NOW = '2026-07-14T14:00:00.000Z';

/** Starts one server for a Vitest file, and sets its clock to `TEST_NOW` before each test. */
export async function startSuiteServer(options?: Partial<LocalServerOptions>): Promise<LocalServer> {
  const server = await startTestServer(options);
  beforeEach(() => void server.clock.setNow(TEST_NOW));
  afterAll(() => server.stop());
  return server;
}
