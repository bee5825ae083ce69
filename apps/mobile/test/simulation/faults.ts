import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { hashToken } from '../../../server/src/security/tokens';
import {
  createProductionEnvironment,
  findFreePort,
  startProductionServer,
} from '../../../server/test/support/production-server';
import { mountQueries } from './team';

const SERVER_ARGUMENTS = ['--import', 'tsx', 'apps/server/test/support/single-process-server.ts'];
/** Lets a request that timed out arrive during or after its own retry. */
const LATE_DELIVERY_DELAYS_MS = [0, 500, 2000];

/** Stands in for the reverse proxy that ends TLS, since the production server issues only `https` upload URLs. */
export function sendRequest(url, init) {
  return fetch(url.replace(/^https/, 'http'), init);
}

/** Each one replaces the network for one request. */
export const REQUEST_FAULTS = {
  async droppedRequest() {
    throw new TypeError('Network request failed');
  },

  async lostResponse({ url, init }) {
    await (await sendRequest(url, init)).arrayBuffer();
    throw new TypeError('Network request failed');
  },

  async proxyErrorPage({ random }) {
    return new Response('<h1>Error</h1>', { status: random.pickItem([404, 502, 504]) });
  },

  /** The request stalls until the phone aborts it, and reaches the server afterwards. */
  async timeout({ url, init: { signal, ...init }, random }) {
    if (!signal.aborted) await once(signal, 'abort');
    void delay(random.pickItem(LATE_DELIVERY_DELAYS_MS)).then(() =>
      Promise.allSettled([sendRequest(url, init).then((response) => response.arrayBuffer())]),
    );
    throw signal.reason;
  },
};

export const PHONE_FAULTS = {
  async appRestart(actor) {
    actor.phone.launch();
    mountQueries(actor);
  },

  async signalLoss({ phone }) {
    phone.setOnline(false);
  },

  async expiredSession({ member }, server) {
    await server.database
      .updateTable('sessions')
      .set({ expiresAt: new Date(0).toISOString() })
      .where('memberId', '=', member.id)
      // The assertions read the server through this session.
      .where('tokenHash', '!=', hashToken(member.sessionToken))
      .execute();
  },
};

/** Starts the production server as a child process, on the database and the media directory of `server`. */
export async function startKillableServer(server) {
  const port = await findFreePort();
  const environment = {
    ...createProductionEnvironment(server.databaseUrl, server.mediaDirectory),
    PORT: String(port),
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
  };
  const url = `http://127.0.0.1:${port}`;
  let running = startProductionServer(SERVER_ARGUMENTS, environment);

  async function killProcess() {
    const child = (await running).process;
    if (!child.kill('SIGKILL')) throw new Error(`The server exited by itself with exitCode=${child.exitCode}`);
    await once(child, 'exit');
  }

  onTestFinished(killProcess);
  await running;
  return {
    url,
    /** Returns once the process is dead. Its replacement starts meanwhile. */
    async killAndRestart() {
      await killProcess();
      running = startProductionServer(SERVER_ARGUMENTS, environment);
    },
    waitUntilHealthy: () => running,
  };
}
