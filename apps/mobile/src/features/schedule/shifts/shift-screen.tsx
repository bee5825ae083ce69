import {
  formatShiftHours,
  getScheduledMinutes,
  getShiftDates,
  isSwapPending,
  type ShiftDetail,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import {
  Avatar,
  Card,
  HStack,
  Pill,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
  useNow,
  VStack,
} from '../../../ui';
import { useIsManager, useMembership, useSiteName } from '../../session';
import { DecisionButtons, type Decision } from '../decision-buttons';
import { formatScheduledHours } from '../schedule-format';
import { scheduleStrings } from '../strings';
import { swapStrings } from '../swaps/strings';
import { SwapSummaryRow } from '../swaps/swap-row';
import { useClaimDecision, useSwapDecisions } from '../swaps/use-swap-decisions';
import { openShiftEditor } from '../team/open-shift-editor';
import { DayBadge } from './schedule-day';
import { shiftStrings } from './strings';
import { useShift } from './use-shift';

function useShiftDecisions(shift: ShiftDetail | undefined, now: string): Decision[] {
  const t = useStrings(swapStrings);
  const { member } = useMembership();
  const getSwapDecisions = useSwapDecisions();
  const getClaimDecision = useClaimDecision();

  if (!shift?.isPublished || shift.start <= now) return [];
  if (shift.swapRequest && isSwapPending(shift.swapRequest, now)) return getSwapDecisions(shift.swapRequest, now);
  if (shift.memberId === null) return [getClaimDecision(shift.id)];
  if (shift.memberId !== member.id) return [];
  const openSwapForm = (): void => router.push({ pathname: '/swaps/new', params: { shiftId: shift.id } });
  return [{ label: t('swapShift'), icon: ArrowLeftRight, onPress: openSwapForm }];
}

function ShiftSummary({ shift, now }: { shift: ShiftDetail; now: string }): ReactElement {
  const t = useStrings(shiftStrings);
  const tSchedule = useStrings(scheduleStrings);
  const format = useFormat();
  return (
    <Card>
      <HStack gap="lg">
        <DayBadge date={shift.date} isHighlighted />
        <VStack fills gap="none">
          <Text variant="heading">{formatShiftHours(shift)}</Text>
          <Text variant="caption" color="textMuted">
            {joinCaption(
              format.formatDay(shift.date, 'monthDay'),
              formatScheduledHours(getScheduledMinutes([shift])),
              getShiftDates(shift).endDate !== shift.date && t('endsNextDay'),
            )}
          </Text>
        </VStack>
        {!shift.isPublished && <Pill label={tSchedule('draft')} />}
        {shift.isPublished && shift.start <= now && now < shift.end && <Pill tone="success" label={t('now')} />}
      </HStack>
    </Card>
  );
}

function ShiftContent({ shift, now }: { shift: ShiftDetail; now: string }): ReactElement {
  const t = useStrings(shiftStrings);
  const tSchedule = useStrings(scheduleStrings);
  const getSiteName = useSiteName();
  return (
    <>
      <ShiftSummary shift={shift} now={now} />
      <RowGroup>
        {shift.member ? (
          <Row leading={<Avatar member={shift.member} />} title={shift.member.name} caption={shift.position} />
        ) : (
          <Row icon={UserRound} iconTone="neutral" title={tSchedule('openShift')} caption={shift.position} />
        )}
        <Row icon={MapPin} title={getSiteName(shift.siteId)} />
      </RowGroup>
      {shift.swapRequest && (
        <Section title={t('request')}>
          <RowGroup>
            <SwapSummaryRow request={shift.swapRequest} now={now} />
          </RowGroup>
        </Section>
      )}
      <Section title={t('coworkers')}>
        <RowGroup>
          {shift.coworkerShifts.map(({ id, member, ...coworkerShift }) => (
            <Row
              key={id}
              leading={<Avatar member={member} />}
              title={member.name}
              caption={joinCaption(coworkerShift.position, formatShiftHours(coworkerShift))}
            />
          ))}
          {shift.coworkerShifts.length === 0 && <Row icon={Users} iconTone="neutral" title={t('noCoworkers')} />}
        </RowGroup>
      </Section>
    </>
  );
}

export function ShiftScreen(): ReactElement {
  const t = useStrings(shiftStrings);
  const now = useNow();
  const isManager = useIsManager();
  const query = useShift(useLocalSearchParams<{ shiftId: string }>().shiftId);
  const shift = query.data;
  const decisions = useShiftDecisions(shift, now);

  return (
    <Screen
      title={t('shift')}
      actions={[
        isManager &&
          shift && {
            label: t('editShift'),
            icon: Pencil,
            onPress: () => openShiftEditor({ ...shift, shiftId: shift.id }),
          },
      ]}
      footer={decisions.length > 0 && <DecisionButtons decisions={decisions} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={4} />}>
        {(loadedShift) => <ShiftContent shift={loadedShift} now={now} />}
      </QueryContent>
    </Screen>
  );
}
