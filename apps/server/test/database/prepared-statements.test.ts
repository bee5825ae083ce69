import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

/** Runs a statement with an array of `length` elements, and returns whether its connection has kept the statement. */
function isPreparedWithArray(length) {
  const columnName = `array_of_${length}`;
  return server.database.connection().execute(async (connection) => {
    await sql`select ${Array(length).fill(1)}::integer[] as ${sql.id(columnName)}`.execute(connection);
    const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
    return rows.some(({ statement }) => statement.includes(columnName));
  });
}

test('a statement with an array of 50 elements is prepared', async () => {
  expect(await isPreparedWithArray(50)).toBe(true);
});

test('a statement with an array of 51 elements is planned for its values', async () => {
  expect(await isPreparedWithArray(51)).toBe(false);
});
