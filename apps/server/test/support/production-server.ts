import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;
/** A closed loopback port, so that no push or mail can leave the machine. */
const CLOSED_LOOPBACK_ADDRESS = '127.0.0.1:9';

export const BUILT_SERVER_ARGUMENTS = ['apps/server/dist/main.js'];
export const SOURCE_SERVER_ARGUMENTS = ['--import', 'tsx', 'apps/server/src/main.ts'];

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export function createProductionEnvironment(databaseUrl: string, mediaDirectory: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'https://localhost',
    SIGNING_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: `smtp://${CLOSED_LOOPBACK_ADDRESS}`,
    EXPO_BASE_URL: `http://${CLOSED_LOOPBACK_ADDRESS}`,
    MAIL_FROM: 'no-reply@example.com',
  };
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the production entry point as a child process on loopback, and waits until it is healthy. */
export async function startProductionServer(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ProductionServer> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...environment, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(`The server at url=${url} did not start; exitCode=${child.exitCode}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    process: child,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
