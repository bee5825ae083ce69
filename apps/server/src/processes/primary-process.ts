import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { constants, access, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Environment } from '../config';
import { createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { waitForShutdownSignal } from '../shutdown-signal';

const RESTART_DELAY_MS = 1000;

function waitUntilListening(worker: Worker): Promise<void> {
  return new Promise((resolve, reject) => {
    worker.once('listening', () => resolve());
    worker.once('exit', (exitCode) =>
      reject(new Error(`A server process exited at startup with exitCode=${exitCode}`)),
    );
  });
}

/** Migrates the database, then keeps `PROCESS_COUNT` server processes running until a shutdown signal. */
export async function runPrimaryProcess(environment: Environment, logger: Logger): Promise<void> {
  await mkdir(environment.MEDIA_DIRECTORY, { recursive: true });
  await access(environment.MEDIA_DIRECTORY, constants.W_OK);
  const pool = createPool(environment.DATABASE_URL, logger);
  await migrateDatabase(pool, logger).finally(() => pool.end());

  const shutdownSignal = waitForShutdownSignal();
  await Promise.all(Array.from({ length: environment.PROCESS_COUNT }, () => waitUntilListening(cluster.fork())));
  logger.info({ processCount: environment.PROCESS_COUNT }, 'Ready');

  let isShuttingDown = false;
  cluster.on('exit', (worker, exitCode, signal) => {
    if (isShuttingDown) return;
    logger.error({ workerPid: worker.process.pid, exitCode, signal }, 'A server process exited, and is replaced');
    setTimeout(() => isShuttingDown || cluster.fork(), RESTART_DELAY_MS);
  });

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  isShuttingDown = true;
  const workers = Object.values(cluster.workers ?? {}).filter(
    (worker) => worker !== undefined && !worker.isDead(),
  ) as Worker[];
  for (const worker of workers) worker.process.kill('SIGTERM');
  await Promise.all(workers.map((worker) => once(worker, 'exit')));
}
