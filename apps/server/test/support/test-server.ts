import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '../../src/logger';
import { startLocalServer, type LocalServer, type LocalServerOptions } from './local-server';
import { createTestDatabase } from './test-database';

/** Starts a server on a new database and media directory. `stop` deletes both. */
export async function startTestServer(options: Partial<LocalServerOptions> = {}): Promise<LocalServer> {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'car-wash-media-'));
  const logger = createLogger('error');
  const server = await startLocalServer({ databaseUrl: testDatabase.url, mediaDirectory, logger, ...options });
  return {
    ...server,
    async stop() {
      await server.stop();
      await testDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
