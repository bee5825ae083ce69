import {
  isSwapPending,
  listApprovalsEndpoint,
  listPendingTimesheetsEndpoint,
  type EndpointResponse,
} from '@car-wash/domain';
import type { QueryState } from '../../../ui';
import { useEndpointQuery, useIsManager } from '../../session';

export type Approvals = EndpointResponse<typeof listApprovalsEndpoint> &
  EndpointResponse<typeof listPendingTimesheetsEndpoint>;

/** Combines the schedule's requests with the pending timesheets. Staff get no data. */
export function useApprovals(now: string): QueryState<Approvals> {
  const options = { isEnabled: useIsManager() };
  const requestsQuery = useEndpointQuery(listApprovalsEndpoint, {}, options);
  const timesheetsQuery = useEndpointQuery(listPendingTimesheetsEndpoint, {}, options);
  const requests = options.isEnabled ? requestsQuery.data : undefined;

  return {
    data: requests &&
      timesheetsQuery.data && {
        ...requests,
        ...timesheetsQuery.data,
        swapRequests: requests.swapRequests.filter((request) => isSwapPending(request, now)),
      },
    error: requestsQuery.error ?? timesheetsQuery.error,
    refetch: () => Promise.all([requestsQuery.refetch(), timesheetsQuery.refetch()]),
  };
}
