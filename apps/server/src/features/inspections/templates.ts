import {
  getSiteInspectionsEndpoint,
  MAX_INSPECTION_TEMPLATES,
  type InspectionItem,
  type InspectionTemplate,
  type InspectionTemplateFields,
} from '@car-wash/domain';
import { sql, type UpdateObject } from 'kysely';
import type { WorkspaceContext } from '../../context';
import type { DB } from '../../database/generated';
import { encodeJson } from '../../database/json';
import { ConflictError, NotFoundError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';

const TEMPLATE_COLUMNS = ['id', 'title', sql<InspectionItem[]>`items`.as('items')] as const;

export function listInspectionTemplates(context: WorkspaceContext): Promise<InspectionTemplate[]> {
  return context.database
    .selectFrom('inspectionTemplates')
    .select(TEMPLATE_COLUMNS)
    .where('workspaceId', '=', context.workspace.id)
    .where('archivedAt', 'is', null)
    .orderBy('title')
    .orderBy('id')
    .execute();
}

/** Also returns an archived template, because an inspection started offline can arrive after the archiving. */
export function getInspectionTemplate(context: WorkspaceContext, templateId: string): Promise<InspectionTemplate> {
  return context.database
    .selectFrom('inspectionTemplates')
    .select(TEMPLATE_COLUMNS)
    .where('workspaceId', '=', context.workspace.id)
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow(() => new NotFoundError('templateId', templateId));
}

/** Creates a template that every site can use. An existing `templateId` changes nothing. */
export async function createInspectionTemplate(
  context: WorkspaceContext,
  templateId: string,
  { title, items }: InspectionTemplateFields,
): Promise<void> {
  const workspaceId = context.workspace.id;
  const templateCount = (await listInspectionTemplates(context)).length;
  if (templateCount >= MAX_INSPECTION_TEMPLATES) {
    throw new ConflictError(
      'inspection_template_limit',
      `workspaceId=${workspaceId} has templateCount=${templateCount}`,
    );
  }
  await context.database
    .insertInto('inspectionTemplates')
    .values({ id: templateId, workspaceId, title, items: encodeJson(items), createdAt: context.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publishInvalidation(context, {}, [getSiteInspectionsEndpoint]);
}

export async function updateInspectionTemplate(
  context: WorkspaceContext,
  templateId: string,
  changes: UpdateObject<DB, 'inspectionTemplates'>,
): Promise<void> {
  await context.database
    .updateTable('inspectionTemplates')
    .set(changes)
    .where('workspaceId', '=', context.workspace.id)
    .where('id', '=', templateId)
    .where('archivedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('templateId', templateId));
  publishInvalidation(context, {}, [getSiteInspectionsEndpoint]);
}
