import type { Endpoint, EndpointInput, EndpointResponse } from '@car-wash/domain';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { applyCommands, getCommandDefinition, type Command, type OutboxCommand } from '../../sync/command';
import { useFeedback, type QueryState } from '../../ui';
import { useRuntime } from './contexts';

type CommandOf<Definition extends OutboxCommand> = Parameters<Definition['describe']>[0];

/** Returns the commands of one kind that are still in the outbox, refused ones included. */
export function useCommands<Definition extends OutboxCommand>(definition: Definition): CommandOf<Definition>[] {
  return useStore(
    useRuntime().outbox.store,
    useShallow(({ commands }) => commands.filter(({ commandName }) => commandName === definition.endpoint.name)),
  );
}

/** Returns whether a command of the partition is waiting to be sent. */
export function useIsSending(partitionKey: string): boolean {
  return useStore(useRuntime().outbox.store, ({ commands }) =>
    commands.some((command) => command.partitionKey === partitionKey && !command.failure),
  );
}

/** Reads the cached responses of `endpoint` for every input, without subscribing to them. */
export function useCachedResponses<Definition extends Endpoint>(endpoint: Definition): EndpointResponse<Definition>[] {
  return useRuntime()
    .cache.queryClient.getQueriesData<EndpointResponse<Definition>>({ queryKey: [endpoint.name] })
    .flatMap(([, response]) => (response === undefined ? [] : [response]));
}

/** Returns `response` with the pending commands applied. */
export function usePendingUpdates<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  response: EndpointResponse<Definition> | undefined,
): EndpointResponse<Definition> | undefined {
  const { outbox, registry, getMembership } = useRuntime();
  const updatesQuery = ({ commandName, failure }: Command): boolean =>
    !failure && getCommandDefinition(registry, commandName).updates.some(({ query }) => query.name === endpoint.name);
  const commands = useStore(
    outbox.store,
    useShallow((state) => state.commands.filter(updatesQuery)),
  );
  // Callers pass a new input object on every render.
  const inputText = hashKey([input]);

  return useMemo(() => {
    if (response === undefined) return undefined;
    const [queryInput] = JSON.parse(inputText) as [Record<string, unknown>];
    return applyCommands(registry, commands, endpoint.name, response, { queryInput, membership: getMembership() });
  }, [registry, commands, endpoint, response, inputText, getMembership]);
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

/** Returns a query's cached response at once, with pending commands applied, and refetches it when stale. */
export function useEndpointQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { isEnabled = true, fallbackData }: EndpointQueryOptions<EndpointResponse<Definition>> = {},
): EndpointQuery<EndpointResponse<Definition>> {
  const { cache } = useRuntime();
  const { showError } = useFeedback();
  const [isFetchingNextPage, setIsFetchingNextPage] = useState(false);
  const { data, error, refetch } = useQuery(
    { ...cache.getQueryOptions(endpoint, input), enabled: isEnabled },
    cache.queryClient,
  );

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
