import {
  compareWorkOrders,
  getAssetEquipmentEndpoint,
  getNextPmDueDate,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  type Equipment,
  type MemberSummary,
  type Membership,
  type WorkOrder,
} from '@car-wash/domain';
import type { Command, DefineUpdate, QueryUpdate } from '../../sync/command';
import { prependItem, updateItem } from '../../sync/list-updates';

export interface WorkOrderMetadata {
  /** The work order as the member saw it, so that a command can add it to a list that does not hold it. */
  workOrder: WorkOrder;
  /** The new assignee of an assignment. */
  assignee?: MemberSummary | null;
}

export type WorkOrderCommand<Input = unknown> = Command<Input, WorkOrderMetadata>;

/** Must be idempotent. */
export type WorkOrderChange<Input> = (
  workOrder: WorkOrder,
  command: WorkOrderCommand<Input>,
  member: MemberSummary,
) => WorkOrder;

function updateList(workOrders: WorkOrder[], workOrder: WorkOrder, belongsInList: boolean): WorkOrder[] {
  if (!belongsInList) return workOrders.filter(({ id }) => id !== workOrder.id);
  return updateItem(prependItem(workOrders, workOrder), workOrder.id, () => workOrder);
}

function updateEquipment(equipment: Equipment, workOrder: WorkOrder, timezone: string): Equipment {
  const { id, assetId, pmPlanId, closedAt } = workOrder;
  if (!equipment.assets.some((asset) => asset.id === assetId)) return equipment;

  const workOrders = updateList(equipment.workOrders, workOrder, closedAt === null).sort(compareWorkOrders);
  const wasOpen = equipment.workOrders.some((other) => other.id === id);
  if (closedAt === null || !wasOpen) return { ...equipment, workOrders };
  return {
    workOrders,
    assets: updateItem(equipment.assets, assetId, (asset) => ({ ...asset, lastServicedAt: closedAt })),
    pmPlans: equipment.pmPlans.map((plan) =>
      plan.id === pmPlanId ? { ...plan, nextDue: getNextPmDueDate(closedAt, plan.everyDays, timezone) } : plan,
    ),
  };
}

/** Shows `applyChange` in every query that holds work orders, and moves the work order between their lists. */
export function defineWorkOrderUpdates<Input>(
  defineUpdate: DefineUpdate<WorkOrderCommand<Input>>,
  applyChange: WorkOrderChange<Input>,
): QueryUpdate<WorkOrderCommand<Input>>[] {
  function getChangedWorkOrder(
    workOrders: WorkOrder[],
    command: WorkOrderCommand<Input>,
    membership: Membership,
  ): WorkOrder {
    const seenWorkOrder = command.metadata.workOrder;
    const { id, name, photo } = membership.member;
    const workOrder = workOrders.find((other) => other.id === seenWorkOrder.id) ?? seenWorkOrder;
    return applyChange(workOrder, command, { id, name, photo });
  }

  return [
    ...[getSiteEquipmentEndpoint, getAssetEquipmentEndpoint].map((endpoint) =>
      defineUpdate(endpoint, (equipment, command, { membership }) =>
        updateEquipment(
          equipment,
          getChangedWorkOrder(equipment.workOrders, command, membership),
          membership.workspace.timezone,
        ),
      ),
    ),
    defineUpdate(getWorkOrderEndpoint, (workOrder, command, { membership }) =>
      workOrder.id === command.metadata.workOrder.id
        ? getChangedWorkOrder([workOrder], command, membership)
        : workOrder,
    ),
    defineUpdate(listAssignedWorkOrdersEndpoint, ({ workOrders }, command, { membership }) => {
      const workOrder = getChangedWorkOrder(workOrders, command, membership);
      const isListed = workOrder.status !== 'done' && workOrder.assignee?.id === membership.member.id;
      return { workOrders: updateList(workOrders, workOrder, isListed).sort(compareWorkOrders) };
    }),
    defineUpdate(listClosedWorkOrdersEndpoint, (page, command, { membership, queryInput }) => {
      const workOrder = getChangedWorkOrder(page.items, command, membership);
      const { siteId, assetId = workOrder.assetId } = queryInput;
      const isListed = workOrder.status === 'done' && workOrder.siteId === siteId && workOrder.assetId === assetId;
      return { ...page, items: updateList(page.items, workOrder, isListed) };
    }),
  ];
}
