import type { Membership, Site, Workspace } from '@car-wash/domain';
import { sql } from 'kysely';
import type { OperationContext, WorkspaceContext } from '../../context';
import { compileStatement, type Placeholders } from '../../database/compiled-statement';
import type { Database } from '../../database/connection';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary, MEMBER_SITE_IDS } from './members';

const WORKSPACE_COLUMNS = ['id', 'name', 'timezone', 'payPeriodStartDay', 'isSetupComplete'] as const;
const SITE_COLUMNS = [
  'id',
  'name',
  'lat',
  'lng',
  'clockRadiusM',
  sql<boolean>`archived_at is not null`.as('isArchived'),
] as const;

export function listWorkspaces(database: Database): Promise<Workspace[]> {
  return database.selectFrom('workspaces').select(WORKSPACE_COLUMNS).execute();
}

export function getWorkspace(database: Database, workspaceId: string): Promise<Workspace> {
  return database
    .selectFrom('workspaces')
    .select(WORKSPACE_COLUMNS)
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
}

const selectSite = compileStatement(
  ({ workspaceId, siteId }: Placeholders<{ workspaceId: string; siteId: string }>, compiler) =>
    compiler.selectFrom('sites').select(SITE_COLUMNS).where('workspaceId', '=', workspaceId).where('id', '=', siteId),
);

/** Returns any site of the workspace. The caller checks site access where it applies. */
export async function getSite({ database, workspace }: WorkspaceContext, siteId: string): Promise<Site> {
  const [site] = (await selectSite(database, { workspaceId: workspace.id, siteId })).rows;
  if (!site) throw new NotFoundError('siteId', siteId);
  return site;
}

export function listSites(context: OperationContext, siteIds: string[]): Promise<Site[]> {
  return context.database
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', sql<string>`any(${siteIds})`)
    .orderBy('creationOrder')
    .execute();
}

export async function getMembership(context: OperationContext, memberId: string): Promise<Membership> {
  const row = await context.database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'workspaceId', 'name', 'photoKey', 'role', 'isTechnician', 'phone', 'language', 'email'])
    .select(MEMBER_SITE_IDS)
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();
  return {
    workspace: await getWorkspace(context.database, row.workspaceId),
    member: { ...row, ...createMemberSummary(context, row) },
    sites: await listSites(context, row.siteIds),
  };
}
