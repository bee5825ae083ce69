import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings, useStrings } from '../i18n';
import { BottomModal, BottomPanel } from './bottom-modal';
import { IconButton } from './button';
import { answerConfirmation, useFeedbackStore } from './feedback';
import { FeedbackHost } from './feedback-host';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { SIZE, SPACING } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set it to false when the content is a list that scrolls by itself. The sheet then fills the height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps): ReactElement {
  const t = useStrings(commonStrings);
  const feedbackStore = useFeedbackStore();
  const isConfirming = useStore(feedbackStore, ({ confirmation }) => confirmation !== null);
  return (
    <BottomModal label={title} onAndroidBack={isConfirming ? () => answerConfirmation(feedbackStore, false) : onClose}>
      <BottomPanel onClose={onClose} isTall={!isScrollable} isHidden={isConfirming}>
        <HStack justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} color="textMuted" onPress={onClose} />
        </HStack>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <VStack fills style={styles.content}>
            {children}
          </VStack>
        )}
        {footer ? <VStack style={styles.footer}>{footer}</VStack> : null}
      </BottomPanel>
      <FeedbackHost isInSheet />
    </BottomModal>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SIZE.screenPadding,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SIZE.screenPadding },
  footer: { paddingHorizontal: SIZE.screenPadding, paddingTop: SPACING.lg },
});
