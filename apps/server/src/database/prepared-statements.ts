import { createHash } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { throwConnectError, throwStatementError } from './availability';

/** Statements with variable-length lists differ without bound, and each name takes memory on every connection. */
const MAX_PREPARED_STATEMENT_COUNT = 1000;

/** A kept plan assumes 10 elements in each array. With the 200 sites of an owner, it can take 10 times as long. */
const MAX_PREPARED_ARRAY_LENGTH = 50;

function canReusePlan(values: unknown[]): boolean {
  return values.length > 0 && !values.some((value) => Array.isArray(value) && value.length > MAX_PREPARED_ARRAY_LENGTH);
}

/** Wraps `pool` so that PostgreSQL parses and plans each statement once per connection. Kysely names no statement. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, createHash('sha256').update(text).digest('base64url'));
    }
    return statementNames.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect().catch(throwConnectError);
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client
          .query({ text, values, name: canReusePlan(values) ? getStatementName(text) : undefined })
          .catch((error: unknown) => throwStatementError(error, client));
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
