import type { RequestContext } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { assertCanApproveFor } from '../workspace/access';
import { getTimesheetMember, matchAnyId } from './queries';
import { notifyTimesheetChange, publishTimeRecords } from './timesheet-events';

interface ConflictResolution {
  memberId: string;
  conflictIds: string[];
  note: string;
}

/** Marks the conflicts as resolved, and returns the time of the earliest. Of two resolutions, the second gets 409. */
export async function resolveConflicts(
  context: RequestContext,
  { memberId, conflictIds, note, isDismissed }: ConflictResolution & { isDismissed: boolean },
): Promise<string | undefined> {
  if (conflictIds.length === 0) return undefined;
  const conflicts = await context.database
    .selectFrom('punchConflicts')
    .select(['id', 'memberId', 'siteId', 'occurredAt', 'resolvedAt'])
    .where('id', '=', matchAnyId(conflictIds))
    .where('memberId', '=', memberId)
    .where('siteId', '=', matchAnyId(context.member.siteIds))
    .orderBy('occurredAt')
    .orderBy('id')
    .forUpdate()
    .execute();

  for (const conflictId of conflictIds) {
    const conflict = conflicts.find(({ id }) => id === conflictId);
    if (!conflict) throw new NotFoundError('conflictId', conflictId);
    if (conflict.resolvedAt) throw new ConflictError('punch_conflict_resolved', `conflictId=${conflictId} is resolved`);
  }

  await context.database
    .updateTable('punchConflicts')
    .set({ resolvedAt: context.now, resolverId: context.member.id, resolutionNote: note, isDismissed })
    .where('id', '=', matchAnyId(conflictIds))
    .execute();
  publishTimeRecords(context, conflicts);
  return conflicts[0]?.occurredAt;
}

export async function dismissConflicts(context: RequestContext, resolution: ConflictResolution): Promise<void> {
  const member = await getTimesheetMember(context, resolution.memberId);
  assertCanApproveFor(context, member.id);
  const firstPunchTime = await resolveConflicts(context, { ...resolution, isDismissed: true });
  if (firstPunchTime) await notifyTimesheetChange(context, 'dismissed', member.id, firstPunchTime);
}
