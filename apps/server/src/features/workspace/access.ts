import { canAccessSite, canApproveFor } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { ForbiddenError, NotFoundError } from '../../http/errors';

/** Matches a row at one of the caller's sites. `tableName` is needed in a join. */
export function matchCallerSites({ member }: RequestContext, tableName?: keyof DB): RawBuilder<SqlBool> {
  return sql`${sql.ref(tableName ? `${tableName}.siteId` : 'siteId')} = any(${member.siteIds})`;
}

/**
 * Matches the same rows as `matchCallerSites`, but lets an owner's list use an ordered index of the workspace. With
 * both conditions in one statement, the planner can search that index for the rows of one site.
 */
export function matchCallerScope(context: RequestContext): RawBuilder<SqlBool> {
  return context.member.role === 'owner' ? sql`workspace_id = ${context.workspace.id}` : matchCallerSites(context);
}

/** Throws 404 for a site of another workspace, and for one that the caller is not assigned to. */
export function assertSiteAccess(context: RequestContext, siteId: string): void {
  if (!canAccessSite(context.member, siteId)) throw new NotFoundError('siteId', siteId);
}

export function assertCanApproveFor(context: RequestContext, subjectMemberId: string): void {
  if (!canApproveFor(context.member, subjectMemberId)) {
    throw new ForbiddenError(
      'own_record',
      `memberId=${context.member.id} may not decide for memberId=${subjectMemberId}`,
    );
  }
}
