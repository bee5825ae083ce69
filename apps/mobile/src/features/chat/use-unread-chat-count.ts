import { getTotalUnreadCount, listChannelsEndpoint } from '@car-wash/domain';
import { useEndpointQuery } from '../session';

export function useUnreadChatCount(): number {
  return getTotalUnreadCount(useEndpointQuery(listChannelsEndpoint, {}).data?.channels ?? []);
}
