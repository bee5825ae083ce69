import { ApiError, type ErrorBody } from '@car-wash/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { DatabaseUnavailableError } from '../database/availability';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
  429: 'too_many_attempts',
};

function convertToApiError(error: FastifyError | Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new ApiError(409, { code: 'already_exists', message: `constraint=${error.constraint} was violated` });
  }
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, { code: 'not_found', message: 'A referenced row was not found' });
  }
  const status = 'statusCode' in error ? error.statusCode : undefined;
  if (status !== undefined && status < 500) {
    return new ApiError(status, { code: CLIENT_ERROR_CODES[status] ?? 'invalid_request', message: error.message });
  }
  return new ApiError(500, { code: 'server_error', message: 'Internal server error' });
}

export function handleError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = convertToApiError(error);
  if (status >= 500)
    request.log.error({ err: error instanceof DatabaseUnavailableError ? error.cause : error }, 'Request failed');
  void reply.status(status).send({ code, message, fields } satisfies ErrorBody);
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  void reply
    .status(404)
    .send({ code: 'not_found', message: `No route for method=${request.method}` } satisfies ErrorBody);
}
