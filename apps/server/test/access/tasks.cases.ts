import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import { buildTaskFields, createTestTask } from '../tasks/task-factories';
import { defineAccessCase } from './access-case';

async function arrangeSiteList({ manager, site }) {
  return { caller: manager, input: { siteId: site.id } };
}

async function arrangeOwnTask(fixture) {
  return { caller: fixture.staff, input: { taskId: await createTestTask(fixture), photoKeys: [] } };
}

async function arrangeManagedTask(fixture) {
  return { caller: fixture.manager, input: { taskId: await createTestTask(fixture), ...buildTaskFields(fixture) } };
}

export const accessCases = [
  defineAccessCase(domain.listOwnTasksEndpoint, 'caller', async (fixture) => {
    await createTestTask(fixture);
    return { caller: fixture.staff, input: {} };
  }),
  defineAccessCase(domain.listOwnClosedTasksEndpoint, 'caller', async (fixture) => {
    await fixture.manager.call(domain.cancelTaskEndpoint, { taskId: await createTestTask(fixture) });
    return { caller: fixture.staff, input: {} };
  }),
  defineAccessCase(domain.listSiteTasksEndpoint, 'site', arrangeSiteList),
  defineAccessCase(domain.listSiteClosedTasksEndpoint, 'site', arrangeSiteList),
  defineAccessCase(domain.getTaskEndpoint, 'site', arrangeOwnTask),
  defineAccessCase(domain.completeTaskEndpoint, 'site', arrangeOwnTask),
  defineAccessCase(domain.reopenTaskEndpoint, 'site', arrangeOwnTask),
  defineAccessCase(domain.updateTaskEndpoint, 'site', arrangeManagedTask),
  defineAccessCase(domain.cancelTaskEndpoint, 'site', arrangeManagedTask),
  defineAccessCase(domain.createTaskEndpoint, 'site', async (fixture) => ({
    caller: fixture.manager,
    input: { taskId: randomUUID(), siteId: fixture.site.id, ...buildTaskFields(fixture) },
  })),
];
