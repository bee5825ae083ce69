import cluster from 'node:cluster';
import { runCommand } from './commands/run-command';
import { loadEnvironmentFile, parseEnvironment } from './config';
import { createLogger } from './logger';
import { runPrimaryProcess } from './processes/primary-process';

await runCommand(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  if (cluster.isPrimary) {
    await runPrimaryProcess(environment, logger);
  } else {
    // The primary process serves nothing, so it does not load the features.
    const { runServerProcess } = await import('./processes/server-process');
    await runServerProcess(environment, logger);
  }
  // The channel between the processes would keep this one alive.
  process.exit(0);
});
