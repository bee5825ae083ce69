import {
  addStarterItemsEndpoint,
  archiveChecklistTemplateEndpoint,
  assetFieldsSchema,
  checklistTemplateFieldsSchema,
  courseContentSchema,
  getSiteChecklistsEndpoint,
  getSiteEquipmentEndpoint,
  inspectionTemplateFieldsSchema,
  listStarterItemsEndpoint,
  updateAssetEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { STARTER_CATALOG } from '../../src/features/starter-content/catalog';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const CONTENT_TABLES = ['checklistTemplates', 'assets', 'pmPlans', 'inspectionTemplates', 'courses'];
const TUNNEL_ROW_COUNTS = { checklistTemplates: 2, assets: 13, pmPlans: 19, inspectionTemplates: 2, courses: 3 };

const server = await startSuiteServer();
let workspace, owner, site, otherSite;

beforeEach(async () => {
  ({ workspace, owner, site, otherSite } = await createWorkspaceFixture(server));
});

async function listItems(values = {}) {
  const input = { siteId: site.id, businessType: 'express_tunnel', language: 'en', ...values };
  return (await owner.call(listStarterItemsEndpoint, input)).items;
}

function addItems(itemKeys, values = {}) {
  return owner.call(addStarterItemsEndpoint, { siteId: site.id, language: 'en', itemKeys, ...values });
}

const listItemKeys = async (values) => (await listItems(values)).map(({ key }) => key);
const addAllItems = async (values) => addItems(await listItemKeys(values), values);
const listRows = (table) =>
  server.database.selectFrom(table).selectAll().where('workspaceId', '=', workspace.id).execute();

async function countContentRows() {
  return Object.fromEntries(
    await Promise.all(CONTENT_TABLES.map(async (table) => [table, (await listRows(table)).length])),
  );
}

describe('catalog', () => {
  test('has unique keys', () => {
    const keys = STARTER_CATALOG.map(({ key }) => key);

    expect(keys).toEqual([...new Set(keys)]);
  });

  test.each(['en', 'es'])('creates rows that pass the editors’ schemas with language=%s', async (language) => {
    const schemasByTable = {
      checklistTemplates: checklistTemplateFieldsSchema,
      assets: assetFieldsSchema,
      inspectionTemplates: inspectionTemplateFieldsSchema,
      courses: courseContentSchema,
    };

    await addItems(
      STARTER_CATALOG.map(({ key }) => key),
      { language },
    );

    for (const [table, schema] of Object.entries(schemasByTable)) {
      expect(
        schema
          .array()
          .min(1)
          .safeParse(await listRows(table)).error,
      ).toBeUndefined();
    }
  });

  test('previews an item in the requested language', async () => {
    const [openingChecklist] = await listItems({ language: 'es' });

    expect(openingChecklist.parts).toContainEqual({ title: 'Presión de aire', detail: '90 – 120 psi' });
  });
});

describe('adding', () => {
  test('creates the content of an express tunnel', async () => {
    await addAllItems();

    expect(await countContentRows()).toEqual(TUNNEL_ROW_COUNTS);
  });

  test('creates the content of a detail shop', async () => {
    await addAllItems({ businessType: 'detail_shop' });

    expect(await countContentRows()).toEqual({ ...TUNNEL_ROW_COUNTS, assets: 6, pmPlans: 7 });
  });

  test('creates only the selected items, in the selected language', async () => {
    await addItems(['conveyor'], { language: 'es' });

    expect(await listRows('assets')).toMatchObject([{ name: 'Transportador', type: 'Túnel' }]);
  });

  test('generates today’s run of a checklist', async () => {
    await addItems(['tunnel_opening_checklist']);

    const { runs } = await owner.call(getSiteChecklistsEndpoint, { siteId: site.id });
    expect(runs).toMatchObject([{ kind: 'opening', date: '2026-07-14', status: 'pending' }]);
  });

  test('makes a PM plan due one interval from today', async () => {
    await addItems(['reverse_osmosis']);

    const { pmPlans } = await owner.call(getSiteEquipmentEndpoint, { siteId: site.id });
    expect(pmPlans).toMatchObject([{ everyDays: 30, nextDue: '2026-08-13' }]);
  });

  test('publishes a course', async () => {
    await addItems(['chemical_safety_course']);

    expect(await listRows('courses')).toMatchObject([{ title: 'Chemical safety', status: 'published' }]);
  });

  test('marks the added items in the list', async () => {
    await addItems(['lockout_course', 'conveyor']);

    const addedItems = (await listItems()).filter(({ isAdded }) => isAdded);
    expect(addedItems).toMatchObject([{ key: 'lockout_course' }, { key: 'conveyor' }]);
  });

  test('rejects an unknown key', async () => {
    await expect(addItems(['conveyor', 'unknown'])).rejects.toMatchObject({ status: 404 });
  });

  test('gives a second site its own checklists and equipment, and shares the rest', async () => {
    await addAllItems();

    await addAllItems({ siteId: otherSite.id });

    expect(await countContentRows()).toEqual({ ...TUNNEL_ROW_COUNTS, checklistTemplates: 4, assets: 26, pmPlans: 38 });
  });
});

describe('adding again creates nothing', () => {
  test.each(['en', 'es'])('with language=%s', async (language) => {
    await addAllItems({ language: 'en' });

    await addAllItems({ language });

    expect(await countContentRows()).toEqual(TUNNEL_ROW_COUNTS);
  });

  test('after a rename', async () => {
    await addItems(['conveyor']);
    const [asset] = await listRows('assets');
    await owner.call(updateAssetEndpoint, { ...asset, assetId: asset.id, name: 'Main belt' });

    await addItems(['conveyor']);

    expect(await listRows('assets')).toMatchObject([{ name: 'Main belt' }]);
  });

  test('after archiving', async () => {
    await addItems(['tunnel_opening_checklist']);
    const [template] = await listRows('checklistTemplates');
    await owner.call(archiveChecklistTemplateEndpoint, { templateId: template.id });

    await addItems(['tunnel_opening_checklist']);

    expect(await listRows('checklistTemplates')).toHaveLength(1);
  });

  test('in a concurrent request with the keys in reverse order', async () => {
    const itemKeys = await listItemKeys();

    await Promise.all([addItems(itemKeys), addItems(itemKeys.toReversed(), { language: 'es' })]);

    expect(await countContentRows()).toEqual(TUNNEL_ROW_COUNTS);
  });
});
