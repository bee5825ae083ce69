import { createTestMember, createTestSite, createTestWorkspace } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

async function createOwnerOfNewSites({ server }) {
  const workspace = await createTestWorkspace(server, { name: 'Suds & Shine' });
  for (const name of [
    'Airport Boulevard at the North Terminal Exit',
    'Brodie',
    'Cedar Park',
    'Kyle',
    'Manor',
    'Zilker',
  ]) {
    await createTestSite(server, workspace.id, { name });
  }
  return createTestMember(server, workspace.id, { name: 'Renee Alvarez', role: 'owner' });
}

const overview = { route: '/overview', member: 'olivia' };

defineScreenshots('overview', [
  { ...overview, name: 'owner', hasDark: true },
  { ...overview, name: 'manager-offline', member: 'dana', state: 'offline' },
  { ...overview, name: 'spanish', language: 'es', height: 900 },
  { ...overview, name: 'new-sites', member: createOwnerOfNewSites },
  { ...overview, name: 'loading', state: 'loading' },
  { ...overview, name: 'error', state: 'error' },
  { name: 'home', route: '/', member: 'olivia', hasVariants: false },
  { name: 'training', route: '/overview/training', member: 'dana' },
  { name: 'training-empty', route: '/overview/training', member: createOwnerOfNewSites },
]);
