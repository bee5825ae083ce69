import {
  isSwapPending,
  listSwapActions,
  listSwapsEndpoint,
  type EndpointResponse,
  type MemberScope,
  type Shift,
  type SwapRequest,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import { EmptyState, Pill, QueryList, useNow } from '../../../ui';
import { useEndpointQuery, useMembership, useSiteName } from '../../session';
import { DecisionRow } from '../decision-row';
import { formatShiftDay } from '../schedule-format';
import { scheduleStrings } from '../strings';
import { swapStrings } from './strings';
import { SwapRow } from './swap-row';
import { useClaimDecision } from './use-swap-decisions';

const SECTIONS = ['askedSection', 'availableSection', 'pendingSection', 'recentSection'] as const;
type SwapSection = (typeof SECTIONS)[number];
type SwapListItem = { id: string; section: SwapSection } & ({ request: SwapRequest } | { openShift: Shift });

function getSection(request: SwapRequest, member: MemberScope, now: string): SwapSection {
  if (!isSwapPending(request, now)) return 'recentSection';
  if (!listSwapActions(request, member, now).includes('accept')) return 'pendingSection';
  return request.recipient ? 'askedSection' : 'availableSection';
}

function listItems(
  swaps: EndpointResponse<typeof listSwapsEndpoint>,
  member: MemberScope,
  now: string,
): SwapListItem[] {
  const items: SwapListItem[] = [
    ...swaps.swapRequests.map((request) => ({ id: request.id, section: getSection(request, member, now), request })),
    ...swaps.openShifts
      .filter(({ start }) => start > now)
      .map((openShift) => ({ id: openShift.id, section: 'availableSection' as const, openShift })),
  ];
  return SECTIONS.flatMap((section) => items.filter((item) => item.section === section));
}

function OpenShiftRow({ shift }: { shift: Shift }): ReactElement {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { sites } = useMembership();
  const getSiteName = useSiteName();
  const getClaimDecision = useClaimDecision();
  return (
    <DecisionRow
      icon={CalendarPlus}
      title={joinCaption(t('openShift'), shift.position)}
      caption={formatShiftDay(shift, format)}
      decisions={[getClaimDecision(shift.id)]}
      onPress={() => router.push(`/shifts/${shift.id}`)}
    >
      {sites.length > 1 && <Pill label={getSiteName(shift.siteId)} />}
    </DecisionRow>
  );
}

export function SwapsTab(): ReactElement {
  const t = useStrings(swapStrings);
  const now = useNow();
  const { member } = useMembership();
  return (
    <QueryList
      query={useEndpointQuery(listSwapsEndpoint, {})}
      getItems={(swaps) => listItems(swaps, member, now)}
      getSectionTitle={(item) => t(item.section)}
      renderItem={(item) =>
        'request' in item ? (
          <SwapRow key={item.id} request={item.request} now={now} />
        ) : (
          <OpenShiftRow key={item.id} shift={item.openShift} />
        )
      }
      empty={<EmptyState icon={ArrowLeftRight} title={t('empty')} message={t('emptyDetail')} />}
    />
  );
}
