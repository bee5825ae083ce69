import { hasMinimumRole, listOwnTasksEndpoint, listSiteTasksEndpoint } from '@car-wash/domain';
import type { Feature } from '../session';
import {
  cancelTaskCommand,
  completeTaskCommand,
  createTaskCommand,
  reopenTaskCommand,
  updateTaskCommand,
} from './commands';
import { DueTodaySection } from './due-today-section';

export const tasksFeature: Feature = {
  commands: [createTaskCommand, updateTaskCommand, completeTaskCommand, cancelTaskCommand, reopenTaskCommand],
  prefetch({ cache, membership, siteIds }) {
    const managedSiteIds = hasMinimumRole(membership.member, 'manager') ? siteIds : [];
    return Promise.all([
      cache.fetchQuery(listOwnTasksEndpoint, {}),
      ...managedSiteIds.map((siteId) => cache.fetchQuery(listSiteTasksEndpoint, { siteId })),
    ]);
  },
  homeSections: [{ order: 40, Section: DueTodaySection }],
  notificationRoutes: { task: (taskId) => `/tasks/${taskId}` },
};
