import { systemClock } from '@car-wash/domain';
import type { Logger } from 'pino';
import { createServerConfig, type Environment } from '../config';
import { createServer } from '../create-server';
import { createPool } from '../database/connection';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { createDiskFileStore } from '../media/disk-file-store';
import { createExpoPushSender } from '../push/expo-push-sender';
import { waitForShutdownSignal } from '../shutdown-signal';

const STATEMENT_TIMEOUT_MS = 60_000;

/** Serves requests, sockets and jobs with the real adapters until a shutdown signal. */
export async function runServerProcess(environment: Environment, logger: Logger): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const pool = createPool(environment.DATABASE_URL, logger, {
    poolSize: environment.DATABASE_POOL_SIZE,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });
  const server = await createServer({
    config: createServerConfig(environment),
    pool,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: createExpoPushSender(environment.EXPO_ACCESS_TOKEN),
    fileStore: createDiskFileStore(environment.MEDIA_DIRECTORY),
    systemClock,
    logger,
  });
  await server.startJobs();
  await server.app.listen({ host: environment.HOST, port: environment.PORT });

  await shutdownSignal;
  await server.stop();
  await pool.end();
}
