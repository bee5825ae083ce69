import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { commonStrings, useStrings } from '../i18n';
import { BottomModal, BottomPanel, IsObscuredContext } from './bottom-modal';
import { Button, TextButton } from './button';
import { answerConfirmation, useFeedbackStore, type Confirmation, type Toast } from './feedback';
import { Icon, IconTile } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SIZE, SPACING } from './theme';

const SHORT_TOAST_MS = 2500;
const LONG_TOAST_MS = 6000;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const store = useFeedbackStore();
  const insets = useSafeAreaInsets();
  const { message, tone, action } = toast;

  useEffect(() => {
    const durationMs = toast.tone === 'danger' || toast.action ? LONG_TOAST_MS : SHORT_TOAST_MS;
    const timeout = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [store, toast]);

  function runAction(): void {
    store.setState({ toast: null });
    action?.onPress();
  }

  // At the top, a toast covers neither the primary action nor the keyboard.
  return (
    <View style={[styles.toastContainer, { top: insets.top + SPACING.xs }]}>
      <Animated.View entering={FadeInUp.duration(160)} role="status" style={[styles.toast, !action && styles.passive]}>
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone === 'success' ? 'accent' : 'onHero'} />
        <Text variant="captionStrong" color="onHero" style={styles.toastText}>
          {message}
        </Text>
        {action && <TextButton label={action.label} color="accent" onPress={runAction} />}
      </Animated.View>
    </View>
  );
}

function ConfirmationSheet({
  confirmation,
  isInSheet,
}: {
  confirmation: Confirmation;
  isInSheet?: boolean;
}): ReactElement {
  const store = useFeedbackStore();
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { title, message, icon, confirmLabel, cancelLabel = t('cancel'), isDestructive } = confirmation;
  const cancel = (): void => answerConfirmation(store, false);

  const panel = (
    <BottomPanel onClose={cancel}>
      <ScrollView bounces={false} contentContainerStyle={styles.confirmation}>
        {icon && <IconTile icon={icon} size={56} tone={isDestructive ? 'danger' : 'primary'} />}
        <VStack gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </VStack>
        <VStack>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(store, true)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={cancel} />
        </VStack>
      </ScrollView>
    </BottomPanel>
  );
  // A sheet often closes with its confirmation. On iOS, dismissing a modal that presents another dismisses only the latter.
  if (isInSheet) return panel;
  return (
    <BottomModal label={title} onAndroidBack={cancel}>
      {panel}
    </BottomModal>
  );
}

/** Renders the current toast and confirmation. The root and each open sheet mount one. */
export function FeedbackHost({ isInSheet }: { isInSheet?: boolean }): ReactNode {
  const store = useFeedbackStore();
  const hostId = useId();
  const isObscured = useContext(IsObscuredContext);
  const { toast, confirmation, hostIds } = useStore(store);

  useEffect(() => {
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  if (isObscured || hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {confirmation && <ConfirmationSheet confirmation={confirmation} isInSheet={isInSheet} />}
      {toast && <ToastView toast={toast} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toastContainer: {
    position: 'absolute',
    left: SIZE.screenPadding,
    right: SIZE.screenPadding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: SIZE.minTouchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
  toastText: { paddingVertical: SPACING.md },
  confirmation: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
}));
