import { addMinutes } from '@car-wash/domain';
import { sql } from 'kysely';
import type { OperationContext } from '../context';
import { TooManyRequestsError } from '../http/errors';
import { hashWithSecret } from './tokens';

const WINDOW_MINUTES = 15;

// The lowest limit is per account and address. A crew shares one Wi-Fi address, and a stranger knows an e-mail
// address, so the limits on either value alone are higher.
const MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ACCOUNT = 50;
const MAX_ATTEMPTS_PER_ADDRESS = 500;

export interface Attempt {
  action: string;
  email: string;
  clientAddress: string;
}

interface AttemptLimit {
  keyHash: string;
  maxAttemptCount: number;
}

function getLimits(context: OperationContext, { action, email, clientAddress }: Attempt): AttemptLimit[] {
  const hashKey = (key: string): string => hashWithSecret(context.services.config.signingSecret, `${action} ${key}`);
  return [
    { keyHash: hashKey(`${email} ${clientAddress}`), maxAttemptCount: MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS },
    { keyHash: hashKey(email), maxAttemptCount: MAX_ATTEMPTS_PER_ACCOUNT },
    { keyHash: hashKey(clientAddress), maxAttemptCount: MAX_ATTEMPTS_PER_ADDRESS },
  ];
}

async function incrementCounter(context: OperationContext, keyHash: string): Promise<number> {
  const isExpired = sql`attempt_counters.expires_at <= ${context.now}`;
  const { attemptCount } = await context.database
    .insertInto('attemptCounters')
    .values({ keyHash, attemptCount: 1, expiresAt: addMinutes(context.now, WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else attempt_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else attempt_counters.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/**
 * Counts an attempt before its secret is checked, and throws past a limit. Call it outside a transaction, so that a
 * failed attempt stays counted. A refused attempt does not count toward the wider limits.
 */
export async function recordAttempt(context: OperationContext, attempt: Attempt): Promise<void> {
  for (const { keyHash, maxAttemptCount } of getLimits(context, attempt)) {
    if ((await incrementCounter(context, keyHash)) > maxAttemptCount) {
      throw new TooManyRequestsError(
        `action=${attempt.action} exceeded ${maxAttemptCount} attempts in ${WINDOW_MINUTES} minutes`,
      );
    }
  }
}

/** Removes a successful attempt from the counters. */
export async function discountAttempt(context: OperationContext, attempt: Attempt): Promise<void> {
  for (const { keyHash } of getLimits(context, attempt)) {
    await context.database
      .updateTable('attemptCounters')
      .set({ attemptCount: sql`attempt_count - 1` })
      .where('keyHash', '=', keyHash)
      .execute();
  }
}
