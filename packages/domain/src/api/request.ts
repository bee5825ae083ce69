import { getPathParameterNames, REQUEST_HEADERS, type Endpoint } from './endpoint';

export interface RequestMetadata {
  sessionToken?: string;
  idempotencyKey?: string;
  occurredAt?: string;
  deviceTime?: string;
}

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

function encodeQueryString(fields: [string, unknown][]): string {
  const pairs = fields
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function buildHeaders(metadata: RequestMetadata): Record<string, string> {
  const headers = {
    authorization: metadata.sessionToken && `Bearer ${metadata.sessionToken}`,
    [REQUEST_HEADERS.idempotencyKey]: metadata.idempotencyKey,
    [REQUEST_HEADERS.occurredAt]: metadata.occurredAt,
    [REQUEST_HEADERS.deviceTime]: metadata.deviceTime,
  };
  return Object.fromEntries(Object.entries(headers).filter((header): header is [string, string] => !!header[1]));
}

/** Distributes `input` over the path, the query string and the body. `url` is relative to the server's origin. */
export function buildHttpRequest(
  endpoint: Endpoint,
  input: Record<string, unknown>,
  metadata: RequestMetadata,
): HttpRequest {
  const { method } = endpoint;
  const pathParameterNames = getPathParameterNames(endpoint);
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(input[name])));
  const otherFields = Object.entries(input).filter(([name]) => !pathParameterNames.includes(name));
  const headers = buildHeaders(metadata);

  if (method === 'GET') return { method, url: path + encodeQueryString(otherFields), headers };
  return {
    method,
    url: path,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(otherFields)),
  };
}
