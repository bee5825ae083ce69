import { getChannelEndpoint, listChannelsEndpoint, listMessagesEndpoint, sortChannels } from '@car-wash/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { PrefetchContext } from '../../sync/session-runtime';
import type { Feature } from '../session';
import {
  deleteMessageCommand,
  markChannelReadCommand,
  reportMessageCommand,
  sendMessageCommand,
  setChannelBlockedCommand,
  setChannelMutedCommand,
} from './commands';
import { handleChatFrame } from './socket-frames';
import { chatStrings } from './strings';

const PREFETCHED_CHANNEL_COUNT = 8;

async function prefetchRecentChannels({ cache }: PrefetchContext): Promise<void> {
  const { channels } = await cache.fetchQuery(listChannelsEndpoint, {});
  const recentChannels = sortChannels(channels).slice(0, PREFETCHED_CHANNEL_COUNT);
  await Promise.all(
    recentChannels
      .filter(({ lastMessage }) => lastMessage !== null)
      .flatMap(({ id: channelId }) => [
        cache.fetchQuery(listMessagesEndpoint, { channelId }),
        cache.fetchQuery(getChannelEndpoint, { channelId }),
      ]),
  );
}

export const chatFeature: Feature = {
  commands: [
    sendMessageCommand,
    deleteMessageCommand,
    markChannelReadCommand,
    setChannelMutedCommand,
    setChannelBlockedCommand,
    reportMessageCommand,
  ],
  prefetch: prefetchRecentChannels,
  handleFrame: handleChatFrame,
  menuItems: [
    { group: 'manage', order: 60, label: chatStrings.getLocalizedText('reports'), icon: Flag, href: '/chat/reports' },
  ],
  notificationRoutes: {
    channel: (channelId) => `/chat/${channelId}`,
    message_report: () => '/chat/reports',
  },
};
