import { getSiteInspectionsEndpoint, listInspectionsEndpoint } from '@car-wash/domain';
import { createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { defineScreenshots } from '../support/screenshot-test';

const INSPECTION_ROUTE = '/inspections/[inspectionId]';

const createNewManager = async ({ server }) => (await createWorkspaceFixture(server)).manager;
const getSiteInspections = ({ sites }, member) =>
  member.call(getSiteInspectionsEndpoint, { siteId: sites.riverside.id });
const getUnfinishedUrl = async (demo, member) =>
  `/inspections/${(await getSiteInspections(demo, member)).inspections[0].id}`;
const getTemplateUrl = async (demo, member) =>
  `/inspections/templates/${(await getSiteInspections(demo, member)).templates[0].id}`;

async function getReportUrl({ sites }, member) {
  const { items } = await member.call(listInspectionsEndpoint, { siteId: sites.riverside.id });
  return `/inspections/${items[0].id}`;
}

const unfinishedInspection = { route: INSPECTION_ROUTE, url: getUnfinishedUrl, member: 'ana' };

defineScreenshots('inspections', [
  { name: 'start', route: '/inspections', member: 'ana' },
  { name: 'start-manager', route: '/inspections', member: 'dana' },
  { name: 'start-manager-spanish', route: '/inspections', member: 'dana', language: 'es' },
  { name: 'empty', route: '/inspections', member: createNewManager },
  {
    name: 'history',
    route: '/inspections',
    member: 'dana',
    act: (phone) => phone.press('History', 'tab'),
    hasLargeText: true,
  },
  { ...unfinishedInspection, name: 'unfinished', hasDark: true },
  {
    ...unfinishedInspection,
    name: 'blocked-spanish',
    language: 'es',
    act: (phone) => phone.press('Terminar inspección'),
  },
  { name: 'report', route: INSPECTION_ROUTE, url: getReportUrl, member: 'dana', hasDark: true, hasLargeText: true },
  { name: 'report-long', route: INSPECTION_ROUTE, url: getReportUrl, member: 'dana', hasLongText: true },
  { name: 'report-spanish', route: INSPECTION_ROUTE, url: getReportUrl, member: 'dana', language: 'es' },
  { ...unfinishedInspection, name: 'unfinished-long', hasLongText: true },
  { name: 'template', route: '/inspections/templates/[templateId]', url: getTemplateUrl, member: 'dana' },
  { name: 'template-new', route: '/inspections/templates/new', member: 'dana' },
  {
    name: 'template-item',
    route: '/inspections/templates/new',
    member: 'dana',
    act: (phone) => phone.press('Add item'),
  },
]);
