import {
  getMembershipEndpoint,
  getTeamScheduleEndpoint,
  listAttendanceEndpoint,
  listSiteMembersEndpoint,
  listTimesheetsEndpoint,
  MANAGED_MEMBER_QUERIES,
  type LocalizedText,
  type MemberScope,
  type Role,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';

/** The managers' queries that have a row for each member of a site. */
const ROSTER_QUERIES = [getTeamScheduleEndpoint, listAttendanceEndpoint, listTimesheetsEndpoint];

const ROLE_CHANGE_TITLES: Record<Role, LocalizedText> = {
  owner: { en: 'You are now an owner', es: 'Ahora tienes el rol de dueño' },
  manager: { en: 'You are now a manager', es: 'Ahora tienes el rol de gerente' },
  staff: { en: 'Your role is now staff', es: 'Ahora tienes el rol de personal' },
};

/** Makes the member, the owners and the coworkers at `siteIds` refetch the queries that show the member. */
export function publishMemberChange(context: WorkspaceContext, memberId: string, siteIds: string[]): void {
  publishInvalidation(context, { memberIds: [memberId] }, [getMembershipEndpoint]);
  publishInvalidation(context, { minimumRole: 'owner' }, MANAGED_MEMBER_QUERIES);
  if (siteIds.length === 0) return;
  publishInvalidation(context, { siteIds }, [listSiteMembersEndpoint]);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, ROSTER_QUERIES);
}

/** Describes the most significant difference in access, or returns null when there is none. */
export function describeAccessChange(before: MemberScope, after: MemberScope): LocalizedText | null {
  if (before.role !== after.role) return ROLE_CHANGE_TITLES[after.role];
  if (before.siteIds.toSorted().join() !== after.siteIds.toSorted().join()) {
    return { en: 'The sites where you work have changed', es: 'Cambiaron las sucursales donde trabajas' };
  }
  if (before.isTechnician === after.isTechnician) return null;
  return after.isTechnician
    ? { en: 'You can now take work orders as a technician', es: 'Ahora puedes tomar órdenes de trabajo como técnico' }
    : { en: 'You are no longer a technician', es: 'Ya no tienes la función de técnico' };
}

export function notifyAccessChange(context: WorkspaceContext, memberId: string, title: LocalizedText): Promise<void> {
  return notifyMembers(context, {
    recipientIds: [memberId],
    kind: 'account',
    refType: 'profile',
    refId: memberId,
    title,
  });
}
