import { systemClock } from '@car-wash/domain';
import { runCommand } from './commands/run-command';
import { createServerConfig, loadEnvironmentFile, parseEnvironment } from './config';
import { createServer } from './create-server';
import { createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createDiskFileStore } from './media/disk-file-store';
import { createExpoPushSender } from './push/expo-push-sender';
import { waitForShutdownSignal } from './shutdown-signal';

await runCommand(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const pool = createPool(environment.DATABASE_URL, logger);
  await migrateDatabase(pool, logger);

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

  logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  await server.stop();
  await pool.end();
});
