import {
  addDays,
  getLocalDate,
  MAX_CHECKLIST_TEMPLATES_PER_SITE,
  type ChecklistItem,
  type ChecklistTemplate,
  type ChecklistTemplateFields,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext, WorkspaceContext } from '../../context';
import { encodeJson } from '../../database/json';
import { ConflictError, NotFoundError } from '../../http/errors';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { publishChecklistChange } from './events';
import { generateChecklistRuns } from './jobs';

const TEMPLATE_COLUMNS = [
  'id',
  'siteId',
  'kind',
  'name',
  'weekdays',
  'lastGeneratedDate',
  sql<ChecklistItem[]>`items`.as('items'),
] as const;

export function listChecklistTemplates(context: WorkspaceContext, siteId: string): Promise<ChecklistTemplate[]> {
  return context.database
    .selectFrom('checklistTemplates')
    .select(TEMPLATE_COLUMNS)
    .where('siteId', '=', siteId)
    .where('archivedAt', 'is', null)
    .orderBy('kind')
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Throws 404 unless the template is active and belongs to one of the caller's sites. */
export function getChecklistTemplate(context: RequestContext, templateId: string): Promise<ChecklistTemplate> {
  return context.database
    .selectFrom('checklistTemplates')
    .select(TEMPLATE_COLUMNS)
    .where('id', '=', templateId)
    .where(matchCallerSites(context))
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('templateId', templateId));
}

async function assertSiteCapacity(context: WorkspaceContext, siteId: string): Promise<void> {
  const templateCount = (await listChecklistTemplates(context, siteId)).length;
  if (templateCount >= MAX_CHECKLIST_TEMPLATES_PER_SITE) {
    throw new ConflictError('checklist_template_limit', `siteId=${siteId} has templateCount=${templateCount}`);
  }
}

function getYesterday(context: WorkspaceContext): string {
  return addDays(getLocalDate(context.now, context.workspace.timezone), -1);
}

/** Generates the runs that the template still owes, then deletes today's run unless it has an answer. */
async function deleteUnstartedRun(context: WorkspaceContext, templateId: string): Promise<void> {
  await generateChecklistRuns(context, templateId);
  await context.database
    .deleteFrom('checklistRuns')
    .where('templateId', '=', templateId)
    .where('date', '>', getYesterday(context))
    .where('status', '=', 'pending')
    .execute();
}

/** Creates a template, and today's run when the weekday matches. An existing `templateId` changes nothing. */
export async function createChecklistTemplate(
  context: RequestContext,
  templateId: string,
  { siteId, kind, name, weekdays, items }: ChecklistTemplateFields,
): Promise<void> {
  assertSiteAccess(context, siteId);
  await assertSiteCapacity(context, siteId);
  await context.database
    .insertInto('checklistTemplates')
    .values({
      id: templateId,
      workspaceId: context.workspace.id,
      siteId,
      kind,
      name,
      weekdays,
      items: encodeJson(items),
      lastGeneratedDate: getYesterday(context),
      createdAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await generateChecklistRuns(context, templateId);
  publishChecklistChange(context, [siteId]);
}

export async function updateChecklistTemplate(
  context: RequestContext,
  templateId: string,
  fields: ChecklistTemplateFields,
): Promise<void> {
  const template = await getChecklistTemplate(context, templateId);
  assertSiteAccess(context, fields.siteId);
  if (fields.siteId !== template.siteId) await assertSiteCapacity(context, fields.siteId);

  await deleteUnstartedRun(context, templateId);
  await context.database
    .updateTable('checklistTemplates')
    .set({ ...fields, items: encodeJson(fields.items), lastGeneratedDate: getYesterday(context) })
    .where('id', '=', templateId)
    .execute();
  await generateChecklistRuns(context, templateId);
  publishChecklistChange(context, [template.siteId, fields.siteId]);
}

export async function archiveChecklistTemplate(context: RequestContext, templateId: string): Promise<void> {
  const template = await getChecklistTemplate(context, templateId);
  await deleteUnstartedRun(context, templateId);
  await context.database
    .updateTable('checklistTemplates')
    .set({ archivedAt: context.now })
    .where('id', '=', templateId)
    .execute();
  publishChecklistChange(context, [template.siteId]);
}
