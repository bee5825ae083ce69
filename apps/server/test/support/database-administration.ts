import pg from 'pg';
import { getDatabaseUrl } from '../../src/config';

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns `DATABASE_URL` with another database name. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function describeConnectionFailure(error: Error & { code?: string }): string {
  const url = new URL(getDatabaseUrl());
  return [
    `Cannot connect to PostgreSQL at ${url.host} as "${url.username}": ${error.message || error.code}`,
    'Start PostgreSQL 15 or later, then do one of the following:',
    `  - Create the default role: sudo -u postgres psql -c "create role carwash login createdb password 'carwash'"`,
    '  - Set DATABASE_URL, in the environment or in .env, to postgresql://user:password@host:5432/car_wash_staff',
  ].join('\n');
}

/** Runs `operation` on a connection to the `postgres` database, where databases are created and dropped. */
export async function runOnMaintenanceDatabase<Result>(
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: Error) => {
      throw new Error(describeConnectionFailure(error));
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select 1 from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  // `with (force)` fails for a role that is not a superuser while autovacuum is connected.
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
