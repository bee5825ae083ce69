import type { RequestContext } from '../context';
import { compileStatement, type Placeholders } from '../database/compiled-statement';

const insertIdempotencyRecord = compileStatement(
  (
    { memberId, idempotencyKey, now }: Placeholders<{ memberId: string; idempotencyKey: string; now: string }>,
    compiler,
  ) =>
    compiler
      .insertInto('idempotencyRecords')
      .values({ memberId, idempotencyKey, receivedAt: now })
      .onConflict((conflict) => conflict.doNothing()),
);

/**
 * Inserts the idempotency record in the command's transaction, and returns false when the command was already
 * committed. A concurrent request with the same key waits here until the first one commits or rolls back.
 */
export async function claimIdempotencyKey(context: RequestContext, idempotencyKey: string): Promise<boolean> {
  const { database, member, now } = context;
  const { numAffectedRows } = await insertIdempotencyRecord(database, { memberId: member.id, idempotencyKey, now });
  return numAffectedRows === 1n;
}
