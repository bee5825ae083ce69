import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createRequiredTextSchema, createTextSchema, emptyInputSchema, idSchema, instantSchema } from '../input';
import { photoKeysSchema, photoSchema } from '../media';
import { memberSummarySchema } from '../workspace';

export const MAX_OPEN_TASKS_PER_SITE = 500;

export const taskSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  title: z.string(),
  notes: z.string(),
  assignee: memberSummarySchema,
  creatorName: z.string(),
  dueAt: instantSchema,
  requiresPhoto: z.boolean(),
  status: z.enum(['open', 'done', 'cancelled']),
  /** Evidence of completion. It stays when the task is reopened. */
  photos: z.array(photoSchema),
  /** Who completed or cancelled the task, and when. */
  closerName: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  sourceInspectionId: idSchema.nullable(),
  /** Photos of the failed inspection item. */
  sourcePhotos: z.array(photoSchema),
});
export type Task = z.infer<typeof taskSchema>;

export const taskFieldsSchema = z.object({
  title: createRequiredTextSchema(200),
  notes: createTextSchema(4000),
  assigneeId: idSchema,
  dueAt: instantSchema,
  requiresPhoto: z.boolean(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const taskIdInputSchema = z.object({ taskId: idSchema });
const taskListSchema = z.object({ tasks: z.array(taskSchema) });

export const listOwnTasksEndpoint = defineQuery({
  name: 'listOwnTasks',
  summary: 'Lists the caller’s open tasks, and those closed in the last 24 hours, by due time.',
  path: '/v1/tasks',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: taskListSchema,
});

export const listSiteTasksEndpoint = defineQuery({
  name: 'listSiteTasks',
  summary: 'Lists a site’s open tasks, and those closed in the last 24 hours, by due time.',
  path: '/v1/sites/:siteId/tasks',
  access: 'manager',
  input: z.object({ siteId: idSchema }),
  response: taskListSchema,
});

export const listOwnClosedTasksEndpoint = defineQuery({
  name: 'listOwnClosedTasks',
  summary: 'Lists the caller’s done and cancelled tasks, latest first.',
  path: '/v1/closed-tasks',
  access: 'staff',
  input: z.object(pageInputShape),
  response: createPageSchema(taskSchema),
});

export const listSiteClosedTasksEndpoint = defineQuery({
  name: 'listSiteClosedTasks',
  summary: 'Lists a site’s done and cancelled tasks, latest first.',
  path: '/v1/sites/:siteId/closed-tasks',
  access: 'manager',
  input: z.object({ siteId: idSchema, ...pageInputShape }),
  response: createPageSchema(taskSchema),
});

export const getTaskEndpoint = defineQuery({
  name: 'getTask',
  summary: 'Returns a task of one of the caller’s sites.',
  path: '/v1/tasks/:taskId',
  access: 'staff',
  input: taskIdInputSchema,
  response: taskSchema,
});

export const createTaskEndpoint = defineCommand({
  name: 'createTask',
  summary: 'Creates a task and notifies its assignee.',
  method: 'POST',
  path: '/v1/sites/:siteId/tasks',
  access: 'manager',
  input: taskFieldsSchema.extend({ taskId: idSchema, siteId: idSchema }),
});

export const updateTaskEndpoint = defineCommand({
  name: 'updateTask',
  summary: 'Edits or reassigns an open task.',
  method: 'PUT',
  path: '/v1/tasks/:taskId',
  access: 'manager',
  input: taskFieldsSchema.extend({ taskId: idSchema }),
});

export const completeTaskEndpoint = defineCommand({
  name: 'completeTask',
  summary: 'Completes a task as its assignee or a manager. `photoKeys` is the evidence.',
  method: 'POST',
  path: '/v1/tasks/:taskId/complete',
  access: 'staff',
  input: taskIdInputSchema.extend({ photoKeys: photoKeysSchema }),
});

export const cancelTaskEndpoint = defineCommand({
  name: 'cancelTask',
  summary: 'Cancels an open task.',
  method: 'POST',
  path: '/v1/tasks/:taskId/cancel',
  access: 'manager',
  input: taskIdInputSchema,
});

export const reopenTaskEndpoint = defineCommand({
  name: 'reopenTask',
  summary: 'Undoes a completion. A manager can also undo a cancellation.',
  method: 'POST',
  path: '/v1/tasks/:taskId/reopen',
  access: 'staff',
  input: taskIdInputSchema,
});
