import { getMinutesBetween } from '@car-wash/domain';
import { sql } from 'kysely';
import type { OperationContext } from '../../context';
import { enqueueJob, type QueuedJob } from '../../jobs/job';
import type { PushFailure, PushMessage } from '../../push/push-sender';

/** Retries end at this age. The notification stays in the list. */
export const MAX_PUSH_AGE_MINUTES = 120;
const RECEIPT_DELAY_MINUTES = 15;
const RATE_LIMIT_DELAY_MINUTES = 1;

interface PushDelivery {
  notificationId: string;
  pushTokenId: string;
}

interface PushBatch {
  /** The `created_at` of the notifications when the batch was enqueued. */
  createdAt: string;
  deliveries: PushDelivery[];
}

interface ReceiptBatch {
  createdAt: string;
  deliveries: (PushDelivery & { receiptId: string })[];
}

/** Omits a delivery whose notification was read or replaced, or whose token no longer belongs to its recipient. */
async function listDueMessages(
  context: OperationContext,
  { createdAt, deliveries }: PushBatch,
): Promise<(PushDelivery & PushMessage)[]> {
  const rows = await context.database
    .selectFrom('notifications')
    .innerJoin('pushTokens', 'pushTokens.memberId', 'notifications.memberId')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .innerJoin('members', 'members.id', 'notifications.memberId')
    .select(['notifications.id as notificationId', 'pushTokens.id as pushTokenId', 'token as pushToken'])
    .select(['refType', 'refId', 'title'])
    .where(
      sql<boolean>`(notifications.id, push_tokens.id) in (select * from unnest(
        ${deliveries.map(({ notificationId }) => notificationId)}::uuid[],
        ${deliveries.map(({ pushTokenId }) => pushTokenId)}::uuid[]))`,
    )
    .where('notifications.createdAt', '=', createdAt)
    .where('readAt', 'is', null)
    .where('sessions.expiresAt', '>', context.now)
    .where('deactivatedAt', 'is', null)
    .execute();
  return rows.map(({ refType, refId, title, ...row }) => ({ ...row, payload: { refType, refId, title } }));
}

/** Logs each failure, deletes invalid tokens, and enqueues rate-limited deliveries again. */
async function handleFailures(
  context: OperationContext,
  createdAt: string,
  failures: (PushDelivery & PushFailure)[],
): Promise<void> {
  for (const { notificationId, errorCode } of failures) {
    context.services.logger.warn({ notificationId, errorCode }, 'Push delivery failed');
  }

  const invalidTokenIds = failures.filter(({ reason }) => reason === 'token_invalid').map((row) => row.pushTokenId);
  if (invalidTokenIds.length > 0) {
    await context.database.deleteFrom('pushTokens').where('id', 'in', invalidTokenIds).execute();
  }

  const deliveries = failures
    .filter(({ reason }) => reason === 'rate_limited')
    .map(({ notificationId, pushTokenId }) => ({ notificationId, pushTokenId }));
  if (deliveries.length > 0) {
    await enqueueJob(context, sendPushesJob, { createdAt, deliveries }, { delayMinutes: RATE_LIMIT_DELAY_MINUTES });
  }
}

export const sendPushesJob: QueuedJob<PushBatch> = {
  name: 'send_pushes',
  async run(context, batch) {
    const { createdAt } = batch;
    if (getMinutesBetween(createdAt, context.now) > MAX_PUSH_AGE_MINUTES) return;
    const messages = await listDueMessages(context, batch);
    if (messages.length === 0) return;

    const tickets = await context.services.pushSender.sendMessages(
      messages.map(({ pushToken, payload }) => ({ pushToken, payload })),
    );
    const outcomes = messages.flatMap(({ notificationId, pushTokenId }, index) =>
      tickets[index] ? [{ notificationId, pushTokenId, ...tickets[index] }] : [],
    );
    const failures = outcomes.filter((outcome) => outcome.status === 'failed');
    await handleFailures(context, createdAt, failures);

    const deliveries = outcomes.filter((outcome) => outcome.status === 'accepted');
    if (deliveries.length > 0) {
      await enqueueJob(context, checkReceiptsJob, { createdAt, deliveries }, { delayMinutes: RECEIPT_DELAY_MINUTES });
    }
  },
};

export const checkReceiptsJob: QueuedJob<ReceiptBatch> = {
  name: 'check_push_receipts',
  async run(context, { createdAt, deliveries: sentDeliveries }) {
    const receipts = await context.services.pushSender.getReceipts(sentDeliveries.map(({ receiptId }) => receiptId));
    const failures = sentDeliveries.flatMap((delivery) => {
      const receipt = receipts[delivery.receiptId];
      return receipt?.status === 'failed' ? [{ ...delivery, ...receipt }] : [];
    });
    await handleFailures(context, createdAt, failures);

    const deliveries = sentDeliveries.filter(({ receiptId }) => !(receiptId in receipts));
    if (deliveries.length > 0 && getMinutesBetween(createdAt, context.now) <= MAX_PUSH_AGE_MINUTES) {
      await enqueueJob(context, checkReceiptsJob, { createdAt, deliveries }, { delayMinutes: RECEIPT_DELAY_MINUTES });
    }
  },
};
