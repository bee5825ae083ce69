import {
  addMinutes,
  MINUTES_PER_DAY,
  type Inspection,
  type InspectionItem,
  type InspectionSummary,
  type Page,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { signPhotos } from '../../media/signed-urls';
import { matchCallerSites } from '../workspace/access';

const SUMMARY_COLUMNS = [
  'id',
  'templateId',
  'siteId',
  'title',
  'inspectorId',
  'status',
  'score',
  'failCount',
  'startedAt',
  'completedAt',
  sql<string>`(select name from members where members.id = inspector_id)`.as('inspectorName'),
] as const;
const INSPECTION_COLUMNS = [...SUMMARY_COLUMNS, sql<InspectionItem[]>`items`.as('items')] as const;

async function loadResults(context: RequestContext, inspections: Omit<Inspection, 'results'>[]): Promise<Inspection[]> {
  if (inspections.length === 0) return [];
  const rows = await context.database
    .selectFrom('inspectionResults as results')
    .leftJoin('tasks', (join) =>
      join.onRef('sourceInspectionId', '=', 'inspectionId').onRef('sourceItemId', '=', 'itemId'),
    )
    .select(['inspectionId', 'itemId', 'outcome', 'note', 'results.photoKeys', 'tasks.id as taskId'])
    .where('inspectionId', '=', sql<string>`any(${inspections.map(({ id }) => id)})`)
    .orderBy('itemId')
    .execute();
  const results = rows.map((row) => ({ ...row, photos: signPhotos(context, row.photoKeys) }));
  return inspections.map((inspection) => ({
    ...inspection,
    results: results.filter((result) => result.inspectionId === inspection.id),
  }));
}

/** Lists the caller's inspections that are unfinished or were completed in the last 24 hours. */
export async function listOwnCurrentInspections(context: RequestContext, siteId: string): Promise<Inspection[]> {
  const completedAfter = addMinutes(context.now, -MINUTES_PER_DAY);
  const inspections = await context.database
    .selectFrom('inspections')
    .select(INSPECTION_COLUMNS)
    .where('inspectorId', '=', context.member.id)
    .where('siteId', '=', siteId)
    .where('status', '!=', 'discarded')
    .where((where) => where.or([where('completedAt', 'is', null), where('completedAt', '>', completedAfter)]))
    .orderBy('startedAt', 'desc')
    .execute();
  return loadResults(context, inspections);
}

export async function getInspection(
  context: RequestContext,
  inspectionId: string,
  { isLocking = false } = {},
): Promise<Inspection> {
  const inspections = await context.database
    .selectFrom('inspections')
    .select(INSPECTION_COLUMNS)
    .where('id', '=', inspectionId)
    .where(matchCallerSites(context))
    .$if(isLocking, (query) => query.forUpdate())
    .execute();
  const [inspection] = await loadResults(context, inspections);
  if (!inspection) throw new NotFoundError('inspectionId', inspectionId);
  return inspection;
}

export async function listCompletedInspections(
  context: RequestContext,
  { siteId, templateId, cursor }: { siteId: string; templateId?: string; cursor?: string },
): Promise<Page<InspectionSummary>> {
  let query = context.database
    .selectFrom('inspections')
    .select(SUMMARY_COLUMNS)
    .where('siteId', '=', siteId)
    .where('status', '=', sql.lit('completed'));
  if (templateId) query = query.where('templateId', '=', templateId);
  if (cursor) {
    const [completedAt, id] = parseCursor(cursor, instantCursorSchema);
    query = query.where(sql<boolean>`(completed_at, id) < (${completedAt}, ${id})`);
  }
  const rows = await query.orderBy('completedAt', 'desc').orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).execute();
  return createPage(rows, (row) => [String(row.completedAt), row.id]);
}

/** Returns the photos that a task carried over from the item. */
export async function listSpawnedTaskPhotoKeys(context: RequestContext, taskId: string | null): Promise<string[]> {
  if (taskId === null) return [];
  const task = await context.database
    .selectFrom('tasks')
    .select('sourcePhotoKeys')
    .where('id', '=', taskId)
    .executeTakeFirstOrThrow();
  return task.sourcePhotoKeys;
}
