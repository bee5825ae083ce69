import type { Endpoint, EndpointInput, EndpointResponse } from '@car-wash/domain';
import { setPartiallyUpdatedResponse, type QueryCache } from './query-cache';

/**
 * Applies an idempotent `update` to one cached response, and keeps its staleness. `update` returns undefined when the
 * response is too old to be updated, which invalidates it.
 */
export function patchCachedQuery<Definition extends Endpoint>(
  { queryClient, getQueryOptions }: QueryCache,
  endpoint: Definition,
  input: EndpointInput<Definition>,
  update: (response: EndpointResponse<Definition>) => EndpointResponse<Definition> | undefined,
): void {
  const filters = { queryKey: getQueryOptions(endpoint, input).queryKey, exact: true };
  const query = queryClient.getQueryCache().find<EndpointResponse<Definition>>(filters);

  function applyUpdate(): void {
    if (query?.state.data === undefined) return;
    const { data, fetchStatus } = query.state;
    const updatedResponse = update(data);
    if (updatedResponse === undefined) {
      if (fetchStatus === 'idle') void queryClient.invalidateQueries(filters);
    } else if (updatedResponse !== data) {
      setPartiallyUpdatedResponse(queryClient, filters.queryKey, updatedResponse);
    }
  }

  // A fetch in progress may have read the server before the event, and would then undo the update.
  if (query?.state.fetchStatus === 'fetching') void Promise.allSettled([query.promise]).then(applyUpdate);
  applyUpdate();
}
