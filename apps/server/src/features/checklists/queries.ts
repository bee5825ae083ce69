import {
  addDays,
  CHECKLIST_READING_DAY_COUNT,
  checklistKindSchema,
  dateSchema,
  getLocalDate,
  idSchema,
  type ChecklistAnswer,
  type ChecklistItem,
  type ChecklistReadingSeries,
  type ChecklistRun,
  type ChecklistRunAddress,
  type ChecklistRunSummary,
  type Page,
} from '@car-wash/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../context';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { signPhotos } from '../../media/signed-urls';
import { matchCallerSites } from '../workspace/access';
import { listChecklistTemplates } from './templates';

export type StoredRun = ChecklistRun & { id: string };

const RUN_HEADER_COLUMNS = [
  'id',
  'templateId',
  'date',
  'siteId',
  'kind',
  'name',
  'status',
  'submittedAt',
  sql<string | null>`(select name from members where members.id = submitter_id)`.as('submitterName'),
] as const;
const RUN_COLUMNS = [...RUN_HEADER_COLUMNS, sql<ChecklistItem[]>`items`.as('items')] as const;

const runCursorSchema = z.tuple([dateSchema, checklistKindSchema, idSchema]);

async function loadAnswers(context: RequestContext, runs: Omit<StoredRun, 'answers'>[]): Promise<StoredRun[]> {
  if (runs.length === 0) return [];
  const rows = await context.database
    .selectFrom('checklistAnswers')
    .innerJoin('members', 'members.id', 'authorId')
    .select(['runId', 'itemId', 'photoKeys', 'authorId', 'members.name as authorName', 'answeredAt'])
    .select(sql<ChecklistAnswer['value']>`value`.as('value'))
    .where('runId', '=', sql<string>`any(${runs.map((run) => run.id)})`)
    .orderBy('itemId')
    .execute();
  const answers = rows.map((row) => ({ ...row, photos: signPhotos(context, row.photoKeys) }));
  return runs.map((run) => ({ ...run, answers: answers.filter((answer) => answer.runId === run.id) }));
}

/** Lists the runs of yesterday and today. A closer can still finish yesterday's after midnight. */
export async function listRecentRuns(context: RequestContext, siteId: string): Promise<StoredRun[]> {
  const runs = await context.database
    .selectFrom('checklistRuns')
    .select(RUN_COLUMNS)
    .where('siteId', '=', siteId)
    .where('date', '>=', addDays(getLocalDate(context.now, context.workspace.timezone), -1))
    .orderBy('date')
    .orderBy('templateId')
    .execute();
  return loadAnswers(context, runs);
}

export async function findRun(
  context: RequestContext,
  { templateId, date }: ChecklistRunAddress,
  { isLocking = false } = {},
): Promise<StoredRun | undefined> {
  const runs = await context.database
    .selectFrom('checklistRuns')
    .select(RUN_COLUMNS)
    .where('templateId', '=', templateId)
    .where('date', '=', date)
    .where(matchCallerSites(context))
    .$if(isLocking, (query) => query.forUpdate())
    .execute();
  return (await loadAnswers(context, runs))[0];
}

export async function listRunSummaries(
  context: RequestContext,
  { siteId, endDate, cursor }: { siteId: string; endDate?: string; cursor?: string },
): Promise<Page<ChecklistRunSummary>> {
  const answerCount = sql`select count(*) from checklist_answers where run_id = checklist_runs.id`;
  let query = context.database
    .selectFrom('checklistRuns')
    .select(RUN_HEADER_COLUMNS)
    .select([
      sql<number>`jsonb_array_length(items)`.as('itemCount'),
      sql<number>`(${answerCount} and is_done)`.as('doneCount'),
      sql<number>`(${answerCount} and is_out_of_range)`.as('outOfRangeCount'),
    ])
    .where('siteId', '=', siteId)
    .where('date', '<=', endDate ?? 'infinity');
  if (cursor) {
    const [date, kind, id] = parseCursor(cursor, runCursorSchema);
    query = query.where(sql<boolean>`(date, kind, id) < (${date}, ${kind}, ${id})`);
  }
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('kind', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows, (row) => [row.date, row.kind, row.id]);
}

/** Returns one series for each number item of the site's active templates. */
export async function listReadingSeries(context: RequestContext, siteId: string): Promise<ChecklistReadingSeries[]> {
  const today = getLocalDate(context.now, context.workspace.timezone);
  const readings = await context.database
    .selectFrom('checklistRuns')
    .innerJoin('checklistAnswers', 'runId', 'checklistRuns.id')
    .select(['templateId', 'itemId', 'date', sql<number>`value`.as('value')])
    .where('siteId', '=', siteId)
    .where('date', '>', addDays(today, -CHECKLIST_READING_DAY_COUNT))
    .where(sql`jsonb_typeof(value)`, '=', 'number')
    .orderBy('date')
    .execute();

  return (await listChecklistTemplates(context, siteId)).flatMap(({ id: templateId, kind, name, items }) =>
    items
      .filter((item) => item.type === 'number')
      .map((item) => ({
        templateId,
        kind,
        name,
        item,
        readings: readings.filter((reading) => reading.templateId === templateId && reading.itemId === item.id),
      })),
  );
}
