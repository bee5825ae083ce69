import { randomUUID } from 'node:crypto';
import { canWorkOnEquipment, getLocalDate } from '@car-wash/domain';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { WorkspaceContext } from '../../context';
import type { PmPlans } from '../../database/generated';
import type { WorkspaceJob } from '../../jobs/job';
import { listSiteMembers } from '../workspace/members';
import { listRepairerIds, notifyAboutWorkOrder } from './notifications';
import { insertPmWorkOrder } from './pm-plans';

type DuePmPlan = Selectable<PmPlans> & { assetName: string };

function lockDuePmPlans(context: WorkspaceContext): Promise<DuePmPlan[]> {
  return context.database
    .selectFrom('pmPlans')
    .innerJoin('assets', 'assets.id', 'pmPlans.assetId')
    .innerJoin('sites', 'sites.id', 'pmPlans.siteId')
    .selectAll('pmPlans')
    .select('assets.name as assetName')
    .where('pmPlans.workspaceId', '=', context.workspace.id)
    .where('nextDue', '<=', getLocalDate(context.now, context.workspace.timezone))
    .where('isPaused', '=', false)
    .where('assets.archivedAt', 'is', null)
    .where('sites.archivedAt', 'is', null)
    .where(sql<SqlBool>`not exists (select from work_orders where pm_plan_id = pm_plans.id and closed_at is null)`)
    .forNoKeyUpdate('pmPlans')
    .execute();
}

async function createSiteWorkOrders(context: WorkspaceContext, siteId: string, plans: DuePmPlan[]): Promise<void> {
  const assignableMembers = (await listSiteMembers(context, [siteId])).filter(canWorkOnEquipment);
  const repairerIds = await listRepairerIds(context, siteId);

  for (const plan of plans) {
    const id = randomUUID();
    // The default assignee may have left the site or lost the technician flag.
    const assigneeId = assignableMembers.find((member) => member.id === plan.defaultAssigneeId)?.id ?? null;
    if (await insertPmWorkOrder(context, plan, { id, assigneeId, createdAt: context.now })) {
      const recipientIds = assigneeId === null ? repairerIds : [assigneeId];
      await notifyAboutWorkOrder(context, 'due', { id, title: `${plan.title} (${plan.assetName})` }, recipientIds);
    }
  }
}

export const createDuePmWorkOrdersJob: WorkspaceJob = {
  name: 'create_due_pm_work_orders',
  schedule: '*/5 * * * *',
  async runForWorkspace(context) {
    const duePlans = await lockDuePmPlans(context);
    for (const siteId of new Set(duePlans.map((plan) => plan.siteId))) {
      const sitePlans = duePlans.filter((plan) => plan.siteId === siteId);
      await createSiteWorkOrders(context, siteId, sitePlans);
    }
  },
};
