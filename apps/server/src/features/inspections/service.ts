import {
  applyInspectionCompletion,
  canCreateInspectionTask,
  getInspectionEndpoint,
  getInspectionResult,
  getInspectionTaskDueAt,
  getSiteInspectionsEndpoint,
  listInspectionsEndpoint,
  listUnmarkedInspectionItems,
  MAX_UNFINISHED_INSPECTIONS,
  type createInspectionTaskEndpoint,
  type Inspection,
  type InspectionItem,
  type ParsedEndpointInput,
  type saveInspectionResultEndpoint,
  type startInspectionEndpoint,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { replaceMediaFiles } from '../../media/attachments';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { createTask } from '../tasks/service';
import { assertSiteAccess } from '../workspace/access';
import { listSiteManagerIds } from '../workspace/members';
import { getSite } from '../workspace/queries';
import { getInspection, listOwnCurrentInspections, listSpawnedTaskPhotoKeys } from './queries';
import { getInspectionTemplate } from './templates';

function publishInspectionChange(
  context: RequestContext,
  inspection: Pick<Inspection, 'siteId' | 'inspectorId'>,
): void {
  publishInvalidation(context, { memberIds: [inspection.inspectorId] }, [getSiteInspectionsEndpoint]);
  publishInvalidation(context, { siteIds: [inspection.siteId] }, [getInspectionEndpoint]);
}

function createNotInspectorError(context: RequestContext, inspectionId: string): ForbiddenError {
  return new ForbiddenError('forbidden', `memberId=${context.member.id} did not start inspectionId=${inspectionId}`);
}

async function lockOwnInspection(context: RequestContext, inspectionId: string): Promise<Inspection> {
  const inspection = await getInspection(context, inspectionId, { isLocking: true });
  if (inspection.inspectorId !== context.member.id) throw createNotInspectorError(context, inspectionId);
  return inspection;
}

function assertInProgress({ id, status }: Inspection): void {
  if (status !== 'in_progress') throw new ConflictError('inspection_closed', `inspectionId=${id} has status=${status}`);
}

function getItem(inspection: Inspection, itemId: string): InspectionItem {
  const item = inspection.items.find(({ id }) => id === itemId);
  if (!item)
    throw new ConflictError('inspection_item_removed', `inspectionId=${inspection.id} has no itemId=${itemId}`);
  return item;
}

export async function startInspection(
  context: RequestContext,
  { inspectionId, siteId, templateId }: ParsedEndpointInput<typeof startInspectionEndpoint>,
): Promise<void> {
  assertSiteAccess(context, siteId);
  const { title, items } = await getInspectionTemplate(context, templateId);
  const inspectorId = context.member.id;
  const currentInspections = await listOwnCurrentInspections(context, siteId);
  const unfinishedCount = currentInspections.filter(({ status }) => status === 'in_progress').length;
  if (unfinishedCount >= MAX_UNFINISHED_INSPECTIONS) {
    throw new ConflictError(
      'unfinished_inspection_limit',
      `memberId=${inspectorId} has unfinishedCount=${unfinishedCount}`,
    );
  }

  await context.database
    .insertInto('inspections')
    .values({
      id: inspectionId,
      workspaceId: context.workspace.id,
      templateId,
      siteId,
      inspectorId,
      title,
      items: encodeJson(items),
      startedAt: getActionTime(context),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publishInspectionChange(context, { siteId, inspectorId });
}

export async function saveInspectionResult(
  context: RequestContext,
  { inspectionId, itemId, ...columns }: ParsedEndpointInput<typeof saveInspectionResultEndpoint>,
): Promise<void> {
  const inspection = await lockOwnInspection(context, inspectionId);
  assertInProgress(inspection);
  const previous = getInspectionResult(inspection, getItem(inspection, itemId).id);

  const taskKeys = await listSpawnedTaskPhotoKeys(context, previous.taskId);
  const previousKeys = [...previous.photos.map(({ key }) => key), ...taskKeys];
  await replaceMediaFiles(context, { previousKeys, keys: [...columns.photoKeys, ...taskKeys] }, inspectionId);
  await context.database
    .insertInto('inspectionResults')
    .values({ workspaceId: context.workspace.id, inspectionId, itemId, ...columns })
    .onConflict((conflict) => conflict.columns(['inspectionId', 'itemId']).doUpdateSet(columns))
    .execute();
  publishInspectionChange(context, inspection);
}

async function notifyFailedItems(context: RequestContext, { id, siteId, title, score }: Inspection): Promise<void> {
  const site = await getSite(context, siteId);
  await notifyMembers(context, {
    recipientIds: await listSiteManagerIds(context, siteId),
    kind: 'checklists',
    refType: 'inspection',
    refId: id,
    title: { en: `${title} at ${site.name} scored ${score}%`, es: `${title} en ${site.name} obtuvo ${score}%` },
  });
}

export async function completeInspection(context: RequestContext, inspectionId: string): Promise<void> {
  const storedInspection = await lockOwnInspection(context, inspectionId);
  if (storedInspection.status === 'completed') return;
  assertInProgress(storedInspection);
  const unmarkedCount = listUnmarkedInspectionItems(storedInspection).length;
  if (unmarkedCount > 0) {
    throw new ConflictError('inspection_incomplete', `inspectionId=${inspectionId} has unmarkedCount=${unmarkedCount}`);
  }

  const inspection = applyInspectionCompletion(storedInspection, getActionTime(context));
  const { status, score, failCount, completedAt } = inspection;
  await context.database
    .updateTable('inspections')
    .set({ status, score, failCount, completedAt, completionReceivedAt: context.now })
    .where('id', '=', inspectionId)
    .execute();
  if (failCount > 0) await notifyFailedItems(context, inspection);
  publishInspectionChange(context, inspection);
  publishInvalidation(context, { siteIds: [inspection.siteId] }, [listInspectionsEndpoint]);
}

export async function discardInspection(context: RequestContext, inspectionId: string): Promise<void> {
  const inspection = await lockOwnInspection(context, inspectionId);
  if (inspection.status === 'discarded') return;
  assertInProgress(inspection);
  await context.database.updateTable('inspections').set('status', 'discarded').where('id', '=', inspectionId).execute();
  publishInspectionChange(context, inspection);
}

/** An item spawns at most one task. */
export async function createInspectionTask(
  context: RequestContext,
  { inspectionId, itemId, taskId }: ParsedEndpointInput<typeof createInspectionTaskEndpoint>,
): Promise<void> {
  const inspection = await getInspection(context, inspectionId, { isLocking: true });
  if (!canCreateInspectionTask(context.member, inspection)) throw createNotInspectorError(context, inspectionId);
  const item = getItem(inspection, itemId);
  const { outcome, note, photos } = getInspectionResult(inspection, itemId);
  if (outcome !== 'fail')
    throw new ConflictError('inspection_item_not_failed', `itemId=${itemId} has outcome=${outcome}`);

  await createTask(context, {
    id: taskId,
    siteId: inspection.siteId,
    title: item.label,
    notes: note,
    assigneeId: context.member.id,
    dueAt: getInspectionTaskDueAt(getActionTime(context), context.workspace.timezone),
    requiresPhoto: false,
    sourceInspectionId: inspectionId,
    sourceItemId: itemId,
    sourcePhotoKeys: photos.map((photo) => photo.key),
  });
  publishInspectionChange(context, inspection);
}
