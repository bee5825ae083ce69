import { createHash, randomBytes } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../../src/database/connection';
import { applyMigrationFiles, readMigrationFiles } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';
import { dropDatabase, getSiblingDatabaseUrl, runOnMaintenanceDatabase } from './database-administration';
import type { TestDatabase } from './test-database';

/** The content of a database, in a form that is restored without PostgreSQL's client programs. */
export interface DatabaseSnapshot {
  /** The SHA-256 of each applied migration, by file name. */
  migrationHashes: Record<string, string>;
  /** Each row is the text form of its table's composite type. */
  rowsByTable: Record<string, string[]>;
}

interface Table {
  name: string;
  /** Excludes generated columns. */
  columnList: string;
  identityColumns: string[];
}

async function listTables(pool: pg.Pool): Promise<Table[]> {
  const { rows } = await pool.query<Table>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as "columnList",
      coalesce(array_agg(column_name::text) filter (where is_identity = 'YES'), '{}') as "identityColumns"
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and table_name not like 'kysely%'
      and is_generated = 'NEVER'
    group by table_name order by table_name`);
  return rows;
}

export async function getMigrationHashes(): Promise<Record<string, string>> {
  const files = Object.entries(await readMigrationFiles());
  return Object.fromEntries(files.map(([name, text]) => [name, createHash('sha256').update(text).digest('hex')]));
}

export async function createDatabaseSnapshot(pool: pg.Pool): Promise<DatabaseSnapshot> {
  const rowsByTable: DatabaseSnapshot['rowsByTable'] = {};
  for (const { name } of await listTables(pool)) {
    const { rows } = await pool.query(`select row(${name}.*)::text from ${name}`);
    rowsByTable[name] = rows.map(({ row }) => row);
  }
  return { migrationHashes: await getMigrationHashes(), rowsByTable };
}

async function insertRows(pool: pg.Pool, { rowsByTable }: DatabaseSnapshot): Promise<void> {
  const tables = await listTables(pool);
  // Foreign keys are checked at the end of a statement, so one statement needs no order of tables.
  const inserts = tables.map(
    ({ name, columnList }, index) => `insert_${index} as (
      insert into ${name} (${columnList}) overriding system value
      select ${columnList} from unnest($${index + 1}::text[]::${name}[]))`,
  );
  const rowTexts = tables.map(({ name }) => rowsByTable[name]);

  // The snapshot already holds the rows that triggers create.
  await pool.query(tables.map(({ name }) => `alter table ${name} disable trigger user`).join(';'));
  await pool.query(`with ${inserts.join(', ')} select 1`, rowTexts);
  await pool.query(tables.map(({ name }) => `alter table ${name} enable trigger user`).join(';'));
  for (const { name, identityColumns } of tables) {
    for (const column of identityColumns) {
      await pool.query(`select setval(pg_get_serial_sequence($1, $2), max(${column})) from ${name}`, [name, column]);
    }
  }
}

/** Creates a database with the snapshot's rows and migrations. Later migrations stay pending. */
export async function restoreDatabaseSnapshot(snapshot: DatabaseSnapshot): Promise<TestDatabase> {
  const name = `car_wash_test_${randomBytes(6).toString('hex')}`;
  await runOnMaintenanceDatabase((client) => client.query(`create database ${pg.escapeIdentifier(name)}`));
  const url = getSiblingDatabaseUrl(name);
  const files = Object.entries(await readMigrationFiles()).filter(([fileName]) => fileName in snapshot.migrationHashes);

  const pool = createPool(url, createLogger('silent'));
  try {
    await applyMigrationFiles(pool, Object.fromEntries(files));
    await insertRows(pool, snapshot);
  } finally {
    await pool.end();
  }
  return { name, url, drop: () => runOnMaintenanceDatabase((client) => dropDatabase(client, name)) };
}
