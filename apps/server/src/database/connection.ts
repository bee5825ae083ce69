import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated';
import { createPreparingPool } from './prepared-statements';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;
/** A connection keeps its prepared statements, which a new one must plan again. */
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;

/** These are statements, because a connection pooler can refuse them as startup parameters. */
const SESSION_SETTINGS = [
  // Releases the locks of a server whose machine vanished in a transaction. The retries of its commands wait on them.
  "set idle_in_transaction_session_timeout = '60s'",
  // The default of 4 describes a rotating disk, and makes a join with 50 rows scan every member.
  'set random_page_cost = 1.1',
  // No statement runs long enough to repay its compilation.
  'set jit = off',
].join(';');

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, (text) => text);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  typeParsers.setTypeParser(INT8, Number);
  return typeParsers;
}

export interface PoolOptions {
  poolSize?: number;
  /** Ends the wait on a connection whose packets are dropped, which reports no error for many minutes. */
  statementTimeoutMs?: number;
}

/** Creates a pool that returns `date` and `timestamptz` as ISO strings, and `bigint` as a number. */
export function createPool(databaseUrl: string, logger: Logger, options: PoolOptions = {}): pg.Pool {
  // Without an error listener, a dropped connection terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection failed');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: options.poolSize,
    query_timeout: options.statementTimeoutMs,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // It runs before the `connect` event, so it needs its own listener.
    onConnect: (client) => client.once('error', logConnectionError).query(SESSION_SETTINGS),
  });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
