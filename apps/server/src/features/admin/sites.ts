import {
  getMembershipEndpoint,
  listManagedSitesEndpoint,
  MAX_WORKSPACE_SITE_COUNT,
  type ManagedSite,
  type Site,
  type SiteInput,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { publishAccessChange, publishInvalidation } from '../../realtime/publish';
import { lockWorkspace } from './workspace';

export function listManagedSites({ database, workspace }: RequestContext): Promise<ManagedSite[]> {
  const memberCounts = database
    .selectFrom('members')
    .innerJoin('memberSites', 'memberSites.memberId', 'members.id')
    .select(['siteId', (builder) => builder.fn.countAll<number>().as('memberCount')])
    .where('members.workspaceId', '=', workspace.id)
    .where('deactivatedAt', 'is', null)
    .groupBy('siteId')
    .as('memberCounts');
  return database
    .selectFrom('sites')
    .leftJoin(memberCounts, 'memberCounts.siteId', 'sites.id')
    .select(['id', 'name', 'lat', 'lng', 'clockRadiusM', sql<boolean>`archived_at is not null`.as('isArchived')])
    .select(sql<number>`coalesce(member_count, 0)`.as('memberCount'))
    .where('workspaceId', '=', workspace.id)
    .orderBy(sql`normalize_search_text(name)`)
    .execute();
}

/** Locks the workspace, and returns its sites as they are under that lock. */
async function lockSites(context: RequestContext): Promise<Site[]> {
  await lockWorkspace(context);
  return listManagedSites(context);
}

function assertSiteExists(sites: Site[], siteId: string): void {
  if (!sites.some(({ id }) => id === siteId)) throw new NotFoundError('siteId', siteId);
}

function assertNameAvailable(sites: Site[], { siteId, name }: SiteInput): void {
  const duplicate = sites.find((site) => site.id !== siteId && site.name.toLowerCase() === name.toLowerCase());
  if (duplicate) {
    throw new ConflictError('site_name_taken', `siteId=${duplicate.id} has the same name`, { name: 'site_name_taken' });
  }
}

function getSiteColumns({ name, position, clockRadiusM }: SiteInput): Omit<Site, 'id' | 'isArchived'> {
  return { name, clockRadiusM, lat: position?.lat ?? null, lng: position?.lng ?? null };
}

function publishSiteChange(context: RequestContext, siteId: string): void {
  publishInvalidation(context, { siteIds: [siteId] }, [getMembershipEndpoint]);
  publishInvalidation(context, { minimumRole: 'owner' }, [getMembershipEndpoint, listManagedSitesEndpoint]);
}

export async function createSite(context: RequestContext, input: SiteInput): Promise<void> {
  const sites = await lockSites(context);
  if (sites.length >= MAX_WORKSPACE_SITE_COUNT) {
    throw new ConflictError('site_limit_reached', `The workspace has siteCount=${sites.length}, which is the limit`);
  }
  assertNameAvailable(sites, input);
  await context.database
    .insertInto('sites')
    .values({ id: input.siteId, workspaceId: context.workspace.id, ...getSiteColumns(input) })
    .execute();
  publishAccessChange(context, context.workspace.id, { minimumRole: 'owner' });
  publishSiteChange(context, input.siteId);
}

export async function updateSite(context: RequestContext, input: SiteInput): Promise<void> {
  const sites = await lockSites(context);
  assertSiteExists(sites, input.siteId);
  assertNameAvailable(sites, input);
  await context.database.updateTable('sites').set(getSiteColumns(input)).where('id', '=', input.siteId).execute();
  publishSiteChange(context, input.siteId);
}

export async function setSiteArchived(context: RequestContext, siteId: string, isArchived: boolean): Promise<void> {
  const sites = await lockSites(context);
  assertSiteExists(sites, siteId);
  if (isArchived && !sites.some((site) => site.id !== siteId && !site.isArchived)) {
    throw new ConflictError('last_site', `siteId=${siteId} is the last active site`);
  }
  await context.database
    .updateTable('sites')
    .set({ archivedAt: isArchived ? context.now : null })
    .where('id', '=', siteId)
    .execute();
  publishAccessChange(context, context.workspace.id, { siteIds: [siteId] });
  publishSiteChange(context, siteId);
}
