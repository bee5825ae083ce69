import { getOverviewEndpoint, type EndpointResponse } from '@car-wash/domain';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../device/context';
import type { QueryState } from '../../ui';
import { useEndpointQuery, useIsScreenVisible } from '../session';

const POLL_INTERVAL_MS = 60_000;

/** Polls while the screen is visible. Invalidation would refetch on every punch and answer at every site. */
export function useOverview(): QueryState<EndpointResponse<typeof getOverviewEndpoint>> {
  const query = useEndpointQuery(getOverviewEndpoint, {});
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const refetchOverview = useEffectEvent(() => void query.refetch());

  useEffect(() => {
    if (!isVisible || !isOnline) return undefined;
    refetchOverview();
    const interval = setInterval(() => refetchOverview(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isVisible, isOnline]);
  return query;
}
