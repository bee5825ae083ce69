import {
  canChangeWorkOrderStatus,
  getNextPmDueDate,
  getWorkOrderStatusFields,
  type changeWorkOrderStatusEndpoint,
  type ParsedEndpointInput,
  type WorkOrderStatus,
} from '@car-wash/domain';
import { getActionTime, isActionBefore } from '../../action-time';
import type { RequestContext } from '../../context';
import { ConflictError, RetainedInputError } from '../../http/errors';
import { assertCanWorkOnEquipment } from './access';
import { notifyParticipants } from './notifications';
import { createPmWorkOrderOpenError, lockPmPlan } from './pm-plans';
import { addWorkOrderEvent, lockWorkOrder, type WorkOrderRow } from './work-order-events';

async function findStatusChangeError(
  context: RequestContext,
  { id, status, pmPlanId, closedAt }: WorkOrderRow,
  newStatus: WorkOrderStatus,
): Promise<ConflictError | null> {
  // A queued change from `in_progress` to `open` must not reopen a work order that was closed after it was made.
  const isClosedAfterAction = closedAt !== null && isActionBefore(context, closedAt);
  if (isClosedAfterAction || !canChangeWorkOrderStatus(status, newStatus)) {
    return new ConflictError(
      `work_order_already_${status}`,
      `workOrderId=${id} cannot change from status=${status} to status=${newStatus}`,
    );
  }
  if (status !== 'done' || pmPlanId === null) return null;

  await lockPmPlan(context, pmPlanId);
  const openWorkOrder = await context.database
    .selectFrom('workOrders')
    .select('id')
    .where('pmPlanId', '=', pmPlanId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return openWorkOrder ? createPmWorkOrderOpenError(pmPlanId) : null;
}

async function reschedulePmPlan(context: RequestContext, pmPlanId: string, closedAt: string): Promise<void> {
  const { everyDays } = await lockPmPlan(context, pmPlanId);
  const nextDue = getNextPmDueDate(closedAt, everyDays, context.workspace.timezone);
  await context.database.updateTable('pmPlans').set({ nextDue }).where('id', '=', pmPlanId).execute();
}

export async function changeWorkOrderStatus(
  context: RequestContext,
  { workOrderId, eventId, status, ...content }: ParsedEndpointInput<typeof changeWorkOrderStatusEndpoint>,
): Promise<void> {
  const workOrder = await lockWorkOrder(context, workOrderId);
  assertCanWorkOnEquipment(context);

  const error = await findStatusChangeError(context, workOrder, status);
  if (error) {
    if (content.note === '' && content.photoKeys.length === 0) throw error;
    throw new RetainedInputError(error, (commentContext) =>
      addWorkOrderEvent(commentContext, workOrder, { ...content, id: eventId, kind: 'comment' }),
    );
  }

  const { assignee: assigneeId, closedAt } = getWorkOrderStatusFields(workOrder.assigneeId, {
    status,
    actor: context.member.id,
    occurredAt: getActionTime(context, workOrder.createdAt),
  });
  if (closedAt !== null && workOrder.pmPlanId !== null) await reschedulePmPlan(context, workOrder.pmPlanId, closedAt);
  await context.database
    .updateTable('workOrders')
    .set({ status, assigneeId, closedAt })
    .where('id', '=', workOrderId)
    .execute();
  await addWorkOrderEvent(context, workOrder, { ...content, id: eventId, kind: 'status_change', status });
  if (status === 'done') await notifyParticipants(context, 'closed', workOrder, [workOrder.reporterId]);
}
