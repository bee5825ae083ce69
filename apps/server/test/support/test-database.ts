import { createHash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { createPool } from '../../src/database/connection';
import { migrateDatabase, readMigrationFiles } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';
import { dropDatabase, getSiblingDatabaseUrl, hasDatabase, runOnMaintenanceDatabase } from './database-administration';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** The name changes with the migrations. */
export async function getTemplateDatabaseName(): Promise<string> {
  const migrationsHash = createHash('sha256')
    .update(JSON.stringify(await readMigrationFiles()))
    .digest('hex');
  return `car_wash_template_${migrationsHash.slice(0, 12)}`;
}

/** Returns the name of a migrated template database. */
async function ensureTemplateDatabase(client: pg.Client): Promise<string> {
  const templateName = await getTemplateDatabaseName();
  await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);

  if (!(await hasDatabase(client, templateName))) {
    // The final name is assigned last, so a failed migration leaves no incomplete template.
    const stagingName = `${templateName}_staging`;
    await dropDatabase(client, stagingName);
    await client.query(`create database ${stagingName}`);
    const logger = createLogger('silent');
    const pool = createPool(getSiblingDatabaseUrl(stagingName), logger);
    await migrateDatabase(pool, logger).finally(() => pool.end());
    await client.query(`alter database ${stagingName} rename to ${templateName}`);
  }
  await client.query('select pg_advisory_unlock_all()');
  return templateName;
}

/** Creates an empty, migrated database on the server of `DATABASE_URL`. */
export function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `car_wash_test_${randomBytes(6).toString('hex')}`;
  return runOnMaintenanceDatabase(async (client) => {
    await client.query(`create database ${databaseName} template ${await ensureTemplateDatabase(client)}`);
    return {
      name: databaseName,
      url: getSiblingDatabaseUrl(databaseName),
      drop: () => runOnMaintenanceDatabase((dropClient) => dropDatabase(dropClient, databaseName)),
    };
  });
}
