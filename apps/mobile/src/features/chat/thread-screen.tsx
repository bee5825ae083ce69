import type { Channel, ChannelMember } from '@car-wash/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFirstName, translateErrorCode, useLocale, useStrings } from '../../i18n';
import {
  EmptyState,
  Notice,
  QueryContent,
  RefreshErrorNotice,
  Screen,
  ScrollContent,
  SIZE,
  StackHeader,
} from '../../ui';
import { useRoleName, useRuntime } from '../session';
import { setChannelBlockedCommand } from './commands';
import { Composer } from './composer';
import { MessageList, type MessageListHandle } from './message-list';
import { getChannelName } from './names';
import { chatStrings } from './strings';
import { ThreadSkeleton } from './thread-skeleton';
import { useRouteChannel } from './use-channel';
import { useThread } from './use-thread';
import { useTypingMemberIds } from './use-typing';

const NO_MEMBERS: ChannelMember[] = [];

interface ThreadProps {
  channel: Channel;
  /** Empty until the channel's details are loaded. */
  members: ChannelMember[];
}

interface ThreadHeaderProps {
  channelId: string;
  title: string;
  /** The other participant of a direct channel. */
  peerId: string | undefined;
  members: ChannelMember[];
}

/** It takes no `Channel`, which changes with every message. */
const ThreadHeader = memo(function ThreadHeader({
  channelId,
  title,
  peerId,
  members,
}: ThreadHeaderProps): ReactElement {
  const t = useStrings(chatStrings);
  const getRoleName = useRoleName();
  const typingMemberIds = useTypingMemberIds(channelId);
  const isDirect = peerId !== undefined;

  function getSubtitle(): string | undefined {
    const [firstTypist, ...otherTypists] = members.filter(({ id }) => typingMemberIds.includes(id));
    if (otherTypists.length > 0) return t('severalTyping', { count: otherTypists.length + 1 });
    if (firstTypist) return t('typing', { name: getFirstName(firstTypist.name) });
    const peer = members.find(({ id }) => id === peerId);
    if (isDirect) return peer && getRoleName(peer);
    return members.length > 0 ? t('memberCount', { count: members.length }) : undefined;
  }

  const openDetails = (): void => router.push(`/chat/${channelId}/details`);
  return (
    <StackHeader
      title={title}
      subtitle={getSubtitle()}
      actions={[{ icon: isDirect ? Info : Users, label: t('details'), onPress: openDetails }]}
    />
  );
});

function ClosedChannelNotice({ channel }: { channel: Channel }): ReactElement {
  const t = useStrings(chatStrings);
  const { language } = useLocale();
  const { outbox } = useRuntime();
  if (!channel.isBlocked) {
    const errorCode = channel.kind === 'direct' ? 'recipient_unavailable' : 'channel_archived';
    return <Notice tone="neutral" icon={Ban} message={translateErrorCode(language, errorCode)} />;
  }

  const name = getFirstName(getChannelName(channel, language));
  const unblockPeer = (): unknown =>
    outbox.enqueue(setChannelBlockedCommand, { channelId: channel.id, isBlocked: false });
  return (
    <Notice
      tone="neutral"
      icon={Ban}
      message={t('blocked', { name })}
      action={{ label: t('unblock', { name }), onPress: unblockPeer }}
    />
  );
}

function ChannelThread({ channel, members }: ThreadProps): ReactElement {
  const t = useStrings(chatStrings);
  const { language } = useLocale();
  const insets = useSafeAreaInsets();
  const thread = useThread(channel);
  const listRef = useRef<MessageListHandle>(null);
  const canWrite = !channel.isBlocked && !channel.isClosed;

  return (
    <Screen
      title=""
      header={
        <ThreadHeader
          channelId={channel.id}
          title={getChannelName(channel, language)}
          peerId={channel.peer?.id}
          members={members}
        />
      }
      isScrollable={false}
      footer={
        canWrite ? (
          <Composer channel={channel} onSent={() => listRef.current?.scrollToLatest()} />
        ) : (
          <ClosedChannelNotice channel={channel} />
        )
      }
    >
      {thread.rows.length === 0 ? (
        <ScrollContent>
          <QueryContent query={thread.query} skeleton={<ThreadSkeleton />}>
            {() => <EmptyState icon={MessageCircle} title={t('noMessages')} message={canWrite ? t('sayHello') : ''} />}
          </QueryContent>
        </ScrollContent>
      ) : (
        <>
          <View style={styles.notice}>
            <RefreshErrorNotice query={thread.query} />
          </View>
          <View style={styles.viewport}>
            {/* The messages move with the composer, so the keyboard covers none that was visible above it. */}
            <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.messages}>
              <MessageList ref={listRef} channel={channel} members={members} thread={thread} />
            </KeyboardStickyView>
          </View>
        </>
      )}
    </Screen>
  );
}

export function ThreadScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const { channel, detailQuery } = useRouteChannel();
  if (channel)
    return <ChannelThread key={channel.id} channel={channel} members={detailQuery.data?.members ?? NO_MEMBERS} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={detailQuery} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SIZE.screenPadding },
  viewport: { flex: 1, overflow: 'hidden' },
  messages: { flex: 1 },
});
