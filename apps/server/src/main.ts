import cluster from 'node:cluster';
import { runCommand } from './commands/run-command';
import { loadEnvironmentFile, parseEnvironment } from './config';
import { createLogger } from './logger';
import { runPrimaryProcess } from './processes/primary-process';
import { runServerProcess } from './processes/server-process';

await runCommand(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  await (cluster.isPrimary ? runPrimaryProcess(environment, logger) : runServerProcess(environment, logger));
  // The channel between the processes would keep this one alive.
  process.exit(0);
});
