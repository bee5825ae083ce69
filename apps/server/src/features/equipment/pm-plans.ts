import { MAX_PM_PLANS_PER_ASSET, type PmPlanFields } from '@car-wash/domain';
import { sql, type Selectable } from 'kysely';
import { getActionTime } from '../../action-time';
import type { RequestContext, WorkspaceContext } from '../../context';
import type { PmPlans } from '../../database/generated';
import { ConflictError, NotFoundError } from '../../http/errors';
import { matchCallerSites } from '../workspace/access';
import { assertAssignable, assertCanWorkOnEquipment } from './access';
import { getAssetRow } from './assets';
import { publishEquipmentChange } from './publish';

/** The lock serializes everything that opens a work order for the plan. */
export function lockPmPlan(context: RequestContext, pmPlanId: string): Promise<Selectable<PmPlans>> {
  return context.database
    .selectFrom('pmPlans')
    .selectAll()
    .where('id', '=', pmPlanId)
    .where(matchCallerSites(context, 'pmPlans'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('pmPlanId', pmPlanId));
}

export function createPmWorkOrderOpenError(pmPlanId: string): ConflictError {
  return new ConflictError('pm_work_order_open', `pmPlanId=${pmPlanId} already has an open work order`);
}

/** Returns false, and inserts nothing, when the plan already has an open work order. */
export async function insertPmWorkOrder(
  context: WorkspaceContext,
  plan: Selectable<PmPlans>,
  values: { id: string; assigneeId: string | null; createdAt: string },
): Promise<boolean> {
  const row = await context.database
    .insertInto('workOrders')
    .values({
      ...values,
      workspaceId: plan.workspaceId,
      siteId: plan.siteId,
      assetId: plan.assetId,
      title: plan.title,
      description: plan.instructions,
      priority: 'normal',
      reporterId: context.member?.id,
      pmPlanId: plan.id,
      dueDate: plan.nextDue,
      receivedAt: context.now,
    })
    .onConflict((conflict) => conflict.column('pmPlanId').where('closedAt', 'is', null).doNothing())
    .returning('id')
    .executeTakeFirst();
  publishEquipmentChange(context, plan.siteId);
  return row !== undefined;
}

export async function createPmPlan(
  context: RequestContext,
  { pmPlanId, assetId, ...fields }: PmPlanFields & { pmPlanId: string; assetId: string },
): Promise<void> {
  const { siteId } = await getAssetRow(context, assetId);
  await assertAssignable(context, siteId, fields.defaultAssigneeId);
  const { planCount } = await context.database
    .selectFrom('pmPlans')
    .select(sql<number>`count(*)`.as('planCount'))
    .where('assetId', '=', assetId)
    .where('isArchived', '=', false)
    .executeTakeFirstOrThrow();
  if (planCount >= MAX_PM_PLANS_PER_ASSET) {
    throw new ConflictError('too_many_pm_plans', `assetId=${assetId} already has planCount=${planCount}`);
  }

  await context.database
    .insertInto('pmPlans')
    .values({ ...fields, id: pmPlanId, workspaceId: context.workspace.id, siteId, assetId })
    .execute();
  publishEquipmentChange(context, siteId);
}

export async function updatePmPlan(
  context: RequestContext,
  { pmPlanId, ...fields }: PmPlanFields & { pmPlanId: string },
): Promise<void> {
  const plan = await lockPmPlan(context, pmPlanId);
  if (fields.defaultAssigneeId !== plan.defaultAssigneeId) {
    await assertAssignable(context, plan.siteId, fields.defaultAssigneeId);
  }
  await context.database.updateTable('pmPlans').set(fields).where('id', '=', pmPlanId).execute();
  publishEquipmentChange(context, plan.siteId);
}

export async function setPmPlanPaused(
  context: RequestContext,
  { pmPlanId, isPaused }: { pmPlanId: string; isPaused: boolean },
): Promise<void> {
  const plan = await lockPmPlan(context, pmPlanId);
  await context.database
    .updateTable('pmPlans')
    .set({ isPaused: isPaused || plan.isArchived })
    .where('id', '=', pmPlanId)
    .execute();
  publishEquipmentChange(context, plan.siteId);
}

export async function archivePmPlan(context: RequestContext, { pmPlanId }: { pmPlanId: string }): Promise<void> {
  const plan = await lockPmPlan(context, pmPlanId);
  await context.database
    .updateTable('pmPlans')
    .set({ isArchived: true, isPaused: true })
    .where('id', '=', pmPlanId)
    .execute();
  publishEquipmentChange(context, plan.siteId);
}

export async function startPmPlan(
  context: RequestContext,
  { pmPlanId, workOrderId }: { pmPlanId: string; workOrderId: string },
): Promise<void> {
  const plan = await lockPmPlan(context, pmPlanId);
  assertCanWorkOnEquipment(context);
  const values = { id: workOrderId, assigneeId: context.member.id, createdAt: getActionTime(context) };
  if (!(await insertPmWorkOrder(context, plan, values))) throw createPmWorkOrderOpenError(pmPlanId);
}
