import type { Endpoint, ParsedEndpointInput } from '@car-wash/domain';
import type { z } from 'zod';
import type { PublicContext, RequestContext } from '../context';

type Handler<Context, Definition extends Endpoint> = (
  context: Context,
  input: ParsedEndpointInput<Definition>,
) => Promise<z.input<Definition['response']>>;

export interface MemberRoute {
  isPublic: false;
  endpoint: Endpoint;
  handler: Handler<RequestContext, Endpoint>;
}

export interface PublicRoute {
  isPublic: true;
  endpoint: Endpoint;
  handler: Handler<PublicContext, Endpoint>;
}

export type Route = MemberRoute | PublicRoute;

/** Binds a handler that runs after authentication. For a command or an action, `context.database` is a transaction. */
export function createRoute<Definition extends Endpoint>(
  endpoint: Definition,
  handler: Handler<RequestContext, Definition>,
): MemberRoute {
  return { isPublic: false, endpoint, handler: handler as MemberRoute['handler'] };
}

/** Binds a handler that needs no session. It opens its own transaction with `runInTransaction`. */
export function createPublicRoute<Definition extends Endpoint>(
  endpoint: Definition,
  handler: Handler<PublicContext, Definition>,
): PublicRoute {
  return { isPublic: true, endpoint, handler: handler as PublicRoute['handler'] };
}
