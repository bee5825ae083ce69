import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { MIGRATIONS_DIRECTORY_URL } from '../paths';
import { createDatabase } from './connection';

/** Returns the SQL text of every migration, by file name. */
export async function readMigrationFiles(): Promise<Record<string, string>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY_URL)).filter((fileName) => fileName.endsWith('.sql')).sort();
  const files: Record<string, string> = {};
  for (const fileName of fileNames)
    files[fileName] = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY_URL), 'utf8');
  return files;
}

/** Applies those of `files` that the database has not applied yet. */
export async function applyMigrationFiles(pool: Pool, files: Record<string, string>): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [fileName, sqlText] of Object.entries(files)) {
    migrations[fileName] = { up: async (database) => void (await sql.raw(sqlText).execute(database)) };
  }
  const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Applies the pending migrations of the application and of the job queue. Concurrent callers take turns. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await applyMigrationFiles(pool, await readMigrationFiles());
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
