import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useIsOnline } from '../device/context';
import { commonStrings, useStrings } from '../i18n';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING, TONE_COLORS, useColors } from './theme';
import { Touchable } from './touchable';

type OutboxStore = Pick<StoreApi<{ commands: { failure?: object }[] }>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Null while nobody is signed in. It holds the store, so that a write renders the banners and no provider. */
export const OutboxStoreContext = createContext<OutboxStore | null>(null);

interface SyncBannerProps {
  needsConnection?: boolean;
  hidesFailures?: boolean;
}

function OutboxBanner({ store, needsConnection, hidesFailures }: SyncBannerProps & { store: OutboxStore }): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const isOnline = useIsOnline();
  const { commands } = useStore(store);
  const failedCount = commands.filter(({ failure }) => failure).length;
  const pendingCount = commands.length - failedCount;
  const hasFailures = failedCount > 0 && !hidesFailures;
  if (isOnline && !hasFailures) return null;

  const idleText = t(needsConnection ? 'offlineBlocked' : 'offline');
  const offlineText = pendingCount > 0 ? t('offlinePending', { count: pendingCount }) : idleText;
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
        {hasFailures ? t('failedWrites', { count: failedCount }) : offlineText}
      </Text>
    </Touchable>
  );
}

/** The slim banner for refused writes and for being offline. It opens the outbox. */
export function SyncBanner(props: SyncBannerProps): ReactNode {
  const store = useContext(OutboxStoreContext);
  return store && <OutboxBanner store={store} {...props} />;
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
