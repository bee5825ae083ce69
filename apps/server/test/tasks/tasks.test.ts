import { randomUUID } from 'node:crypto';
import {
  cancelTaskEndpoint,
  completeTaskEndpoint,
  createTaskEndpoint,
  getTaskEndpoint,
  listOwnClosedTasksEndpoint,
  listOwnTasksEndpoint,
  listSiteClosedTasksEndpoint,
  listSiteTasksEndpoint,
  MAX_OPEN_TASKS_PER_SITE,
  reopenTaskEndpoint,
  updateTaskEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, getTestInstant, listNotifications } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { buildTaskFields, createTestTask } from './task-factories';

const server = await startSuiteServer();
let fixture;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
});

const getTask = (taskId) => fixture.manager.call(getTaskEndpoint, { taskId });
const completeTask = (taskId, photoKeys = [], options = {}) =>
  fixture.staff.call(completeTaskEndpoint, { taskId, photoKeys }, options);
const listNotificationTitles = async (member) => (await listNotifications(server, member)).map(({ title }) => title);

function insertTasks(taskCount, values) {
  const ids = { workspaceId: fixture.workspace.id, siteId: fixture.site.id, creatorId: fixture.manager.id };
  const row = { ...buildTaskFields(fixture), ...ids, createdAt: TEST_NOW, ...values };
  const rows = Array.from({ length: taskCount }, () => ({ ...row, id: randomUUID() }));
  return server.database.insertInto('tasks').values(rows).execute();
}

