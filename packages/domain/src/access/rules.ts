import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'manager', 'staff']);
export type Role = z.infer<typeof roleSchema>;

/** The fields of a member that access rules read. An owner's `siteIds` holds every site of the workspace. */
export interface MemberScope {
  id: string;
  role: Role;
  isTechnician: boolean;
  siteIds: string[];
}

const ROLE_RANKS: Record<Role, number> = { staff: 0, manager: 1, owner: 2 };

export const DEACTIVATION_GRACE_DAYS = 30;

export function hasMinimumRole(member: { role: Role }, minimumRole: Role): boolean {
  return ROLE_RANKS[member.role] >= ROLE_RANKS[minimumRole];
}

export function canAccessSite(member: Pick<MemberScope, 'siteIds'>, siteId: string): boolean {
  return member.siteIds.includes(siteId);
}

/** A manager never approves or edits their own swap, time off or timesheet. An owner may. */
export function canApproveFor(approver: Pick<MemberScope, 'id' | 'role'>, subjectMemberId: string): boolean {
  return approver.role === 'owner' || (approver.role === 'manager' && approver.id !== subjectMemberId);
}
