import { randomUUID } from 'node:crypto';
import {
  assignWorkOrderEndpoint,
  changeWorkOrderStatusEndpoint,
  createAssetEndpoint,
  createPmPlanEndpoint,
  createWorkOrderEndpoint,
  startPmPlanEndpoint,
  type AssetFields,
  type EndpointInput,
  type PmPlanFields,
  type WorkOrderStatus,
} from '@car-wash/domain';
import type { CallOptions } from '../support/api-client';
import type { TestMember } from '../support/factories';

export const ASSET_FIELDS: AssetFields = { name: 'Conveyor', type: 'Tunnel', serial: 'CV-120-4471', photoKey: null };

export const PM_PLAN_FIELDS: PmPlanFields = {
  title: 'Check chain tension',
  instructions: 'Lock out the conveyor first.',
  everyDays: 30,
  nextDue: '2026-07-14',
  defaultAssigneeId: null,
};

export const WORK_ORDER_FIELDS = { title: 'Roller jams', description: '', priority: 'normal' } as const;

export async function createTestAsset(
  manager: TestMember,
  site: { id: string },
  values: Partial<AssetFields> = {},
): Promise<string> {
  const assetId = randomUUID();
  await manager.call(createAssetEndpoint, { assetId, siteId: site.id, ...ASSET_FIELDS, ...values });
  return assetId;
}

export async function createTestPmPlan(
  manager: TestMember,
  assetId: string,
  values: Partial<PmPlanFields> = {},
): Promise<string> {
  const pmPlanId = randomUUID();
  await manager.call(createPmPlanEndpoint, { pmPlanId, assetId, ...PM_PLAN_FIELDS, ...values });
  return pmPlanId;
}

/** Returns the id of the new work order. */
export async function startTestPmPlan(technician: TestMember, pmPlanId: string): Promise<string> {
  const workOrderId = randomUUID();
  await technician.call(startPmPlanEndpoint, { pmPlanId, workOrderId });
  return workOrderId;
}

export async function createTestWorkOrder(
  reporter: TestMember,
  assetId: string,
  values: Partial<EndpointInput<typeof createWorkOrderEndpoint>> = {},
): Promise<string> {
  const workOrderId = randomUUID();
  await reporter.call(createWorkOrderEndpoint, {
    workOrderId,
    assetId,
    ...WORK_ORDER_FIELDS,
    photoKeys: [],
    ...values,
  });
  return workOrderId;
}

export function assignTestWorkOrder(
  member: TestMember,
  workOrderId: string,
  assignee: { id: string } | null,
): Promise<void> {
  return member.call(assignWorkOrderEndpoint, { workOrderId, eventId: randomUUID(), assigneeId: assignee?.id ?? null });
}

export function changeTestStatus(
  member: TestMember,
  workOrderId: string,
  status: WorkOrderStatus,
  values: { eventId?: string; note?: string; photoKeys?: string[] } = {},
  options?: CallOptions,
): Promise<void> {
  const input = { workOrderId, eventId: randomUUID(), status, note: '', photoKeys: [], ...values };
  return member.call(changeWorkOrderStatusEndpoint, input, options);
}
