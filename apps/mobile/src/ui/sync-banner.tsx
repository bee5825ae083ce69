import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../device/context';
import { commonStrings, useStrings } from '../i18n';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING, TONE_COLORS, useColors } from './theme';
import { Touchable } from './touchable';

/** Null while nobody is signed in. */
export const OutboxCountsContext = createContext<{ pendingCount: number; failedCount: number } | null>(null);

/** The slim banner for refused writes and for being offline. It opens the outbox. */
export function SyncBanner({ needsConnection }: { needsConnection?: boolean }): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const isOnline = useIsOnline();
  const counts = useContext(OutboxCountsContext);
  if (!counts || (isOnline && counts.failedCount === 0)) return null;

  const hasFailures = counts.failedCount > 0;
  const idleText = t(needsConnection ? 'offlineBlocked' : 'offline');
  const offlineText = counts.pendingCount > 0 ? t('offlinePending', { count: counts.pendingCount }) : idleText;
  const { foreground, background } = TONE_COLORS[hasFailures ? 'danger' : 'warning'];
  return (
    <Touchable
      aria-live="polite"
      hitSlop={6}
      onPress={() => router.navigate('/outbox')}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={hasFailures ? CircleAlert : CloudOff} size={16} color={foreground} />
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {hasFailures ? t('failedWrites', { count: counts.failedCount }) : offlineText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
