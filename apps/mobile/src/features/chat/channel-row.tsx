import type { Channel } from '@car-wash/domain';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFirstName, useFormat, useLocale, useStrings } from '../../i18n';
import { HStack, Icon, SIZE, SPACING, Text, Touchable, VStack } from '../../ui';
import { useRuntime } from '../session';
import { ChannelAvatar } from './channel-avatar';
import { getChannelName } from './names';
import { chatStrings } from './strings';
import { UnreadBadge } from './unread-badge';
import type { MessageDraft } from './use-message-draft';

export function ChannelRow({ channel, draft }: { channel: Channel; draft: MessageDraft | undefined }): ReactElement {
  const t = useStrings(chatStrings);
  const format = useFormat();
  const { language } = useLocale();
  const { memberId } = useRuntime();
  const { lastMessage, unreadCount, isMuted } = channel;
  const isHighlighted = unreadCount > 0 && !isMuted;

  function describeContent(text: string, photoCount: number): string {
    return text.trim().replace(/\s+/g, ' ') || t('photoCount', { count: photoCount });
  }

  function getPreviewText(): string {
    if (draft) return `${t('draft')}: ${describeContent(draft.text, draft.photoKeys.length)}`;
    if (!lastMessage) return t('noMessages');
    if (lastMessage.isDeleted) return t('deleted');
    const content = describeContent(lastMessage.text, lastMessage.photoCount);
    if (lastMessage.authorId === memberId) return `${t('you')}: ${content}`;
    return channel.kind === 'direct' ? content : `${getFirstName(lastMessage.authorName)}: ${content}`;
  }

  function formatArrival(instant: string): string {
    const date = format.getDate(instant);
    return date === format.getToday() ? format.formatTime(instant) : format.formatDay(date, 'monthDay');
  }

  return (
    <Touchable onPress={() => router.push(`/chat/${channel.id}`)} style={styles.row}>
      <ChannelAvatar channel={channel} size={SIZE.minTouchTarget} />
      <VStack fills gap="none">
        <HStack align="baseline">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.filling}>
            {getChannelName(channel, language)}
          </Text>
          {lastMessage && (
            <Text variant="label" color={isHighlighted ? 'primary' : 'textMuted'} isTabular maxFontSizeMultiplier={1.3}>
              {formatArrival(lastMessage.receivedAt)}
            </Text>
          )}
        </HStack>
        <HStack style={styles.preview}>
          <Text variant="caption" color={isHighlighted ? 'text' : 'textMuted'} numberOfLines={1} style={styles.filling}>
            {getPreviewText()}
          </Text>
          {isMuted && (
            <View role="img" aria-label={t('muted')}>
              <Icon icon={BellOff} size={16} color="textMuted" />
            </View>
          )}
          {unreadCount > 0 && <UnreadBadge count={unreadCount} isMuted={isMuted} />}
        </HStack>
      </VStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  preview: { minHeight: SPACING.xxl },
  filling: { flex: 1 },
});
