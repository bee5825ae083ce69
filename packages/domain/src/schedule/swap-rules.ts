import { canApproveFor, hasMinimumRole, type MemberScope } from '../access';
import type { SwapStatus } from './schemas';

export type SwapAction = 'accept' | 'decline' | 'cancel' | 'approve' | 'deny';

/** The fields of a swap request that the rules read. */
export interface SwapState {
  status: SwapStatus;
  shift: { start: string };
  offerer: { id: string } | null;
  recipient: { id: string } | null;
}

type Actor = Pick<MemberScope, 'id' | 'role'>;

export const PENDING_SWAP_STATUSES: SwapStatus[] = ['pending_peer', 'pending_manager'];

const ALLOWED_STATUSES: Record<SwapAction, SwapStatus[]> = {
  accept: ['pending_peer'],
  decline: ['pending_peer'],
  cancel: PENDING_SWAP_STATUSES,
  approve: ['pending_manager'],
  deny: ['pending_manager'],
};

/** A pending request expires when its shift starts, even before a job stores that status. */
export function getSwapStatus({ status, shift }: SwapState, now: string): SwapStatus {
  return PENDING_SWAP_STATUSES.includes(status) && shift.start <= now ? 'expired' : status;
}

export function isSwapPending(request: SwapState, now: string): boolean {
  return PENDING_SWAP_STATUSES.includes(getSwapStatus(request, now));
}

export function listSwapPartyIds({ offerer, recipient }: SwapState): string[] {
  return [offerer, recipient].flatMap((party) => (party ? [party.id] : []));
}

/** Managers and the parties see a request. Other staff of the site see it only while anyone can take it. */
export function canViewSwap(request: SwapState, actor: Actor): boolean {
  const isOfferedToAnyone = request.status === 'pending_peer' && request.recipient === null;
  return isOfferedToAnyone || hasMinimumRole(actor, 'manager') || listSwapPartyIds(request).includes(actor.id);
}

export function doesSwapStatusAllow(action: SwapAction, request: SwapState, now: string): boolean {
  return ALLOWED_STATUSES[action].includes(getSwapStatus(request, now));
}

export function isSwapActor(action: SwapAction, request: SwapState, actor: Actor): boolean {
  const { offerer, recipient } = request;
  switch (action) {
    case 'accept':
      return recipient ? recipient.id === actor.id : offerer?.id !== actor.id;
    case 'decline':
      return recipient?.id === actor.id;
    case 'cancel':
      return (offerer ?? recipient)?.id === actor.id;
    case 'approve':
    case 'deny':
      return listSwapPartyIds(request).every((partyId) => canApproveFor(actor, partyId));
  }
}

/** Lists what `actor` can do with a request now, with the affirmative action last. */
export function listSwapActions(request: SwapState, actor: Actor, now: string): SwapAction[] {
  const actions: SwapAction[] = ['cancel', 'decline', 'accept', 'deny', 'approve'];
  return actions.filter((action) => doesSwapStatusAllow(action, request, now) && isSwapActor(action, request, actor));
}
