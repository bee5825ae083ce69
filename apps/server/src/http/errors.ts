import { ApiError } from '@car-wash/domain';
import type { RequestContext } from '../context';

type FieldErrors = Record<string, string>;

export class InvalidInputError extends ApiError {
  constructor(code: string, message: string, fields?: FieldErrors) {
    super(400, { code, message, fields });
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string) {
    super(401, { code, message });
  }
}

/** The row is visible to the caller, but the action is not allowed. */
export class ForbiddenError extends ApiError {
  constructor(code: string, message: string) {
    super(403, { code, message });
  }
}

/** The row does not exist, or is outside the caller's workspace or sites. */
export class NotFoundError extends ApiError {
  constructor(parameterName: string, value: string) {
    super(404, { code: 'not_found', message: `${parameterName}=${value} was not found` });
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, fields?: FieldErrors) {
    super(409, { code, message, fields });
  }
}

/** Refuses a command but keeps part of its input: `storeInput` runs in a new transaction after the rollback. */
export class RetainedInputError extends ApiError {
  readonly storeInput: (context: RequestContext) => Promise<void>;

  constructor({ status, code, message, fields }: ApiError, storeInput: (context: RequestContext) => Promise<void>) {
    super(status, { code, message, fields });
    this.storeInput = storeInput;
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(message: string) {
    super(429, { code: 'too_many_attempts', message });
  }
}
