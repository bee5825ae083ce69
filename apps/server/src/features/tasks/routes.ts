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
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from '../workspace/access';
import { getTask, listClosedTasks, listCurrentTasks } from './queries';
import { cancelTask, completeTask, createTask, reopenTask, updateTask } from './service';

export const tasksFeature: ServerFeature = {
  routes: [
    createRoute(listOwnTasksEndpoint, async (context) => ({
      tasks: await listCurrentTasks(context, { assigneeId: context.member.id }),
    })),

    createRoute(listSiteTasksEndpoint, async (context, { siteId }) => {
      assertSiteAccess(context, siteId);
      return { tasks: await listCurrentTasks(context, { siteId }) };
    }),

    createRoute(listOwnClosedTasksEndpoint, (context, { cursor }) =>
      listClosedTasks(context, { assigneeId: context.member.id }, cursor),
    ),

    createRoute(listSiteClosedTasksEndpoint, (context, { siteId, cursor }) => {
      assertSiteAccess(context, siteId);
      return listClosedTasks(context, { siteId }, cursor);
    }),

    createRoute(getTaskEndpoint, (context, { taskId }) => getTask(context, taskId)),
    createRoute(createTaskEndpoint, (context, { taskId, ...fields }) => createTask(context, { id: taskId, ...fields })),
    createRoute(updateTaskEndpoint, (context, { taskId, ...fields }) => updateTask(context, taskId, fields)),
    createRoute(completeTaskEndpoint, (context, { taskId, photoKeys }) => completeTask(context, taskId, photoKeys)),
    createRoute(cancelTaskEndpoint, (context, { taskId }) => cancelTask(context, taskId)),
    createRoute(reopenTaskEndpoint, (context, { taskId }) => reopenTask(context, taskId)),
  ],
};
