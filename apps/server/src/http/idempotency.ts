import type { RequestContext } from '../context';

/**
 * Inserts the idempotency record in the command's transaction, and returns false when the command was already
 * committed. A concurrent request with the same key waits here until the first one commits or rolls back.
 */
export async function claimIdempotencyKey(context: RequestContext, idempotencyKey: string): Promise<boolean> {
  const result = await context.database
    .insertInto('idempotencyRecords')
    .values({ memberId: context.member.id, idempotencyKey, receivedAt: context.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}
