import { ApiError } from '@car-wash/domain';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, and shutdown or restart. */
const UNAVAILABLE_STATE_PATTERN = /^(08(?!P01)|53|57P)/;

/** The status is a 5xx, so the phone keeps its write and retries. */
export class DatabaseUnavailableError extends ApiError {
  constructor(cause: unknown) {
    super(503, { code: 'service_unavailable', message: 'The database is unavailable' });
    this.cause = cause;
  }
}

export function throwConnectError(error: unknown): never {
  throw new DatabaseUnavailableError(error);
}

/** A statement's error that PostgreSQL did not send comes from the connection, which is then closed. */
export function throwStatementError(error: unknown, client: pg.Client): never {
  const isRefusedStatement = error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (isRefusedStatement) throw error;
  void client.end();
  throw new DatabaseUnavailableError(error);
}
