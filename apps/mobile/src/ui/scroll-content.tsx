import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SIZE, SPACING, useColors } from './theme';

const ScrollIntoViewContext = createContext<(view: View | null) => void>(() => {});

/** Returns a function that scrolls a descendant of the enclosing `ScrollContent` into view. */
export function useScrollIntoView(): (view: View | null) => void {
  return useContext(ScrollIntoViewContext);
}

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The height of what rides on the keyboard. The focused field stays above it. */
  keyboardOffset?: number;
}

export function ScrollContent({ children, onRefresh, keyboardOffset = 0 }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xxxl) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardOffset + SPACING.xxxl}
      extraKeyboardSpace={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SIZE.screenPadding,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
