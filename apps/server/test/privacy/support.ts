import { completeDeletionRequestEndpoint, requestDeletionEndpoint } from '@car-wash/domain';

/** Files a request as `member`, and returns its id. */
export async function createTestDeletionRequest(server, member) {
  await member.call(requestDeletionEndpoint, {});
  const { id } = await server.database
    .selectFrom('deletionRequests')
    .select('id')
    .where('memberId', '=', member.id)
    .executeTakeFirstOrThrow();
  return id;
}

/** Files and completes a request without running its jobs, and returns its id. */
export async function deleteTestMember(server, owner, member) {
  const requestId = await createTestDeletionRequest(server, member);
  await owner.call(completeDeletionRequestEndpoint, { requestId });
  return requestId;
}

/** Returns the tables, of any schema, in which the text form of a row contains `text` in any letter case. */
export async function findTablesContaining(server, text) {
  const { pool } = server.services;
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const query = `select from ${name} as record where strpos(lower(record::text), lower($1)) > 0 limit 1`;
    if ((await pool.query(query, [text])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
