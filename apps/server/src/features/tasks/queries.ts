import { addMinutes, MINUTES_PER_DAY, type Page, type Task } from '@car-wash/domain';
import { sql, type Selectable } from 'kysely';
import type { RequestContext } from '../../context';
import type { Tasks } from '../../database/generated';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { signPhotos } from '../../media/signed-urls';
import { matchCallerSites } from '../workspace/access';
import { loadMemberSummaries } from '../workspace/members';

export type TaskRow = Selectable<Tasks>;

/** Selects the tasks of one site, or those of one assignee. */
export type TaskScope = { siteId: string } | { assigneeId: string };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the builder's type.
function selectVisibleTasks(context: RequestContext) {
  return context.database.selectFrom('tasks').selectAll().where(matchCallerSites(context));
}

async function createTasks(context: RequestContext, rows: TaskRow[]): Promise<Task[]> {
  if (rows.length === 0) return [];
  const memberIds = rows.flatMap((row) => [row.assigneeId, row.creatorId, row.closerId]);
  const getMember = await loadMemberSummaries(context, memberIds);
  return rows.map((row) => ({
    ...row,
    assignee: getMember(row.assigneeId),
    creatorName: getMember(row.creatorId).name,
    closerName: row.closerId && getMember(row.closerId).name,
    photos: signPhotos(context, row.photoKeys),
    sourcePhotos: signPhotos(context, row.sourcePhotoKeys),
  }));
}

/** Includes the tasks closed in the last 24 hours, so that a phone can undo a completion offline. */
export async function listCurrentTasks(context: RequestContext, scope: TaskScope): Promise<Task[]> {
  const closedAfter = addMinutes(context.now, -MINUTES_PER_DAY);
  const rows = await selectVisibleTasks(context)
    .where((where) => where.and(scope))
    .where((where) => where.or([where('closedAt', 'is', null), where('closedAt', '>', closedAfter)]))
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  return createTasks(context, rows);
}

export async function listClosedTasks(context: RequestContext, scope: TaskScope, cursor?: string): Promise<Page<Task>> {
  let query = selectVisibleTasks(context)
    .where((where) => where.and(scope))
    .where('closedAt', 'is not', null);
  if (cursor) {
    const [closedAt, id] = parseCursor(cursor, instantCursorSchema);
    query = query.where(sql<boolean>`(closed_at, id) < (${closedAt}, ${id})`);
  }
  const rows = await query.orderBy('closedAt', 'desc').orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).execute();
  return createPage(await createTasks(context, rows), (task) => [String(task.closedAt), task.id]);
}

export async function getTask(context: RequestContext, taskId: string): Promise<Task> {
  const [task] = await createTasks(context, await selectVisibleTasks(context).where('id', '=', taskId).execute());
  if (!task) throw new NotFoundError('taskId', taskId);
  return task;
}

export function lockTask(context: RequestContext, taskId: string): Promise<TaskRow> {
  return selectVisibleTasks(context)
    .where('id', '=', taskId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('taskId', taskId));
}

export async function countOpenTasks(context: RequestContext, siteId: string): Promise<number> {
  const { taskCount } = await context.database
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('taskCount'))
    .where('siteId', '=', siteId)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return taskCount;
}
