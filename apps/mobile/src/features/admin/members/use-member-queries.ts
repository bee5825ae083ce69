import {
  getManagedMemberEndpoint,
  getMembershipEndpoint,
  listManagedMembersEndpoint,
  listSiteMembersEndpoint,
  MANAGED_MEMBER_QUERIES,
  matchesSearchText,
  type ManagedMember,
  type MemberStatus,
  type Page,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useDebouncedText } from '../../../ui';
import { useEndpointQuery, type EndpointQuery } from '../../session';

/** The queries to refetch after a write to a member. */
export const MEMBER_QUERIES = [...MANAGED_MEMBER_QUERIES, listSiteMembersEndpoint, getMembershipEndpoint];

/** Filters on the phone when the unfiltered list is fully loaded, and asks the server otherwise. */
export function useMemberSearch(searchText: string, status?: MemberStatus): EndpointQuery<Page<ManagedMember>> {
  const unfilteredQuery = useEndpointQuery(listManagedMembersEndpoint, {});
  const loadedPage = unfilteredQuery.data;
  const search = useDebouncedText(searchText.trim());
  const needsServer = !!loadedPage?.nextCursor && (search !== '' || status !== undefined);
  const serverQuery = useEndpointQuery(listManagedMembersEndpoint, { search, status }, { isEnabled: needsServer });
  if (needsServer) return serverQuery;

  const isMatch = (member: ManagedMember): boolean =>
    (status === undefined || member.status === status) &&
    matchesSearchText(searchText, member.name, member.email, member.payrollId);
  return { ...unfilteredQuery, data: loadedPage && { ...loadedPage, items: loadedPage.items.filter(isMatch) } };
}

/** Returns the member that the route's `memberId` names. The list's copy stands in until it is loaded. */
export function useRouteMember(): EndpointQuery<ManagedMember> {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const listQuery = useEndpointQuery(listManagedMembersEndpoint, {}, { isEnabled: false });
  const fallbackData = listQuery.data?.items.find(({ id }) => id === memberId);
  return useEndpointQuery(getManagedMemberEndpoint, { memberId }, { fallbackData });
}
