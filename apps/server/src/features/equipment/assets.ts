import { MAX_ASSETS_PER_SITE, type AssetFields } from '@car-wash/domain';
import { sql, type Selectable } from 'kysely';
import type { RequestContext } from '../../context';
import type { Assets } from '../../database/generated';
import { ConflictError, NotFoundError } from '../../http/errors';
import { attachMediaFiles, detachMediaFiles } from '../../media/attachments';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { publishEquipmentChange } from './publish';

export function getAssetRow(context: RequestContext, assetId: string): Promise<Selectable<Assets>> {
  return context.database
    .selectFrom('assets')
    .selectAll()
    .where('id', '=', assetId)
    .where(matchCallerSites(context, 'assets'))
    .executeTakeFirstOrThrow(() => new NotFoundError('assetId', assetId));
}

async function assertBelowAssetLimit(context: RequestContext, siteId: string): Promise<void> {
  const { assetCount } = await context.database
    .selectFrom('assets')
    .select(sql<number>`count(*)`.as('assetCount'))
    .where('siteId', '=', siteId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (assetCount >= MAX_ASSETS_PER_SITE) {
    throw new ConflictError('too_many_assets', `siteId=${siteId} already has assetCount=${assetCount}`);
  }
}

export async function createAsset(
  context: RequestContext,
  { assetId, siteId, ...fields }: AssetFields & { assetId: string; siteId: string },
): Promise<void> {
  assertSiteAccess(context, siteId);
  await assertBelowAssetLimit(context, siteId);
  if (fields.photoKey !== null) await attachMediaFiles(context, [fields.photoKey], assetId);
  await context.database
    .insertInto('assets')
    .values({ ...fields, id: assetId, workspaceId: context.workspace.id, siteId })
    .execute();
  publishEquipmentChange(context, siteId);
}

export async function updateAsset(
  context: RequestContext,
  { assetId, ...fields }: AssetFields & { assetId: string },
): Promise<void> {
  const asset = await getAssetRow(context, assetId);
  if (asset.photoKey !== fields.photoKey) {
    if (fields.photoKey !== null) await attachMediaFiles(context, [fields.photoKey], assetId);
    if (asset.photoKey !== null) await detachMediaFiles(context, [asset.photoKey]);
  }
  await context.database.updateTable('assets').set(fields).where('id', '=', assetId).execute();
  publishEquipmentChange(context, asset.siteId);
}

export async function setAssetArchived(
  context: RequestContext,
  { assetId, isArchived }: { assetId: string; isArchived: boolean },
): Promise<void> {
  const asset = await getAssetRow(context, assetId);
  if (!isArchived) await assertBelowAssetLimit(context, asset.siteId);
  await context.database
    .updateTable('assets')
    .set({ archivedAt: isArchived ? context.now : null })
    .where('id', '=', assetId)
    .execute();
  publishEquipmentChange(context, asset.siteId);
}
