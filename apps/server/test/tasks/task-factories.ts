import { randomUUID } from 'node:crypto';
import { createTaskEndpoint, type TaskFields } from '@car-wash/domain';
import { getTestInstant, type WorkspaceFixture } from '../support/factories';

export function buildTaskFields(fixture: WorkspaceFixture, values: Partial<TaskFields> = {}): TaskFields {
  const dueAt = getTestInstant('2026-07-14 14:00');
  return {
    title: 'Restock towel carts',
    notes: '',
    assigneeId: fixture.staff.id,
    dueAt,
    requiresPhoto: false,
    ...values,
  };
}

/** Creates a task for `fixture.staff` as the manager, and returns its id. */
export async function createTestTask(fixture: WorkspaceFixture, values: Partial<TaskFields> = {}): Promise<string> {
  const taskId = randomUUID();
  await fixture.manager.call(createTaskEndpoint, {
    taskId,
    siteId: fixture.site.id,
    ...buildTaskFields(fixture, values),
  });
  return taskId;
}
