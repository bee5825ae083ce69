import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { createServer, type Server } from '../../src/create-server';
import { createPool, type Database } from '../../src/database/connection';
import { JOBS } from '../../src/features';
import type { WorkspaceJob } from '../../src/jobs/job';
import { runDueJobs, runWorkspaceJob } from '../../src/jobs/worker';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { createDiskFileStore } from '../../src/media/disk-file-store';
import { createEndpointCaller, type CallEndpoint } from './api-client';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakePushSender, type FakePushSender } from './fake-push-sender';
import { startLoopbackInbox, type LoopbackInbox } from './loopback-inbox';

export interface LocalServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  logger: Logger;
  host?: string;
  /** 0 selects a free port. */
  port?: number;
  /** The host name in the server's links. */
  publicHost?: string;
  appUrl?: string;
  requestsPerMinute?: number;
  statementTimeoutMs?: number;
  registerRoutes?: (app: FastifyInstance, standIns: { inbox: LoopbackInbox; pushSender: FakePushSender }) => void;
}

export interface LocalServer extends Server {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  database: Database;
  clock: FakeClock;
  inbox: LoopbackInbox;
  pushSender: FakePushSender;
  /** Calls an endpoint with no session. */
  call: CallEndpoint;
  runDueJobs(): Promise<void>;
  runWorkspaceJob(job: WorkspaceJob): Promise<void>;
}

/** Starts the real server with a loopback inbox, a fake push sender and a settable clock, for tests and development. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseUrl, mediaDirectory, logger, host = '127.0.0.1', port = 0, publicHost = host } = options;
  const clock = createFakeClock();
  const inbox = await startLoopbackInbox();
  const pushSender = createFakePushSender();
  const pool = createPool(databaseUrl, logger, { statementTimeoutMs: options.statementTimeoutMs });
  const config = {
    publicUrl: '',
    appUrl: options.appUrl ?? 'carwashstaff://',
    signingSecret: 'signing-secret-for-tests-and-development',
    trustedProxies: 'loopback',
    // Every request of a test or of the demo seed comes from one address.
    requestsPerMinute: options.requestsPerMinute ?? 1_000_000,
  };
  const mailer = createSmtpMailer(inbox.smtpUrl, 'Car Wash Staff <no-reply@example.com>');
  const fileStore = createDiskFileStore(mediaDirectory);
  const server = await createServer({ config, pool, mailer, pushSender, fileStore, systemClock: clock, logger });

  // The preview has another origin than the API. A phone needs neither header.
  await server.app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });
  server.app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  options.registerRoutes?.(server.app, { inbox, pushSender });
  await server.app.listen({ host, port });
  config.publicUrl = `http://${publicHost}:${(server.app.server.address() as AddressInfo).port}`;

  return {
    ...server,
    url: config.publicUrl,
    databaseUrl,
    mediaDirectory,
    database: server.services.database,
    clock,
    inbox,
    pushSender,
    call: createEndpointCaller(server.app),
    runDueJobs: () => runDueJobs(server.services, JOBS),
    runWorkspaceJob: (job) => runWorkspaceJob(server.services, job),
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      await inbox.close();
      await pool.end();
    },
  };
}
