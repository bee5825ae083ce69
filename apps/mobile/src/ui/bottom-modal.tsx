import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING } from './theme';

const ENTER_DURATION_MS = 180;

/** True while the app lock or the privacy cover is shown. A native modal would appear above either, so it hides. */
export const IsObscuredContext = createContext(false);

interface BottomPanelProps {
  onClose: () => void;
  /** Fills the screen's height, for a list. */
  isTall?: boolean;
  /** The children keep their state while the panel is hidden. */
  isHidden?: boolean;
  children: ReactNode;
}

/** A panel at the bottom of a modal, above a backdrop that closes it. */
export function BottomPanel({ onClose, isTall, isHidden, children }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      <Pressable
        accessible={false}
        focusable={false}
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}>
        <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)} style={[styles.panel, isTall && styles.tall]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.content, isTall && styles.tall, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface BottomModalProps {
  label: string;
  onAndroidBack: () => void;
  children: ReactNode;
}

/** The transparent native modal that holds a `BottomPanel`. */
export function BottomModal({ label, onAndroidBack, children }: BottomModalProps): ReactNode {
  if (useContext(IsObscuredContext)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onAndroidBack}>
      {children}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.background,
  },
  content: { flexShrink: 1 },
  tall: { flex: 1 },
  hidden: { display: 'none' },
}));
