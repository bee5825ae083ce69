import type { Query, QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../device/services';
import type { Backoff } from './backoff';
import { classifyError } from './classify-error';

interface QueryRetryOptions {
  device: DeviceServices;
  queryClient: QueryClient;
  backoff: Backoff;
  signal: AbortSignal;
}

/** A failed fetch leaves its query invalidated. Its error can be gone, because any update of the response clears it. */
function needsRetry({ state }: Query): boolean {
  return state.isInvalidated && (state.error === null || classifyError(state.error) === 'transient');
}

/**
 * Refetches the queries on screen after a transient failure, with backoff, until they succeed. TanStack Query's own
 * retries would withhold the error from the screen, and keep the caller of a refetch waiting.
 */
export function retryFailedQueries({ device, queryClient, backoff, signal }: QueryRetryOptions): void {
  const queryCache = queryClient.getQueryCache();
  let isRetrying = false;

  function listQueriesToRetry(): Query[] {
    // The return of the signal or of the app refetches everything.
    if (signal.aborted || !device.isOnline.getValue() || device.appState.getValue() === 'background') return [];
    return queryCache.findAll({ type: 'active', predicate: needsRetry });
  }

  function refetchQuery(query: Query): Promise<unknown> {
    const { error, status } = query.state;
    const response = query.fetch();
    // Starting a fetch clears the error of a query without data, which would flash the screen's skeleton.
    query.setState({ error, status });
    return response;
  }

  /** One loop serves all queries, so that the Home sections still share a request. */
  async function retryUntilFetched(): Promise<void> {
    isRetrying = true;
    const retryDelay = backoff.createDelay();
    while (listQueriesToRetry().length > 0) {
      await retryDelay.wait();
      await Promise.allSettled(listQueriesToRetry().map(refetchQuery));
    }
    isRetrying = false;
  }

  queryCache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error' && !isRetrying) void retryUntilFetched();
  });
}
