import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStore } from '../device/storage';
import { createJsonStore } from './json-store';

/** Increment it when a response changes shape. The stored cache is then discarded. */
const CACHE_VERSION = 1;
export const MAX_CACHED_QUERY_COUNT = 300;
const MAX_PERSISTED_QUERY_LENGTH = 300_000;

interface PersistedQuery {
  version: number;
  queryKey: QueryKey;
  savedAt: number;
  data: unknown;
}

/** Restores the member's queries, then stores each one as it changes. The returned function stops storing. */
export function persistQueryCache(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  memberId: string,
): () => void {
  const prefix = `cache:${memberId}:`;
  const store = createJsonStore<PersistedQuery>(keyValueStore, prefix);
  const queryCache = queryClient.getQueryCache();

  const persistedQueries = store.getValues();
  if (persistedQueries.some(({ version }) => version !== CACHE_VERSION)) {
    store.clear();
  } else {
    for (const { queryKey, data, savedAt } of persistedQueries)
      queryClient.setQueryData(queryKey, data, { updatedAt: savedAt });
    void queryClient.invalidateQueries({ refetchType: 'none' });
  }

  function evictOldestQueries(): void {
    const excessCount = queryCache.getAll().length - MAX_CACHED_QUERY_COUNT;
    if (excessCount <= 0) return;
    queryCache
      .findAll({ fetchStatus: 'idle', predicate: (query) => query.getObserversCount() === 0 })
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
      .slice(0, excessCount)
      .forEach((query) => queryCache.remove(query));
  }

  return queryCache.subscribe((event) => {
    if (event.type !== 'removed' && event.type !== 'updated') return;
    const { queryHash, queryKey, state } = event.query;
    if (event.type === 'removed' || state.data === undefined) {
      store.remove(queryHash);
    } else if (event.action.type === 'success') {
      const text = JSON.stringify({ version: CACHE_VERSION, queryKey, savedAt: state.dataUpdatedAt, data: state.data });
      // A list that was scrolled past the limit keeps its shorter, earlier copy.
      if (text.length <= MAX_PERSISTED_QUERY_LENGTH) keyValueStore.set(prefix + queryHash, text);
      evictOldestQueries();
    }
  });
}

export function deletePersistedCache(keyValueStore: KeyValueStore, memberId: string): void {
  createJsonStore(keyValueStore, `cache:${memberId}:`).clear();
}
