import type { Channel, ChannelMember, ChatMessage } from '@car-wash/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Platform, View, type NativeScrollEvent } from 'react-native';
import { useIsOnline } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { createThemedStyles, IconButton, RADIUS, SIZE, SPACING, TextButton, useColors } from '../../ui';
import type { SendMessageCommand } from './commands';
import { ReadStatus, RefusalStatus, SendingStatus } from './delivery-status';
import { hasSequence } from './message-page';
import { MessageRow } from './message-row';
import { MessageSheet, type MessageSelection } from './message-sheet';
import { chatStrings } from './strings';
import type { ThreadRow } from './thread-rows';
import { UnreadBadge } from './unread-badge';
import { useReadMarker, type Thread } from './use-thread';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const LATEST_THRESHOLD = 0.25;
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);
/** One element serves every row, so that a memoized row sees an unchanged prop. */
const SENDING_STATUS = <SendingStatus />;

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  channel: Channel;
  members: ChannelMember[];
  thread: Thread;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd <= layoutMeasurement.height * LATEST_THRESHOLD;
}

/** Its height is the same in every state, so that loading history moves nothing. */
function HistoryHeader({ query }: Pick<Thread, 'query'>): ReactElement {
  const t = useStrings(chatStrings);
  const tCommon = useStrings(commonStrings);
  const colors = useColors();
  const canLoad = !!query.data?.nextCursor && !query.isFetchingNextPage;
  return (
    <View style={useStyles().historyHeader}>
      {query.isFetchingNextPage && <ActivityIndicator aria-label={tCommon('loading')} color={colors.primary} />}
      {canLoad && <TextButton label={t('loadEarlier')} onPress={query.fetchNextPage} />}
    </View>
  );
}

export function MessageList({ ref, channel, members, thread }: MessageListProps): ReactElement {
  const { query, rows, commandsByMessageId } = thread;
  const t = useStrings(chatStrings);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const [unreadRowIndex] = useState(() => rows.findIndex((row) => row.hasUnreadDivider));
  const showActions = useCallback((message: ChatMessage) => setSelection({ message, view: 'actions' }), []);
  // An animated scroll would pass through offsets that count as having left the end.
  const scrollToLatest = (): void => listRef.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ scrollToLatest }));
  useReadMarker(channel, rows, isAtLatest);

  // The socket can deliver a message before its command is acknowledged.
  const findCommand = ({ message }: ThreadRow): SendMessageCommand | undefined =>
    hasSequence(message) ? undefined : commandsByMessageId.get(message.id);
  const lastSentRow = rows.findLast((row) => row.isOwn && row.message.deletedBy === null && !findCommand(row));

  function renderStatus(row: ThreadRow): ReactNode {
    const { message } = row;
    const command = findCommand(row);
    if (command?.failure) return <RefusalStatus commandId={command.id} errorCode={command.failure.code} />;
    if (command) return SENDING_STATUS;
    if (row !== lastSentRow) return null;
    return (
      <ReadStatus
        message={message}
        members={members}
        isDirect={channel.kind === 'direct'}
        onShowReaders={() => setSelection({ message, view: 'readers' })}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message, isOwn }) =>
          `${isOwn ? 'own' : 'other'}-${message.photos.length > 0 ? 'photo' : 'text'}`
        }
        renderItem={({ item: row }) => <MessageRow row={row} status={renderStatus(row)} onLongPress={showActions} />}
        initialScrollIndex={unreadRowIndex === -1 ? undefined : unreadRowIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: LATEST_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={isOnline ? query.fetchNextPage : undefined}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtLatest(isNearEnd(nativeEvent))}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryHeader query={query} />}
        ListFooterComponent={<View style={styles.footer} />}
      />
      {!isAtLatest && (
        <View style={styles.jumpButton}>
          <IconButton icon={ArrowDown} label={t('jumpToLatest')} onPress={scrollToLatest} />
          {channel.unreadCount > 0 && (
            <View style={styles.jumpBadge}>
              <UnreadBadge count={channel.unreadCount} />
            </View>
          )}
        </View>
      )}
      {selection && <MessageSheet {...selection} channelId={channel.id} members={members} onSelect={setSelection} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  historyHeader: { minHeight: SIZE.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  footer: { height: SPACING.md },
  jumpButton: {
    position: 'absolute',
    right: SIZE.screenPadding,
    bottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  jumpBadge: { position: 'absolute', top: -SPACING.sm, right: -SPACING.xs, pointerEvents: 'none' },
}));
