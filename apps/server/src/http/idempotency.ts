import { sql } from 'kysely';
import type { RequestContext } from '../context';

/**
 * Inserts the idempotency record in the command's transaction, and returns false when the command was already
 * committed. A concurrent request with the same key waits here until the first one commits or rolls back.
 */
export async function claimIdempotencyKey(context: RequestContext, idempotencyKey: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into idempotency_records (member_id, idempotency_key, received_at)
    values (${context.member.id}, ${idempotencyKey}, ${context.now})
    on conflict do nothing
  `.execute(context.database);
  return numAffectedRows === 1n;
}
