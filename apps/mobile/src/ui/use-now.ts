import { useEffect, useReducer } from 'react';
import { useAppState, useDevice } from '../device/context';

/** Returns the current instant, and renders again every `intervalMs` while the app is in the foreground. */
export function useNow(intervalMs = 30_000): string {
  const { systemClock } = useDevice();
  const isActive = useAppState() === 'active';
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isActive) return undefined;
    const interval = setInterval(requestRender, intervalMs);
    return () => clearInterval(interval);
  }, [isActive, intervalMs]);

  return systemClock.getNow();
}
