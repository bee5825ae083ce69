import {
  addEntryFlags,
  canAccessSite,
  createOpenEntry,
  getMinutesBetween,
  MAX_CLOCK_SKEW_MINUTES,
  type Coordinates,
  type PunchConflictReason,
  type PunchOutcome,
  type TimeEntry,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { createDeactivatedError } from '../../http/authentication';
import { getSite } from '../workspace/queries';
import { notifyPunchConflict, publishPunch } from './punch-events';
import {
  insertOpenEntry,
  insertPunchConflict,
  lockOwnEntry,
  updateOpenEntry,
  type LockedEntry,
  type Punch,
} from './queries';

// A well-formed punch is never refused: one that cannot be applied is stored as a conflict for a manager.

function flagClockSkew(context: RequestContext, entry: TimeEntry): TimeEntry {
  const isDeviceClockWrong = Math.abs(context.clockSkewMinutes) > MAX_CLOCK_SKEW_MINUTES;
  const isPunchInFuture = getMinutesBetween(context.now, context.occurredAt) > MAX_CLOCK_SKEW_MINUTES;
  return isDeviceClockWrong || isPunchInFuture ? addEntryFlags(entry, ['clock_skew']) : entry;
}

/** Runs `applyPunch` for an active member, and stores the punch as a conflict when it returns a reason. */
async function recordPunch(
  context: RequestContext,
  punch: Punch,
  applyPunch: () => Promise<PunchConflictReason | undefined>,
): Promise<void> {
  const { id, deactivatedAt } = context.member;
  if (deactivatedAt !== null && context.occurredAt >= deactivatedAt) throw createDeactivatedError(id);

  const conflictReason = deactivatedAt === null ? await applyPunch() : 'member_deactivated';
  if (conflictReason) {
    await insertPunchConflict(context, punch, conflictReason);
    await notifyPunchConflict(context, punch);
  }
  publishPunch(context, punch);
}

export function recordClockIn(context: RequestContext, punch: Punch & { location: Coordinates | null }): Promise<void> {
  return recordPunch(context, punch, async () => {
    const site = await getSite(context, punch.siteId);
    if (!canAccessSite(context.member, site.id)) return 'site_not_assigned';

    const entry = flagClockSkew(context, createOpenEntry(punch, context.occurredAt, site));
    if (await insertOpenEntry(context, entry, punch)) return undefined;
    const isAlreadyApplied = (await lockOwnEntry(context, entry.id)) !== undefined;
    return isAlreadyApplied ? undefined : 'overlapping_entry';
  });
}

/** Records a break or clock-out punch on the caller's entry. The punch belongs to the stored entry's site. */
export async function recordEntryPunch(
  context: RequestContext,
  punch: Punch,
  getOutcome: (entry: LockedEntry) => PunchOutcome,
): Promise<void> {
  const storedEntry = await lockOwnEntry(context, punch.entryId);
  return recordPunch(context, { ...punch, siteId: storedEntry?.siteId ?? punch.siteId }, async () => {
    if (!storedEntry) return 'entry_not_open';

    const { entry, conflictReason } = getOutcome(storedEntry);
    if (entry !== storedEntry) await updateOpenEntry(context, flagClockSkew(context, entry), punch);
    return conflictReason;
  });
}
