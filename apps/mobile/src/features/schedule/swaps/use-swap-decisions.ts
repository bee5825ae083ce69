import {
  acceptSwapEndpoint,
  approveSwapEndpoint,
  cancelSwapEndpoint,
  claimShiftEndpoint,
  declineSwapEndpoint,
  denySwapEndpoint,
  listSwapActions,
  type SwapAction,
  type SwapRequest,
} from '@car-wash/domain';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n';
import { useFeedback } from '../../../ui';
import { useMembership, useRuntime } from '../../session';
import type { Decision } from '../decision-buttons';
import { SCHEDULE_QUERIES } from '../schedule-queries';
import { swapStrings } from './strings';

const ACTION_ENDPOINTS = {
  accept: acceptSwapEndpoint,
  decline: declineSwapEndpoint,
  cancel: cancelSwapEndpoint,
  approve: approveSwapEndpoint,
  deny: denySwapEndpoint,
};

function isAffirmative(action: SwapAction): action is 'accept' | 'approve' {
  return action === 'accept' || action === 'approve';
}

/** Returns a function that lists the member's buttons for a request. Ending a request asks first. */
export function useSwapDecisions(): (request: SwapRequest, now: string) => Decision[] {
  const t = useStrings(swapStrings);
  const { member } = useMembership();
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function runAction(action: SwapAction, { id, offerer }: SwapRequest): Promise<void> {
    const isConfirmed =
      isAffirmative(action) ||
      (await confirm({
        title: t(`${action}Question`),
        message: offerer ? t('staysWith', { name: offerer.name }) : t('staysOpen'),
        confirmLabel: t(`${action}Label`),
        cancelLabel: t('keepRequest'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await writeOnline(ACTION_ENDPOINTS[action], { swapRequestId: id }, SCHEDULE_QUERIES);
    showSuccess(t(`${action}Done`));
  }

  return (request, now) =>
    listSwapActions(request, member, now).map((action) => ({
      label: t(`${action}Label`),
      variant: isAffirmative(action) ? 'primary' : 'neutral',
      onPress: () => runAction(action, request),
    }));
}

/** Returns a function that creates the button of an open shift. */
export function useClaimDecision(): (shiftId: string) => Decision {
  const t = useStrings(swapStrings);
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();

  async function claimShift(shiftId: string): Promise<void> {
    await writeOnline(claimShiftEndpoint, { shiftId, swapRequestId: system.generateUuid() }, SCHEDULE_QUERIES);
    showSuccess(t('acceptDone'));
  }

  return (shiftId) => ({ label: t('claim'), onPress: () => claimShift(shiftId) });
}
