import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

// A query string can hold a media signature or a search term, so only the path is logged.
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, path: request.url.split('?')[0], remoteAddress: request.ip };
}

// A pg error's other properties (`detail`, `where`) quote row values.
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}

/** Logs one line per request, at its end, where Fastify logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = {
      req: request,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log[error ? 'error' : 'info'](fields, 'Request completed');
  }
}
