import { addStarterItemsEndpoint } from '@car-wash/domain';
import { createTestMember, createTestSite, createTestWorkspace } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

async function createNewOwner({ server }) {
  const workspace = await createTestWorkspace(server, { name: 'Suds & Shine' });
  const site = await createTestSite(server, workspace.id, { name: 'Main Street' });
  return { ...(await createTestMember(server, workspace.id, { name: 'Renee Alvarez', role: 'owner' })), site };
}

async function createOwnerWithConveyor(demo) {
  const owner = await createNewOwner(demo);
  await owner.call(addStarterItemsEndpoint, { siteId: owner.site.id, language: 'en', itemKeys: ['conveyor'] });
  return owner;
}

const form = { route: '/starter-content', member: createNewOwner };
const step = { route: '/setup/[stepKey]', url: '/setup/content', member: createNewOwner };

defineScreenshots('starter-content', [
  { ...step, name: 'setup-step', hasDark: true },
  { ...step, name: 'setup-step-spanish', language: 'es' },
  { ...form, name: 'equipment', url: '/starter-content?category=equipment', member: createOwnerWithConveyor },
  { ...form, name: 'checklist-preview', act: (phone) => phone.press('Preview Opening checklist') },
  { ...form, name: 'course-preview', act: (phone) => phone.press('Preview Chemical safety') },
  { ...form, name: 'error', state: 'error' },
  { name: 'empty-state', route: '/checklists', member: createNewOwner, hasVariants: false },
]);
