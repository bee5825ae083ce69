import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../dependencies';

export function registerHealthRoute(app: FastifyInstance, { pool }: ServerServices): void {
  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      await pool.query('select 1');
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      return reply.status(503).send({ status: 'database_unreachable' });
    }
  });
}
