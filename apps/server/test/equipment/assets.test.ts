import { randomUUID } from 'node:crypto';
import {
  getAssetEquipmentEndpoint,
  getSiteEquipmentEndpoint,
  MAX_ASSETS_PER_SITE,
  setAssetArchivedEndpoint,
  updateAssetEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import {
  ASSET_FIELDS,
  changeTestStatus,
  createTestAsset,
  createTestPmPlan,
  createTestWorkOrder,
} from './equipment-factories';

const server = await startSuiteServer();
let site, otherSite, owner, manager, staff;

beforeEach(async () => {
  ({ site, otherSite, owner, manager, staff } = await createWorkspaceFixture(server));
});

async function getAsset(assetId) {
  return (await staff.call(getAssetEquipmentEndpoint, { assetId })).assets[0];
}

test('a site lists only its own assets, by name', async () => {
  await createTestAsset(manager, site, { name: 'Vacuum' });
  await createTestAsset(manager, site, { name: 'Blower' });
  await createTestAsset(owner, otherSite, { name: 'Extractor' });

  const { assets } = await owner.call(getSiteEquipmentEndpoint, { siteId: site.id });

  expect(assets.map(({ name }) => name)).toEqual(['Blower', 'Vacuum']);
});

test('an asset comes with only its own plans and open work orders', async () => {
  const assetId = await createTestAsset(manager, site);
  const pmPlanId = await createTestPmPlan(manager, assetId);
  const workOrderId = await createTestWorkOrder(staff, assetId);
  const otherAssetId = await createTestAsset(manager, site);
  await createTestPmPlan(manager, otherAssetId);
  await createTestWorkOrder(staff, otherAssetId);

  expect(await staff.call(getAssetEquipmentEndpoint, { assetId })).toMatchObject({
    assets: [{ id: assetId }],
    pmPlans: [{ id: pmPlanId }],
    workOrders: [{ id: workOrderId }],
  });
});

test('an edit changes the name, type and serial', async () => {
  const assetId = await createTestAsset(manager, site);
  const values = { name: 'Top brush', type: 'Brush', serial: 'TB-1' };

  await manager.call(updateAssetEndpoint, { assetId, ...values, photoKey: null });

  expect(await getAsset(assetId)).toMatchObject(values);
});

test('replacing the photo releases the previous file', async () => {
  const previousKey = await createUploadedPhoto(server, manager, 'asset');
  const photoKey = await createUploadedPhoto(server, manager, 'asset');
  const assetId = await createTestAsset(manager, site, { photoKey: previousKey });

  await manager.call(updateAssetEndpoint, { assetId, ...ASSET_FIELDS, photoKey });

  const files = server.database.selectFrom('mediaFiles').select('key').where('attachedToId', '=', assetId);
  expect(await files.execute()).toEqual([{ key: photoKey }]);
});

test('closing a work order sets the last service time', async () => {
  const assetId = await createTestAsset(manager, site);

  await changeTestStatus(manager, await createTestWorkOrder(staff, assetId), 'done');

  expect(await getAsset(assetId)).toMatchObject({ lastServicedAt: TEST_NOW });
});

test('an archived asset accepts a report that was queued offline', async () => {
  const assetId = await createTestAsset(manager, site);
  await manager.call(setAssetArchivedEndpoint, { assetId, isArchived: true });

  const workOrderId = await createTestWorkOrder(staff, assetId);

  expect(await staff.call(getAssetEquipmentEndpoint, { assetId })).toMatchObject({
    assets: [{ isArchived: true }],
    workOrders: [{ id: workOrderId }],
  });
});

test('an asset past the limit of a site is refused', async () => {
  const row = { ...ASSET_FIELDS, workspaceId: manager.workspaceId, siteId: site.id };
  const rows = Array.from({ length: MAX_ASSETS_PER_SITE }, () => ({ ...row, id: randomUUID() }));
  await server.database.insertInto('assets').values(rows).execute();

  await expect(createTestAsset(manager, site)).rejects.toMatchObject({ code: 'too_many_assets' });
});
