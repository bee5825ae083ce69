import { parseCronItems, run, runOnce, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import { createOperationContext, runInTransaction } from '../context';
import type { ServerServices } from '../dependencies';
import { listWorkspaces } from '../features/workspace/queries';
import type { Job, WorkspaceJob } from './job';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 4;

/** Runs `job` for every workspace. A failure in one workspace does not stop the others. */
export async function runWorkspaceJob(services: ServerServices, job: WorkspaceJob): Promise<void> {
  const errors: unknown[] = [];
  for (const workspace of await listWorkspaces(services.database)) {
    try {
      await runInTransaction({ ...createOperationContext(services), workspace }, async (context) => {
        // A slow run can overlap the next one, in this process or another.
        await sql`select pg_advisory_xact_lock(hashtext(${job.name}), hashtext(${workspace.id}))`.execute(
          context.database,
        );
        await job.runForWorkspace(context);
      });
    } catch (error) {
      services.logger.error({ err: error, jobName: job.name, workspaceId: workspace.id }, 'Workspace job failed');
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `job=${job.name} failed in ${errors.length} workspaces`);
}

function createTask(services: ServerServices, job: Job): Task {
  if ('runForWorkspace' in job) return () => runWorkspaceJob(services, job);
  return (payload) => job.run(createOperationContext(services), payload as never);
}

function createRunnerOptions(services: ServerServices, jobs: Job[]): RunnerOptions {
  return {
    pgPool: services.pool,
    logger: createWorkerLogger(services.logger),
    noHandleSignals: true,
    // Without batching, a lost connection while a job's result is written is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
  };
}

/** Starts the queue's workers and the schedules. */
export function startWorker(services: ServerServices, jobs: Job[]): Promise<Runner> {
  // The next scheduled run replaces a failed one, so a scheduled job has one attempt.
  const cronItems = jobs.flatMap((job) =>
    'schedule' in job ? [{ task: job.name, match: job.schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
  );
  return run({
    ...createRunnerOptions(services, jobs),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the queued jobs that are due, then returns. */
export function runDueJobs(services: ServerServices, jobs: Job[]): Promise<void> {
  return runOnce(createRunnerOptions(services, jobs));
}
