import { getChannelEndpoint, listChannelsEndpoint, type Channel, type ChannelDetail } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { classifyError } from '../../sync/classify-error';
import { useEndpointQuery, type EndpointQuery } from '../session';

interface RouteChannel {
  /** From the list where possible, which is cached and follows the socket. Undefined once access is lost. */
  channel: Channel | undefined;
  detailQuery: EndpointQuery<ChannelDetail>;
}

/** Returns the channel of the route's `channelId`. */
export function useRouteChannel(): RouteChannel {
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  const listedChannel = useEndpointQuery(listChannelsEndpoint, {}).data?.channels.find(({ id }) => id === channelId);
  const detailQuery = useEndpointQuery(getChannelEndpoint, { channelId });
  const isInaccessible = classifyError(detailQuery.error) === 'permanent';
  return { channel: isInaccessible ? undefined : (listedChannel ?? detailQuery.data?.channel), detailQuery };
}
