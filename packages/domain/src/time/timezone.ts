import type { Dayjs } from 'dayjs';
import { dayjs } from './dayjs';
import { MILLISECONDS_PER_MINUTE } from './instant';

// A timezone conversion goes through Intl, which is slow on the server and much slower on Hermes.

/** Every midnight and every change of a UTC offset falls on a quarter hour. */
const OFFSET_INTERVAL_MS = 15 * MILLISECONDS_PER_MINUTE;
const MAX_CACHED_RESULT_COUNT = 10_000;

/** Returns a function that keeps the result of `compute` for each key. */
function createResultCache<Result>(): (key: string, compute: () => Result) => Result {
  const results = new Map<string, Result>();
  return (key, compute) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size >= MAX_CACHED_RESULT_COUNT) results.clear();
    const result = compute();
    results.set(key, result);
    return result;
  };
}

const getCachedOffset = createResultCache<number>();
const getCachedDate = createResultCache<string>();
const getCachedEpochMilliseconds = createResultCache<number>();

function getIntervalKey(epochMs: number, timezone: string): string {
  return `${timezone} ${Math.floor(epochMs / OFFSET_INTERVAL_MS)}`;
}

/** Returns the wall clock of `timezone` at `instant`, as a UTC value that is only for formatting. */
export function getWallClock(instant: string, timezone: string): Dayjs {
  const epochMs = Date.parse(instant);
  const offsetMinutes = getCachedOffset(getIntervalKey(epochMs, timezone), () =>
    dayjs(epochMs).tz(timezone).utcOffset(),
  );
  return dayjs.utc(epochMs + offsetMinutes * MILLISECONDS_PER_MINUTE);
}

export function getWallClockDate(instant: string, timezone: string): string {
  return getCachedDate(getIntervalKey(Date.parse(instant), timezone), () =>
    getWallClock(instant, timezone).format('YYYY-MM-DD'),
  );
}

export function getEpochMilliseconds(wallClockText: string, timezone: string): number {
  return getCachedEpochMilliseconds(`${timezone} ${wallClockText}`, () => dayjs.tz(wallClockText, timezone).valueOf());
}
