import {
  formatDateRange,
  getTimeOffEndpoint,
  listOwnTimeOffEndpoint,
  type LocalizedText,
  type ParsedEndpointInput,
  type requestTimeOffEndpoint,
  type TimeOffStatus,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { assertCanApproveFor } from '../workspace/access';
import { markApprovalNotificationsRead } from './approval-notifications';
import { listApproverIds, SCHEDULE_MANAGER_QUERIES } from './schedule-events';
import { getVisibleTimeOff } from './time-off-queries';

const DECISIONS = {
  approved: { previousStatus: 'pending', headline: { en: 'Time off approved', es: 'Días libres aprobados' } },
  denied: { previousStatus: 'pending', headline: { en: 'Time off denied', es: 'Días libres denegados' } },
  revoked: { previousStatus: 'approved', headline: { en: 'Time off cancelled', es: 'Días libres cancelados' } },
} as const;

function createTitle(headline: LocalizedText, dates: { startDate: string; endDate: string }): LocalizedText {
  return {
    en: `${headline.en}: ${formatDateRange(dates, 'en')}`,
    es: `${headline.es}: ${formatDateRange(dates, 'es')}`,
  };
}

function publishTimeOffChange(context: RequestContext, memberId: string, siteIds: string[]): void {
  publishInvalidation(context, { memberIds: [memberId] }, [listOwnTimeOffEndpoint, getTimeOffEndpoint]);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, SCHEDULE_MANAGER_QUERIES);
}

/** The condition on `previousStatus` lets exactly one of two concurrent decisions succeed. */
async function updateTimeOffStatus(
  context: RequestContext,
  timeOffId: string,
  previousStatus: TimeOffStatus,
  status: TimeOffStatus,
): Promise<void> {
  await context.database
    .updateTable('timeOffRequests')
    .set({ status })
    .where('id', '=', timeOffId)
    .where('status', '=', previousStatus)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError('time_off_already_decided', `timeOffId=${timeOffId} has no status=${previousStatus}`),
    );
}

export async function requestTimeOff(
  context: RequestContext,
  { timeOffId, ...request }: ParsedEndpointInput<typeof requestTimeOffEndpoint>,
): Promise<void> {
  const { id: memberId, name, siteIds } = context.member;
  const overlapMessage = `startDate=${request.startDate} to endDate=${request.endDate} overlaps another request`;
  await context.database
    .insertInto('timeOffRequests')
    .values({
      ...request,
      id: timeOffId,
      workspaceId: context.workspace.id,
      memberId,
      occurredAt: getActionTime(context),
      receivedAt: context.now,
    })
    .onConflict((conflict) => conflict.constraint('time_off_requests_no_overlap').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ConflictError('time_off_overlap', overlapMessage));

  await notifyMembers(context, {
    recipientIds: await listApproverIds(context, siteIds, [memberId]),
    kind: 'approvals',
    refType: 'time_off',
    refId: timeOffId,
    title: createTitle({ en: `${name} asks for time off`, es: `${name} pide días libres` }, request),
  });
  publishTimeOffChange(context, memberId, siteIds);
}

export async function withdrawTimeOff(context: RequestContext, { timeOffId }: { timeOffId: string }): Promise<void> {
  const { memberId, siteIds } = await getVisibleTimeOff(context, timeOffId);
  if (memberId !== context.member.id) {
    throw new ForbiddenError('forbidden', `timeOffId=${timeOffId} does not belong to memberId=${context.member.id}`);
  }
  await updateTimeOffStatus(context, timeOffId, 'pending', 'withdrawn');
  await markApprovalNotificationsRead(context, siteIds, { refType: 'time_off', refId: timeOffId });
  publishTimeOffChange(context, memberId, siteIds);
}

export async function decideTimeOff(
  context: RequestContext,
  timeOffId: string,
  status: keyof typeof DECISIONS,
): Promise<void> {
  const { previousStatus, headline } = DECISIONS[status];
  const request = await getVisibleTimeOff(context, timeOffId);
  assertCanApproveFor(context, request.memberId);
  await updateTimeOffStatus(context, timeOffId, previousStatus, status);
  await markApprovalNotificationsRead(context, request.siteIds, { refType: 'time_off', refId: timeOffId });
  await notifyMembers(context, {
    recipientIds: [request.memberId],
    kind: 'schedule',
    refType: 'time_off',
    refId: timeOffId,
    title: createTitle(headline, request),
  });
  publishTimeOffChange(context, request.memberId, request.siteIds);
}
