import { hasMinimumRole, type MemberScope } from '../access';
import type { LocalizedText } from '../input';
import type { Channel, ChannelKind, ChannelMember, ChatMessage, MessageDeleter, MessagePreview } from './contract';

export const MESSAGE_PREVIEW_LENGTH = 120;

export type SiteChannelKind = Exclude<ChannelKind, 'direct'>;

/** In the order in which channels without messages are listed. */
const SITE_CHANNEL_KINDS: SiteChannelKind[] = ['site', 'managers', 'staff', 'technicians'];

const ROLE_CHANNEL_NAMES: Record<Exclude<SiteChannelKind, 'site'>, LocalizedText> = {
  managers: { en: 'Managers', es: 'Gerentes' },
  staff: { en: 'Staff', es: 'Personal' },
  technicians: { en: 'Technicians', es: 'Técnicos' },
};

/** Returns the kinds of channel that `member` belongs to at each of their sites. */
export function listSiteChannelKinds(member: Pick<MemberScope, 'role' | 'isTechnician'>): SiteChannelKind[] {
  if (member.role === 'owner') return SITE_CHANNEL_KINDS;
  const roleKind = member.role === 'manager' ? 'managers' : 'staff';
  return member.isTechnician ? ['site', roleKind, 'technicians'] : ['site', roleKind];
}

/** Decides for a member of the channel's site, or for a participant of a direct channel. */
export function belongsToChannelKind(member: Pick<MemberScope, 'role' | 'isTechnician'>, kind: ChannelKind): boolean {
  return kind === 'direct' || listSiteChannelKinds(member).includes(kind);
}

export function getSiteChannelName(kind: SiteChannelKind, siteName: string): LocalizedText {
  if (kind === 'site') return { en: siteName, es: siteName };
  const { en, es } = ROLE_CHANNEL_NAMES[kind];
  return { en: `${en} · ${siteName}`, es: `${es} · ${siteName}` };
}

export function getChannelRoom(workspaceId: string, channelId: string): string {
  return `ws-${workspaceId}-ch-${channelId}`;
}

/** Returns the sites whose managers moderate a report. An empty result leaves it to the owners. */
export function getModeratingSiteIds(
  channelSiteId: string | null,
  author: Pick<MemberScope, 'role' | 'siteIds'>,
  reporter: Pick<MemberScope, 'siteIds'>,
): string[] {
  if (hasMinimumRole(author, 'manager')) return [];
  return channelSiteId ? [channelSiteId] : author.siteIds.filter((siteId) => reporter.siteIds.includes(siteId));
}

/** Orders by the latest message. Channels without messages follow, by site and kind. */
export function sortChannels(channels: Channel[]): Channel[] {
  const getKindIndex = (channel: Channel): number => SITE_CHANNEL_KINDS.findIndex((kind) => kind === channel.kind);
  return [...channels].sort(
    (first, second) =>
      (second.lastMessage?.receivedAt ?? '').localeCompare(first.lastMessage?.receivedAt ?? '') ||
      (first.site?.name ?? '').localeCompare(second.site?.name ?? '') ||
      getKindIndex(first) - getKindIndex(second),
  );
}

/** Muted channels do not count. */
export function getTotalUnreadCount(channels: Channel[]): number {
  return channels.reduce((total, channel) => total + (channel.isMuted ? 0 : channel.unreadCount), 0);
}

export function createMessagePreview(message: ChatMessage): MessagePreview {
  return {
    id: message.id,
    authorId: message.author.id,
    authorName: message.author.name,
    text: Array.from(message.text).slice(0, MESSAGE_PREVIEW_LENGTH).join(''),
    photoCount: message.photos.length,
    receivedAt: message.receivedAt,
    isDeleted: message.deletedBy !== null,
  };
}

/** Updates the channel of `memberId` for a delivered message. A message that it already counts changes nothing. */
export function applyDeliveredMessage(channel: Channel, message: ChatMessage, memberId: string): Channel {
  if (message.sequence <= channel.lastSequence) return channel;
  const isUnread = message.author.id !== memberId && message.deletedBy === null;
  return {
    ...channel,
    lastMessage: createMessagePreview(message),
    lastSequence: message.sequence,
    unreadCount: channel.unreadCount + (isUnread && message.sequence > channel.lastReadSequence ? 1 : 0),
  };
}

export function applyReadMarker(channel: Channel, sequence: number): Channel {
  if (sequence <= channel.lastReadSequence) return channel;
  const laterMessageCount = Math.max(0, channel.lastSequence - sequence);
  return { ...channel, lastReadSequence: sequence, unreadCount: Math.min(channel.unreadCount, laterMessageCount) };
}

export function applyMessageDeletion(message: ChatMessage, deletedBy: MessageDeleter): ChatMessage {
  return { ...message, text: '', photos: [], deletedBy: message.deletedBy ?? deletedBy };
}

/** Returns the members, other than its author, who have read `message`. */
export function listMessageReaders(members: ChannelMember[], message: ChatMessage): ChannelMember[] {
  return members.filter((member) => member.id !== message.author.id && member.lastReadSequence >= message.sequence);
}
