import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../dependencies';
import type { Route } from '../http/route';
import type { Job } from '../jobs/job';

export interface ServerFeature {
  routes: Route[];
  jobs?: Job[];
  /** Registers what is not a JSON endpoint: web pages, file transfers and sockets. */
  registerHttpRoutes?: (app: FastifyInstance, services: ServerServices) => void | Promise<void>;
}
