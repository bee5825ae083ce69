const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** The delay of one retry loop. It doubles with each wait. */
export interface RetryDelay {
  /** Resolves after the capped, jittered delay, or earlier on `skipDelays` or abort. */
  wait(): Promise<void>;
  /** Returns to the initial delay. */
  reset(): void;
}

export interface Backoff {
  createDelay(): RetryDelay;
  /**
   * Ends every wait in progress, and resets every delay. An attempt that is in progress meanwhile, and then fails,
   * therefore waits only the initial delay.
   */
  skipDelays(): void;
}

export function createBackoff(signal: AbortSignal): Backoff {
  const pendingWaits = new Set<() => void>();
  let skipCount = 0;

  function skipDelays(): void {
    skipCount += 1;
    [...pendingWaits].forEach((endWait) => endWait());
  }

  function waitUnlessSkipped(durationMs: number): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      const timeout = setTimeout(endWait, durationMs);
      function endWait(): void {
        clearTimeout(timeout);
        pendingWaits.delete(endWait);
        resolve();
      }
      pendingWaits.add(endWait);
    });
  }

  function createDelay(): RetryDelay {
    let delayMs = INITIAL_DELAY_MS;
    let skipCountAtReset = skipCount;

    function reset(): void {
      delayMs = INITIAL_DELAY_MS;
      skipCountAtReset = skipCount;
    }

    function wait(): Promise<void> {
      if (skipCountAtReset !== skipCount) reset();
      const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
      delayMs = Math.min(MAX_DELAY_MS, delayMs * 2);
      return waitUnlessSkipped(jitteredDelayMs);
    }

    return { wait, reset };
  }

  signal.addEventListener('abort', skipDelays);
  return { createDelay, skipDelays };
}
