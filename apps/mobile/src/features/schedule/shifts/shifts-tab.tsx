import {
  doDateRangesOverlap,
  getOwnScheduleEndpoint,
  isActiveTimeOff,
  listDates,
  listOwnTimeOffEndpoint,
} from '@car-wash/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { EmptyState, QueryContent, ScrollContent, useNow, VStack } from '../../../ui';
import { useEndpointQuery, useIsManager, useRuntime } from '../../session';
import { IncomingSwapNotice } from '../swaps/incoming-swap-notice';
import { useRouteDate, useWorkweek, WeekNavigator } from '../week-navigator';
import { ScheduleDay } from './schedule-day';
import { shiftStrings } from './strings';

export function ShiftsTab(): ReactElement {
  const t = useStrings(shiftStrings);
  const now = useNow();
  const isManager = useIsManager();
  const week = useWorkweek(useRouteDate());
  const query = useEndpointQuery(getOwnScheduleEndpoint, { date: week.startDate });
  const timeOffRequests = useEndpointQuery(listOwnTimeOffEndpoint, {}).data?.timeOffRequests ?? [];
  const weekTimeOff = timeOffRequests.filter(
    (request) => isActiveTimeOff(request) && doDateRangesOverlap(request, week),
  );

  return (
    <ScrollContent onRefresh={useRuntime().synchronize}>
      <IncomingSwapNotice />
      <WeekNavigator week={week} shifts={query.data?.shifts} />
      <QueryContent query={query}>
        {({ shifts }) =>
          shifts.length === 0 && weekTimeOff.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('emptyWeek')}
              message={t(isManager ? 'emptyWeekManagerDetail' : 'emptyWeekDetail')}
            />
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
