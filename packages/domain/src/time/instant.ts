export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** The source of the current instant. Tests inject their own. */
export interface SystemClock {
  getNow(): string;
}

export const systemClock: SystemClock = { getNow: () => new Date().toISOString() };

export function getMillisecondsBetween(startInstant: string, endInstant: string): number {
  return Date.parse(endInstant) - Date.parse(startInstant);
}

/** The result is not rounded. */
export function getMinutesBetween(startInstant: string, endInstant: string): number {
  return getMillisecondsBetween(startInstant, endInstant) / MILLISECONDS_PER_MINUTE;
}

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + Math.round(minutes * MILLISECONDS_PER_MINUTE)).toISOString();
}
