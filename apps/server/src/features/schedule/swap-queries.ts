import {
  addMinutes,
  getSwapStatus,
  MINUTES_PER_DAY,
  PENDING_SWAP_STATUSES,
  type Shift,
  type ShiftTimes,
  type SwapRequest,
  type SwapStatus,
} from '@car-wash/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RequestContext, WorkspaceContext } from '../../context';
import type { DB } from '../../database/generated';
import { matchCallerSites } from '../workspace/access';
import { loadMemberSummaries } from '../workspace/members';
import { getShiftTimeColumns, selectVisibleShifts } from './shift-queries';

const RECENT_REQUEST_DAY_COUNT = 14;
const MAX_LIST_LENGTH = 100;

interface SwapRow extends ShiftTimes {
  id: string;
  shiftId: string | null;
  siteId: string;
  position: string;
  offererId: string | null;
  recipientId: string | null;
  status: SwapStatus;
}

type SwapQuery = SelectQueryBuilder<DB, 'swapRequests', SwapRow>;

/** The statuses are literals, so that the match can use the partial indexes. */
export const IS_PENDING_SWAP = sql<SqlBool>`status in (${sql.join(PENDING_SWAP_STATUSES.map(sql.lit))})`;

export function selectSwapRequests(context: WorkspaceContext): SwapQuery {
  return context.database
    .selectFrom('swapRequests')
    .select(['id', 'shiftId', 'siteId', 'position', 'offererId', 'recipientId', 'status'])
    .select(getShiftTimeColumns(context))
    .where('workspaceId', '=', context.workspace.id);
}

export function selectSwapRequestsAtOwnSites(context: RequestContext): SwapQuery {
  return selectSwapRequests(context).where(matchCallerSites(context));
}

/** Runs a query from `selectSwapRequests`, and adds the members and the status at `context.now`. */
export async function loadSwapRequests(context: WorkspaceContext, query: SwapQuery): Promise<SwapRequest[]> {
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const memberIds = rows.flatMap((row) => [row.offererId, row.recipientId]);
  const getMember = await loadMemberSummaries(context, memberIds);
  return rows.map(({ id, shiftId, siteId, status, offererId, recipientId, ...shift }) => {
    const offerer = offererId === null ? null : getMember(offererId);
    const recipient = recipientId === null ? null : getMember(recipientId);
    const request = { id, shiftId, siteId, status, shift, offerer, recipient };
    return { ...request, status: getSwapStatus(request, context.now) };
  });
}

/** Lists the offers to anyone, and the pending and recently changed requests in which the caller is a party. */
export function listOwnSwapRequests(context: RequestContext): Promise<SwapRequest[]> {
  const { member, now } = context;
  const changedAfter = addMinutes(now, -RECENT_REQUEST_DAY_COUNT * MINUTES_PER_DAY);
  const query = selectSwapRequestsAtOwnSites(context)
    .where((where) => {
      const isParty = where.or([where('offererId', '=', member.id), where('recipientId', '=', member.id)]);
      const isOffer = where.and([where('recipientId', 'is', null), where('startsAt', '>', now)]);
      return where.or([
        where.and([IS_PENDING_SWAP, where.or([isParty, isOffer])]),
        where.and([isParty, where('updatedAt', '>', changedAfter)]),
      ]);
    })
    .orderBy(IS_PENDING_SWAP, 'desc')
    .orderBy('startsAt')
    .limit(MAX_LIST_LENGTH);
  return loadSwapRequests(context, query);
}

/** Lists the future published shifts that have no member and no pending claim. */
export function listOpenShifts(context: RequestContext): Promise<Shift[]> {
  return selectVisibleShifts(context)
    .where('memberId', 'is', null)
    .where('isPublished', '=', true)
    .where('startsAt', '>', context.now)
    .where(sql<SqlBool>`not exists (select from swap_requests where shift_id = shifts.id and ${IS_PENDING_SWAP})`)
    .where(sql<SqlBool>`exists (select from sites where id = shifts.site_id and archived_at is null)`)
    .limit(MAX_LIST_LENGTH)
    .execute();
}

export async function insertSwapRequest(
  context: WorkspaceContext,
  shift: Shift,
  request: { id: string; recipientId: string | null; status: SwapStatus },
): Promise<void> {
  await context.database
    .insertInto('swapRequests')
    .values({
      ...request,
      workspaceId: context.workspace.id,
      siteId: shift.siteId,
      shiftId: shift.id,
      position: shift.position,
      startsAt: shift.start,
      endsAt: shift.end,
      offererId: shift.memberId,
      createdAt: context.now,
      updatedAt: context.now,
    })
    .execute();
}

export async function updateSwapRequest(
  context: WorkspaceContext,
  swapRequestId: string,
  values: { status: SwapStatus; recipientId?: string },
): Promise<void> {
  await context.database
    .updateTable('swapRequests')
    .set({ ...values, updatedAt: context.now })
    .where('id', '=', swapRequestId)
    .execute();
}
