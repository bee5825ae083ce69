import { canAccessSite, canApproveFor } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { ForbiddenError, NotFoundError } from '../../http/errors';

/**
 * Matches a row at one of the caller's sites. It is one condition, because with both a prepared statement can search
 * the workspace's index for the rows of one site.
 */
export function matchCallerSites({ member, workspace }: RequestContext): RawBuilder<SqlBool> {
  return member.role === 'owner' ? sql`workspace_id = ${workspace.id}` : sql`site_id = any(${member.siteIds})`;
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
