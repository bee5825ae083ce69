import { ApiError } from '@car-wash/domain';

/** `transient` retries, `unauthorized` waits for the next sign-in, and `permanent` fails visibly. */
export type ErrorClass = 'transient' | 'unauthorized' | 'permanent';

export function classifyError(error: unknown): ErrorClass {
  if (!(error instanceof ApiError)) return 'transient';
  if (error.status === 401) return 'unauthorized';
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && error.status !== 408 && error.status !== 429 ? 'permanent' : 'transient';
}
