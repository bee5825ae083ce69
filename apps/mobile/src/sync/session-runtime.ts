import {
  getLocalDate,
  getMembershipEndpoint,
  type ApiError,
  type Membership,
  type ServerFrame,
} from '@car-wash/domain';
import type { DeviceServices } from '../device/services';
import { createApiClient, type ApiClient } from './api-client';
import { createBackoff } from './backoff';
import { persistQueryCache } from './cache-persistence';
import {
  applyCommands,
  createCommandRegistry,
  getCommandDefinition,
  type Command,
  type CommandRegistry,
  type OutboxCommand,
} from './command';
import { getStoredSiteId, listActiveSites } from './current-site';
import { createDrafts, type Drafts } from './drafts';
import { trackMembership } from './membership-store';
import { createOnlineWriter, type WriteOnline } from './online-writes';
import { createOutbox, type Outbox } from './outbox';
import { createQueryCache, type QueryCache } from './query-cache';
import { retryFailedQueries } from './query-retry';
import { createSocket, type Socket } from './socket';
import { createUploads, type Uploads } from './uploads';

/** Lets a burst of invalidations share one prefetch. */
const PREFETCH_DELAY_MS = 3000;

/** An owner can have hundreds of sites. */
const MAX_PREFETCHED_SITE_COUNT = 3;

export interface PrefetchContext {
  cache: QueryCache;
  membership: Membership;
  /** The current site, and a few more of the member's active sites. */
  siteIds: string[];
  /** The date in the workspace timezone. */
  today: string;
}

export interface FrameContext {
  cache: QueryCache;
  memberId: string;
  invalidateQueries(queryNames: string[]): Promise<void>;
}

export interface SyncFeature {
  commands?: OutboxCommand[];
  /** Fetches what the feature needs offline. It runs after sign-in and after invalidations; fresh queries are skipped. */
  prefetch?: (context: PrefetchContext) => Promise<unknown>;
  /** Writes the content of a socket frame to the cache. */
  handleFrame?: (frame: ServerFrame, context: FrameContext) => void;
}

/** Everything that belongs to one signed-in member. Stopping it aborts their requests. */
export interface SessionRuntime {
  /** Differs between two sessions of one member. */
  id: string;
  memberId: string;
  api: ApiClient;
  cache: QueryCache;
  outbox: Outbox;
  uploads: Uploads;
  socket: Socket;
  drafts: Drafts;
  registry: CommandRegistry;
  getMembership(): Membership;
  writeOnline: WriteOnline;
  /** Retries waiting writes at once, and refetches everything. */
  synchronize(): Promise<void>;
  stop(): void;
}

export interface SessionRuntimeOptions {
  device: DeviceServices;
  features: SyncFeature[];
  sessionToken: string;
  membership: Membership;
  onUnauthorized: (error: ApiError) => void;
}

export function createSessionRuntime(options: SessionRuntimeOptions): SessionRuntime {
  const { device, features, sessionToken, onUnauthorized } = options;
  const memberId = options.membership.member.id;
  const abortController = new AbortController();
  const { signal } = abortController;

  const api = createApiClient(device, { sessionToken, signal, onUnauthorized });
  const cache = createQueryCache(api);
  const stopPersisting = persistQueryCache(cache.queryClient, device.keyValueStore, memberId);
  const getMembership = trackMembership(cache.queryClient, device.keyValueStore, options.membership);
  const registry = createCommandRegistry(features.flatMap((feature) => feature.commands ?? []));
  const backoff = createBackoff(signal);
  const drafts = createDrafts(device.keyValueStore, memberId);
  const uploads = createUploads({ device, api, backoff, drafts, memberId, signal });
  let prefetchTimeout: ReturnType<typeof setTimeout> | undefined;

  function prefetchWorkingSet(): void {
    prefetchTimeout = undefined;
    const membership = getMembership();
    const siteIds = listActiveSites(membership, getStoredSiteId(device.keyValueStore, memberId))
      .slice(0, MAX_PREFETCHED_SITE_COUNT)
      .map(({ id }) => id);
    const today = getLocalDate(device.systemClock.getNow(), membership.workspace.timezone);
    // A failed prefetch is repeated at the next synchronization.
    void Promise.allSettled([
      cache.fetchQuery(getMembershipEndpoint, {}),
      ...features.map((feature) => feature.prefetch?.({ cache, membership, siteIds, today })),
    ]);
  }

  function invalidateQueries(queryNames?: string[]): Promise<void> {
    if (!signal.aborted) prefetchTimeout ??= setTimeout(prefetchWorkingSet, PREFETCH_DELAY_MS);
    return cache.invalidateQueries(queryNames);
  }

  function synchronize(): Promise<void> {
    backoff.skipDelays();
    return invalidateQueries();
  }

  const getAffectedQueryNames = (command: Command): string[] =>
    getCommandDefinition(registry, command.commandName).affectedQueryNames;
  const outbox = createOutbox({
    device,
    api,
    backoff,
    uploads,
    registry,
    memberId,
    signal,
    commitCommand: (command) =>
      cache.updateQueries(getAffectedQueryNames(command), (response, [queryName, queryInput]) =>
        applyCommands(registry, [command], queryName, response, { queryInput, membership: getMembership() }),
      ),
    onCommandSettled: (command) => void invalidateQueries(getAffectedQueryNames(command)),
  });

  /** A fetch in progress may predate the socket and is repeated too, but it finishes first, so that content shows. */
  async function recoverMissedEvents(): Promise<void> {
    backoff.skipDelays();
    const fetchingQueries = cache.queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
    await Promise.allSettled(fetchingQueries.map((query) => query.promise));
    await invalidateQueries();
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') void recoverMissedEvents();
    if (frame.type === 'invalidate') void invalidateQueries(frame.queryNames);
    for (const feature of features) feature.handleFrame?.(frame, { cache, memberId, invalidateQueries });
  }

  const socket = createSocket({
    device,
    sessionToken,
    backoff,
    signal,
    onPoll: () => void cache.invalidateQueries(),
    // The 401 of a request tells an ended session from a deactivation, and starts the matching sign-out.
    onUnauthorized: () => void Promise.allSettled([api.call(getMembershipEndpoint, {})]),
  });

  const subscriptions = [
    socket.subscribe(handleFrame),
    device.isOnline.subscribe(() => device.isOnline.getValue() && void synchronize()),
    device.appState.subscribe(() => device.appState.getValue() === 'active' && void synchronize()),
  ];
  retryFailedQueries({ device, queryClient: cache.queryClient, backoff, signal });
  prefetchWorkingSet();

  return {
    id: device.system.generateUuid(),
    memberId,
    api,
    cache,
    outbox,
    uploads,
    socket,
    drafts,
    registry,
    getMembership,
    writeOnline: createOnlineWriter(api, device.system.generateUuid, invalidateQueries),
    synchronize,
    stop() {
      abortController.abort();
      clearTimeout(prefetchTimeout);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopPersisting();
      cache.queryClient.clear();
    },
  };
}
