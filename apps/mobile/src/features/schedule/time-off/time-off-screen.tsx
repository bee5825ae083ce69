import {
  formatShiftHours,
  getTimeOffEndpoint,
  isActiveTimeOff,
  listApprovalsEndpoint,
  listOwnTimeOffEndpoint,
  type TimeOffDetail,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import {
  Avatar,
  Button,
  Card,
  goBack,
  Notice,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Text,
  useFeedback,
  VStack,
} from '../../../ui';
import { useEndpointQuery, useIsManager, useMembership, useRuntime, useSiteName } from '../../session';
import { DecisionButtons } from '../decision-buttons';
import { scheduleStrings } from '../strings';
import { openShiftEditor } from '../team/open-shift-editor';
import { withdrawTimeOffCommand } from './commands';
import { timeOffStrings } from './strings';
import { TimeOffRow, useIsTimeOffSending } from './time-off-row';
import { useTimeOffDecisions } from './use-time-off-decisions';

/** Returns the request from the member's own list or from the approvals, which both work offline. */
function useListedTimeOff(timeOffId: string): TimeOffDetail | undefined {
  const { member } = useMembership();
  const ownRequests = useEndpointQuery(listOwnTimeOffEndpoint, {}).data?.timeOffRequests;
  const approvals = useEndpointQuery(listApprovalsEndpoint, {}, { isEnabled: useIsManager() }).data?.timeOffRequests;
  const ownRequest = ownRequests?.find(({ id }) => id === timeOffId);
  return (
    approvals?.find(({ id }) => id === timeOffId) ??
    (ownRequest && { ...ownRequest, member, overlappingShifts: [], overlappingShiftCount: 0 })
  );
}

function OverlappingShifts({ request }: { request: TimeOffDetail }): ReactElement {
  const t = useStrings(timeOffStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const isManager = useIsManager();
  const { overlappingShifts, overlappingShiftCount } = request;
  const otherSiteCount = overlappingShiftCount - overlappingShifts.length;
  return (
    <>
      <Notice
        title={t('overlapCount', { count: overlappingShiftCount })}
        message={t(isManager ? 'overlapHelp' : 'ownOverlapHelp')}
      />
      <RowGroup>
        {overlappingShifts.map((shift) => (
          <Row
            key={shift.id}
            icon={CalendarDays}
            title={format.formatDay(shift.date)}
            caption={joinCaption(formatShiftHours(shift), getSiteName(shift.siteId))}
            onPress={() =>
              isManager ? openShiftEditor({ ...shift, shiftId: shift.id }) : router.push(`/shifts/${shift.id}`)
            }
          />
        ))}
        {otherSiteCount > 0 && (
          <Row icon={MapPin} iconTone="neutral" title={t('otherSiteShifts', { count: otherSiteCount })} />
        )}
      </RowGroup>
    </>
  );
}

function TimeOffContent({ request, isOwn }: { request: TimeOffDetail; isOwn: boolean }): ReactElement {
  const t = useStrings(timeOffStrings);
  const isOwner = useMembership().member.role === 'owner';
  const hasOverlap = request.overlappingShiftCount > 0;
  return (
    <>
      <RowGroup>
        <Row leading={<Avatar member={request.member} />} title={request.member.name} />
        <TimeOffRow request={request} />
      </RowGroup>
      {request.note !== '' && (
        <Card>
          <VStack gap="xs">
            <Text variant="captionStrong" color="textMuted">
              {t('note')}
            </Text>
            <Text selectable>{request.note}</Text>
          </VStack>
        </Card>
      )}
      {isOwn && request.status === 'pending' && !isOwner && (
        <Notice tone="primary" icon={Info} message={t('awaitingDecision')} />
      )}
      {isActiveTimeOff(request) && hasOverlap && <OverlappingShifts request={request} />}
      {isActiveTimeOff(request) && !hasOverlap && !isOwn && (
        <Notice tone="success" icon={CalendarCheck} message={t('noOverlap')} />
      )}
    </>
  );
}

function WithdrawButton({ timeOffId }: { timeOffId: string }): ReactElement {
  const t = useStrings(timeOffStrings);
  const { outbox } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function withdrawRequest(): Promise<void> {
    const labels = { confirmLabel: t('withdraw'), cancelLabel: t('keepRequest') };
    if (
      !(await confirm({ ...labels, title: t('withdrawQuestion'), message: t('withdrawMessage'), isDestructive: true }))
    )
      return;
    outbox.enqueue(withdrawTimeOffCommand, { timeOffId });
    showSuccess(t('withdrawDone'));
    goBack();
  }

  return <Button variant="danger" label={t('withdraw')} onPress={withdrawRequest} />;
}

export function TimeOffScreen(): ReactElement {
  const t = useStrings(scheduleStrings);
  const { timeOffId } = useLocalSearchParams<{ timeOffId: string }>();
  const { member } = useMembership();
  const options = { isEnabled: !useIsTimeOffSending(timeOffId), fallbackData: useListedTimeOff(timeOffId) };
  const query = useEndpointQuery(getTimeOffEndpoint, { timeOffId }, options);
  const decisions = useTimeOffDecisions(query.data);
  const isOwn = query.data?.member.id === member.id;
  const canWithdraw = isOwn && query.data?.status === 'pending';

  return (
    <Screen
      title={t('timeOff')}
      onRefresh={query.refetch}
      footer={
        (canWithdraw || decisions.length > 0) && (
          <>
            <DecisionButtons decisions={decisions} />
            {canWithdraw && <WithdrawButton timeOffId={timeOffId} />}
          </>
        )
      }
    >
      <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
        {(request) => <TimeOffContent request={request} isOwn={isOwn} />}
      </QueryContent>
    </Screen>
  );
}
