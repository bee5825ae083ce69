import { getPayPeriodOfInstant, hasEntryEnded, isBulkApprovable, type TimeEntryVersion } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { assertCurrentVersion, insertEntryChanges, lockEntries, lockEntry, updateEntryStatus } from './entry-store';
import { lockPayPeriod } from './pay-calendar';
import type { StoredEntry } from './queries';
import { publishTimeRecords } from './timesheet-events';
import { groupByMemberId, listVisibleConflicts } from './timesheets';

interface EntryVersionInput {
  entryId: string;
  version: number;
}

async function markApproved(context: RequestContext, entries: StoredEntry[]): Promise<void> {
  const latestClockIn = entries
    .map(({ clockIn }) => clockIn)
    .sort()
    .at(-1);
  if (latestClockIn === undefined) return;

  const entryIds = entries.map(({ id }) => id);
  await lockPayPeriod(context, (calendar) => getPayPeriodOfInstant(calendar, latestClockIn));
  await updateEntryStatus(context, entryIds, 'approved');
  await insertEntryChanges(context, entryIds, { kind: 'approved' });
  publishTimeRecords(context, entries);
}

export async function approveTimeEntry(context: RequestContext, input: EntryVersionInput): Promise<void> {
  const entry = await lockEntry(context, input);
  if (entry.status === 'approved') return;
  if (entry.status === 'voided') throw new ConflictError('time_entry_voided', `entryId=${entry.id} is voided`);
  if (!hasEntryEnded(entry, context.now)) {
    throw new ConflictError('time_entry_not_ended', `entryId=${entry.id} has clockOut=${entry.clockOut}`);
  }
  await markApproved(context, [entry]);
}

export async function approveUnflaggedEntries(context: RequestContext, requested: TimeEntryVersion[]): Promise<void> {
  const versionsById = new Map(requested.map(({ id, version }) => [id, version]));
  const entries = await lockEntries(context, [...versionsById.keys()]);
  const memberIds = entries.map(({ memberId }) => memberId);
  const conflictsByMemberId = groupByMemberId(await listVisibleConflicts(context, memberIds));

  const approvableEntries = entries.filter((entry) =>
    isBulkApprovable(entry, {
      conflicts: conflictsByMemberId.get(entry.memberId) ?? [],
      now: context.now,
      timezone: context.workspace.timezone,
    }),
  );
  for (const entry of approvableEntries) assertCurrentVersion(entry, versionsById.get(entry.id));
  await markApproved(context, approvableEntries);
}

export async function reopenTimeEntry(context: RequestContext, input: EntryVersionInput): Promise<void> {
  const entry = await lockEntry(context, input);
  if (entry.status !== 'approved') {
    throw new ConflictError('time_entry_not_approved', `entryId=${entry.id} has status=${entry.status}`);
  }
  await updateEntryStatus(context, [entry.id], 'closed');
  await insertEntryChanges(context, [entry.id], { kind: 'reopened' });
  publishTimeRecords(context, [entry]);
}
