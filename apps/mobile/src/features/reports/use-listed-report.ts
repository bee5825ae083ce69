import type { Endpoint, EndpointResponse, Page } from '@car-wash/domain';
import { useRuntime } from '../session';

type PageItem<Definition extends Endpoint> = EndpointResponse<Definition> extends Page<infer Item> ? Item : never;

/** Finds a report in any cached response of `listEndpoint`, so that its screen opens offline. */
export function useListedReport<Definition extends Endpoint>(
  listEndpoint: Definition,
  reportId: string,
): PageItem<Definition> | undefined {
  return useRuntime()
    .cache.queryClient.getQueriesData<Page<PageItem<Definition> & { id: string }>>({ queryKey: [listEndpoint.name] })
    .flatMap(([, page]) => page?.items ?? [])
    .find(({ id }) => id === reportId);
}
