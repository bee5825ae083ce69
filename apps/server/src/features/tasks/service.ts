import {
  canCompleteTask,
  canReopenTask,
  getTaskEndpoint,
  isTaskEvidenceMissing,
  listOwnClosedTasksEndpoint,
  listOwnTasksEndpoint,
  listSiteClosedTasksEndpoint,
  listSiteTasksEndpoint,
  MAX_OPEN_TASKS_PER_SITE,
  type LocalizedText,
  type TaskFields,
} from '@car-wash/domain';
import { getActionTime, isActionBefore } from '../../action-time';
import type { RequestContext } from '../../context';
import { ConflictError, ForbiddenError, InvalidInputError } from '../../http/errors';
import { replaceMediaFiles } from '../../media/attachments';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { assertSiteAccess } from '../workspace/access';
import { getSiteMember } from '../workspace/members';
import { countOpenTasks, lockTask, type TaskRow } from './queries';

type NewTask = TaskFields &
  Pick<TaskRow, 'id' | 'siteId'> &
  Partial<Pick<TaskRow, 'sourceInspectionId' | 'sourceItemId' | 'sourcePhotoKeys'>>;

function publishTaskChange(context: RequestContext, siteId: string, assigneeIds: string[]): void {
  const ownQueries = [listOwnTasksEndpoint, listOwnClosedTasksEndpoint, getTaskEndpoint];
  const siteQueries = [listSiteTasksEndpoint, listSiteClosedTasksEndpoint, getTaskEndpoint];
  publishInvalidation(context, { memberIds: assigneeIds }, ownQueries);
  publishInvalidation(context, { siteIds: [siteId], minimumRole: 'manager' }, siteQueries);
}

function notifyAssignee(
  context: RequestContext,
  task: Pick<TaskRow, 'id' | 'assigneeId'>,
  title: LocalizedText,
): Promise<void> {
  return notifyMembers(context, {
    recipientIds: [task.assigneeId],
    kind: 'tasks',
    refType: 'task',
    refId: task.id,
    groupKey: `task:${task.id}`,
    title,
  });
}

function notifyAssignment(context: RequestContext, task: Pick<TaskRow, 'id' | 'assigneeId' | 'title'>): Promise<void> {
  return notifyAssignee(context, task, { en: `New task: ${task.title}`, es: `Nueva tarea: ${task.title}` });
}

async function saveTaskChanges(context: RequestContext, task: TaskRow, changes: Partial<TaskRow>): Promise<void> {
  await context.database.updateTable('tasks').set(changes).where('id', '=', task.id).execute();
  publishTaskChange(context, task.siteId, [task.assigneeId, changes.assigneeId ?? task.assigneeId]);
}

function getClosureColumns(context: RequestContext): Partial<TaskRow> {
  return { closerId: context.member.id, closedAt: getActionTime(context), closeReceivedAt: context.now };
}

function assertTaskOpen({ id, status }: TaskRow): void {
  if (status !== 'open') throw new ConflictError(`task_${status}`, `taskId=${id} has status=${status}`);
}

function createNotAssigneeError(context: RequestContext, task: TaskRow): ForbiddenError {
  const message = `memberId=${context.member.id} may not change taskId=${task.id} with status=${task.status}`;
  return new ForbiddenError('task_not_assigned', message);
}

export async function createTask(context: RequestContext, task: NewTask): Promise<void> {
  assertSiteAccess(context, task.siteId);
  await getSiteMember(context, task.siteId, task.assigneeId);
  if ((await countOpenTasks(context, task.siteId)) >= MAX_OPEN_TASKS_PER_SITE) {
    throw new ConflictError('open_task_limit', `siteId=${task.siteId} has ${MAX_OPEN_TASKS_PER_SITE} open tasks`);
  }

  const insertedRow = await context.database
    .insertInto('tasks')
    .values({
      ...task,
      workspaceId: context.workspace.id,
      creatorId: context.member.id,
      createdAt: getActionTime(context),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return;
  await notifyAssignment(context, task);
  publishTaskChange(context, task.siteId, [task.assigneeId]);
}

export async function updateTask(context: RequestContext, taskId: string, fields: TaskFields): Promise<void> {
  const task = await lockTask(context, taskId);
  assertTaskOpen(task);
  const updatedTask = { ...task, ...fields };

  if (fields.assigneeId !== task.assigneeId) {
    await getSiteMember(context, task.siteId, fields.assigneeId);
    await notifyAssignment(context, updatedTask);
  } else if (fields.dueAt !== task.dueAt) {
    const title = { en: `New due time: ${fields.title}`, es: `Nueva fecha límite: ${fields.title}` };
    await notifyAssignee(context, updatedTask, title);
  }
  await saveTaskChanges(context, task, fields);
}

export async function completeTask(context: RequestContext, taskId: string, photoKeys: string[]): Promise<void> {
  const task = await lockTask(context, taskId);
  if (!canCompleteTask(context.member, task.assigneeId)) throw createNotAssigneeError(context, task);
  // A second completion is refused only when it would drop evidence.
  if (task.status === 'done' && photoKeys.every((key) => task.photoKeys.includes(key))) return;
  assertTaskOpen(task);
  if (isTaskEvidenceMissing(task, photoKeys.length)) {
    const message = `taskId=${taskId} has requiresPhoto=true, but photoKeys is empty`;
    throw new InvalidInputError('task_photo_required', message, { photoKeys: 'task_photo_required' });
  }

  await replaceMediaFiles(context, { previousKeys: task.photoKeys, keys: photoKeys }, taskId);
  await saveTaskChanges(context, task, { status: 'done', photoKeys, ...getClosureColumns(context) });
}

export async function cancelTask(context: RequestContext, taskId: string): Promise<void> {
  const task = await lockTask(context, taskId);
  if (task.status === 'cancelled') return;
  assertTaskOpen(task);
  await saveTaskChanges(context, task, { status: 'cancelled', ...getClosureColumns(context) });
  await notifyAssignee(context, task, { en: `Task cancelled: ${task.title}`, es: `Tarea cancelada: ${task.title}` });
}

export async function reopenTask(context: RequestContext, taskId: string): Promise<void> {
  const task = await lockTask(context, taskId);
  if (!canReopenTask(context.member, task.assigneeId, task.status)) throw createNotAssigneeError(context, task);
  // A queued undo does not apply to a later completion or cancellation.
  if (task.closedAt === null || isActionBefore(context, task.closedAt)) return;
  await saveTaskChanges(context, task, { status: 'open', closerId: null, closedAt: null, closeReceivedAt: null });
  await notifyAssignee(context, task, { en: `Task reopened: ${task.title}`, es: `Tarea reabierta: ${task.title}` });
}
