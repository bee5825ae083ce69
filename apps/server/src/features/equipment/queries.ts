import { PAGE_SIZE, type Asset, type Equipment, type Page, type PmPlan, type WorkOrder } from '@car-wash/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { signOptionalPhoto, signPhotos } from '../../media/signed-urls';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { createMemberSummary, loadMemberSummaries } from '../workspace/members';

/** A whole site, or one asset of it. */
export interface EquipmentScope {
  siteId: string;
  assetId?: string;
}

type WorkOrderQuery = SelectQueryBuilder<DB, 'workOrders', object>;

export async function listAssets(context: RequestContext, { siteId, assetId }: EquipmentScope): Promise<Asset[]> {
  const rows = await context.database
    .selectFrom('assets')
    .select(['id', 'siteId', 'name', 'type', 'serial', 'photoKey'])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .select(
      sql<string | null>`(select max(closed_at) from work_orders where asset_id = assets.id)`.as('lastServicedAt'),
    )
    .where((where) => where.and({ siteId, id: assetId }))
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, photo: signOptionalPhoto(context, row.photoKey) }));
}

async function listPmPlans(context: RequestContext, { siteId, assetId }: EquipmentScope): Promise<PmPlan[]> {
  const rows = await context.database
    .selectFrom('pmPlans')
    .leftJoin('members', 'members.id', 'defaultAssigneeId')
    .select(['pmPlans.id', 'assetId', 'title', 'instructions', 'everyDays', 'nextDue', 'isPaused'])
    .select(['defaultAssigneeId', 'members.name', 'members.photoKey'])
    .where((where) => where.and({ siteId, assetId }))
    .where('isArchived', '=', false)
    .orderBy('nextDue')
    .orderBy('title')
    .execute();
  return rows.map(({ defaultAssigneeId: id, name, photoKey, ...plan }) => ({
    ...plan,
    defaultAssignee: id === null || name === null ? null : createMemberSummary(context, { id, name, photoKey }),
  }));
}

function selectWorkOrders(context: RequestContext): WorkOrderQuery {
  return context.database.selectFrom('workOrders').where(matchCallerSites(context, 'workOrders'));
}

function selectOpenWorkOrders(context: RequestContext): WorkOrderQuery {
  return selectWorkOrders(context).where('closedAt', 'is', null).orderBy('priority', 'desc').orderBy('createdAt');
}

/** Runs `query`, and adds the asset name, the members and the timeline to each row. */
async function loadWorkOrders(context: RequestContext, query: WorkOrderQuery): Promise<WorkOrder[]> {
  const rows = await query
    .selectAll()
    .select(sql<string>`(select name from assets where assets.id = asset_id)`.as('assetName'))
    .execute();
  if (rows.length === 0) return [];

  const eventRows = await context.database
    .selectFrom('workOrderEvents')
    .selectAll()
    .where('workOrderId', '=', sql<string>`any(${rows.map((row) => row.id)})`)
    .orderBy('sequence')
    .execute();
  const getMember = await loadMemberSummaries(context, [
    ...rows.flatMap((row) => [row.reporterId, row.assigneeId]),
    ...eventRows.flatMap((event) => [event.actorId, event.assigneeId]),
  ]);
  return rows.map((row) => ({
    ...row,
    reporter: row.reporterId === null ? null : getMember(row.reporterId),
    assignee: row.assigneeId === null ? null : getMember(row.assigneeId),
    photos: signPhotos(context, row.photoKeys),
    events: eventRows
      .filter((event) => event.workOrderId === row.id)
      .map((event) => ({
        ...event,
        actor: getMember(event.actorId),
        assignee: event.assigneeId === null ? null : getMember(event.assigneeId),
        photos: signPhotos(context, event.photoKeys),
      })),
  }));
}

export async function getEquipment(context: RequestContext, scope: EquipmentScope): Promise<Equipment> {
  const { siteId, assetId } = scope;
  assertSiteAccess(context, siteId);
  const [assets, pmPlans, workOrders] = await Promise.all([
    listAssets(context, scope),
    listPmPlans(context, scope),
    loadWorkOrders(
      context,
      selectOpenWorkOrders(context).where((where) => where.and({ siteId, assetId })),
    ),
  ]);
  return { assets, pmPlans, workOrders };
}

export async function getWorkOrder(context: RequestContext, workOrderId: string): Promise<WorkOrder> {
  const [workOrder] = await loadWorkOrders(context, selectWorkOrders(context).where('id', '=', workOrderId));
  if (!workOrder) throw new NotFoundError('workOrderId', workOrderId);
  return workOrder;
}

export function listAssignedWorkOrders(context: RequestContext): Promise<WorkOrder[]> {
  const query = selectOpenWorkOrders(context).where('assigneeId', '=', context.member.id).limit(PAGE_SIZE);
  return loadWorkOrders(context, query);
}

export async function listClosedWorkOrders(
  context: RequestContext,
  { siteId, assetId, cursor }: EquipmentScope & { cursor?: string },
): Promise<Page<WorkOrder>> {
  assertSiteAccess(context, siteId);
  let query = selectWorkOrders(context)
    .where((where) => where.and({ siteId, assetId }))
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined) {
    query = query.where(sql<SqlBool>`(closed_at, id) < (${sql.join(parseCursor(cursor, instantCursorSchema))})`);
  }
  return createPage(await loadWorkOrders(context, query), ({ closedAt, id }) => [String(closedAt), id]);
}
