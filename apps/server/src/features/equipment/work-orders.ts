import {
  hasMinimumRole,
  type addWorkOrderCommentEndpoint,
  type assignWorkOrderEndpoint,
  type createWorkOrderEndpoint,
  type ParsedEndpointInput,
  type updateWorkOrderEndpoint,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { attachMediaFiles } from '../../media/attachments';
import { listSiteManagerIds, listSiteMembers } from '../workspace/members';
import { assertAssignable, assertCanWorkOnEquipment } from './access';
import { getAssetRow } from './assets';
import { listRepairerIds, notifyAboutWorkOrder, notifyParticipants } from './notifications';
import { publishEquipmentChange } from './publish';
import { addWorkOrderEvent, lockWorkOrder, type WorkOrderRow } from './work-order-events';

async function notifyAboutUrgentWorkOrder(
  context: RequestContext,
  workOrder: { id: string; siteId: string; title: string },
): Promise<void> {
  const technicians = (await listSiteMembers(context, [workOrder.siteId])).filter((member) => member.isTechnician);
  const managerIds = await listSiteManagerIds(context, workOrder.siteId);
  await notifyAboutWorkOrder(context, 'urgent', workOrder, [...managerIds, ...technicians.map(({ id }) => id)]);
}

/** An archived asset is accepted, because the report may have been made offline before it was archived. */
export async function createWorkOrder(
  context: RequestContext,
  { workOrderId: id, ...fields }: ParsedEndpointInput<typeof createWorkOrderEndpoint>,
): Promise<void> {
  const { siteId } = await getAssetRow(context, fields.assetId);
  await attachMediaFiles(context, fields.photoKeys, id);
  await context.database
    .insertInto('workOrders')
    .values({
      ...fields,
      id,
      workspaceId: context.workspace.id,
      siteId,
      reporterId: context.member.id,
      createdAt: getActionTime(context),
      receivedAt: context.now,
    })
    .execute();

  const workOrder = { id, siteId, title: fields.title };
  if (fields.priority === 'urgent') await notifyAboutUrgentWorkOrder(context, workOrder);
  else await notifyAboutWorkOrder(context, 'reported', workOrder, await listRepairerIds(context, siteId));
  publishEquipmentChange(context, siteId);
}

export async function updateWorkOrder(
  context: RequestContext,
  { workOrderId, eventId, ...fields }: ParsedEndpointInput<typeof updateWorkOrderEndpoint>,
): Promise<void> {
  const workOrder = await lockWorkOrder(context, workOrderId);
  assertCanWorkOnEquipment(context);
  await context.database.updateTable('workOrders').set(fields).where('id', '=', workOrderId).execute();
  await addWorkOrderEvent(context, workOrder, { id: eventId, kind: 'edit' });
  if (fields.priority === 'urgent' && workOrder.priority !== 'urgent' && workOrder.status !== 'done') {
    await notifyAboutUrgentWorkOrder(context, { ...workOrder, ...fields });
  }
}

function assertTakesOrReleases(context: RequestContext, workOrder: WorkOrderRow, assigneeId: string | null): void {
  const memberId = context.member.id;
  if (assigneeId !== null && assigneeId !== memberId) {
    throw new ForbiddenError('forbidden', `memberId=${memberId} may not assign assigneeId=${assigneeId}`);
  }
  if (workOrder.assigneeId !== null && workOrder.assigneeId !== memberId) {
    throw new ConflictError('work_order_taken', `workOrderId=${workOrder.id} has assigneeId=${workOrder.assigneeId}`);
  }
}

export async function assignWorkOrder(
  context: RequestContext,
  { workOrderId, eventId, assigneeId }: ParsedEndpointInput<typeof assignWorkOrderEndpoint>,
): Promise<void> {
  const workOrder = await lockWorkOrder(context, workOrderId);
  assertCanWorkOnEquipment(context);
  if (!hasMinimumRole(context.member, 'manager')) assertTakesOrReleases(context, workOrder, assigneeId);
  if (assigneeId === workOrder.assigneeId) return;
  if (workOrder.status === 'done') throw new ConflictError('work_order_closed', `workOrderId=${workOrderId} is done`);
  await assertAssignable(context, workOrder.siteId, assigneeId);

  await context.database.updateTable('workOrders').set({ assigneeId }).where('id', '=', workOrderId).execute();
  await addWorkOrderEvent(context, workOrder, { id: eventId, kind: 'assignment', assigneeId });
  await notifyAboutWorkOrder(context, 'assigned', workOrder, [assigneeId]);
}

export async function addWorkOrderComment(
  context: RequestContext,
  { workOrderId, eventId, ...content }: ParsedEndpointInput<typeof addWorkOrderCommentEndpoint>,
): Promise<void> {
  const workOrder = await lockWorkOrder(context, workOrderId);
  await addWorkOrderEvent(context, workOrder, { ...content, id: eventId, kind: 'comment' });
  await notifyParticipants(context, 'commented', workOrder, [workOrder.reporterId, workOrder.assigneeId]);
}
