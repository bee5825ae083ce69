import { z } from 'zod';
import type { Role } from '../access/rules';

/** `public` needs no session. Any other value is the lowest role that may call the endpoint. */
export type EndpointAccess = 'public' | Role;

interface EndpointDefinition<InputSchema extends z.ZodObject> {
  name: string;
  summary: string;
  /** A `:segment` takes the input field of that name. The other fields form the query string or the JSON body. */
  path: `/v1/${string}`;
  access: EndpointAccess;
  input: InputSchema;
}

type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint<
  InputSchema extends z.ZodObject = z.ZodObject,
  ResponseSchema extends z.ZodType = z.ZodType,
> extends EndpointDefinition<InputSchema> {
  kind: 'query' | 'command' | 'action';
  method: 'GET' | WriteMethod;
  response: ResponseSchema;
  /** The query can be fetched together with the other Home sections. Its input is empty, or `siteId` alone. */
  isHomeSection?: boolean;
  /** A member deactivated within `DEACTIVATION_GRACE_DAYS` may still call the command. */
  allowsDeactivatedMember?: boolean;
}

export type EndpointInput<Definition extends Endpoint> = z.input<Definition['input']>;
export type ParsedEndpointInput<Definition extends Endpoint> = z.output<Definition['input']>;
export type EndpointResponse<Definition extends Endpoint> = z.output<Definition['response']>;

/** Defines a read. */
export function defineQuery<InputSchema extends z.ZodObject, ResponseSchema extends z.ZodType>(
  definition: EndpointDefinition<InputSchema> & { response: ResponseSchema; isHomeSection?: boolean },
): Endpoint<InputSchema, ResponseSchema> {
  return { ...definition, kind: 'query', method: 'GET' };
}

/** Defines a write that runs once per `Idempotency-Key` and answers 204, so a replay needs no stored content. */
export function defineCommand<InputSchema extends z.ZodObject>(
  definition: EndpointDefinition<InputSchema> & { method: WriteMethod; allowsDeactivatedMember?: boolean },
): Endpoint<InputSchema, z.ZodVoid> {
  return { ...definition, kind: 'command', response: z.void() };
}

/** Defines a POST that returns content. It has no idempotency record, so its handler must be safe to repeat. */
export function defineAction<InputSchema extends z.ZodObject, ResponseSchema extends z.ZodType>(
  definition: EndpointDefinition<InputSchema> & { response: ResponseSchema },
): Endpoint<InputSchema, ResponseSchema> {
  return { ...definition, kind: 'action', method: 'POST' };
}

export function getPathParameterNames(endpoint: Endpoint): string[] {
  return endpoint.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}

export const REQUEST_HEADERS = {
  idempotencyKey: 'idempotency-key',
  /** Device time at which the member performed the action. */
  occurredAt: 'x-occurred-at',
  /** Device time at which the request was sent. */
  deviceTime: 'x-device-time',
} as const;
