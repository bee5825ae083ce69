import { parseEnvironment } from '../../src/config';
import { createLogger } from '../../src/logger';
import { runServerProcess } from '../../src/processes/server-process';

// The production server process without its primary process, so that a signal reaches the process that serves.
const environment = parseEnvironment(process.env);
await runServerProcess(environment, createLogger(environment.LOG_LEVEL, process.stderr));
