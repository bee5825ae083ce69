import {
  getTaskEndpoint,
  listOwnClosedTasksEndpoint,
  listOwnTasksEndpoint,
  listSiteClosedTasksEndpoint,
  listSiteTasksEndpoint,
  matchesTaskFilter,
  type Task,
  type TaskFilter,
} from '@car-wash/domain';
import { useLocale } from '../../i18n';
import { useNow, type QueryState } from '../../ui';
import { useCurrentSite, useEndpointQuery, useIsManager, useIsItemSending, type EndpointQuery } from '../session';

export type TaskScope = 'own' | 'site';

export function sortTasksByDueTime(tasks: Task[]): Task[] {
  return [...tasks].sort((left, right) => left.dueAt.localeCompare(right.dueAt) || left.id.localeCompare(right.id));
}

/** A current task replaces its copy in `olderTasks`, because only the current list shows pending commands. */
function listClosedTasks(currentTasks: Task[], olderTasks: Task[]): Task[] {
  const currentIds = new Set(currentTasks.map(({ id }) => id));
  return [...currentTasks, ...olderTasks.filter(({ id }) => !currentIds.has(id))]
    .filter(({ status }) => status !== 'open')
    .sort((left, right) => String(right.closedAt).localeCompare(String(left.closedAt)));
}

export function useTaskList(scope: TaskScope, filter: TaskFilter): EndpointQuery<Task[]> {
  const now = useNow();
  const { timezone } = useLocale();
  const siteInput = { siteId: useCurrentSite().site.id };
  const isOwn = scope === 'own';
  const isDone = filter === 'done';
  const ownQuery = useEndpointQuery(listOwnTasksEndpoint, {});
  const siteQuery = useEndpointQuery(listSiteTasksEndpoint, siteInput, { isEnabled: !isOwn });
  const ownClosedQuery = useEndpointQuery(listOwnClosedTasksEndpoint, {}, { isEnabled: isOwn && isDone });
  const siteClosedQuery = useEndpointQuery(listSiteClosedTasksEndpoint, siteInput, { isEnabled: !isOwn && isDone });
  const currentQuery = isOwn ? ownQuery : siteQuery;
  const closedQuery = isOwn ? ownClosedQuery : siteClosedQuery;
  const currentTasks = currentQuery.data?.tasks;

  if (!isDone) {
    const tasks = currentTasks?.filter((task) => matchesTaskFilter(task, filter, now, timezone));
    return { ...currentQuery, data: tasks && sortTasksByDueTime(tasks) };
  }
  const closedTasks = listClosedTasks(currentTasks ?? [], closedQuery.data?.items ?? []);
  return {
    ...closedQuery,
    data: closedQuery.data || closedTasks.length > 0 ? closedTasks : undefined,
    refetch: () => Promise.all([currentQuery.refetch(), closedQuery.refetch()]),
  };
}

/** Reads the task from a cached list, so that it opens offline, and fetches it only when no current list has it. */
export function useTask(taskId: string): QueryState<Task> {
  const siteInput = { siteId: useCurrentSite().site.id };
  const ownQuery = useEndpointQuery(listOwnTasksEndpoint, {});
  const siteQuery = useEndpointQuery(listSiteTasksEndpoint, siteInput, { isEnabled: useIsManager() });
  const ownClosedQuery = useEndpointQuery(listOwnClosedTasksEndpoint, {}, { isEnabled: false });
  const siteClosedQuery = useEndpointQuery(listSiteClosedTasksEndpoint, siteInput, { isEnabled: false });
  const findTask = (tasks: Task[] | undefined): Task | undefined => tasks?.find(({ id }) => id === taskId);

  const ownTask = findTask(ownQuery.data?.tasks);
  const siteTask = findTask(siteQuery.data?.tasks);
  const fallbackData = findTask(ownClosedQuery.data?.items) ?? findTask(siteClosedQuery.data?.items);
  const taskQuery = useEndpointQuery(getTaskEndpoint, { taskId }, { isEnabled: !ownTask && !siteTask, fallbackData });
  if (ownTask) return { ...ownQuery, data: ownTask };
  return siteTask ? { ...siteQuery, data: siteTask } : taskQuery;
}

export function useIsTaskSending(taskId: string): boolean {
  return useIsItemSending('taskId', taskId);
}
