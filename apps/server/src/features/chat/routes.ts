import {
  deleteMessageEndpoint,
  getChannelEndpoint,
  listChannelsEndpoint,
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  markChannelReadEndpoint,
  openDirectChannelEndpoint,
  reportMessageEndpoint,
  resolveMessageReportEndpoint,
  sendMessageEndpoint,
  setChannelBlockedEndpoint,
  setChannelMutedEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { getChannel, listChannelMembers, listChannels } from './channel-queries';
import { markChannelRead, openDirectChannel, setChannelBlocked, setChannelMuted } from './channel-service';
import { deleteOwnMessage } from './delete-message';
import { listMessages } from './message-queries';
import { listOpenReports, reportMessage, resolveReport } from './reports';
import { sendMessage } from './send-message';

export const chatFeature: ServerFeature = {
  routes: [
    createRoute(listChannelsEndpoint, async (context) => ({ channels: await listChannels(context) })),

    createRoute(getChannelEndpoint, async (context, { channelId }) => {
      const channel = await getChannel(context, channelId);
      return { channel, members: await listChannelMembers(context, channel) };
    }),

    createRoute(openDirectChannelEndpoint, async (context, { memberId }) => ({
      channelId: await openDirectChannel(context, memberId),
    })),

    createRoute(markChannelReadEndpoint, (context, input) => markChannelRead(context, input.channelId, input.sequence)),
    createRoute(setChannelMutedEndpoint, (context, input) => setChannelMuted(context, input.channelId, input.isMuted)),
    createRoute(setChannelBlockedEndpoint, (context, input) =>
      setChannelBlocked(context, input.channelId, input.isBlocked),
    ),

    createRoute(listMessagesEndpoint, (context, input) => listMessages(context, input.channelId, input.cursor)),
    createRoute(sendMessageEndpoint, sendMessage),
    createRoute(deleteMessageEndpoint, (context, input) => deleteOwnMessage(context, input.channelId, input.messageId)),

    createRoute(reportMessageEndpoint, reportMessage),
    createRoute(listMessageReportsEndpoint, (context, input) => listOpenReports(context, input.cursor)),
    createRoute(resolveMessageReportEndpoint, resolveReport),
  ],
};
