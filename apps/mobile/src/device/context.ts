import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AppState, DeviceServices } from './services';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceContext');
  return device;
}

export function useIsOnline(): boolean {
  const { isOnline } = useDevice();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useAppState(): AppState {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, appState.getValue);
}
