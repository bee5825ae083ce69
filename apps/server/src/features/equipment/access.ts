import { canWorkOnEquipment } from '@car-wash/domain';
import type { RequestContext, WorkspaceContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { getSiteMember } from '../workspace/members';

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
