import { sortBreaks, type TimeEntryChange, type TimeEntryValues } from '@car-wash/domain';
import { sql } from 'kysely';
import pg from 'pg';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { ConflictError, NotFoundError } from '../../http/errors';
import { assertCanApproveFor } from '../workspace/access';
import { matchAnyId, STORED_ENTRY_COLUMNS, type StoredEntry } from './queries';

const OVERLAP_CONSTRAINT = 'time_entries_no_overlap';

interface NewChange {
  kind: TimeEntryChange['kind'];
  note?: string;
  oldValues?: TimeEntryValues;
  newValues?: TimeEntryValues;
}

/** Locks the entries. Throws 404 for one outside the caller's sites, and 403 for a manager's own. */
export async function lockEntries(context: RequestContext, entryIds: string[]): Promise<StoredEntry[]> {
  const entries = await context.database
    .selectFrom('timeEntries')
    .select(STORED_ENTRY_COLUMNS)
    .where('id', '=', matchAnyId(entryIds))
    .where('siteId', '=', matchAnyId(context.member.siteIds))
    .orderBy('id')
    .forUpdate()
    .execute();

  const foundIds = new Set(entries.map(({ id }) => id));
  const missingId = entryIds.find((entryId) => !foundIds.has(entryId));
  if (missingId) throw new NotFoundError('entryId', missingId);
  for (const { memberId } of entries) assertCanApproveFor(context, memberId);
  return entries;
}

export function assertCurrentVersion(entry: StoredEntry, version: number | undefined): void {
  if (entry.version !== version) {
    throw new ConflictError('stale_time_entry', `entryId=${entry.id} has version=${entry.version}, not ${version}`);
  }
}

/** Locks one entry like `lockEntries`, and throws 409 unless it has `version`. */
export async function lockEntry(
  context: RequestContext,
  { entryId, version }: { entryId: string; version: number },
): Promise<StoredEntry> {
  const [entry] = await lockEntries(context, [entryId]);
  if (!entry) throw new NotFoundError('entryId', entryId);
  assertCurrentVersion(entry, version);
  return entry;
}

function rethrowOverlapAsConflict(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === OVERLAP_CONSTRAINT) {
    throw new ConflictError('time_entry_overlap', 'clockIn and clockOut overlap another entry of the member');
  }
  throw error;
}

export function pickEntryValues({ siteId, clockIn, clockOut, breaks }: TimeEntryValues): TimeEntryValues {
  return { siteId, clockIn, clockOut, breaks: sortBreaks(breaks) };
}

export async function insertEntry(
  context: RequestContext,
  entry: { id: string; memberId: string },
  values: TimeEntryValues,
): Promise<void> {
  await context.database
    .insertInto('timeEntries')
    .values({
      ...entry,
      ...values,
      workspaceId: context.workspace.id,
      status: values.clockOut ? 'closed' : 'open',
      breaks: encodeJson(values.breaks),
      clockInReceivedAt: context.now,
      clockOutReceivedAt: values.clockOut && context.now,
    })
    .execute()
    .catch(rethrowOverlapAsConflict);
}

export async function updateEntryValues(
  context: RequestContext,
  entryId: string,
  values: TimeEntryValues,
): Promise<void> {
  await context.database
    .updateTable('timeEntries')
    .set({
      ...values,
      status: values.clockOut ? 'closed' : 'open',
      breaks: encodeJson(values.breaks),
      version: sql`version + 1`,
    })
    .where('id', '=', entryId)
    .execute()
    .catch(rethrowOverlapAsConflict);
}

export async function updateEntryStatus(
  context: RequestContext,
  entryIds: string[],
  status: StoredEntry['status'],
): Promise<void> {
  await context.database
    .updateTable('timeEntries')
    .set({ status, version: sql`version + 1` })
    .where('id', '=', matchAnyId(entryIds))
    .execute();
}

export async function insertEntryChanges(
  context: RequestContext,
  entryIds: string[],
  change: NewChange,
): Promise<void> {
  const { kind, note, oldValues, newValues } = change;
  await context.database
    .insertInto('timeEntryChanges')
    .values(
      entryIds.map((entryId) => ({
        workspaceId: context.workspace.id,
        entryId,
        editorId: context.member.id,
        kind,
        note,
        oldValues: oldValues && encodeJson(oldValues),
        newValues: newValues && encodeJson(newValues),
        createdAt: context.now,
      })),
    )
    .execute();
}
