import { randomUUID } from 'node:crypto';
import {
  ApiError,
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type RequestMetadata,
} from '@car-wash/domain';
import type { FastifyInstance } from 'fastify';

export type CallOptions = RequestMetadata & { clientAddress?: string };

/** Calls an endpoint, and rejects with an `ApiError` for a status of 400 or above. */
export type CallEndpoint = <Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  options?: CallOptions,
) => Promise<EndpointResponse<Definition>>;

export function createEndpointCaller(app: FastifyInstance, sessionToken?: string): CallEndpoint {
  return async (endpoint, input, options = {}) => {
    const request = buildHttpRequest(endpoint, input, { sessionToken, idempotencyKey: randomUUID(), ...options });
    const response = await app.inject({ ...request, remoteAddress: options.clientAddress });
    if (response.statusCode >= 400) throw new ApiError(response.statusCode, response.json());
    return response.statusCode === 204 ? (undefined as never) : response.json();
  };
}
