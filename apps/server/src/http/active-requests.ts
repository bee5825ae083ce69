import type { FastifyInstance } from 'fastify';

/**
 * Returns a function that waits for the handlers in progress. Fastify's `close` waits only for open connections, and a
 * handler outlives the connection of a client that has disconnected.
 */
export function trackActiveRequests(app: FastifyInstance): () => Promise<unknown> {
  const activeHandlers = new Set<Promise<unknown>>();
  app.addHook('onRoute', (route) => {
    if (!route.url.startsWith('/v1/') || route.websocket) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      const result = Promise.resolve(handler.call(this, request, reply));
      activeHandlers.add(result);
      return result.finally(() => activeHandlers.delete(result));
    };
  });
  return () => Promise.allSettled(activeHandlers);
}
