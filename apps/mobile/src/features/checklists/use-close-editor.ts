import { useEffect, useRef } from 'react';
import { goBack, useFeedback } from '../../ui';

/** Returns a function that confirms a write and goes back, unless the member left the screen during the request. */
export function useCloseEditor(): (successMessage: string) => void {
  const { showSuccess } = useFeedback();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (successMessage) => {
    showSuccess(successMessage);
    if (isMountedRef.current) goBack();
  };
}
