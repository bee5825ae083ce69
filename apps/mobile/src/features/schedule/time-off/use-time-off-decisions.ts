import {
  approveTimeOffEndpoint,
  canApproveFor,
  denyTimeOffEndpoint,
  revokeTimeOffEndpoint,
  type TimeOffDetail,
} from '@car-wash/domain';
import { useStrings } from '../../../i18n';
import { useCloseScreen, useFeedback } from '../../../ui';
import { useMembership, useRuntime } from '../../session';
import type { Decision } from '../decision-buttons';
import { SCHEDULE_QUERIES } from '../schedule-queries';
import { scheduleStrings } from '../strings';
import { timeOffStrings } from './strings';

const DECISION_ENDPOINTS = {
  approve: approveTimeOffEndpoint,
  deny: denyTimeOffEndpoint,
  revoke: revokeTimeOffEndpoint,
};

/** Returns a manager's buttons for a request. A stored decision closes the screen. */
export function useTimeOffDecisions(request: TimeOffDetail | undefined): Decision[] {
  const t = useStrings(timeOffStrings);
  const tSchedule = useStrings(scheduleStrings);
  const { member } = useMembership();
  const { writeOnline } = useRuntime();
  const { confirm } = useFeedback();
  const closeScreen = useCloseScreen();
  if (!request || !canApproveFor(member, request.member.id)) return [];

  const createDecision = (action: keyof typeof DECISION_ENDPOINTS, label: string): Decision => ({
    label,
    variant: action === 'approve' ? 'primary' : 'neutral',
    async onPress() {
      const isConfirmed =
        action === 'approve' ||
        (await confirm({
          title: t(`${action}Question`),
          message: t('staysScheduled', { name: request.member.name }),
          confirmLabel: label,
          cancelLabel: t('keepRequest'),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await writeOnline(DECISION_ENDPOINTS[action], { timeOffId: request.id }, SCHEDULE_QUERIES);
      closeScreen(t(`${action}Done`));
    },
  });

  if (request.status === 'approved') return [createDecision('revoke', t('revoke'))];
  if (request.status !== 'pending') return [];
  return [createDecision('deny', tSchedule('deny')), createDecision('approve', tSchedule('approve'))];
}
