import { listSwapPartyIds, type Shift } from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishScheduleChange } from './schedule-events';
import { lockSchedule } from './schedule-lock';
import { notifyAboutShift } from './shift-notifications';
import { IS_PENDING_SWAP, loadSwapRequests, selectSwapRequests, updateSwapRequest } from './swap-queries';

/** Ends the pending request of a shift that is being changed or removed. */
export async function expireRequestOfShift(context: WorkspaceContext, shift: Shift): Promise<void> {
  const query = selectSwapRequests(context).where(IS_PENDING_SWAP).where('shiftId', '=', shift.id);
  const [request] = await loadSwapRequests(context, query);
  if (!request) return;
  await updateSwapRequest(context, request.id, { status: 'expired' });
  await notifyAboutShift(context, {
    recipientIds: listSwapPartyIds(request),
    shiftId: null,
    shift,
    headline: { en: 'A schedule change ended the request', es: 'Un cambio de horario canceló la solicitud' },
  });
}

export async function expireRequestsOfStartedShifts(context: WorkspaceContext): Promise<void> {
  await lockSchedule(context);
  const query = selectSwapRequests(context).where(IS_PENDING_SWAP).where('startsAt', '<=', context.now);
  for (const request of await loadSwapRequests(context, query)) {
    await updateSwapRequest(context, request.id, { status: 'expired' });
    await notifyAboutShift(context, {
      ...request,
      recipientIds: listSwapPartyIds(request),
      headline: { en: 'The request was not approved in time', es: 'La solicitud no se aprobó a tiempo' },
    });
    publishScheduleChange(context, { siteId: request.siteId, isPublished: true });
  }
}
