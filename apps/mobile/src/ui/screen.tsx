import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader, TabHeader, type HeaderProps } from './header';
import { ConnectionRequiredState, useIsAwaitingConnection } from './query-content';
import { ScrollContent } from './scroll-content';
import { SyncBanner } from './sync-banner';
import { createThemedStyles, SIZE, SPACING } from './theme';

export interface ScreenProps extends HeaderProps {
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Replaces the header. */
  header?: ReactNode;
  /** Stays below the header while the content scrolls: segments, a search field, a period navigator. */
  toolbar?: ReactNode;
  /** The primary action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Set it to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Opened offline, the screen says that it needs a connection. */
  needsConnection?: boolean;
  /** The banner omits refused writes, because the screen lists them. */
  hidesFailures?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  isTab,
  header,
  toolbar,
  footer,
  isScrollable = true,
  needsConnection,
  hidesFailures,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBlocked = useIsAwaitingConnection() && needsConnection === true;
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasFooter = !!footer && !isBlocked;

  function renderContent(): ReactNode {
    if (isBlocked) return <ConnectionRequiredState />;
    if (!isScrollable) return <View style={styles.content}>{children}</View>;
    return (
      <ScrollContent onRefresh={onRefresh} keyboardOffset={hasFooter ? footerHeight - bottomInset : 0}>
        {children}
      </ScrollContent>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasFooter ? 0 : bottomInset }]}>
      {header ?? (isTab ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />)}
      <SyncBanner needsConnection={needsConnection} hidesFailures={hidesFailures} />
      {toolbar && !isBlocked ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {renderContent()}
      {hasFooter && (
        <KeyboardStickyView enabled={!isTab} offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SIZE.screenPadding, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SIZE.screenPadding,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
