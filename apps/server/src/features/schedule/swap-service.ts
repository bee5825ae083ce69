import {
  canViewSwap,
  doesSwapStatusAllow,
  isSwapActor,
  listSwapPartyIds,
  type LocalizedText,
  type Shift,
  type SwapAction,
  type SwapRequest,
  type SwapStatus,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ConflictError, ForbiddenError, InvalidInputError, NotFoundError } from '../../http/errors';
import { getSiteMember, listSiteMembers } from '../workspace/members';
import { markApprovalNotificationsRead } from './approval-notifications';
import { listApproverIds, listSiteStaffIds, publishScheduleChange } from './schedule-events';
import { lockSchedule } from './schedule-lock';
import { notifyAboutShift } from './shift-notifications';
import { assertNoShiftOverlap, getVisibleShift, updateShiftRow } from './shift-queries';
import {
  insertSwapRequest,
  IS_PENDING_SWAP,
  loadSwapRequests,
  selectSwapRequests,
  selectSwapRequestsAtOwnSites,
  updateSwapRequest,
} from './swap-queries';

interface SwapInput {
  swapRequestId: string;
}

/** A pending request always has its shift, because removing a shift ends its request. */
type PendingSwapRequest = SwapRequest & { shiftId: string };

async function assertShiftCanBeRequested(context: RequestContext, shift: Shift): Promise<void> {
  if (!shift.isPublished) throw new ConflictError('shift_not_published', `shiftId=${shift.id} is a draft`);
  if (shift.start <= context.now) {
    throw new ConflictError('shift_started', `shiftId=${shift.id} started at start=${shift.start}`);
  }
  if (await selectSwapRequests(context).where(IS_PENDING_SWAP).where('shiftId', '=', shift.id).executeTakeFirst()) {
    throw new ConflictError('shift_already_requested', `shiftId=${shift.id} has a pending request`);
  }
}

/** Locks the schedule, and returns the request if its status and the caller's part in it allow `action`. */
async function lockSwapRequest(
  context: RequestContext,
  swapRequestId: string,
  action: SwapAction,
): Promise<PendingSwapRequest> {
  await lockSchedule(context);
  const query = selectSwapRequestsAtOwnSites(context).where('id', '=', swapRequestId);
  const [request] = await loadSwapRequests(context, query);
  if (!request) throw new NotFoundError('swapRequestId', swapRequestId);

  // The status is checked first, so that the second of two takers learns that the shift is taken.
  const { shiftId, status } = request;
  if (shiftId === null || !doesSwapStatusAllow(action, request, context.now)) {
    const isTaken = action === 'accept' && (status === 'pending_manager' || status === 'approved');
    const message = `swapRequestId=${swapRequestId} no longer allows action=${action}`;
    throw new ConflictError(isTaken ? 'swap_already_taken' : 'swap_not_pending', message);
  }
  if (!canViewSwap(request, context.member)) throw new NotFoundError('swapRequestId', swapRequestId);
  if (!isSwapActor(action, request, context.member)) {
    const code = action === 'approve' || action === 'deny' ? 'own_record' : 'forbidden';
    throw new ForbiddenError(code, `memberId=${context.member.id} may not ${action} swapRequestId=${swapRequestId}`);
  }
  return { ...request, shiftId };
}

async function closeSwapRequest(
  context: RequestContext,
  request: PendingSwapRequest,
  status: SwapStatus,
  headline: LocalizedText,
): Promise<void> {
  await updateSwapRequest(context, request.id, { status });
  await markApprovalNotificationsRead(context, [request.siteId], { refType: 'shift', refId: request.shiftId });
  await notifyAboutShift(context, { ...request, recipientIds: listSwapPartyIds(request), headline });
  publishScheduleChange(context, { siteId: request.siteId, isPublished: true });
}

export async function requestSwap(
  context: RequestContext,
  { swapRequestId, shiftId, recipientId }: SwapInput & { shiftId: string; recipientId: string | null },
): Promise<void> {
  const { id: callerId, name } = context.member;
  await lockSchedule(context);
  const shift = await getVisibleShift(context, shiftId);
  if (shift.memberId !== callerId) {
    throw new ForbiddenError('shift_not_own', `shiftId=${shiftId} is not assigned to memberId=${callerId}`);
  }
  if (recipientId === callerId) {
    throw new InvalidInputError('invalid_input', 'recipientId is the caller', { recipientId: 'invalid_value' });
  }
  await assertShiftCanBeRequested(context, shift);
  if (recipientId !== null) await getSiteMember(context, shift.siteId, recipientId);

  await insertSwapRequest(context, shift, { id: swapRequestId, recipientId, status: 'pending_peer' });
  await notifyAboutShift(context, {
    recipientIds: recipientId === null ? await listSiteStaffIds(context, shift.siteId) : [recipientId],
    shiftId,
    shift,
    headline:
      recipientId === null
        ? { en: `${name} is offering a shift`, es: `${name} ofrece un turno` }
        : { en: `${name} asks you to take a shift`, es: `${name} te pide cubrir un turno` },
  });
  publishScheduleChange(context, shift);
}

