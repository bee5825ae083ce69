import { addMinutes } from '@car-wash/domain';
import type { RequestContext } from './context';

/** Returns the device time of the action, clamped between `earliest` and the server time. */
export function getActionTime({ occurredAt, now }: RequestContext, earliest?: string): string {
  if (occurredAt > now) return now;
  return earliest !== undefined && occurredAt < earliest ? earliest : occurredAt;
}

/** Returns the time of the action on the server's clock, for a comparison with the actions of other phones. */
export function getSkewCorrectedActionTime({ occurredAt, clockSkewMinutes, now }: RequestContext): string {
  const correctedTime = addMinutes(occurredAt, -clockSkewMinutes);
  return correctedTime < now ? correctedTime : now;
}

/** Both clocks must agree, because `instant` can be the device time of the same phone's previous action. */
export function isActionBefore(context: RequestContext, instant: string): boolean {
  return context.occurredAt < instant && getSkewCorrectedActionTime(context) < instant;
}
