import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const createManagerOfNewWorkspace = async ({ server }) => (await createWorkspaceFixture(server)).manager;

async function findId({ server }, tableName, columnName, text) {
  const query = server.database.selectFrom(tableName).select('id').where(columnName, '=', text);
  return (await query.executeTakeFirstOrThrow()).id;
}

const findConveyorId = (demo) => findId(demo, 'assets', 'name', 'Over-under conveyor');

function getAssetLocation(suffix = '') {
  return {
    route: `/equipment/[assetId]${suffix}`,
    url: async (demo) => `/equipment/${await findConveyorId(demo)}${suffix}`,
  };
}

function getWorkOrderLocation(title, suffix = '', search = '') {
  return {
    route: `/work-orders/[workOrderId]${suffix}`,
    url: async (demo) => `/work-orders/${await findId(demo, 'workOrders', 'title', title)}${suffix}${search}`,
  };
}

const URGENT_TITLE = 'Roller jams at the entrance';
const newWorkOrderLocation = {
  route: '/work-orders/new',
  url: async (demo) => `/work-orders/new?assetId=${await findConveyorId(demo)}`,
};

defineScreenshots('equipment', [
  { name: 'list', route: '/equipment', member: 'dana', hasDark: true },
  { name: 'list-spanish', route: '/equipment', member: 'maria', language: 'es' },
  { name: 'list-empty', route: '/equipment', member: createManagerOfNewWorkspace },
  { name: 'list-error', route: '/equipment', member: 'dana', state: 'error' },
  { name: 'asset', ...getAssetLocation(), member: 'dana', hasDark: true },
  { name: 'asset-spanish', ...getAssetLocation(), member: 'maria', language: 'es', height: 900 },
  {
    name: 'asset-plan',
    ...getAssetLocation(),
    member: 'dana',
    act: (phone) => phone.press('Check chain tension'),
    hasLargeText: true,
  },
  { name: 'asset-history', ...getAssetLocation('/history'), member: 'theo' },
  { name: 'asset-new', route: '/equipment/new', member: 'dana' },
  { name: 'asset-new-invalid', route: '/equipment/new', member: 'dana', act: (phone) => phone.press('Save') },
  { name: 'asset-edit', ...getAssetLocation('/edit'), member: 'dana' },
  { name: 'scan', route: '/equipment/scan', member: 'ana', settings: { scannedText: '' } },
  { name: 'maintenance', route: '/equipment/maintenance', member: 'dana' },
  { name: 'plan-new', ...getAssetLocation('/plans/new'), member: 'dana' },
  {
    name: 'plan-edit',
    route: '/equipment/[assetId]/plans/[pmPlanId]',
    url: async (demo) =>
      `/equipment/${await findConveyorId(demo)}/plans/${await findId(demo, 'pmPlans', 'title', 'Check chain tension')}`,
    member: 'dana',
  },
]);

defineScreenshots('work-orders', [
  { name: 'home-technician', route: '/', member: 'theo', height: 1600, hasVariants: false },
  { name: 'list', route: '/work-orders', member: 'dana' },
  { name: 'list-empty', route: '/work-orders', member: 'dana', act: (phone) => phone.press('Mine', 'tab') },
  { name: 'new', ...newWorkOrderLocation, member: 'ana', height: 1000 },
  {
    name: 'new-invalid-spanish',
    route: '/work-orders/new',
    member: 'maria',
    language: 'es',
    act: (phone) => phone.press('Enviar orden'),
  },
  { name: 'detail', ...getWorkOrderLocation(URGENT_TITLE), member: 'theo', height: 1150, hasDark: true },
  { name: 'detail-on-hold-spanish', ...getWorkOrderLocation('Guide rail is loose'), member: 'theo', language: 'es' },
  { name: 'detail-done', ...getWorkOrderLocation('Two rollers have flat spots'), member: 'luis' },
  {
    name: 'detail-taken-offline',
    ...getWorkOrderLocation('Hose is split'),
    member: 'theo',
    state: 'offline',
    act: (phone) => phone.press('Take this job'),
  },
  {
    name: 'assign',
    ...getWorkOrderLocation('Hose is split'),
    member: 'dana',
    act: (phone) => phone.press('Unassigned'),
  },
  { name: 'close', ...getWorkOrderLocation(URGENT_TITLE, '/note', '?status=done'), member: 'theo' },
  { name: 'edit', ...getWorkOrderLocation(URGENT_TITLE, '/edit'), member: 'dana' },
]);
