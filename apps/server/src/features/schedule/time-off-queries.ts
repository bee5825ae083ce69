import {
  addDays,
  canAccessSite,
  doDateRangesOverlap,
  getLocalDate,
  getShiftDates,
  hasMinimumRole,
  type Shift,
  type TimeOffDetail,
  type TimeOffRequest,
} from '@car-wash/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary, matchSiteMembers, MEMBER_SITE_IDS } from '../workspace/members';
import { selectShifts } from './shift-queries';

const HISTORY_DAY_COUNT = 365;
const MAX_LIST_LENGTH = 200;
const TIME_OFF_COLUMNS = ['timeOffRequests.id', 'startDate', 'endDate', 'type', 'note', 'status'] as const;

type NearbyShift = Shift & { timeOffId: string };

interface TimeOffRow extends TimeOffRequest {
  memberId: string;
  name: string;
  photoKey: string | null;
}

/** Selects the caller's own requests and, for a manager, those of the members of their sites. */
export function selectVisibleTimeOff(
  context: RequestContext,
): SelectQueryBuilder<DB, 'timeOffRequests' | 'members', TimeOffRow> {
  const { member, workspace } = context;
  const query = context.database
    .selectFrom('timeOffRequests')
    .innerJoin('members', 'members.id', 'timeOffRequests.memberId')
    .select([...TIME_OFF_COLUMNS, 'memberId', 'name', 'photoKey'])
    .where('timeOffRequests.workspaceId', '=', workspace.id);
  if (member.role === 'owner') return query;
  const isOwn = sql<SqlBool>`members.id = ${member.id}`;
  return hasMinimumRole(member, 'manager')
    ? query.where((where) => where.or([isOwn, matchSiteMembers(context, member.siteIds)]))
    : query.where(isOwn);
}

/** `siteIds` holds the sites of the request's member. */
export function getVisibleTimeOff(
  context: RequestContext,
  timeOffId: string,
): Promise<TimeOffRow & { siteIds: string[] }> {
  return selectVisibleTimeOff(context)
    .select(MEMBER_SITE_IDS)
    .where('timeOffRequests.id', '=', timeOffId)
    .executeTakeFirstOrThrow(() => new NotFoundError('timeOffId', timeOffId));
}

export function listOwnTimeOff(context: RequestContext): Promise<TimeOffRequest[]> {
  const today = getLocalDate(context.now, context.workspace.timezone);
  return context.database
    .selectFrom('timeOffRequests')
    .select(TIME_OFF_COLUMNS)
    .where('memberId', '=', context.member.id)
    .where('endDate', '>=', addDays(today, -HISTORY_DAY_COUNT))
    .orderBy('startDate', 'desc')
    .orderBy('receivedAt', 'desc')
    .limit(MAX_LIST_LENGTH)
    .execute();
}

/** Lists each request's published shifts that start on one of its dates or on the day before. */
function listShiftsNearTimeOff(context: RequestContext, rows: TimeOffRow[]): Promise<NearbyShift[]> {
  const { timezone } = context.workspace;
  return selectShifts(context)
    .innerJoin('timeOffRequests', 'timeOffRequests.memberId', 'shifts.memberId')
    .select('timeOffRequests.id as timeOffId')
    .where('timeOffRequests.id', '=', sql<string>`any(${rows.map(({ id }) => id)})`)
    .where('isPublished', '=', true)
    .where('startsAt', '>=', sql<string>`(start_date - 1)::timestamp at time zone ${timezone}`)
    .where('startsAt', '<', sql<string>`(end_date + 1)::timestamp at time zone ${timezone}`)
    .execute();
}

function createTimeOffDetail(context: RequestContext, row: TimeOffRow, nearbyShifts: NearbyShift[]): TimeOffDetail {
  const shifts = nearbyShifts.filter(
    (shift) => shift.timeOffId === row.id && doDateRangesOverlap(getShiftDates(shift), row),
  );
  return {
    ...row,
    member: createMemberSummary(context, { ...row, id: row.memberId }),
    overlappingShifts: shifts.filter(({ siteId }) => canAccessSite(context.member, siteId)),
    overlappingShiftCount: shifts.length,
  };
}

export async function loadTimeOffDetails(context: RequestContext, rows: TimeOffRow[]): Promise<TimeOffDetail[]> {
  if (rows.length === 0) return [];
  const nearbyShifts = await listShiftsNearTimeOff(context, rows);
  return rows.map((row) => createTimeOffDetail(context, row, nearbyShifts));
}

export async function getTimeOffDetail(context: RequestContext, timeOffId: string): Promise<TimeOffDetail> {
  const row = await getVisibleTimeOff(context, timeOffId);
  return createTimeOffDetail(context, row, await listShiftsNearTimeOff(context, [row]));
}
