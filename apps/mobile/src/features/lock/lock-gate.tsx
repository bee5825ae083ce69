import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppState, useDevice } from '../../device/context';
import { BrandMark, createThemedStyles, FeedbackHost, HeroBubbles, IsObscuredContext } from '../../ui';
import { useRequiredContext, useRuntime, useSessionManager } from '../session';
import { createAppLock, type AppLock } from './app-lock';
import { LockSetup } from './pin-setup';
import { UnlockScreen } from './unlock-screen';

const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}

/** What the app switcher shows. */
function PrivacyCover(): ReactElement {
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <HeroBubbles size={300} />
      <BrandMark />
    </View>
  );
}

function useLockedInput(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    // Android's back button would otherwise navigate behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);
}

/**
 * Mounts `children` at the first unlock, so a deep link waits for it. A later lock covers them and keeps their state.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const device = useDevice();
  const { memberId } = useRuntime();
  const sessionManager = useSessionManager();
  const [appLock] = useState(() =>
    createAppLock({
      device,
      memberId,
      startsLocked: !sessionManager.store.getState().isNewSignIn,
      onTooManyAttempts: () => sessionManager.signOut('too_many_pin_attempts'),
    }),
  );
  const { settings, isLocked } = useStore(appLock.store);
  const isInForeground = useAppState() === 'active';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (settings && !isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => appLock.watchAppState(), [appLock]);
  useLockedInput(isLocked);

  return (
    <AppLockContext value={appLock}>
      <IsObscuredContext value={isLocked || !isInForeground}>
        <View aria-hidden={isLocked} style={styles.content}>
          {hasBeenUnlocked && children}
          {!settings && <LockSetup onComplete={appLock.setPin} />}
          <FeedbackHost />
        </View>
        {settings && isLocked && (
          <View style={StyleSheet.absoluteFill}>
            <UnlockScreen appLock={appLock} settings={settings} />
          </View>
        )}
        {!isInForeground && !isLocked && <PrivacyCover />}
      </IsObscuredContext>
    </AppLockContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, backgroundColor: colors.background },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hero },
}));
