import { AppState as NativeAppState } from 'react-native';
import type { AppState, ObservableValue } from '../services';

export const appState: ObservableValue<AppState> = {
  getValue() {
    const { currentState } = NativeAppState;
    return currentState === 'background' || currentState === 'inactive' ? currentState : 'active';
  },
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
