import {
  canApproveFor,
  getOwnScheduleEndpoint,
  getShiftEndpoint,
  getTeamScheduleEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listAttendanceEndpoint,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
  type Endpoint,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';
import { listSiteMembers } from '../workspace/members';

export const SCHEDULE_MANAGER_QUERIES: Endpoint[] = [
  getTeamScheduleEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listAttendanceEndpoint,
];

const STAFF_QUERIES = [getOwnScheduleEndpoint, getShiftEndpoint, listSwapsEndpoint, listUpcomingShiftsEndpoint];

/** Staff are not told about a change that involves only drafts. */
export function publishScheduleChange(
  context: WorkspaceContext,
  { siteId, isPublished }: { siteId: string; isPublished: boolean },
): void {
  publishInvalidation(context, { siteIds: [siteId], minimumRole: 'manager' }, SCHEDULE_MANAGER_QUERIES);
  if (isPublished) publishInvalidation(context, { siteIds: [siteId] }, STAFF_QUERIES);
}

/** Returns the managers of `siteIds` who may decide for all of `partyIds`, or the owners when there is none. */
export async function listApproverIds(
  context: WorkspaceContext,
  siteIds: string[],
  partyIds: string[],
): Promise<string[]> {
  const members = await listSiteMembers(context, siteIds);
  const approvers = members.filter((member) => partyIds.every((partyId) => canApproveFor(member, partyId)));
  const managers = approvers.filter(({ role }) => role === 'manager');
  return (managers.length > 0 ? managers : approvers).map(({ id }) => id);
}

export async function listSiteStaffIds(context: WorkspaceContext, siteId: string): Promise<string[]> {
  const members = await listSiteMembers(context, [siteId]);
  return members.filter(({ role }) => role === 'staff').map(({ id }) => id);
}
