import {
  listStarterItemsEndpoint,
  type addStarterItemsEndpoint,
  type ParsedEndpointInput,
  type StarterItem,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';
import { assertSiteAccess } from '../workspace/access';
import { STARTER_CATALOG, type CatalogEntry } from './catalog';

export async function listStarterItems(
  context: RequestContext,
  { siteId, businessType, language }: ParsedEndpointInput<typeof listStarterItemsEndpoint>,
): Promise<StarterItem[]> {
  assertSiteAccess(context, siteId);
  const rows = await context.database
    .selectFrom('starterContentItems')
    .select('itemKey')
    .where('workspaceId', '=', context.workspace.id)
    .where((where) => where.or([where('siteId', '=', siteId), where('siteId', 'is', null)]))
    .execute();
  const addedKeys = new Set(rows.map(({ itemKey }) => itemKey));

  return STARTER_CATALOG.filter((item) => item.businessTypes.includes(businessType)).map((item) => ({
    key: item.key,
    category: item.category,
    title: item.title[language],
    parts: item.listParts(language),
    isAdded: addedKeys.has(item.key),
  }));
}

/** Returns false when the item was added before. A concurrent request waits here until the first one ends. */
async function recordAddedItem(context: RequestContext, item: CatalogEntry, siteId: string): Promise<boolean> {
  const row = await context.database
    .insertInto('starterContentItems')
    .values({ workspaceId: context.workspace.id, siteId: item.scope === 'site' ? siteId : null, itemKey: item.key })
    .onConflict((conflict) => conflict.doNothing())
    .returning('itemKey')
    .executeTakeFirst();
  return row !== undefined;
}

export async function addStarterItems(
  context: RequestContext,
  { siteId, language, itemKeys }: ParsedEndpointInput<typeof addStarterItemsEndpoint>,
): Promise<void> {
  assertSiteAccess(context, siteId);
  const unknownKey = itemKeys.find((itemKey) => !STARTER_CATALOG.some(({ key }) => key === itemKey));
  if (unknownKey) throw new NotFoundError('itemKey', unknownKey);

  // Every request takes its locks in the catalog's order, so concurrent requests cannot deadlock.
  for (const item of STARTER_CATALOG.filter(({ key }) => itemKeys.includes(key))) {
    if (await recordAddedItem(context, item, siteId)) await item.create(context, siteId, language);
  }
  publishInvalidation(context, { minimumRole: 'manager' }, [listStarterItemsEndpoint]);
}
