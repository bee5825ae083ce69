import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { matchCallerSites } from '../workspace/access';
import { publishEquipmentChange } from './publish';
import { addWorkOrderEvent } from './work-order-events';

/** Unassigns the member's open work orders and PM plans, except at `retainedSiteIds`, so that others can take them. */
export async function releaseEquipmentAssignments(
  context: RequestContext,
  memberId: string,
  retainedSiteIds: string[] = [],
): Promise<void> {
  const isReleasedSite = sql<SqlBool>`${matchCallerSites(context)} and site_id <> all(${retainedSiteIds})`;
  const workOrders = await context.database
    .updateTable('workOrders')
    .set({ assigneeId: null })
    .where('assigneeId', '=', memberId)
    .where('closedAt', 'is', null)
    .where(isReleasedSite)
    .returningAll()
    .execute();
  for (const workOrder of workOrders) {
    await addWorkOrderEvent(context, workOrder, { id: randomUUID(), kind: 'assignment', assigneeId: null });
  }

  const plans = await context.database
    .updateTable('pmPlans')
    .set({ defaultAssigneeId: null })
    .where('defaultAssigneeId', '=', memberId)
    .where(isReleasedSite)
    .returning('siteId')
    .execute();
  for (const siteId of new Set(plans.map((plan) => plan.siteId))) publishEquipmentChange(context, siteId);
}
