import {
  getMinutesBetween,
  hasMinimumRole,
  idSchema,
  instantSchema,
  REQUEST_HEADERS,
  type Endpoint,
} from '@car-wash/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createOperationContext, runInTransaction, type RequestContext } from '../context';
import type { ServerServices } from '../dependencies';
import { authenticateSession } from './authentication';
import { ForbiddenError, RetainedInputError, UnauthorizedError } from './errors';
import { claimIdempotencyKey } from './idempotency';
import type { MemberRoute, PublicRoute, Route } from './route';
import { parseInput } from './validation';

const timeHeadersSchema = z.object({
  [REQUEST_HEADERS.occurredAt]: instantSchema.optional(),
  [REQUEST_HEADERS.deviceTime]: instantSchema.optional(),
});
const commandHeadersSchema = z.object({ [REQUEST_HEADERS.idempotencyKey]: idSchema });

export function canCallEndpoint(context: RequestContext, endpoint: Endpoint): boolean {
  return endpoint.access === 'public' || hasMinimumRole(context.member, endpoint.access);
}

function parseEndpointInput(endpoint: Endpoint, request: FastifyRequest): Record<string, unknown> {
  const fields = endpoint.method === 'GET' ? request.query : request.body;
  return parseInput(endpoint.input, { ...(fields as object), ...(request.params as object) });
}

async function createRequestContext(
  services: ServerServices,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<RequestContext> {
  const sessionToken = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (!sessionToken) throw new UnauthorizedError('session_expired', 'The Authorization header has no bearer token');

  const context = createOperationContext(services);
  const session = await authenticateSession(context, sessionToken, endpoint);
  const headers = parseInput(timeHeadersSchema, request.headers);
  return {
    occurredAt: headers[REQUEST_HEADERS.occurredAt] ?? context.now,
    clockSkewMinutes: getMinutesBetween(context.now, headers[REQUEST_HEADERS.deviceTime] ?? context.now),
    ...context,
    ...session,
  };
}

async function runMemberRoute(services: ServerServices, route: MemberRoute, request: FastifyRequest): Promise<unknown> {
  const { endpoint, handler } = route;
  const context = await createRequestContext(services, endpoint, request);
  if (!canCallEndpoint(context, endpoint)) {
    throw new ForbiddenError('forbidden', `endpoint=${endpoint.name} requires role=${endpoint.access}`);
  }
  const input = parseEndpointInput(endpoint, request);

  if (endpoint.kind === 'query') return handler(context, input);
  if (endpoint.kind === 'action') return runInTransaction(context, (writeContext) => handler(writeContext, input));

  const idempotencyKey = parseInput(commandHeadersSchema, request.headers)[REQUEST_HEADERS.idempotencyKey];
  try {
    return await runInTransaction(context, async (writeContext) => {
      if (await claimIdempotencyKey(writeContext, idempotencyKey)) await handler(writeContext, input);
    });
  } catch (error) {
    if (error instanceof RetainedInputError) await runInTransaction(context, error.storeInput);
    throw error;
  }
}

function runPublicRoute(services: ServerServices, route: PublicRoute, request: FastifyRequest): Promise<unknown> {
  const context = { ...createOperationContext(services), clientAddress: request.ip };
  return route.handler(context, parseEndpointInput(route.endpoint, request));
}

export function registerEndpoint(app: FastifyInstance, services: ServerServices, route: Route): void {
  const { endpoint } = route;
  if (route.isPublic !== (endpoint.access === 'public')) {
    throw new Error(
      `endpoint=${endpoint.name} has access=${endpoint.access}, but its route has isPublic=${route.isPublic}`,
    );
  }

  const responseSchema = z.compile(endpoint.response);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    handler: async (request, reply) => {
      const result = await (route.isPublic
        ? runPublicRoute(services, route, request)
        : runMemberRoute(services, route, request));
      // Parsing removes every field that the contract does not declare.
      const response = responseSchema.parse(result);
      return reply
        .header('cache-control', 'no-store')
        .status(response === undefined ? 204 : 200)
        .send(response);
    },
  });
}
