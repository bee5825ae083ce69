import { getSwapStatus, type ShiftWarning, type SwapRequest, type SwapStatus } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getFirstName, useFormat, useStrings } from '../../../i18n';
import { Avatar, Pill, Row, type RowProps, type Tone } from '../../../ui';
import { useMembership, useSiteName } from '../../session';
import { DecisionRow } from '../decision-row';
import { formatShiftDay } from '../schedule-format';
import { scheduleStrings } from '../strings';
import { swapStrings } from './strings';
import { useSwapDecisions } from './use-swap-decisions';

const STATUS_TONES: Record<SwapStatus, Tone> = {
  pending_peer: 'warning',
  pending_manager: 'warning',
  approved: 'success',
  denied: 'neutral',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface SwapRowProps {
  request: SwapRequest;
  now: string;
}

function useSwapRowContent({ request, now }: SwapRowProps): Pick<RowProps, 'title' | 'caption' | 'leading'> {
  const t = useStrings(swapStrings);
  const format = useFormat();
  const { member } = useMembership();
  const { offerer, recipient } = request;
  const requester = offerer ?? recipient;
  const names = {
    offerer: offerer ? getFirstName(offerer.name) : '',
    recipient: recipient ? getFirstName(recipient.name) : t('anyoneInTitle'),
  };

  function getTitle(): string {
    if (!offerer) return t('claimTitle', names);
    const isOpenOffer = getSwapStatus(request, now) === 'pending_peer' && offerer.id !== member.id;
    if (isOpenOffer && !recipient) return t('offersShift', names);
    return t(isOpenOffer && recipient?.id === member.id ? 'asksYou' : 'swapTitle', names);
  }

  return {
    title: getTitle(),
    caption: formatShiftDay(request.shift, format),
    leading: requester && <Avatar member={requester} />,
  };
}

function SwapStatusPill({ request, now }: SwapRowProps): ReactElement {
  const t = useStrings(swapStrings);
  const status = getSwapStatus(request, now);
  const { member } = useMembership();
  const { recipient } = request;

  function getLabel(): string {
    if (status !== 'pending_peer') return t(status);
    if (!recipient) return t('waitingForAnyone');
    return recipient.id === member.id ? t('waitingForYou') : t(status, { name: getFirstName(recipient.name) });
  }

  return <Pill tone={STATUS_TONES[status]} label={getLabel()} />;
}

/** A request with its status and no buttons. */
export function SwapSummaryRow(props: SwapRowProps): ReactElement {
  return (
    <Row {...useSwapRowContent(props)}>
      <SwapStatusPill {...props} />
    </Row>
  );
}

/** A request with the member's buttons. It shows its status unless it waits for this member. */
export function SwapRow({ warnings = [], ...props }: SwapRowProps & { warnings?: ShiftWarning[] }): ReactElement {
  const tSchedule = useStrings(scheduleStrings);
  const { request, now } = props;
  const { sites } = useMembership();
  const getSiteName = useSiteName();
  const decisions = useSwapDecisions()(request, now);
  const isWaitingForMember = decisions.some(({ variant }) => variant === 'primary');
  const pills = [
    !isWaitingForMember && <SwapStatusPill key="status" {...props} />,
    isWaitingForMember && request.status === 'pending_peer' && <Pill key="position" label={request.shift.position} />,
    isWaitingForMember && sites.length > 1 && <Pill key="site" label={getSiteName(request.siteId)} />,
    ...warnings.map((warning) => <Pill key={warning} tone="warning" label={tSchedule(warning)} />),
  ].filter(Boolean);

  return (
    <DecisionRow
      {...useSwapRowContent(props)}
      decisions={decisions}
      onPress={request.shiftId === null ? undefined : () => router.push(`/shifts/${request.shiftId}`)}
    >
      {pills.length > 0 && pills}
    </DecisionRow>
  );
}
