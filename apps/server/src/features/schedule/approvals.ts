import {
  canApproveFor,
  getShiftWarnings,
  getWorkweekOfDate,
  isSwapActor,
  type SwapApproval,
  type TimeOffDetail,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { IS_ACTIVE_MEMBER } from '../workspace/members';
import { loadCommitments } from './commitments';
import { IS_PENDING_SWAP, loadSwapRequests, selectSwapRequestsAtOwnSites } from './swap-queries';
import { loadTimeOffDetails, selectVisibleTimeOff } from './time-off-queries';

/** Per kind of request. Later requests appear as the earliest ones are decided. */
const MAX_APPROVAL_COUNT = 50;

export async function listSwapApprovals(context: RequestContext): Promise<SwapApproval[]> {
  const query = selectSwapRequestsAtOwnSites(context)
    .where(IS_PENDING_SWAP)
    .where('status', '=', 'pending_manager')
    .where('startsAt', '>', context.now)
    .orderBy('startsAt')
    .limit(MAX_APPROVAL_COUNT);
  const pendingRequests = await loadSwapRequests(context, query);
  const requests = pendingRequests.filter((request) => isSwapActor('approve', request, context.member));
  const [firstRequest, lastRequest] = [requests.at(0), requests.at(-1)];
  if (!firstRequest || !lastRequest) return [];

  const { payPeriodStartDay } = context.workspace;
  const recipientIds = requests.flatMap(({ recipient }) => (recipient ? [recipient.id] : []));
  const getCommitments = await loadCommitments(context, recipientIds, {
    startDate: getWorkweekOfDate(firstRequest.shift.date, payPeriodStartDay).startDate,
    endDate: getWorkweekOfDate(lastRequest.shift.date, payPeriodStartDay).endDate,
  });
  return requests.map((request) => {
    const { id, shift, recipient } = request;
    const warnings = recipient
      ? getShiftWarnings({ ...shift, id }, getCommitments(recipient.id), payPeriodStartDay)
      : [];
    return { ...request, warnings };
  });
}

export async function listTimeOffApprovals(context: RequestContext): Promise<TimeOffDetail[]> {
  const rows = await selectVisibleTimeOff(context)
    .where('status', '=', sql.lit('pending'))
    .where(IS_ACTIVE_MEMBER)
    .orderBy('startDate')
    .orderBy('timeOffRequests.id')
    .limit(MAX_APPROVAL_COUNT)
    .execute();
  const decidableRows = rows.filter((row) => canApproveFor(context.member, row.memberId));
  return loadTimeOffDetails(context, decidableRows);
}
