import { getSwapStatus, listSwapsEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { Notice, useNow } from '../../../ui';
import { useEndpointQuery, useMembership } from '../../session';
import { formatShiftDay } from '../schedule-format';
import { swapStrings } from './strings';

/** Shows the first swap request that waits for the member's answer. The prefetch loads its query anyway. */
export function IncomingSwapNotice(): ReactNode {
  const t = useStrings(swapStrings);
  const format = useFormat();
  const now = useNow();
  const { member } = useMembership();
  const request = useEndpointQuery(listSwapsEndpoint, {}).data?.swapRequests.find(
    (candidate) => candidate.recipient?.id === member.id && getSwapStatus(candidate, now) === 'pending_peer',
  );
  if (!request?.offerer) return null;
  return (
    <Notice
      icon={ArrowLeftRight}
      title={t('askedToCover', { name: request.offerer.name })}
      message={formatShiftDay(request.shift, format)}
      action={{ label: t('answer'), onPress: () => router.push(`/shifts/${request.shiftId}`) }}
    />
  );
}
