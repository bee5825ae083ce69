import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../dependencies';

/** A connection whose packets are dropped reports no error for minutes. */
const QUERY_TIMEOUT_MS = 2000;

export function registerHealthRoute(app: FastifyInstance, { pool }: ServerServices): void {
  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      const query = { text: 'select 1', query_timeout: QUERY_TIMEOUT_MS };
      await pool.query(query);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      return reply.status(503).send({ status: 'database_unreachable' });
    }
  });
}
