import {
  MAX_MESSAGE_LENGTH,
  MAX_PHOTOS_PER_FIELD,
  createLocalPhoto,
  getInputProblem,
  sendMessageEndpoint,
  type Channel,
} from '@car-wash/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/context';
import { describeInputProblem, useLocale, useStrings } from '../../i18n';
import {
  BareTextInput,
  createThemedStyles,
  HStack,
  Icon,
  IconButton,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  TYPOGRAPHY,
  useFeedback,
} from '../../ui';
import { PhotoThumbnail, usePhotoActions } from '../photos';
import { useRuntime } from '../session';
import { sendMessageCommand } from './commands';
import { getChannelName } from './names';
import { chatStrings } from './strings';
import { EMPTY_MESSAGE_DRAFT, getMessageDraftKey, hasDraftContent, useMessageDraft } from './use-message-draft';
import { useTypingSender } from './use-typing';

/** The counter appears when this many characters are left. */
const COUNTER_THRESHOLD = 200;
const DRAFT_PHOTO_SIZE = 72;
const MAX_INPUT_HEIGHT = 136;

function DraftPhotos({ photoKeys, onRemove }: { photoKeys: string[]; onRemove: (key: string) => void }): ReactElement {
  const t = useStrings(chatStrings);
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.photos}>
      {photoKeys.map((key, index) => (
        <View key={key}>
          <PhotoThumbnail photo={createLocalPhoto(key)} size={DRAFT_PHOTO_SIZE} />
          <Touchable
            aria-label={t('removePhoto', { number: index + 1 })}
            onPress={() => onRemove(key)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon icon={X} size={14} color="onHero" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

function LengthHint({ remainingCount }: { remainingCount: number }): ReactNode {
  const t = useStrings(chatStrings);
  if (remainingCount > COUNTER_THRESHOLD) return null;
  const isTooLong = remainingCount < 0;
  return (
    <Text variant="captionStrong" color={isTooLong ? 'danger' : 'textMuted'} aria-live="polite" isTabular>
      {isTooLong
        ? t('tooLong', { count: -remainingCount, limit: MAX_MESSAGE_LENGTH.toLocaleString('en-US') })
        : t('charactersLeft', { count: remainingCount })}
    </Text>
  );
}

export function Composer({ channel, onSent }: { channel: Channel; onSent: () => void }): ReactElement {
  const t = useStrings(chatStrings);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Returns the input to one line after a send, whatever height it had grown to.
  const oneLineHeight = SIZE.minTouchTarget + TYPOGRAPHY.body.lineHeight * Math.max(0, fontScale - 1);
  const { language } = useLocale();
  const { system } = useDevice();
  const { outbox, uploads } = useRuntime();
  const { showError } = useFeedback();
  const [draft, setDraft] = useMessageDraft(channel.id);
  const sendTyping = useTypingSender(channel.id);
  const { takePhoto, pickPhoto } = usePhotoActions({
    entity: 'message',
    captureId: getMessageDraftKey(channel.id),
    onCaptured: (key) => setDraft((current) => ({ ...current, photoKeys: [...current.photoKeys, key] })),
  });
  const remainingCount = MAX_MESSAGE_LENGTH - draft.text.trim().length;
  const hasMaxPhotos = draft.photoKeys.length >= MAX_PHOTOS_PER_FIELD;
  const canSend = hasDraftContent(draft) && remainingCount >= 0;

  function changeText(text: string): void {
    setDraft((current) => ({ ...current, text }));
    if (text !== '') sendTyping();
  }

  function removePhoto(key: string): void {
    uploads.discardPhoto(key);
    setDraft((current) => ({ ...current, photoKeys: current.photoKeys.filter((other) => other !== key) }));
  }

  function sendMessage(): void {
    const input = { ...draft, channelId: channel.id, clientId: system.generateUuid() };
    const [issue] = sendMessageEndpoint.input.safeParse(input).error?.issues ?? [];
    if (issue) return showError(describeInputProblem(getInputProblem(issue), language));

    outbox.enqueue(sendMessageCommand, input, { metadata: { channelName: getChannelName(channel, language) } });
    setDraft(EMPTY_MESSAGE_DRAFT);
    system.playHaptic('selection');
    onSent();
  }

  return (
    <>
      {draft.photoKeys.length > 0 && <DraftPhotos photoKeys={draft.photoKeys} onRemove={removePhoto} />}
      {hasMaxPhotos && (
        <Text variant="captionStrong" color="textMuted">
          {t('photoLimit', { limit: MAX_PHOTOS_PER_FIELD })}
        </Text>
      )}
      <LengthHint remainingCount={remainingCount} />
      <HStack align="flex-end">
        <IconButton
          icon={Camera}
          label={t('takePhoto')}
          background="primaryMuted"
          isDisabled={hasMaxPhotos}
          onPress={() => takePhoto()}
        />
        <HStack fills gap="none" style={styles.inputFrame}>
          <BareTextInput
            multiline
            aria-label={t('message')}
            placeholder={t('message')}
            autoCapitalize="sentences"
            value={draft.text}
            onChangeText={changeText}
            style={[styles.input, draft.text === '' && { height: oneLineHeight }]}
          />
          {draft.text === '' && !hasMaxPhotos && (
            <IconButton icon={ImageIcon} label={t('choosePhoto')} color="textMuted" onPress={pickPhoto} />
          )}
        </HStack>
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          color={canSend ? 'onPrimary' : 'textMuted'}
          background={canSend ? 'primary' : 'surfaceMuted'}
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </HStack>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: (SIZE.minTouchTarget - TYPOGRAPHY.body.lineHeight) / 2,
    paddingBottom: (SIZE.minTouchTarget - TYPOGRAPHY.body.lineHeight) / 2,
  },
  inputFrame: { borderRadius: RADIUS.hero, backgroundColor: colors.surfaceMuted },
  photos: { gap: SPACING.sm },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.hero },
}));
