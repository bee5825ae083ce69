import { randomUUID } from 'node:crypto';
import type {
  Break,
  Coordinates,
  PunchConflict,
  PunchConflictReason,
  PunchKind,
  SiteGeofence,
  TimeEntry,
  TimeEntryFlag,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { compileStatement, type Placeholders } from '../../database/compiled-statement';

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

export interface LockedEntry extends TimeEntry {
  site: SiteGeofence;
}

const ENTRY_SITE = sql<SiteGeofence>`(
  select json_build_object('lat', lat, 'lng', lng, 'clockRadiusM', clock_radius_m) from sites where id = site_id)`;

const selectEntryForUpdate = compileStatement(
  ({ entryId, memberId }: Placeholders<{ entryId: string; memberId: string }>, compiler) =>
    compiler
      .selectFrom('timeEntries')
      .select([...TIME_ENTRY_COLUMNS, ENTRY_SITE.as('site')])
      .where('id', '=', entryId)
      .where('memberId', '=', memberId)
      .forUpdate(),
);

export async function lockOwnEntry(context: RequestContext, entryId: string): Promise<LockedEntry | undefined> {
  const { rows } = await selectEntryForUpdate(context.database, { entryId, memberId: context.member.id });
  return rows[0];
}

/** An entry after a punch, with that punch's location and time of receipt. */
interface PunchedEntry extends Omit<TimeEntry, 'breaks'> {
  breaksJson: string;
  workspaceId: string;
  memberId: string;
  lat: number | null;
  lng: number | null;
  receivedAt: string;
}

function createPunchedEntry(context: RequestContext, entry: TimeEntry, { location }: Punch): PunchedEntry {
  return {
    breaksJson: JSON.stringify(entry.breaks),
    workspaceId: context.workspace.id,
    memberId: context.member.id,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    receivedAt: context.now,
    ...entry,
  };
}

const insertEntry = compileStatement((entry: Placeholders<PunchedEntry>, compiler) =>
  compiler
    .insertInto('timeEntries')
    .values({
      id: entry.id,
      workspaceId: entry.workspaceId,
      memberId: entry.memberId,
      siteId: entry.siteId,
      status: entry.status,
      flags: entry.flags,
      offSite: entry.offSite,
      clockIn: entry.clockIn,
      clockInDistanceM: entry.clockInDistanceM,
      clockInLat: entry.lat,
      clockInLng: entry.lng,
      clockInReceivedAt: entry.receivedAt,
    })
    .onConflict((conflict) => conflict.doNothing()),
);

/** Returns false, and inserts nothing, when the entry would overlap another entry of the caller. */
export async function insertOpenEntry(context: RequestContext, entry: TimeEntry, punch: Punch): Promise<boolean> {
  const { numAffectedRows } = await insertEntry(context.database, createPunchedEntry(context, entry, punch));
  return numAffectedRows === 1n;
}

const updateEntry = compileStatement((entry: Placeholders<PunchedEntry>, compiler) =>
  compiler
    .updateTable('timeEntries')
    .set({
      status: entry.status,
      flags: entry.flags,
      offSite: entry.offSite,
      breaks: entry.breaksJson,
      clockOut: entry.clockOut,
      clockOutDistanceM: entry.clockOutDistanceM,
      clockOutLat: entry.lat,
      clockOutLng: entry.lng,
      clockOutReceivedAt: sql`case when ${entry.clockOut}::timestamptz is not null then ${entry.receivedAt}::timestamptz end`,
      version: sql`version + 1`,
    })
    .where('id', '=', entry.id),
);

export async function updateOpenEntry(context: RequestContext, entry: TimeEntry, punch: Punch): Promise<void> {
  await updateEntry(context.database, createPunchedEntry(context, entry, punch));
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
