import type { Dayjs } from 'dayjs';
import { dayjs } from './dayjs';
import { MILLISECONDS_PER_MINUTE } from './instant';

// A timezone conversion goes through Intl, which is slow on the server and much slower on Hermes.

/** Every change of a UTC offset falls on a quarter hour. */
const OFFSET_INTERVAL_MS = 15 * MILLISECONDS_PER_MINUTE;
const MAX_CACHED_RESULT_COUNT = 10_000;

const cachedResults = new Map<string, number>();

function getCachedResult(key: string, compute: () => number): number {
  const cachedResult = cachedResults.get(key);
  if (cachedResult !== undefined) return cachedResult;
  if (cachedResults.size >= MAX_CACHED_RESULT_COUNT) cachedResults.clear();
  const result = compute();
  cachedResults.set(key, result);
  return result;
}

/** Returns the wall clock of `timezone` at `instant`, as a UTC value that is only for formatting. */
export function getWallClock(instant: string, timezone: string): Dayjs {
  const epochMs = Date.parse(instant);
  const intervalIndex = Math.floor(epochMs / OFFSET_INTERVAL_MS);
  const offsetMinutes = getCachedResult(`${timezone} ${intervalIndex}`, () => dayjs(epochMs).tz(timezone).utcOffset());
  return dayjs.utc(epochMs + offsetMinutes * MILLISECONDS_PER_MINUTE);
}

export function getEpochMilliseconds(wallClockText: string, timezone: string): number {
  return getCachedResult(`${timezone} ${wallClockText}`, () => dayjs.tz(wallClockText, timezone).valueOf());
}
