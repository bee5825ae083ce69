import {
  cancelTaskEndpoint,
  getTaskEndpoint,
  listOwnTasksEndpoint,
  listSiteMembersEndpoint,
  listSiteTasksEndpoint,
} from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { createTestTask } from '../../../server/test/tasks/task-factories';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  pickValue,
  press,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let fixture;
beforeEach(async () => {
  fixture = await backend.createWorkspaceFixture(server);
});

async function launchOffline(member, url, endpoints) {
  const device = await launchAppAs(member, url);
  for (const endpoint of endpoints) await waitUntilCached(device, endpoint);
  changeDeviceSettings(device, { isOnline: false });
  return device;
}

async function synchronize(device) {
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);
}

test('Undo after an offline completion on Home leaves the task open', async () => {
  const taskId = await createTestTask(fixture);
  const device = await launchOffline(fixture.staff, '/', [listOwnTasksEndpoint]);

  await press('Complete: Restock towel carts');
  await press('Undo');
  await synchronize(device);

  expect(screen.getByText('Restock towel carts')).toBeOnTheScreen();
  expect(await fixture.staff.call(getTaskEndpoint, { taskId })).toMatchObject({ status: 'open' });
});

test('a task that requires a photo completes only after one is taken', async () => {
  const taskId = await createTestTask(fixture, { requiresPhoto: true });
  const device = await launchOffline(fixture.staff, `/tasks/${taskId}`, [listOwnTasksEndpoint]);

  await press('Complete');
  await screen.findByText('Add a photo to complete this task');
  await press('Take photo');
  await press('Complete');
  await synchronize(device);

  expect(await fixture.manager.call(getTaskEndpoint, { taskId })).toMatchObject({ status: 'done', photos: [{}] });
});

test('an offline completion of a task that was cancelled meanwhile is shown as refused', async () => {
  const taskId = await createTestTask(fixture);
  const device = await launchOffline(fixture.staff, '/tasks', [listOwnTasksEndpoint]);
  await press('Complete: Restock towel carts');
  await fixture.manager.call(cancelTaskEndpoint, { taskId });

  changeDeviceSettings(device, { isOnline: true });
  await press(/1 change wasn’t saved/);

  expect(await screen.findByText('This task was cancelled.')).toBeOnTheScreen();
});

test('a task that a manager creates offline reaches its assignee', async () => {
  const device = await launchOffline(fixture.manager, '/tasks', [listSiteTasksEndpoint, listSiteMembersEndpoint]);

  await press('New task');
  await fillField('What needs doing?', 'Empty vacuum separators');
  await press(/^Assign to/);
  await press(/Ana Ruiz/, 'radio');
  await press('Create task');
  await screen.findByText('Ana Ruiz · 5:00 PM');
  await synchronize(device);

  expect((await fixture.staff.call(listOwnTasksEndpoint, {})).tasks).toMatchObject([
    { title: 'Empty vacuum separators', dueAt: backend.getTestInstant('2026-07-14 17:00') },
  ]);
});

test('a manager reassigns a task', async () => {
  const taskId = await createTestTask(fixture);
  const device = await launchAppAs(fixture.manager, `/tasks/${taskId}`);

  await press('Edit task');
  await press(/^Assign to/);
  await press(/Luis Ortega/, 'radio');
  await press('Save');
  await waitUntilOutboxIsEmpty(device);

  expect((await fixture.coworker.call(listOwnTasksEndpoint, {})).tasks).toMatchObject([{ id: taskId }]);
});

test('a new task for a later day names the list that holds it', async () => {
  await launchAppAs(fixture.manager, '/tasks/new');

  await fillField('What needs doing?', 'Order towels');
  await press(/^Assign to:/);
  await press(/Ana Ruiz/, 'radio');
  await pickValue('Due date', '2026-07-20');
  await press('Create task');

  expect(await screen.findByText('Task added to Upcoming')).toBeOnTheScreen();
});
