import { randomUUID } from 'node:crypto';
import {
  archivePmPlanEndpoint,
  addWorkOrderCommentEndpoint,
  assignWorkOrderEndpoint,
  changeWorkOrderStatusEndpoint,
  createAssetEndpoint,
  createPmPlanEndpoint,
  createWorkOrderEndpoint,
  getAssetEquipmentEndpoint,
  getAssetLabelsEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  setAssetArchivedEndpoint,
  setPmPlanPausedEndpoint,
  startPmPlanEndpoint,
  updateAssetEndpoint,
  updatePmPlanEndpoint,
  updateWorkOrderEndpoint,
} from '@car-wash/domain';
import {
  ASSET_FIELDS,
  assignTestWorkOrder,
  createTestAsset,
  createTestPmPlan,
  createTestWorkOrder,
  PM_PLAN_FIELDS,
  WORK_ORDER_FIELDS,
} from '../equipment/equipment-factories';
import { defineAccessCase } from './access-case';

/**
 * The input holds the ids of an existing asset, plan and work order, and a new id as `newIdName`. The endpoint ignores
 * those that it does not declare.
 */
function defineEquipmentCase(endpoint, callerKey, values = {}, newIdName = 'eventId') {
  return defineAccessCase(endpoint, endpoint.isHomeSection ? 'caller' : 'site', async (fixture) => {
    const { manager, staff, technician, site } = fixture;
    const assetId = await createTestAsset(manager, site);
    const pmPlanId = await createTestPmPlan(manager, assetId);
    const workOrderId = await createTestWorkOrder(staff, assetId);
    await assignTestWorkOrder(manager, workOrderId, technician);
    const ids = { siteId: site.id, assetId, pmPlanId, workOrderId, [newIdName]: randomUUID() };
    return { caller: fixture[callerKey], input: { ...ids, ...values } };
  });
}

export const accessCases = [
  defineEquipmentCase(getSiteEquipmentEndpoint, 'staff'),
  defineEquipmentCase(getAssetEquipmentEndpoint, 'staff'),
  defineEquipmentCase(getAssetLabelsEndpoint, 'manager'),
  defineEquipmentCase(createAssetEndpoint, 'manager', ASSET_FIELDS, 'assetId'),
  defineEquipmentCase(updateAssetEndpoint, 'manager', ASSET_FIELDS),
  defineEquipmentCase(setAssetArchivedEndpoint, 'manager', { isArchived: true }),
  defineEquipmentCase(getWorkOrderEndpoint, 'staff'),
  defineEquipmentCase(listAssignedWorkOrdersEndpoint, 'technician'),
  defineEquipmentCase(listClosedWorkOrdersEndpoint, 'staff'),
  defineEquipmentCase(createWorkOrderEndpoint, 'staff', { ...WORK_ORDER_FIELDS, photoKeys: [] }, 'workOrderId'),
  defineEquipmentCase(updateWorkOrderEndpoint, 'technician', WORK_ORDER_FIELDS),
  defineEquipmentCase(assignWorkOrderEndpoint, 'manager', { assigneeId: null }),
  defineEquipmentCase(changeWorkOrderStatusEndpoint, 'technician', { status: 'done', note: '', photoKeys: [] }),
  defineEquipmentCase(addWorkOrderCommentEndpoint, 'staff', { note: 'It jammed again.', photoKeys: [] }),
  defineEquipmentCase(createPmPlanEndpoint, 'manager', PM_PLAN_FIELDS, 'pmPlanId'),
  defineEquipmentCase(updatePmPlanEndpoint, 'manager', PM_PLAN_FIELDS),
  defineEquipmentCase(setPmPlanPausedEndpoint, 'manager', { isPaused: true }),
  defineEquipmentCase(archivePmPlanEndpoint, 'manager', {}),
  defineEquipmentCase(startPmPlanEndpoint, 'technician', {}, 'workOrderId'),
];
