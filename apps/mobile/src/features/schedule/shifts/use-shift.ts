import {
  ApiError,
  getOwnScheduleEndpoint,
  getShiftEndpoint,
  type EndpointResponse,
  type ShiftDetail,
} from '@car-wash/domain';
import { useEndpointQuery, useRuntime, type EndpointQuery } from '../../session';

/** Returns a shift. Until it loads, and offline, a cached week that holds the shift stands in. */
export function useShift(shiftId: string): EndpointQuery<ShiftDetail> {
  const { queryClient } = useRuntime().cache;
  const query = useEndpointQuery(getShiftEndpoint, { shiftId }, { isEnabled: shiftId !== '' });
  const isRemoved = query.error instanceof ApiError && query.error.status === 404;
  if (query.data || isRemoved) return query;

  const cachedShift = queryClient
    .getQueriesData<EndpointResponse<typeof getOwnScheduleEndpoint>>({ queryKey: [getOwnScheduleEndpoint.name] })
    .flatMap(([, week]) => week?.shifts ?? [])
    .find(({ id }) => id === shiftId);
  return { ...query, data: cachedShift };
}