export async function claimShift(
  context: RequestContext,
  { swapRequestId, shiftId }: SwapInput & { shiftId: string },
): Promise<void> {
  const { id: callerId, name } = context.member;
  await lockSchedule(context);
  const shift = await getVisibleShift(context, shiftId);
  if (shift.memberId !== null) throw new ConflictError('swap_already_taken', `shiftId=${shiftId} is assigned`);
  await assertShiftCanBeRequested(context, shift);
  await assertNoShiftOverlap(context, callerId, shift, { includesDrafts: false });

  await insertSwapRequest(context, shift, { id: swapRequestId, recipientId: callerId, status: 'pending_manager' });
  await notifyAboutShift(context, {
    recipientIds: await listApproverIds(context, [shift.siteId], [callerId]),
    kind: 'approvals',
    shiftId,
    shift,
    headline: { en: `${name} claimed an open shift`, es: `${name} pidió un turno libre` },
  });
  publishScheduleChange(context, shift);
}

export async function acceptSwap(context: RequestContext, { swapRequestId }: SwapInput): Promise<void> {
  const { id: callerId, name } = context.member;
  const request = await lockSwapRequest(context, swapRequestId, 'accept');
  // The caller cannot see drafts, so an overlap with one is left to the manager's approval.
  await assertNoShiftOverlap(context, callerId, { ...request.shift, id: request.shiftId }, { includesDrafts: false });

  await updateSwapRequest(context, swapRequestId, { status: 'pending_manager', recipientId: callerId });
  const partyIds = [...listSwapPartyIds(request), callerId];
  await notifyAboutShift(context, {
    ...request,
    recipientIds: partyIds,
    headline: { en: `${name} accepted your swap`, es: `${name} aceptó tu cambio` },
  });
  await notifyAboutShift(context, {
    ...request,
    recipientIds: await listApproverIds(context, [request.siteId], partyIds),
    kind: 'approvals',
    headline: { en: `A swap to ${name} needs your approval`, es: `Un cambio para ${name} necesita tu aprobación` },
  });
  publishScheduleChange(context, { siteId: request.siteId, isPublished: true });
}

export async function declineSwap(context: RequestContext, { swapRequestId }: SwapInput): Promise<void> {
  const { name } = context.member;
  const request = await lockSwapRequest(context, swapRequestId, 'decline');
  await closeSwapRequest(context, request, 'declined', {
    en: `${name} declined your swap`,
    es: `${name} rechazó tu cambio`,
  });
}

export async function cancelSwap(context: RequestContext, { swapRequestId }: SwapInput): Promise<void> {
  const { name } = context.member;
  const request = await lockSwapRequest(context, swapRequestId, 'cancel');
  await closeSwapRequest(context, request, 'cancelled', {
    en: `${name} cancelled the swap`,
    es: `${name} canceló el cambio`,
  });
}

export async function denySwap(context: RequestContext, { swapRequestId }: SwapInput): Promise<void> {
  const request = await lockSwapRequest(context, swapRequestId, 'deny');
  const headline = request.offerer
    ? { en: 'Swap denied', es: 'Cambio denegado' }
    : { en: 'Open shift denied', es: 'Turno libre denegado' };
  await closeSwapRequest(context, request, 'denied', headline);
}

export async function approveSwap(context: RequestContext, { swapRequestId }: SwapInput): Promise<void> {
  const request = await lockSwapRequest(context, swapRequestId, 'approve');
  const shift = await getVisibleShift(context, request.shiftId);

  // The recipient's sites, active state and shifts can change between acceptance and approval.
  const recipient = (await listSiteMembers(context, [shift.siteId])).find(({ id }) => id === request.recipient?.id);
  if (!recipient) {
    const message = `recipientId=${request.recipient?.id} is not an active member of siteId=${shift.siteId}`;
    throw new ConflictError('swap_recipient_left', message);
  }
  await assertNoShiftOverlap(context, recipient.id, shift, { includesDrafts: true });

  await updateShiftRow(context, shift, { ...shift, memberId: recipient.id });
  await closeSwapRequest(context, request, 'approved', {
    en: `Approved. ${recipient.name} has the shift`,
    es: `Aprobado. ${recipient.name} tiene el turno`,
  });
}
