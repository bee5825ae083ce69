import type { DateRange } from '../time';
import type { TimeOffRequest } from './schemas';

/** A pending or approved request reserves its dates. */
export function isActiveTimeOff({ status }: Pick<TimeOffRequest, 'status'>): boolean {
  return status === 'pending' || status === 'approved';
}

export function doDateRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function findOverlappingTimeOff(requests: TimeOffRequest[], range: DateRange): TimeOffRequest | undefined {
  return requests.find((request) => isActiveTimeOff(request) && doDateRangesOverlap(request, range));
}
