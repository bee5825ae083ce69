import { getSiteChannelName, type ChannelKind, type LocalizedText } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { notifyMembers } from '../notifications/notify-members';
import { markNotificationsRead } from '../notifications/queries';

const CHANNEL_REF_TYPE = 'channel';

interface NotifiedChannel {
  id: string;
  kind: ChannelKind;
  siteName: string | null;
}

/** The title omits the message's text, which can name a customer or an injury and can be deleted later. */
function createTitle(authorName: string, { kind, siteName }: NotifiedChannel): LocalizedText {
  if (kind === 'direct') return { en: `${authorName} sent you a message`, es: `${authorName} te envió un mensaje` };
  const { en, es } = getSiteChannelName(kind, siteName ?? '');
  return { en: `${authorName} wrote in ${en}`, es: `${authorName} escribió en ${es}` };
}

export function notifyNewMessage(
  context: RequestContext,
  channel: NotifiedChannel,
  recipientIds: string[],
): Promise<void> {
  return notifyMembers(context, {
    recipientIds,
    kind: 'chat',
    refType: CHANNEL_REF_TYPE,
    refId: channel.id,
    title: createTitle(context.member.name, channel),
    groupKey: `${CHANNEL_REF_TYPE}:${channel.id}`,
  });
}

export function markChannelNotificationRead(context: RequestContext, channelId: string): Promise<void> {
  return markNotificationsRead(context, { refType: CHANNEL_REF_TYPE, refId: channelId });
}
