import type { Coordinates } from '@car-wash/domain';
import type { LocationService } from '../../device/location';

export const LOCATION_TIMEOUT_MS = 10_000;
/** An unanswered prompt must not hold a punch, and a position read much later would not be the punch's. */
export const PERMISSION_PROMPT_TIMEOUT_MS = 60_000;

/** Resolves to null when `promise` rejects or is still pending after `timeoutMs`. */
function resolveWithin<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeout));
  });
}

async function obtainPermission(
  location: LocationService,
  explainPermission?: () => Promise<boolean>,
): Promise<boolean> {
  const status = await location.getPermission();
  if (status !== 'askable' || !(await explainPermission?.())) return status === 'granted';
  return (await location.requestPermission()) === 'granted';
}

/** Reads one position, or null. Permission is requested only when `explainPermission` resolves to true. */
export async function readLocation(
  location: LocationService,
  explainPermission?: () => Promise<boolean>,
): Promise<Coordinates | null> {
  const isPermitted = await resolveWithin(obtainPermission(location, explainPermission), PERMISSION_PROMPT_TIMEOUT_MS);
  return isPermitted ? resolveWithin(location.getCurrentPosition(), LOCATION_TIMEOUT_MS) : null;
}
