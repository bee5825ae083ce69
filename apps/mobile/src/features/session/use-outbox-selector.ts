import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { Command } from '../../sync/command';
import { useRuntime } from './contexts';

/** Longer than the frame that answers a tap, and shorter than the navigation back to a covered screen. */
const COVERED_SCREEN_DELAY_MS = 150;

/** Selects from the outbox. A screen that another one covers renders a change later, so that the tap's frame is short. */
export function useOutboxSelector<Selection>(select: (state: { commands: Command[] }) => Selection): Selection {
  const { store } = useRuntime().outbox;
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (render: () => void) =>
      store.subscribe(() => {
        if (navigation?.isFocused() === false) setTimeout(render, COVERED_SCREEN_DELAY_MS);
        else render();
      }),
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
