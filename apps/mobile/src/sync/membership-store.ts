import { getMembershipEndpoint, type Membership } from '@car-wash/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../device/storage';
import { createJsonStore, type JsonStore } from './json-store';

/** The membership is stored apart from the cache, so that a session opens offline after the cache is discarded. */
export function getStoredMemberships(keyValueStore: KeyValueStore): JsonStore<Membership> {
  return createJsonStore(keyValueStore, 'membership:');
}

function describeAccess({ member }: Membership): string {
  return [member.role, member.isTechnician, ...[...member.siteIds].sort()].join();
}

/** Stores each fetched membership, and drops the other cached queries when the member's access has changed. */
export function trackMembership(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  initial: Membership,
): () => Membership {
  let membership = initial;
  queryClient.getQueryCache().subscribe((event) => {
    const isMembershipQuery = event.query.queryKey[0] === getMembershipEndpoint.name;
    if (!isMembershipQuery || event.type !== 'updated' || event.action.type !== 'success') return;

    const previousAccess = describeAccess(membership);
    membership = event.query.state.data as Membership;
    getStoredMemberships(keyValueStore).set(membership.member.id, membership);
    if (describeAccess(membership) !== previousAccess) {
      void queryClient.resetQueries({ predicate: (query) => query !== event.query });
    }
  });
  return () => membership;
}
