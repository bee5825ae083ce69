import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceContext } from './device/context';
import type { DeviceServices } from './device/services';
import { FEATURES } from './features';
import { FeaturesContext, SessionManagerContext } from './features/session';
import { LocaleContext } from './i18n';
import { createSessionManager } from './sync/session-manager';
import { createFeedbackStore, FeedbackContext } from './ui';

export function AppProviders({ services, children }: { services: DeviceServices; children: ReactNode }): ReactElement {
  const [sessionManager] = useState(() => createSessionManager(services, FEATURES));
  const [feedbackStore] = useState(createFeedbackStore);
  // A session replaces this with the member's language and the workspace timezone.
  const [deviceLocale] = useState(() => ({ language: services.system.getLanguage(), timezone: 'UTC' }));

  useEffect(
    () =>
      sessionManager.store.subscribe(({ runtime }) => {
        // A toast or a question can name the previous member's content.
        if (!runtime) feedbackStore.setState({ toast: null, confirmation: null });
      }),
    [sessionManager, feedbackStore],
  );
  useEffect(() => sessionManager.stop, [sessionManager]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <DeviceContext value={services}>
          <FeaturesContext value={FEATURES}>
            <SessionManagerContext value={sessionManager}>
              <LocaleContext value={deviceLocale}>
                <FeedbackContext value={feedbackStore}>{children}</FeedbackContext>
              </LocaleContext>
            </SessionManagerContext>
          </FeaturesContext>
        </DeviceContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
