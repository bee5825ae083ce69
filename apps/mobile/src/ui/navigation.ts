import { router, useNavigation } from 'expo-router';
import { useFeedback } from './feedback';
import { useIsMountedRef } from './use-is-mounted-ref';

/** Returns to the previous screen, or to Home when a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns a function that tells, after an `await`, whether the member is still on this screen. */
export function useCurrentScreenCheck(): () => boolean {
  const navigation = useNavigation();
  const isMountedRef = useIsMountedRef();
  return () => isMountedRef.current && navigation.isFocused();
}

/** Returns a function that confirms an online write and goes back, unless the member left during the request. */
export function useCloseScreen(): (successMessage: string) => void {
  const isCurrentScreen = useCurrentScreenCheck();
  const { showSuccess } = useFeedback();
  return (successMessage) => {
    showSuccess(successMessage);
    if (isCurrentScreen()) goBack();
  };
}
