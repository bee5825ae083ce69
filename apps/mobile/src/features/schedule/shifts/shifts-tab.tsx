import {
  doDateRangesOverlap,
  getOwnScheduleEndpoint,
  getSwapStatus,
  isActiveTimeOff,
  listDates,
  listOwnTimeOffEndpoint,
  listSwapsEndpoint,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n';
import { EmptyState, Notice, QueryContent, ScrollContent, useNow, VStack } from '../../../ui';
import { useEndpointQuery, useMembership, useRuntime } from '../../session';
import { useRouteDate, useWorkweek, WeekNavigator } from '../week-navigator';
import { ScheduleDay } from './schedule-day';
import { shiftStrings } from './strings';

function IncomingSwapNotice({ now }: { now: string }): ReactNode {
  const t = useStrings(shiftStrings);
  const { member } = useMembership();
  const offerer = useEndpointQuery(listSwapsEndpoint, {}).data?.swapRequests.find(
    (request) => request.recipient?.id === member.id && getSwapStatus(request, now) === 'pending_peer',
  )?.offerer;
  if (!offerer) return null;
  return (
    <Notice
      icon={ArrowLeftRight}
      message={t('askedToCover', { name: offerer.name })}
      action={{ label: t('answer'), onPress: () => router.setParams({ tab: 'swaps' }) }}
    />
  );
}

export function ShiftsTab(): ReactElement {
  const t = useStrings(shiftStrings);
  const now = useNow();
  const week = useWorkweek(useRouteDate());
  const query = useEndpointQuery(getOwnScheduleEndpoint, { date: week.startDate });
  const timeOffRequests = useEndpointQuery(listOwnTimeOffEndpoint, {}).data?.timeOffRequests ?? [];
  const weekTimeOff = timeOffRequests.filter(
    (request) => isActiveTimeOff(request) && doDateRangesOverlap(request, week),
  );

  return (
    <ScrollContent onRefresh={useRuntime().synchronize}>
      <IncomingSwapNotice now={now} />
      <WeekNavigator week={week} shifts={query.data?.shifts} />
      <QueryContent query={query}>
        {({ shifts }) =>
          shifts.length === 0 && weekTimeOff.length === 0 ? (
            <EmptyState icon={CalendarDays} title={t('emptyWeek')} message={t('emptyWeekDetail')} />
          ) : (
            <VStack>
              {listDates(week).map((date) => (
                <ScheduleDay
                  key={date}
                  date={date}
                  now={now}
                  shifts={shifts.filter((shift) => shift.date === date)}
                  timeOff={weekTimeOff.find(({ startDate, endDate }) => startDate <= date && date <= endDate)}
                />
              ))}
            </VStack>
          )
        }
      </QueryContent>
    </ScrollContent>
  );
}
