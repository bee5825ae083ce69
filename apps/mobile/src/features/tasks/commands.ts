import {
  cancelTaskEndpoint,
  completeTaskEndpoint,
  createTaskEndpoint,
  getTaskEndpoint,
  listOwnClosedTasksEndpoint,
  listOwnTasksEndpoint,
  listSiteClosedTasksEndpoint,
  listSiteTasksEndpoint,
  reopenTaskEndpoint,
  updateTaskEndpoint,
  type Endpoint,
  type ParsedEndpointInput,
  type Task,
} from '@car-wash/domain';
import type { Translate } from '../../i18n';
import { defineOutboxCommand, type DefineUpdate, type OutboxCommand, type QueryUpdate } from '../../sync/command';
import { taskStrings } from './strings';

/** Inspections share this partition, because a spawned task depends on its inspection's results. */
export const TASKS_PARTITION_KEY = 'tasks';

function replaceTask(tasks: Task[], task: Task, isListed: boolean): Task[] {
  const otherTasks = tasks.filter(({ id }) => id !== task.id);
  return isListed ? [...otherTasks, task] : otherTasks;
}

/** The command's metadata is the task as it will be once the server applies the command. */
export function getTaskUpdates<TaskCommand extends { metadata: Task }>(
  defineUpdate: DefineUpdate<TaskCommand>,
): QueryUpdate<TaskCommand>[] {
  return [
    defineUpdate(listOwnTasksEndpoint, ({ tasks }, { metadata: task }, { membership }) => ({
      tasks: replaceTask(tasks, task, task.assignee.id === membership.member.id),
    })),
    defineUpdate(listSiteTasksEndpoint, ({ tasks }, { metadata: task }, { queryInput }) => ({
      tasks: replaceTask(tasks, task, task.siteId === queryInput.siteId),
    })),
    defineUpdate(getTaskEndpoint, (cachedTask, { metadata: task }) => (cachedTask.id === task.id ? task : cachedTask)),
  ];
}

function defineTaskCommand<Definition extends Endpoint>(
  endpoint: Definition,
  titleKey: Parameters<Translate<typeof taskStrings>>[0],
  getPhotoKeys?: (input: ParsedEndpointInput<Definition>) => string[],
): OutboxCommand<Definition, Task> {
  return defineOutboxCommand<Definition, Task>(endpoint, {
    getPartitionKey: () => TASKS_PARTITION_KEY,
    getPhotoKeys,
    getUpdates: getTaskUpdates,
    invalidates: [listOwnClosedTasksEndpoint, listSiteClosedTasksEndpoint],
    describe: ({ metadata: task }, language) => ({
      title: taskStrings.translate(language, titleKey),
      content: `${task.title}\n${task.notes}`.trim(),
    }),
  });
}

export const createTaskCommand = defineTaskCommand(createTaskEndpoint, 'newTask');
export const updateTaskCommand = defineTaskCommand(updateTaskEndpoint, 'editTask');
export const completeTaskCommand = defineTaskCommand(completeTaskEndpoint, 'completeTask', (input) => input.photoKeys);
export const cancelTaskCommand = defineTaskCommand(cancelTaskEndpoint, 'cancelTask');
export const reopenTaskCommand = defineTaskCommand(reopenTaskEndpoint, 'reopenTask');
