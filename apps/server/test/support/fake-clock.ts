import { addMinutes, systemClock, type SystemClock } from '@car-wash/domain';

export interface FakeClock extends SystemClock {
  /** Stops the clock at `instant`. Null returns to the real time. */
  setNow(instant: string | null): void;
  advanceMinutes(minutes: number): void;
}

export function createFakeClock(): FakeClock {
  let fixedInstant: string | null = null;
  const getNow = (): string => fixedInstant ?? systemClock.getNow();
  return {
    getNow,
    setNow: (instant) => (fixedInstant = instant && new Date(instant).toISOString()),
    advanceMinutes: (minutes) => (fixedInstant = addMinutes(getNow(), minutes)),
  };
}
