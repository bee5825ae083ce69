import { canApproveFor, getMemberTimesheetEndpoint, type MemberTimesheet } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEndpointQuery, useMembership, type EndpointQuery } from '../session';

interface MemberTimesheetRoute {
  memberId: string;
  date: string | undefined;
  query: EndpointQuery<MemberTimesheet>;
  /** False for a manager's own timesheet. */
  isReviewer: boolean;
}

/** Loads the timesheet that the route's `memberId` and `date` name. */
export function useMemberTimesheet(): MemberTimesheetRoute {
  const { memberId, date } = useLocalSearchParams<{ memberId: string; date?: string }>();
  const query = useEndpointQuery(getMemberTimesheetEndpoint, { memberId, date });
  return { memberId, date, query, isReviewer: canApproveFor(useMembership().member, memberId) };
}
