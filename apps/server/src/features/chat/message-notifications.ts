import { getSiteChannelName, type ChannelKind, type LocalizedText } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { notifyMembers } from '../notifications/notify-members';

interface NotifiedChannel {
  id: string;
  kind: ChannelKind;
  siteName: string | null;
}

function getChannelGroupKey(channelId: string): string {
  return `channel:${channelId}`;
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
    refType: 'channel',
    refId: channel.id,
    title: createTitle(context.member.name, channel),
    groupKey: getChannelGroupKey(channel.id),
  });
}

export async function markChannelNotificationRead(context: RequestContext, channelId: string): Promise<void> {
  await context.database
    .updateTable('notifications')
    .set({ readAt: context.now })
    .where('memberId', '=', context.member.id)
    .where('groupKey', '=', getChannelGroupKey(channelId))
    .where('readAt', 'is', null)
    .execute();
}
