import { getSiteChecklistsEndpoint } from '@car-wash/domain';
import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const RUN_ROUTE = '/checklists/runs/[templateId]/[date]';
const TEMPLATE_ROUTE = '/checklists/templates/[templateId]';

const createNewManager = async ({ server }) => (await createWorkspaceFixture(server)).manager;

async function getTemplateId({ members }, site, kind) {
  const { templates } = await members.olivia.call(getSiteChecklistsEndpoint, { siteId: site.id });
  return templates.find((template) => template.kind === kind).id;
}

function createRunUrl(kind, dayOffset) {
  return async (demo) =>
    `/checklists/runs/${await getTemplateId(demo, demo.sites.riverside, kind)}/${demo.getDate(dayOffset)}`;
}

const getTemplateUrl = async (demo) =>
  `/checklists/templates/${await getTemplateId(demo, demo.sites.riverside, 'opening')}`;
const todayRun = { route: RUN_ROUTE, url: createRunUrl('opening', 0), member: 'luis' };

defineScreenshots('checklists', [
  { ...todayRun, name: 'run', hasDark: true },
  { ...todayRun, name: 'run-spanish', language: 'es', height: 1100 },
  { ...todayRun, name: 'run-blocked', act: (phone) => phone.press('Submit checklist') },
  { ...todayRun, name: 'run-blocked-spanish', language: 'es', act: (phone) => phone.press('Enviar lista') },
  {
    ...todayRun,
    name: 'run-offline',
    state: 'offline',
    async act(phone) {
      await phone.press('Unlock vacuum bays', 'checkbox');
      await phone.press('Photo of chemical levels');
      await phone.fillField('Air pressure', '1,200');
      await phone.page.keyboard.press('Enter');
    },
  },
  { name: 'run-submitted', route: RUN_ROUTE, url: createRunUrl('opening', -1), member: 'dana' },
  { name: 'run-missed', route: RUN_ROUTE, url: createRunUrl('closing', -3), member: 'dana' },
  { name: 'run-unavailable', route: RUN_ROUTE, url: createRunUrl('closing', -60), member: 'dana' },
  { name: 'history', route: '/checklists', member: 'dana', height: 1300 },
  { name: 'history-empty', route: '/checklists', member: createNewManager },
  {
    name: 'readings',
    hasLargeText: true,
    route: '/checklists',
    member: 'dana',
    hasDark: true,
    act: (phone) => phone.press('Readings', 'tab'),
  },
  { name: 'templates', route: '/checklists', member: 'dana', act: (phone) => phone.press('Templates', 'tab') },
  { name: 'template', route: TEMPLATE_ROUTE, url: getTemplateUrl, member: 'dana', height: 1300 },
  {
    name: 'template-item',
    hasLargeText: true,
    route: TEMPLATE_ROUTE,
    url: getTemplateUrl,
    member: 'dana',
    act: (phone) => phone.press(/^Air pressure/),
  },
  { name: 'template-new', route: '/checklists/templates/new', member: 'olivia' },
  {
    name: 'template-invalid-spanish',
    route: '/checklists/templates/new',
    member: 'olivia',
    language: 'es',
    act: (phone) => phone.press('Guardar'),
  },
]);
