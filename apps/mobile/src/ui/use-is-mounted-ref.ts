import { useEffect, useRef, type RefObject } from 'react';

/** Lets a handler check, after an `await`, that its component still exists. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
