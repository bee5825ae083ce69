import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { createDatabase } from './database/connection';
import type { ServerDependencies, ServerServices } from './dependencies';
import { FEATURES, JOBS, ROUTES } from './features';
import { trackActiveRequests } from './http/active-requests';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { registerHealthRoute } from './http/health';
import { registerEndpoint } from './http/register-endpoint';
import { startSupervisedWorker, type SupervisedWorker } from './jobs/recovery';
import { RequestLogController } from './logger';
import { createEventBus } from './realtime/event-bus';

const MAX_BODY_BYTES = 1024 * 1024;

export interface Server {
  app: FastifyInstance;
  services: ServerServices;
  startJobs(): Promise<void>;
  /** Finishes the requests and jobs in progress. The pool stays open for its creator to end. */
  stop(): Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const services: ServerServices = {
    ...dependencies,
    database: createDatabase(dependencies.pool),
    eventBus: await createEventBus(dependencies),
  };
  const app = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: dependencies.config.trustedProxies,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(rateLimit, { max: dependencies.config.requestsPerMinute, timeWindow: '1 minute' });
  const waitForActiveRequests = trackActiveRequests(app);

  registerHealthRoute(app, services);
  for (const feature of FEATURES) await feature.registerHttpRoutes?.(app, services);
  for (const route of ROUTES) registerEndpoint(app, services, route);

  let jobRunner: SupervisedWorker | undefined;
  return {
    app,
    services,
    async startJobs() {
      jobRunner = await startSupervisedWorker(services, JOBS);
    },
    async stop() {
      await app.close();
      await waitForActiveRequests();
      await jobRunner?.stop();
      await services.eventBus.close();
    },
  };
}
