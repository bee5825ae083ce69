import { listManagedMembersEndpoint } from '@car-wash/domain';
import { inviteTestMember } from '../../apps/server/test/admin/support';
import { createTestMember, createTestSite, createTestWorkspace } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

/** Creates a workspace as it is when its owner has accepted the invite. */
async function createNewOwner({ server }) {
  const workspace = await createTestWorkspace(server, { name: 'Suds & Shine', isSetupComplete: false });
  const site = await createTestSite(server, workspace.id, { name: 'Main Street', lat: null, lng: null });
  return { ...(await createTestMember(server, workspace.id, { name: 'Renee Alvarez', role: 'owner' })), site };
}

async function createOwnerWithFailedInvite(demo) {
  const owner = await createNewOwner(demo);
  const { memberId } = await inviteTestMember({ owner, site: owner.site }, { email: 'nora.diaz@example.con' });
  await demo.server.database
    .updateTable('invites')
    .set({ mailStatus: 'failed' })
    .where('memberId', '=', memberId)
    .execute();
  return owner;
}

function getMemberUrl(search, suffix = '') {
  return async (_demo, owner) => {
    const { items } = await owner.call(listManagedMembersEndpoint, { search });
    return `/admin/members/${items[0].id}${suffix}`;
  };
}

const step = { route: '/setup/[stepKey]', member: createNewOwner };
const members = { route: '/admin/members', member: 'olivia' };
const member = { route: '/admin/members/[memberId]', member: 'olivia' };
const invite = { route: '/admin/members/invite', member: 'olivia' };
const site = {
  route: '/admin/sites/[siteId]',
  member: 'olivia',
  url: (demo) => `/admin/sites/${demo.sites.riverside.id}`,
};

defineScreenshots('setup', [
  { name: 'welcome', route: '/setup', member: createNewOwner, hasDark: true },
  { name: 'welcome-spanish', route: '/setup', member: createNewOwner, language: 'es' },
  { ...step, name: 'business', url: '/setup/business' },
  { ...step, name: 'timezone', url: '/setup/business', act: (phone) => phone.press(/^Time zone:/) },
  { ...step, name: 'site', url: '/setup/site', hasLargeText: true },
  { ...step, name: 'pay', url: '/setup/pay' },
  { ...step, name: 'team', url: '/setup/team', member: createOwnerWithFailedInvite },
  {
    name: 'home-reminder',
    route: '/',
    member: createNewOwner,
    hasVariants: false,
    act: (phone) => phone.press('Back'),
  },
]);

defineScreenshots('admin', [
  { ...members, name: 'members', hasDark: true },
  { ...members, name: 'members-spanish', language: 'es' },
  { ...members, name: 'members-loading', state: 'loading' },
  { ...members, name: 'members-error', state: 'error' },
  { ...members, name: 'members-empty', member: createNewOwner, act: (phone) => phone.press('Invited', 'tab') },
  { ...member, name: 'member', url: getMemberUrl('theo') },
  { ...member, name: 'member-deactivate', url: getMemberUrl('theo'), act: (phone) => phone.press('Deactivate') },
  { ...member, name: 'member-deactivated', url: getMemberUrl('tyler') },
  { ...member, name: 'member-mail-failed', member: createOwnerWithFailedInvite, url: getMemberUrl('nora') },
  {
    name: 'member-edit',
    route: '/admin/members/[memberId]/edit',
    member: 'olivia',
    url: getMemberUrl('theo', '/edit'),
  },
  { ...invite, name: 'invite', hasDark: true },
  { ...invite, name: 'invite-invalid-spanish', language: 'es', act: (phone) => phone.press('Enviar invitación') },
  { ...invite, name: 'invite-offline', settings: { isOnline: false } },
  { name: 'sites', route: '/admin/sites', member: 'olivia' },
  { ...site, name: 'site' },
  { ...site, name: 'site-archive', act: (phone) => phone.press('Archive site') },
  { name: 'site-new', route: '/admin/sites/new', member: 'olivia' },
  {
    name: 'site-location-blocked',
    route: '/admin/sites/new',
    member: 'olivia',
    settings: { locationPermission: 'blocked' },
    act: (phone) => phone.press('Use my location'),
  },
  { name: 'business', route: '/admin/workspace', member: 'olivia' },
]);
