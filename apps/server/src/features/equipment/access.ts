import { canWorkOnEquipment } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext, WorkspaceContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { getSiteMember } from '../workspace/members';

/** Matches a row of `tableName` that belongs to one of the caller's sites. */
export function matchCallerSites(
  context: RequestContext,
  tableName: 'assets' | 'pmPlans' | 'workOrders',
): RawBuilder<SqlBool> {
  return sql`${sql.ref(`${tableName}.siteId`)} = any(${context.member.siteIds})`;
}

export function assertCanWorkOnEquipment(context: RequestContext): void {
  if (!canWorkOnEquipment(context.member)) {
    throw new ForbiddenError('technician_required', `memberId=${context.member.id} is not a technician or a manager`);
  }
}

export async function assertAssignable(
  context: WorkspaceContext,
  siteId: string,
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId !== null && !canWorkOnEquipment(await getSiteMember(context, siteId, assigneeId))) {
    throw new ConflictError('assignee_not_technician', `assigneeId=${assigneeId} is not a technician or a manager`);
  }
}
