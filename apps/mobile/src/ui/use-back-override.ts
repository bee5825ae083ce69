import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `onBack` is set, swipe-back and Android's back button run it instead of leaving, unless `isLeaving`. */
export function useBackOverride(onBack: (() => void) | undefined, isLeaving = (): boolean => false): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBackAction && !isLeaving()) onBack?.();
    else navigation.dispatch(action);
  });
}
