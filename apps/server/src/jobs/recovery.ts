import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { ServerServices } from '../dependencies';
import type { Job, MaintenanceJob } from './job';
import { startWorker } from './worker';

const RESTART_DELAY_MS = 1000;

/** Exceeds the longest run of a job, which is a mail that waits for the 10-minute SMTP socket timeout. */
export const ABANDONED_JOB_MINUTES = 15;

/** Requeues the jobs of a worker that died while it ran them. The queue itself waits 4 hours. */
export const unlockAbandonedJobsJob: MaintenanceJob = {
  name: 'unlock_abandoned_jobs',
  schedule: '*/5 * * * *',
  async run({ database }) {
    await sql`select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${ABANDONED_JOB_MINUTES})
    ))`.execute(database);
  },
};

export interface SupervisedWorker {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

/** Starts the worker, and replaces it whenever it ends, as it does when it cannot write the result of a job. */
export async function startSupervisedWorker(services: ServerServices, jobs: Job[]): Promise<SupervisedWorker> {
  const startRunner = (): Promise<Runner> => startWorker(services, [...jobs, unlockAbandonedJobsJob]);
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function waitForFailureOrStop(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, stopRequest]);
    if (stopController.signal.aborted) await runner.stop();
  }

  async function superviseRunners(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    do {
      try {
        await waitForFailureOrStop(runner ?? (await startRunner()));
      } catch (error) {
        services.logger.error({ err: error }, 'Job worker failed');
      }
      runner = undefined;
      await Promise.race([delay(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
    } while (!stopController.signal.aborted);
  }

  const supervision = superviseRunners(await startRunner());
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
