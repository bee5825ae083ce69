import { randomUUID } from 'node:crypto';
import type {
  Break,
  Coordinates,
  PunchConflict,
  PunchConflictReason,
  PunchKind,
  TimeEntry,
  TimeEntryFlag,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';

export const TIME_ENTRY_COLUMNS = [
  'timeEntries.id',
  'timeEntries.siteId',
  'timeEntries.status',
  'clockIn',
  'clockOut',
  'clockInDistanceM',
  'clockOutDistanceM',
  'offSite',
  sql<Break[]>`breaks`.as('breaks'),
  sql<TimeEntryFlag[]>`flags`.as('flags'),
] as const;

export interface Punch {
  kind: PunchKind;
  entryId: string;
  siteId: string;
  location?: Coordinates | null;
  leftAt?: string;
}

/** Lists the caller's entries that started after `start`, and the open entry whatever its age. */
export function listOwnRecentEntries(context: RequestContext, start: string): Promise<TimeEntry[]> {
  return context.database
    .selectFrom('timeEntries')
    .select(TIME_ENTRY_COLUMNS)
    .where('memberId', '=', context.member.id)
    .where('status', '!=', 'voided')
    .where((where) => where.or([where('clockIn', '>=', start), where('status', '=', sql.lit('open'))]))
    .orderBy('clockIn')
    .execute();
}

export function listOwnConflicts(context: RequestContext, start: string): Promise<PunchConflict[]> {
  return context.database
    .selectFrom('punchConflicts')
    .select(['id', 'entryId', 'siteId', 'kind', 'occurredAt', 'reason'])
    .where('memberId', '=', context.member.id)
    .where('resolvedAt', 'is', null)
    .where('occurredAt', '>=', start)
    .orderBy('occurredAt')
    .execute();
}

export function lockOwnEntry(context: RequestContext, entryId: string): Promise<TimeEntry | undefined> {
  return context.database
    .selectFrom('timeEntries')
    .select(TIME_ENTRY_COLUMNS)
    .where('id', '=', entryId)
    .where('memberId', '=', context.member.id)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns false, and inserts nothing, when the entry would overlap another entry of the caller. */
export async function insertOpenEntry(context: RequestContext, entry: TimeEntry, punch: Punch): Promise<boolean> {
  const result = await context.database
    .insertInto('timeEntries')
    .values({
      ...entry,
      workspaceId: context.workspace.id,
      memberId: context.member.id,
      breaks: encodeJson(entry.breaks),
      clockInLat: punch.location?.lat,
      clockInLng: punch.location?.lng,
      clockInReceivedAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateOpenEntry(context: RequestContext, entry: TimeEntry, punch: Punch): Promise<void> {
  const { status, clockOut, clockOutDistanceM, flags, offSite } = entry;
  await context.database
    .updateTable('timeEntries')
    .set({
      status,
      clockOut,
      clockOutDistanceM,
      flags,
      offSite,
      breaks: encodeJson(entry.breaks),
      version: sql`version + 1`,
    })
    .set({
      clockOutLat: punch.location?.lat,
      clockOutLng: punch.location?.lng,
      clockOutReceivedAt: clockOut && context.now,
    })
    .where('id', '=', entry.id)
    .execute();
}

export async function insertPunchConflict(
  context: RequestContext,
  punch: Punch,
  reason: PunchConflictReason,
): Promise<void> {
  await context.database
    .insertInto('punchConflicts')
    .values({
      id: randomUUID(),
      workspaceId: context.workspace.id,
      memberId: context.member.id,
      siteId: punch.siteId,
      entryId: punch.entryId,
      kind: punch.kind,
      reason,
      occurredAt: punch.leftAt ?? context.occurredAt,
      receivedAt: context.now,
      lat: punch.location?.lat,
      lng: punch.location?.lng,
    })
    .execute();
}