describe('assignment', () => {
  test('notifies the assignee', async () => {
    const taskId = await createTestTask(fixture);

    expect(await listNotifications(server, fixture.staff)).toEqual([
      { kind: 'tasks', refType: 'task', refId: taskId, title: 'New task: Restock towel carts' },
    ]);
  });

  test('refuses an assignee of another site', async () => {
    await expect(createTestTask(fixture, { assigneeId: fixture.otherSiteStaff.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('creates one task when the same taskId is sent twice', async () => {
    const input = { taskId: randomUUID(), siteId: fixture.site.id, ...buildTaskFields(fixture) };

    await fixture.manager.call(createTaskEndpoint, input);
    await fixture.manager.call(createTaskEndpoint, input);

    expect((await fixture.staff.call(listOwnTasksEndpoint, {})).tasks).toHaveLength(1);
  });

  test('refuses a task above the open task limit', async () => {
    await insertTasks(MAX_OPEN_TASKS_PER_SITE, {});

    await expect(createTestTask(fixture)).rejects.toMatchObject({ code: 'open_task_limit' });
  });

  test('a reassignment notifies the new assignee', async () => {
    const taskId = await createTestTask(fixture);

    await fixture.manager.call(updateTaskEndpoint, {
      taskId,
      ...buildTaskFields(fixture, { assigneeId: fixture.coworker.id }),
    });

    expect(await listNotificationTitles(fixture.coworker)).toEqual(['New task: Restock towel carts']);
  });

  test('refuses a reassignment to a member of another site', async () => {
    const taskId = await createTestTask(fixture);
    const fields = buildTaskFields(fixture, { assigneeId: fixture.otherSiteStaff.id });

    await expect(fixture.manager.call(updateTaskEndpoint, { taskId, ...fields })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a new due time notifies the assignee', async () => {
    const taskId = await createTestTask(fixture);

    await fixture.manager.call(updateTaskEndpoint, { taskId, ...buildTaskFields(fixture, { dueAt: TEST_NOW }) });

    expect(await listNotificationTitles(fixture.staff)).toEqual(['New due time: Restock towel carts']);
  });

  test('a cancellation notifies the assignee', async () => {
    await fixture.manager.call(cancelTaskEndpoint, { taskId: await createTestTask(fixture) });

    expect(await listNotificationTitles(fixture.staff)).toEqual(['Task cancelled: Restock towel carts']);
  });
});

describe('completion', () => {
  test('keeps the device time of an offline completion', async () => {
    const taskId = await createTestTask(fixture);
    const occurredAt = getTestInstant('2026-07-14 07:30');

    await completeTask(taskId, [], { occurredAt });

    expect(await getTask(taskId)).toMatchObject({ status: 'done', closedAt: occurredAt, closerName: 'Ana Ruiz' });
  });

  test('is refused without required evidence', async () => {
    const taskId = await createTestTask(fixture, { requiresPhoto: true });

    await expect(completeTask(taskId)).rejects.toMatchObject({ status: 400, code: 'task_photo_required' });
  });

  test('shows the evidence to the manager', async () => {
    const key = await createUploadedPhoto(server, fixture.staff, 'task');

    await completeTask(await createTestTask(fixture, { requiresPhoto: true }), [key]);

    const { tasks } = await fixture.manager.call(listSiteTasksEndpoint, { siteId: fixture.site.id });
    expect(tasks[0].photos).toMatchObject([{ key, url: expect.stringContaining(key) }]);
  });

  test('is refused to a coworker', async () => {
    const taskId = await createTestTask(fixture, { assigneeId: fixture.coworker.id });

    await expect(completeTask(taskId)).rejects.toMatchObject({ status: 403 });
  });

  test('is refused after a cancellation', async () => {
    const taskId = await createTestTask(fixture);
    await fixture.manager.call(cancelTaskEndpoint, { taskId });

    await expect(completeTask(taskId)).rejects.toMatchObject({ code: 'task_cancelled' });
  });

  test('with new evidence is refused when the task is already done', async () => {
    const taskId = await createTestTask(fixture);
    await fixture.manager.call(completeTaskEndpoint, { taskId, photoKeys: [] });
    const key = await createUploadedPhoto(server, fixture.staff, 'task');

    await expect(completeTask(taskId, [key])).rejects.toMatchObject({ code: 'task_done' });
  });

  test('replaces a device time in the future with the server time', async () => {
    const taskId = await createTestTask(fixture);

    await completeTask(taskId, [], { occurredAt: getTestInstant('2027-07-14 07:30') });

    expect(await getTask(taskId)).toMatchObject({ closedAt: TEST_NOW });
  });

  test('a queued undo keeps a manager’s later completion', async () => {
    const taskId = await createTestTask(fixture);
    await fixture.manager.call(completeTaskEndpoint, { taskId, photoKeys: [] });

    await fixture.staff.call(reopenTaskEndpoint, { taskId }, { occurredAt: getTestInstant('2026-07-14 07:30') });

    expect(await getTask(taskId)).toMatchObject({ status: 'done' });
  });

  test('undo reopens the task with its evidence', async () => {
    const taskId = await createTestTask(fixture);
    const key = await createUploadedPhoto(server, fixture.staff, 'task');
    await completeTask(taskId, [key]);

    await fixture.staff.call(reopenTaskEndpoint, { taskId });

    expect(await getTask(taskId)).toMatchObject({ status: 'open', closedAt: null, photos: [{ key }] });
  });

  test('staff cannot reopen a cancelled task', async () => {
    const taskId = await createTestTask(fixture);
    await fixture.manager.call(cancelTaskEndpoint, { taskId });

    await expect(fixture.staff.call(reopenTaskEndpoint, { taskId })).rejects.toMatchObject({ status: 403 });
  });
});

describe('lists', () => {
  test('the own list omits a coworker’s task', async () => {
    const taskId = await createTestTask(fixture);
    await createTestTask(fixture, { assigneeId: fixture.coworker.id });

    expect((await fixture.staff.call(listOwnTasksEndpoint, {})).tasks).toMatchObject([{ id: taskId }]);
  });

  test('a task closed over 24 hours ago is only in the closed list', async () => {
    const taskId = await createTestTask(fixture);
    await completeTask(taskId);
    server.clock.setNow(getTestInstant('2026-07-15 09:01'));

    expect((await fixture.staff.call(listOwnTasksEndpoint, {})).tasks).toEqual([]);
    expect((await fixture.staff.call(listOwnClosedTasksEndpoint, {})).items).toMatchObject([{ id: taskId }]);
  });

  test('pages reach every task that has the same closedAt', async () => {
    await insertTasks(60, { status: 'done', closedAt: TEST_NOW });
    const siteId = fixture.site.id;

    const firstPage = await fixture.manager.call(listSiteClosedTasksEndpoint, { siteId });
    const secondPage = await fixture.manager.call(listSiteClosedTasksEndpoint, {
      siteId,
      cursor: firstPage.nextCursor,
    });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(60);
  });
});
