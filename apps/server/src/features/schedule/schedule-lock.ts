import { sql } from 'kysely';
import type { WorkspaceContext } from '../../context';

/**
 * Serializes the workspace's writes to shifts and swap requests until the transaction ends. One write can involve a
 * shift, a request and two members at several sites, so a single lock avoids a lock order.
 */
export async function lockSchedule(context: WorkspaceContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('schedule'), hashtext(${context.workspace.id}))`.execute(
    context.database,
  );
}
