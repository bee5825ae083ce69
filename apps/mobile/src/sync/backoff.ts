const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface Backoff {
  /** Resolves after a capped, jittered delay, or earlier on `skipDelays` or abort. */
  waitBeforeRetry(failureCount: number): Promise<void>;
  /** Ends every delay in progress. */
  skipDelays(): void;
}

export function createBackoff(signal: AbortSignal): Backoff {
  const pendingWaits = new Set<() => void>();
  const skipDelays = (): void => [...pendingWaits].forEach((endWait) => endWait());
  signal.addEventListener('abort', skipDelays);

  function waitBeforeRetry(failureCount: number): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
    return new Promise((resolve) => {
      const timeout = setTimeout(endWait, maxDelayMs * (0.5 + Math.random() / 2));
      function endWait(): void {
        clearTimeout(timeout);
        pendingWaits.delete(endWait);
        resolve();
      }
      pendingWaits.add(endWait);
    });
  }

  return { waitBeforeRetry, skipDelays };
}
