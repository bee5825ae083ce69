import pg from 'pg';
import { getDatabaseUrl } from '../apps/server/src/config';
import { createPool } from '../apps/server/src/database/connection';
import { migrateDatabase } from '../apps/server/src/database/migrate';
import { createLogger } from '../apps/server/src/logger';
import { hasDatabase, runOnMaintenanceDatabase } from '../apps/server/test/support/database-administration';
import { startLocalServer } from '../apps/server/test/support/local-server';
import { seedDemoData } from './demo/seed-demo-data';

const logger = createLogger('warn');

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runOnMaintenanceDatabase(async (client) => {
    if (!(await hasDatabase(client, databaseName)))
      await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

/** Creates and migrates the database of `DATABASE_URL`, and adds the demo data when it has no workspace. */
export async function prepareDatabase(mediaDirectory: string): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const { rowCount: workspaceCount } = await pool.query('select 1 from workspaces limit 1');
  await pool.end();

  if (workspaceCount === 0) {
    console.log('Adding demo data…');
    const server = await startLocalServer({ databaseUrl, mediaDirectory, logger });
    await seedDemoData(server);
    await server.stop();
  }
  return databaseUrl;
}
