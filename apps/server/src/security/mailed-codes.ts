import type { Language } from '@car-wash/domain';
import type { PublicContext } from '../context';
import { enqueueJob, type QueuedJob } from '../jobs/job';
import { recordAttempt } from './attempt-limits';

/** Mails a one-time code. It does nothing when `userId` is null. */
type MailedCodeJob = QueuedJob<{ userId: string | null; language: Language }>;

interface CodeRequest {
  /** The name under which attempts are limited. */
  action: string;
  email: string;
  language: Language;
}

export async function requestMailedCode(
  context: PublicContext,
  job: MailedCodeJob,
  { action, email, language }: CodeRequest,
): Promise<void> {
  await recordAttempt(context, { action, email, clientAddress: context.clientAddress });
  const user = await context.database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  // An unknown address enqueues a job too, so the response time does not reveal whether an account exists.
  await enqueueJob(context, job, { userId: user?.id ?? null, language });
}
