import type { Endpoint, EndpointInput, EndpointResponse } from '@car-wash/domain';
import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { applyCommands, type Command, type OutboxCommand } from '../../sync/command';
import { createCommandSelector, createIncrementalUpdater } from '../../sync/pending-commands';
import { useFeedback, type QueryState } from '../../ui';
import { useRuntime } from './contexts';
import { useOutboxSelector } from './use-outbox-selector';

type CommandOf<Definition extends OutboxCommand> = Parameters<Definition['describe']>[0];

/** Returns the commands of one kind that are still in the outbox, refused ones included. */
export function useCommands<Definition extends OutboxCommand>(definition: Definition): CommandOf<Definition>[] {
  const { name } = definition.endpoint;
  const selectCommands = useMemo(() => createCommandSelector(({ commandName }) => commandName === name), [name]);
  return useOutboxSelector(selectCommands);
}

/** Returns whether a command of the partition is waiting to be sent. */
export function useIsSending(partitionKey: string): boolean {
  return useOutboxSelector(({ commands }) =>
    commands.some((command) => command.partitionKey === partitionKey && !command.failure),
  );
}

/** Returns whether a command of any partition, whose input has `id` in `idField`, is waiting to be sent. */
export function useIsItemSending(idField: string, id: string): boolean {
  return useOutboxSelector(({ commands }) => commands.some(({ input, failure }) => input[idField] === id && !failure));
}

/** Reads the cached responses of `endpoint` for every input, without subscribing to them. */
export function useCachedResponses<Definition extends Endpoint>(endpoint: Definition): EndpointResponse<Definition>[] {
  return useRuntime()
    .cache.queryClient.getQueriesData<EndpointResponse<Definition>>({ queryKey: [endpoint.name] })
    .flatMap(([, response]) => (response === undefined ? [] : [response]));
}

/** Returns the pending commands that update the named query. */
function useUpdatingCommands(queryName: string): Command[] {
  const { registry } = useRuntime();
  const selectCommands = useMemo(() => {
    const definitions = [...registry.values()].filter(({ updates }) =>
      updates.some(({ query }) => query.name === queryName),
    );
    const commandNames = new Set(definitions.map(({ endpoint }) => endpoint.name));
    return createCommandSelector(({ commandName, failure }) => !failure && commandNames.has(commandName));
  }, [registry, queryName]);
  return useOutboxSelector(selectCommands);
}

/** Returns `response` with the pending commands applied. */
export function usePendingUpdates<Definition extends Endpoint>(
  { name: queryName }: Definition,
  input: EndpointInput<Definition>,
  response: EndpointResponse<Definition> | undefined,
): EndpointResponse<Definition> | undefined {
  const { registry, getMembership } = useRuntime();
  const pendingCommands = useUpdatingCommands(queryName);
  // Callers pass a new input object on every render.
  const inputText = hashKey([input]);

  const updateResponse = useMemo(() => {
    if (response === undefined) return undefined;
    const [queryInput] = JSON.parse(inputText) as [Record<string, unknown>];
    return createIncrementalUpdater(response, (baseResponse, commands) =>
      applyCommands(registry, commands, queryName, baseResponse, { queryInput, membership: getMembership() }),
    );
  }, [registry, queryName, response, inputText, getMembership]);
  return useMemo(() => updateResponse?.(pendingCommands), [updateResponse, pendingCommands]);
}

export interface EndpointQuery<Response> extends QueryState<Response> {
  /** Does nothing unless the response has a `nextCursor`. */
  fetchNextPage: () => void;
  isFetchingNextPage: boolean;
}

interface EndpointQueryOptions<Response> {
  isEnabled?: boolean;
  /** Stands in while nothing is cached: typically an item from a list, which may exist only in the outbox. */
  fallbackData?: Response;
}

/** Returns a query's cached response without the pending commands, so that a write causes no render. */
export function useServerQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  isEnabled = true,
): UseQueryResult<EndpointResponse<Definition>> {
  const { cache } = useRuntime();
  return useQuery({ ...cache.getQueryOptions(endpoint, input), enabled: isEnabled }, cache.queryClient);
}

/** Returns a query's cached response at once, with pending commands applied, and refetches it when stale. */
export function useEndpointQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { isEnabled = true, fallbackData }: EndpointQueryOptions<EndpointResponse<Definition>> = {},
): EndpointQuery<EndpointResponse<Definition>> {
  const { cache } = useRuntime();
  const { showError } = useFeedback();
  const [isFetchingNextPage, setIsFetchingNextPage] = useState(false);
  const { data, error, refetch } = useServerQuery(endpoint, input, isEnabled);

  function fetchNextPage(): void {
    if (isFetchingNextPage || !(data as { nextCursor?: string | null } | undefined)?.nextCursor) return;
    setIsFetchingNextPage(true);
    cache
      .fetchNextPage(endpoint, input)
      .catch(showError)
      .finally(() => setIsFetchingNextPage(false));
  }

  return {
    data: usePendingUpdates(endpoint, input, data ?? fallbackData),
    error,
    refetch: () => refetch(),
    fetchNextPage,
    isFetchingNextPage,
  };
}
