import { sql } from 'kysely';
import type { OperationContext, WorkspaceContext } from '../context';

/** A job that a write enqueues. A payload holds ids, never a secret. A thrown error retries with backoff. */
export interface QueuedJob<Payload = never> {
  name: string;
  /** `context.database` is the pool; a job opens its own transaction with `runInTransaction`. */
  run: (context: OperationContext, payload: Payload) => Promise<void>;
}

/** A job that runs for each workspace, in one transaction. It must be idempotent and catch up after downtime. */
export interface WorkspaceJob {
  name: string;
  /** A cron expression in UTC. */
  schedule: string;
  runForWorkspace: (context: WorkspaceContext) => Promise<void>;
}

/** A job that runs once per schedule for the whole database. */
export interface MaintenanceJob extends QueuedJob<unknown> {
  schedule: string;
}

export type Job = QueuedJob | WorkspaceJob | MaintenanceJob;

const MAX_ATTEMPT_COUNT = 12;

/** Enqueues in `context.database`, so the job exists only if the surrounding transaction commits. */
export async function enqueueJob<Payload>(
  context: Pick<OperationContext, 'database'>,
  job: QueuedJob<Payload>,
  payload: Payload,
  options: { delayMinutes?: number } = {},
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    run_at => now() + make_interval(mins => ${options.delayMinutes ?? 0}), max_attempts => ${MAX_ATTEMPT_COUNT}
  )`.execute(context.database);
}
