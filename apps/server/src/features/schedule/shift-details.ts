import { canViewSwap, doShiftsOverlap, type Shift, type ShiftDetail } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { loadMemberSummaries } from '../workspace/members';
import { getVisibleShift, matchShiftsOverlapping, selectShifts } from './shift-queries';
import { loadSwapRequests, selectSwapRequests } from './swap-queries';

/** Lists the assigned, published shifts that overlap one of `shifts` at its site. */
function listConcurrentShifts(context: RequestContext, shifts: Shift[]): Promise<(Shift & { memberId: string })[]> {
  return selectShifts(context)
    .where('isPublished', '=', true)
    .where('memberId', 'is not', null)
    .where((where) =>
      where.or(shifts.map((shift) => where.and([where('siteId', '=', shift.siteId), matchShiftsOverlapping(shift)]))),
    )
    .$narrowType<{ memberId: string }>()
    .execute();
}

export async function loadShiftDetails(context: RequestContext, shifts: Shift[]): Promise<ShiftDetail[]> {
  if (shifts.length === 0) return [];
  const shiftIds = shifts.map((shift) => shift.id);
  const swapQuery = selectSwapRequests(context)
    .where('shiftId', 'in', shiftIds)
    .orderBy('createdAt', 'desc')
    .orderBy('status');
  const [concurrentShifts, swapRequests] = await Promise.all([
    listConcurrentShifts(context, shifts),
    loadSwapRequests(context, swapQuery),
  ]);
  const memberIds = [...shifts, ...concurrentShifts].map((shift) => shift.memberId);
  const getMember = await loadMemberSummaries(context, memberIds);

  return shifts.map((shift) => ({
    ...shift,
    member: shift.memberId === null ? null : getMember(shift.memberId),
    coworkerShifts: concurrentShifts
      .filter((other) => other.id !== shift.id && other.siteId === shift.siteId && doShiftsOverlap(other, shift))
      .map((other) => ({ ...other, member: getMember(other.memberId) })),
    swapRequest:
      swapRequests.find((request) => request.shiftId === shift.id && canViewSwap(request, context.member)) ?? null,
  }));
}

export async function getShiftDetail(context: RequestContext, shiftId: string): Promise<ShiftDetail> {
  const [detail] = await loadShiftDetails(context, [await getVisibleShift(context, shiftId)]);
  if (!detail) throw new NotFoundError('shiftId', shiftId);
  return detail;
}
