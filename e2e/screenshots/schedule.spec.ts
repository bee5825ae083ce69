import { getOwnScheduleEndpoint, listApprovalsEndpoint, listOwnTimeOffEndpoint } from '@car-wash/domain';
import { createTestMember, createTestSite, createTestWorkspace } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const createNewMember = ({ server, workspace, sites }) =>
  createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [sites.oakStreet] });

/** Uses another workspace, so that the demo owner's sites stay unchanged. */
async function createNewOwner({ server }) {
  const workspace = await createTestWorkspace(server);
  const site = await createTestSite(server, workspace.id, { name: 'Lakeside' });
  await createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [site] });
  return createTestMember(server, workspace.id, { name: 'Ravi Patel', role: 'owner' });
}

const getShiftUrl = (dayOffset) => async (demo, member) => {
  const date = demo.getDate(dayOffset);
  const { shifts } = await member.call(getOwnScheduleEndpoint, { date });
  return `/shifts/${shifts.find((shift) => shift.date === date).id}`;
};

const getApprovalUrl = async (_demo, member) =>
  `/time-off/${(await member.call(listApprovalsEndpoint, {})).timeOffRequests[0].id}`;
const getOwnTimeOffUrl = async (_demo, member) =>
  `/time-off/${(await member.call(listOwnTimeOffEndpoint, {})).timeOffRequests[0].id}`;

const week = { route: '/schedule', member: 'ana' };
const swaps = { ...week, url: '/schedule?tab=swaps' };
const timeOff = { ...week, url: '/schedule?tab=timeOff' };
const availability = { ...week, url: '/schedule?tab=availability' };
const shift = { route: '/shifts/[shiftId]', member: 'ana' };
const grid = { route: '/team-schedule', member: 'dana' };
const home = { route: '/', member: 'dana', hasVariants: false };
const editor = { route: '/team-schedule/shift', url: '/team-schedule', member: 'dana' };

defineScreenshots('schedule', [
  { ...week, name: 'week', hasDark: true },
  { ...week, name: 'week-spanish', member: 'maria', language: 'es' },
  { ...week, name: 'week-next', url: (demo) => `/schedule?date=${demo.getDate(6)}` },
  { ...week, name: 'week-manager', member: 'dana' },
  { ...week, name: 'week-empty', member: createNewMember },
  { ...week, name: 'week-loading', state: 'loading' },
  { ...week, name: 'week-error', state: 'error' },
  { ...shift, name: 'shift', url: getShiftUrl(1) },
  { ...shift, name: 'shift-swap-pending', url: getShiftUrl(6), state: 'offline' },
  { ...shift, name: 'shift-removed', url: '/shifts/00000000-0000-4000-8000-000000000000' },
  { ...swaps, name: 'swaps', height: 1200, hasDark: true, hasLargeText: true },
  { ...swaps, name: 'swaps-spanish', member: 'maria', language: 'es' },
  { ...swaps, name: 'swaps-empty', member: createNewOwner },
  { name: 'swap-new', route: '/swaps/new', member: 'ana' },
  { ...timeOff, name: 'time-off', hasLargeText: true },
  { ...timeOff, name: 'time-off-empty', member: createNewMember },
  { name: 'time-off-new', route: '/time-off/new', member: 'ana' },
  {
    name: 'time-off-invalid',
    route: '/time-off/new',
    member: 'ana',
    act: async (phone, demo) => {
      await phone.pickValue('Last day', demo.getDate(4));
      await phone.press('Send request');
    },
  },
  { name: 'time-off-own', route: '/time-off/[timeOffId]', member: 'ana', url: getOwnTimeOffUrl },
  { name: 'time-off-approval', route: '/time-off/[timeOffId]', member: 'dana', url: getApprovalUrl },
  { ...availability, name: 'availability', hasLargeText: true },
  {
    name: 'availability-editor',
    route: '/availability/[weekday]',
    url: '/availability/1',
    member: 'ana',
    height: 1050,
  },
]);

defineScreenshots('team-schedule', [
  { ...grid, name: 'grid', hasDark: true },
  { ...grid, name: 'grid-spanish', language: 'es' },
  { ...grid, name: 'grid-empty', member: createNewOwner, hasLargeText: true },
  { ...grid, name: 'grid-publish', act: (phone) => phone.press(/^Publish/) },
  { ...editor, name: 'shift-warning', act: (phone) => phone.press(/^Kim Walsh.*Draft/) },
  { ...editor, name: 'shift-new-spanish', language: 'es', act: (phone) => phone.press(/^Ana Ruiz.*Agregar/) },
  { ...home, name: 'home-manager', height: 1200, hasLargeText: true },
  { ...home, name: 'home-manager-spanish', language: 'es', height: 1200 },
  { ...home, name: 'home-incoming-swap', member: 'maria' },
  { name: 'approvals', route: '/approvals', member: 'dana' },
  { name: 'approvals-empty', route: '/approvals', member: createNewOwner },
  { name: 'attendance', route: '/attendance', member: 'dana' },
]);
