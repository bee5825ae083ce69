import {
  ApiError,
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorBody,
} from '@car-wash/domain';
import type { DeviceServices } from '../device/services';

export const REQUEST_TIMEOUT_MS = 10_000;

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

function parseErrorBody(status: number, bodyText: string): ErrorBody {
  try {
    const body = JSON.parse(bodyText) as ErrorBody;
    if (typeof body.code === 'string') return body;
  } catch {
    // A proxy answers with a page of its own.
  }
  return {
    code: status === 413 ? 'request_too_large' : 'server_error',
    message: `status=${status} has no API error body`,
  };
}

export function createApiClient(device: DeviceServices, session?: ApiSession): ApiClient {
  async function sendRequest(
    endpoint: Endpoint,
    input: Record<string, unknown>,
    options: CallOptions,
  ): Promise<unknown> {
    const metadata = { ...options, sessionToken: session?.sessionToken, deviceTime: device.systemClock.getNow() };
    const { url, ...init } = buildHttpRequest(endpoint, input, metadata);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeout = setTimeout(abortRequest, options.timeoutMs ?? REQUEST_TIMEOUT_MS);
    session?.signal?.addEventListener('abort', abortRequest);
    try {
      if (session?.signal?.aborted) throw new Error('The session has ended');
      const response = await device.fetch(device.apiUrl + url, { ...init, signal: controller.signal });
      const bodyText = await response.text();
      if (session?.signal?.aborted) throw new Error('The session has ended');
      if (!response.ok) throw new ApiError(response.status, parseErrorBody(response.status, bodyText));
      return response.status === 204 ? undefined : JSON.parse(bodyText);
    } finally {
      clearTimeout(timeout);
      session?.signal?.removeEventListener('abort', abortRequest);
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
