import { listChannelsEndpoint, openDirectChannelEndpoint } from '@car-wash/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { QueryContent, Screen } from '../../ui';
import { useEndpointQuery } from '../session';
import { chatStrings } from './strings';
import { ThreadSkeleton } from './thread-skeleton';

/** Replaces itself with the thread of the direct chat with the route's `memberId`. */
export function DirectChatScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const channels = useEndpointQuery(listChannelsEndpoint, {}).data?.channels;
  const listedChannel = channels?.find(({ peer }) => peer?.id === memberId);
  // The action always returns the same id, so it can be cached and repeated like a query.
  const query = useEndpointQuery(openDirectChannelEndpoint, { memberId }, { isEnabled: !listedChannel });
  const channelId = listedChannel?.id ?? query.data?.channelId;

  if (channelId) return <Redirect href={`/chat/${channelId}`} />;
  return (
    <Screen title={t('newMessage')} needsConnection>
      <QueryContent query={query} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
