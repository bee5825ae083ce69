import { Stack } from 'expo-router';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { cancelFeedbackActions, useFeedbackStore } from '../../ui';
import { LockGate } from '../lock/lock-gate';
import { CurrentSiteContext, RuntimeContext, SessionProvider, useFeatures, useSessionManager } from '../session';
import { NoSiteScreen } from './no-site-screen';

function SessionNavigator(): ReactElement {
  const features = useFeatures();
  if (!useContext(CurrentSiteContext)) return <NoSiteScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {features.map(({ SessionEffects }, index) => SessionEffects && <SessionEffects key={index} />)}
    </>
  );
}

export function SessionLayout(): ReactNode {
  const { store } = useSessionManager();
  const feedbackStore = useFeedbackStore();
  const runtime = useStore(store, (state) => state.runtime);

  // A confirmation or an Undo that was waiting behind the lock must not reach the next person at the sign-in screen.
  useEffect(
    () => store.subscribe((state) => state.runtime !== runtime && cancelFeedbackActions(feedbackStore)),
    [store, runtime, feedbackStore],
  );

  if (!runtime) return null;
  // A mounted query stays bound to the cache of its first render, so a new session must remount the screens.
  return (
    <RuntimeContext key={runtime.id} value={runtime}>
      <SessionProvider>
        <LockGate>
          <SessionNavigator />
        </LockGate>
      </SessionProvider>
    </RuntimeContext>
  );
}
