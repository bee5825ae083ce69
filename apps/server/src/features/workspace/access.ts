import { canAccessSite, canApproveFor } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ForbiddenError, NotFoundError } from '../../http/errors';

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
