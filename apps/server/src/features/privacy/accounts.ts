import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Deletes each account of `userIds` that no member references. `database` is a transaction. */
export async function deleteUnusedAccounts(database: Database, userIds: string[]): Promise<void> {
  const isListed = sql<boolean>`users.id = any(${userIds})`;
  // The lock makes the next statement see a concurrent invite or erasure in another workspace.
  await database.selectFrom('users').select('id').where(isListed).orderBy('id').forUpdate().execute();
  const deletedUsers = await database
    .deleteFrom('users')
    .where(isListed)
    .where(sql<boolean>`not exists (select from members where user_id = users.id)`)
    .returning('email')
    .execute();

  // A failed mail job stores its error, which can quote the recipient.
  await sql`select count(*) from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs, unnest(${deletedUsers.map(({ email }) => email)}::text[]) as email
    where strpos(lower(last_error), email) > 0
  ))`.execute(database);
}
