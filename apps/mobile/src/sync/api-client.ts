import {
  ApiError,
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorBody,
} from '@car-wash/domain';
import type { DeviceServices } from '../device/services';

const REQUEST_TIMEOUT_MS = 10_000;

export interface CallOptions {
  idempotencyKey?: string;
  occurredAt?: string;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an `ApiError`, whose status is 0 for a network failure or a timeout. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: CallOptions,
  ): Promise<EndpointResponse<Definition>>;
}

export interface ApiSession {
  sessionToken: string;
  /** Aborts the requests in flight, and every later one. */
  signal?: AbortSignal;
  onUnauthorized?: (error: ApiError) => void;
}

/** Converts a response with an error status to the error that the API sent. */
export function createResponseError(status: number, bodyText: string): ApiError {
  try {
    const body = JSON.parse(bodyText) as ErrorBody;
    if (typeof body.code === 'string') return new ApiError(status, body);
  } catch {
    // A proxy answers with a page of its own.
  }
  // A proxy's 401, 403 or 404 is no decision of the server, so it must not end the session or fail a write.
  const message = `status=${status} has no API error body`;
  return status === 413
    ? new ApiError(413, { code: 'request_too_large', message })
    : new ApiError(502, { code: 'server_error', message });
}

export function createApiClient(device: DeviceServices, session?: ApiSession): ApiClient {
  const activeRequests = new Set<AbortController>();
  session?.signal?.addEventListener('abort', () => activeRequests.forEach((controller) => controller.abort()));

  async function sendRequest(
    endpoint: Endpoint,
    input: Record<string, unknown>,
    options: CallOptions,
  ): Promise<unknown> {
    const metadata = { ...options, sessionToken: session?.sessionToken, deviceTime: device.systemClock.getNow() };
    const { url, ...init } = buildHttpRequest(endpoint, input, metadata);
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), options.timeoutMs ?? REQUEST_TIMEOUT_MS);
    activeRequests.add(controller);
    try {
      if (session?.signal?.aborted) throw new Error('The session has ended');
      const response = await device.fetch(device.apiUrl + url, { ...init, signal: controller.signal });
      const bodyText = await response.text();
      if (session?.signal?.aborted) throw new Error('The session has ended');
      if (!response.ok) throw createResponseError(response.status, bodyText);
      return response.status === 204 ? undefined : JSON.parse(bodyText);
    } finally {
      clearTimeout(timeout);
      activeRequests.delete(controller);
    }
  }

  return {
    async call(endpoint, input, options = {}) {
      try {
        return (await sendRequest(endpoint, input, options)) as EndpointResponse<typeof endpoint>;
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw new ApiError(0, {
            code: 'network_error',
            message: `endpoint=${endpoint.name} failed: ${String(error)}`,
          });
        }
        if (error.status === 401) session?.onUnauthorized?.(error);
        throw error;
      }
    },
  };
}
