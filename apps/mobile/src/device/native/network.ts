import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { ObservableValue } from '../services';
import { appState } from './app-state';

export function observeIsOnline(apiUrl: string): ObservableValue<boolean> {
  // By default iOS probes a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });

  const store = createStore<boolean>(() => true);
  // Both fields are null while unknown, which counts as online.
  NetInfo.addEventListener((state) =>
    store.setState(state.isConnected !== false && state.isInternetReachable !== false),
  );
  // iOS delivers no network change to an app in the background.
  appState.subscribe(() => {
    if (appState.getValue() === 'active') void NetInfo.refresh();
  });
  return { getValue: store.getState, subscribe: store.subscribe };
}
