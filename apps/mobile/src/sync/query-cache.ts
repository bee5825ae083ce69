import { ApiError, type Endpoint, type EndpointInput, type EndpointResponse, type Page } from '@car-wash/domain';
import { QueryCache as TanstackQueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import { createHomeBatcher } from './home-batcher';

/** Server events invalidate a query sooner. */
const STALE_TIME_MS = 5 * 60_000;

export type EndpointQueryKey = [queryName: string, input: Record<string, unknown>];

export interface EndpointQueryOptions<Response> {
  queryKey: EndpointQueryKey;
  queryFn: () => Promise<Response>;
}

export interface QueryCache {
  queryClient: QueryClient;
  getQueryOptions<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): EndpointQueryOptions<EndpointResponse<Definition>>;
  /** Returns the cached response while it is fresh, and fetches otherwise. */
  fetchQuery<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): Promise<EndpointResponse<Definition>>;
  /** Appends the next page to the cached response of a paginated query. */
  fetchNextPage(endpoint: Endpoint, input: Record<string, unknown>): Promise<void>;
  /** Cancels the fetches of the named queries, then replaces each cached response with the result of `update`. */
  updateQueries(
    queryNames: string[],
    update: (response: unknown, queryKey: EndpointQueryKey) => unknown,
  ): Promise<void>;
  /** Marks the named queries, or all, as stale. Resolves when those on screen are refetched. */
  invalidateQueries(queryNames?: string[]): Promise<void>;
}

function matchQueryNames(queryNames: string[] | undefined): { predicate: (query: Query) => boolean } {
  return { predicate: ({ queryKey }) => queryNames === undefined || queryNames.includes(queryKey[0] as string) };
}

function appendPage(loadedPages: Page<unknown>, nextPage: Page<unknown>): Page<unknown> {
  return { ...loadedPages, items: [...loadedPages.items, ...nextPage.items], nextCursor: nextPage.nextCursor };
}

/** Replaces a cached response with a partial update of it, which leaves it as stale as it was. */
export function setPartiallyUpdatedResponse(
  queryClient: QueryClient,
  queryKey: EndpointQueryKey,
  response: unknown,
): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, response, { updatedAt: state?.dataUpdatedAt });
  if (state?.isInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // `retryFailedQueries` replaces the library's retries.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity } },
    queryCache: new TanstackQueryCache({
      onError(error, query) {
        const isInaccessible = error instanceof ApiError && (error.status === 403 || error.status === 404);
        if (isInaccessible) query.setState({ data: undefined });
      },
    }),
  });
}

export function createQueryCache(api: ApiClient): QueryCache {
  const queryClient = createQueryClient();
  const fetchHomeSection = createHomeBatcher(api);
  const getCachedPages = (queryKey: EndpointQueryKey): Page<unknown> | undefined => queryClient.getQueryData(queryKey);

  /** A paginated query is cached as one page. A refetch restores its length, so a scrolled list does not jump. */
  async function fetchLoadedPages(endpoint: Endpoint, input: Record<string, unknown>): Promise<Page<unknown>> {
    const isOnScreen = queryClient
      .getQueryCache()
      .find({ queryKey: [endpoint.name, input] })
      ?.isActive();
    const loadedCount = isOnScreen ? (getCachedPages([endpoint.name, input])?.items?.length ?? 0) : 0;
    let pages = (await api.call(endpoint, input)) as Page<unknown>;
    while (pages.nextCursor && pages.items.length < loadedCount) {
      pages = appendPage(pages, (await api.call(endpoint, { ...input, cursor: pages.nextCursor })) as Page<unknown>);
    }
    return pages;
  }

  function fetchResponse(endpoint: Endpoint, input: Record<string, unknown>): Promise<unknown> {
    if (endpoint.isHomeSection) return fetchHomeSection(endpoint, input);
    return 'cursor' in endpoint.input.shape ? fetchLoadedPages(endpoint, input) : api.call(endpoint, input);
  }

  const getQueryOptions: QueryCache['getQueryOptions'] = (endpoint, input) => ({
    queryKey: [endpoint.name, input],
    queryFn: () => fetchResponse(endpoint, input) as Promise<EndpointResponse<typeof endpoint>>,
  });

  return {
    queryClient,
    getQueryOptions,
    fetchQuery: (endpoint, input) => queryClient.fetchQuery(getQueryOptions(endpoint, input)),

    async fetchNextPage(endpoint, input) {
      const queryKey: EndpointQueryKey = [endpoint.name, input];
      const cursor = getCachedPages(queryKey)?.nextCursor;
      if (!cursor) return;
      const nextPage = (await api.call(endpoint, { ...input, cursor })) as Page<unknown>;
      const loadedPages = getCachedPages(queryKey);
      if (loadedPages?.nextCursor !== cursor) return;
      setPartiallyUpdatedResponse(queryClient, queryKey, appendPage(loadedPages, nextPage));
    },

    async updateQueries(queryNames, update) {
      await queryClient.cancelQueries(matchQueryNames(queryNames));
      for (const [queryKey, response] of queryClient.getQueriesData(matchQueryNames(queryNames))) {
        if (response === undefined) continue;
        const updatedResponse = update(response, queryKey as EndpointQueryKey);
        if (updatedResponse !== response) queryClient.setQueryData(queryKey, updatedResponse);
      }
    },

    async invalidateQueries(queryNames) {
      // Without the cancellation, TanStack Query ignores an invalidation that arrives during a first fetch.
      await queryClient.cancelQueries(matchQueryNames(queryNames));
      await queryClient.invalidateQueries(matchQueryNames(queryNames));
    },
  };
}
