import { randomUUID } from 'node:crypto';
import { clockInEndpoint, clockOutEndpoint } from '@car-wash/domain';
import { createTestMember, createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const createNewMember = ({ server, workspace, sites }) =>
  createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [sites.riverside] });

/** Uses another workspace, so that the open entry changes no figure of the demo data. */
async function createForgetfulMember(demo) {
  const { staff, site } = await createWorkspaceFixture(demo.server);
  const punch = { entryId: randomUUID(), siteId: site.id, location: site };
  await staff.call(clockInEndpoint, punch, { occurredAt: demo.getInstant(-1, '08:58') });
  return staff;
}

async function createMemberWithConflict(demo) {
  const member = await createNewMember(demo);
  const punch = { entryId: randomUUID(), siteId: demo.sites.oakStreet.id, location: null };
  await member.call(clockInEndpoint, punch, { occurredAt: demo.getInstant(-1, '08:58') });
  await member.call(clockOutEndpoint, punch, { occurredAt: demo.getInstant(-1, '17:02') });
  return member;
}

const clockIn = (phone) => phone.press(/^Clock in$/);

defineScreenshots('home', [
  { name: 'staff', route: '/', member: 'ana', hasDark: true },
  { name: 'staff-spanish', route: '/', member: 'ana', language: 'es' },
  { name: 'manager', route: '/', member: 'dana', hasDark: true, hasLargeText: true },
  { name: 'empty', route: '/', member: async ({ server }) => (await createWorkspaceFixture(server)).staff },
  { name: 'loading', route: '/', member: 'ana', state: 'loading' },
  { name: 'error', route: '/', member: 'ana', state: 'error' },
  { name: 'on-break-offline', route: '/', member: 'ana', state: 'offline', act: (phone) => phone.press('Start break') },
  { name: 'switch-site', route: '/', member: 'ana', act: (phone) => phone.press('Morning, Ana') },
  { name: 'forgotten-clock-out', route: '/', member: createForgetfulMember },
  {
    name: 'location-explanation',
    route: '/',
    member: createNewMember,
    settings: { locationPermission: 'askable' },
    act: clockIn,
  },
  {
    name: 'no-site',
    route: '/',
    member: ({ server, workspace }) => createTestMember(server, workspace.id, { name: 'Noor Haddad' }),
  },
]);

defineScreenshots('time-clock', [
  { name: 'on-the-clock', route: '/time-clock', member: 'luis', hasDark: true },
  { name: 'on-the-clock-spanish', route: '/time-clock', member: 'luis', language: 'es' },
  { name: 'off-the-clock', route: '/time-clock', member: createNewMember },
  {
    name: 'no-location',
    route: '/time-clock',
    member: createNewMember,
    settings: { locationPermission: 'blocked' },
    act: clockIn,
  },
  { name: 'conflict', route: '/time-clock', member: createMemberWithConflict, height: 1000 },
  { name: 'forgotten-clock-out', route: '/time-clock', member: createForgetfulMember },
  { name: 'left-at', route: '/time-clock/left-at', member: createForgetfulMember },
  { name: 'left-at-empty', route: '/time-clock/left-at', member: createNewMember },
  { name: 'loading', route: '/time-clock', member: 'luis', state: 'loading' },
  { name: 'timesheet', route: '/time-clock/timesheet', member: 'luis', hasDark: true },
  { name: 'timesheet-empty', route: '/time-clock/timesheet', member: createNewMember },
]);
