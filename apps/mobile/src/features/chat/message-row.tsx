import type { ChatMessage } from '@car-wash/domain';
import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useDevice } from '../../device/context';
import { getFirstName, useFormat, useStrings } from '../../i18n';
import {
  Avatar,
  createThemedStyles,
  HStack,
  Icon,
  LinkedText,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  VStack,
} from '../../ui';
import { MessagePhotos } from './message-photos';
import { chatStrings } from './strings';
import type { ThreadRow } from './thread-rows';

const AVATAR_SIZE = 30;

function UnreadDivider(): ReactElement {
  const t = useStrings(chatStrings);
  const styles = useStyles();
  return (
    <HStack gap="md" style={styles.separator}>
      <View style={styles.unreadLine} />
      <Text variant="label" color="primary">
        {t('newMessages')}
      </Text>
      <View style={styles.unreadLine} />
    </HStack>
  );
}

function GroupLabel({ row: { message, isOwn, date } }: { row: ThreadRow }): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  // A message that was written offline can arrive on a later day.
  const isSameDay = format.getDate(message.sentAt) === date;
  const time = isSameDay ? format.formatTime(message.sentAt) : format.formatDayAndTime(message.sentAt);
  return (
    <Text variant="label" color="textMuted" style={isOwn ? styles.ownLabel : styles.otherLabel}>
      {isOwn ? time : `${getFirstName(message.author.name)} · ${time}`}
    </Text>
  );
}

type BubbleProps = Pick<ThreadRow, 'message' | 'isOwn' | 'isGroupEnd'>;

function MessageContent({
  message,
  isOwn,
  isGroupEnd,
  onLongPress,
}: BubbleProps & { onLongPress: () => void }): ReactElement {
  const t = useStrings(chatStrings);
  const styles = useStyles();
  const shapeStyle = [styles.bubble, isGroupEnd && (isOwn ? styles.ownTail : styles.otherTail)];

  if (message.deletedBy !== null) {
    return (
      <HStack style={[shapeStyle, styles.deletedBubble]}>
        <Icon icon={Ban} size={16} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {t(message.deletedBy === 'author' ? 'deleted' : 'removed')}
        </Text>
      </HStack>
    );
  }
  return (
    <>
      {message.photos.length > 0 && (
        <MessagePhotos key={message.id} photos={message.photos} onLongPress={onLongPress} />
      )}
      {message.text !== '' && (
        // The bubble is read as text, so that a screen reader reaches the links inside it.
        <Touchable
          role={undefined}
          accessibilityActions={[{ name: 'longpress', label: t('options') }]}
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
          style={[shapeStyle, isOwn ? styles.ownBubble : styles.otherBubble]}
        >
          <LinkedText
            text={message.text}
            color={isOwn ? 'onPrimary' : 'text'}
            linkColor={isOwn ? 'onPrimary' : 'primary'}
            onLongPress={onLongPress}
          />
        </Touchable>
      )}
    </>
  );
}

interface MessageLineProps extends BubbleProps {
  /** The delivery state, below the member's own message. */
  status: ReactNode;
  onLongPress: (message: ChatMessage) => void;
}

function MessageLine({ status, onLongPress, ...bubble }: MessageLineProps): ReactElement {
  const styles = useStyles();
  const { system } = useDevice();
  const { message, isOwn, isGroupEnd } = bubble;

  function handleLongPress(): void {
    system.playHaptic('selection');
    onLongPress(message);
  }

  return (
    <HStack align="flex-end" style={isOwn ? styles.ownLine : styles.otherLine}>
      {!isOwn && (
        <View style={styles.avatar}>{isGroupEnd && <Avatar member={message.author} size={AVATAR_SIZE} />}</View>
      )}
      <VStack fills gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
        <MessageContent {...bubble} onLongPress={handleLongPress} />
        {status}
      </VStack>
    </HStack>
  );
}

type MessageRowProps = Pick<MessageLineProps, 'status' | 'onLongPress'> & { row: ThreadRow };

/** A new message builds every `row` again, so rows are compared by their fields. */
function hasEqualProps({ row, ...props }: MessageRowProps, { row: nextRow, ...nextProps }: MessageRowProps): boolean {
  return shallow(row, nextRow) && shallow(props, nextProps);
}

export const MessageRow = memo(function MessageRow({ row, ...lineProps }: MessageRowProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <VStack gap="xs" style={[styles.row, row.isGroupStart && styles.groupStart]}>
      {row.hasDaySeparator && (
        <Text role="heading" variant="label" color="textMuted" isCentered style={styles.separator}>
          {format.formatDay(row.date)}
        </Text>
      )}
      {row.hasUnreadDivider && <UnreadDivider />}
      {row.isGroupStart && <GroupLabel row={row} />}
      <MessageLine {...lineProps} message={row.message} isOwn={row.isOwn} isGroupEnd={row.isGroupEnd} />
    </VStack>
  );
}, hasEqualProps);

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SIZE.screenPadding, paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  separator: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.primary },
  ownLabel: { textAlign: 'right', paddingRight: SPACING.xs },
  otherLabel: { paddingLeft: AVATAR_SIZE + SPACING.md },
  ownLine: { paddingLeft: SIZE.minTouchTarget },
  otherLine: { paddingRight: SPACING.xxxl },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.card + 2,
    borderWidth: 1,
  },
  ownBubble: { backgroundColor: colors.primary, borderColor: colors.primary },
  otherBubble: { backgroundColor: colors.surface, borderColor: colors.border },
  deletedBubble: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  ownTail: { borderBottomRightRadius: SPACING.xs + 2 },
  otherTail: { borderBottomLeftRadius: SPACING.xs + 2 },
}));
