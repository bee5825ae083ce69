/** Returns a function that runs at most `maxCount` operations at a time, in the order of the calls. */
export function createConcurrencyLimit(maxCount: number): (operation: () => Promise<void>) => Promise<void> {
  const waitingCalls: (() => void)[] = [];
  let runningCount = 0;

  return async (operation) => {
    if (runningCount < maxCount) runningCount++;
    else await new Promise<void>((resolve) => waitingCalls.push(resolve));
    try {
      await operation();
    } finally {
      const startNextCall = waitingCalls.shift();
      if (startNextCall) startNextCall();
      else runningCount--;
    }
  };
}
