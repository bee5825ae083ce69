import { Stack } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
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
  const runtime = useStore(useSessionManager().store, (state) => state.runtime);
  if (!runtime) return null;
  return (
    <RuntimeContext key={runtime.memberId} value={runtime}>
      <SessionProvider>
        <LockGate>
          <SessionNavigator />
        </LockGate>
      </SessionProvider>
    </RuntimeContext>
  );
}
