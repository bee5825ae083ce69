import type { WorkOrderEvent, WorkOrderStatus } from '@car-wash/domain';
import { sql, type Selectable } from 'kysely';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import type { WorkOrders } from '../../database/generated';
import { NotFoundError } from '../../http/errors';
import { attachMediaFiles } from '../../media/attachments';
import { matchCallerSites } from '../workspace/access';
import { publishEquipmentChange } from './publish';

export type WorkOrderRow = Selectable<WorkOrders>;

interface NewWorkOrderEvent {
  id: string;
  kind: WorkOrderEvent['kind'];
  status?: WorkOrderStatus;
  assigneeId?: string | null;
  note?: string;
  photoKeys?: string[];
}

export function lockWorkOrder(context: RequestContext, workOrderId: string): Promise<WorkOrderRow> {
  return context.database
    .selectFrom('workOrders')
    .selectAll()
    .where('id', '=', workOrderId)
    .where(matchCallerSites(context, 'workOrders'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('workOrderId', workOrderId));
}

/** The photos of a refused status change are already in the timeline when it is retried. */
async function attachEventPhotos(context: RequestContext, workOrderId: string, photoKeys: string[]): Promise<void> {
  if (photoKeys.length === 0) return;
  const events = await context.database
    .selectFrom('workOrderEvents')
    .select('photoKeys')
    .where('workOrderId', '=', workOrderId)
    .execute();
  const newKeys = photoKeys.filter((key) => !events.some((event) => event.photoKeys.includes(key)));
  await attachMediaFiles(context, newKeys, workOrderId);
}

export async function addWorkOrderEvent(
  context: RequestContext,
  workOrder: WorkOrderRow,
  event: NewWorkOrderEvent,
): Promise<void> {
  const actorId = context.member.id;
  await attachEventPhotos(context, workOrder.id, event.photoKeys ?? []);
  await context.database
    .insertInto('workOrderEvents')
    .values({
      ...event,
      workOrderId: workOrder.id,
      workspaceId: workOrder.workspaceId,
      actorId,
      occurredAt: getActionTime(context, workOrder.createdAt),
      receivedAt: context.now,
    })
    // A refused status change was stored as a comment. If its retry succeeds, that comment becomes the change.
    .onConflict((conflict) =>
      conflict
        .columns(['workOrderId', 'id'])
        .doUpdateSet({ kind: event.kind, status: event.status ?? null, sequence: sql`default` })
        .where('workOrderEvents.actorId', '=', actorId)
        .where('workOrderEvents.kind', '=', 'comment'),
    )
    .execute();
  publishEquipmentChange(context, workOrder.siteId);
}
