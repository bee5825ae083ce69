import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const createNewManager = async ({ server }) => (await createWorkspaceFixture(server)).manager;

function createTaskUrl(title, suffix = '') {
  return async ({ server }) => {
    const task = await server.database
      .selectFrom('tasks')
      .select('id')
      .where('title', '=', title)
      .executeTakeFirstOrThrow();
    return `/tasks/${task.id}${suffix}`;
  };
}

const TASK_ROUTE = '/tasks/[taskId]';
const photoTaskUrl = createTaskUrl('Empty vacuum separators');

defineScreenshots('tasks', [
  { name: 'home', route: '/', member: 'ana', height: 1100, hasVariants: false },
  { name: 'today', route: '/tasks', member: 'ana', hasDark: true },
  { name: 'today-spanish', route: '/tasks', member: 'ana', language: 'es' },
  { name: 'today-manager', route: '/tasks', member: 'dana', hasLargeText: true },
  { name: 'done', route: '/tasks', member: 'ana', act: (phone) => phone.press('Done', 'tab') },
  { name: 'empty', route: '/tasks', member: createNewManager },
  { name: 'error', route: '/tasks', member: 'ana', state: 'error' },
  {
    name: 'undo-offline',
    route: '/tasks',
    member: 'ana',
    state: 'offline',
    act: (phone) => phone.press('Complete: Restock towel carts'),
  },
  {
    name: 'photo-missing',
    route: TASK_ROUTE,
    url: photoTaskUrl,
    member: 'ana',
    act: (phone) => phone.press(/^Complete$/),
  },
  { name: 'evidence', route: TASK_ROUTE, url: createTaskUrl('Count the chemical drums'), member: 'dana' },
  {
    name: 'from-inspection',
    route: TASK_ROUTE,
    url: createTaskUrl('Eyewash station is clear and runs'),
    member: 'dana',
  },
  { name: 'new', route: '/tasks/new', member: 'olivia' },
  { name: 'new-invalid', route: '/tasks/new', member: 'olivia', act: (phone) => phone.press('Create task') },
  {
    name: 'edit',
    route: '/tasks/[taskId]/edit',
    url: createTaskUrl('Empty vacuum separators', '/edit'),
    member: 'dana',
  },
]);
