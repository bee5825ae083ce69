import {
  addDays,
  DAYS_PER_WEEK,
  getAvailabilityEndpoint,
  getOwnScheduleEndpoint,
  getWorkweekOfDate,
  listOwnTimeOffEndpoint,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
} from '@car-wash/domain';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Inbox from 'lucide-react-native/icons/inbox';
import type { Feature } from '../session';
import { ApprovalsSection } from './approvals/approvals-section';
import { AttendanceSection } from './attendance/attendance-section';
import { setAvailabilityCommand } from './availability/commands';
import { scheduleStrings } from './strings';
import { IncomingSwapNotice } from './swaps/incoming-swap-notice';
import { requestTimeOffCommand, withdrawTimeOffCommand } from './time-off/commands';

export const scheduleFeature: Feature = {
  commands: [requestTimeOffCommand, withdrawTimeOffCommand, setAvailabilityCommand],
  prefetch({ cache, membership, today }) {
    const { startDate } = getWorkweekOfDate(today, membership.workspace.payPeriodStartDay);
    return Promise.all([
      cache.fetchQuery(listUpcomingShiftsEndpoint, {}),
      cache.fetchQuery(getOwnScheduleEndpoint, { date: startDate }),
      cache.fetchQuery(getOwnScheduleEndpoint, { date: addDays(startDate, DAYS_PER_WEEK) }),
      cache.fetchQuery(listSwapsEndpoint, {}),
      cache.fetchQuery(listOwnTimeOffEndpoint, {}),
      cache.fetchQuery(getAvailabilityEndpoint, {}),
    ]);
  },
  homeSections: [
    { order: 9, Section: IncomingSwapNotice },
    { order: 10, Section: ApprovalsSection },
    { order: 30, Section: AttendanceSection },
  ],
  menuItems: [
    {
      group: 'manage',
      order: 10,
      label: scheduleStrings.getLocalizedText('approvals'),
      icon: Inbox,
      href: '/approvals',
    },
    {
      group: 'manage',
      order: 20,
      label: scheduleStrings.getLocalizedText('teamSchedule'),
      icon: CalendarRange,
      href: '/team-schedule',
    },
  ],
  notificationRoutes: {
    shift: (shiftId) => `/shifts/${shiftId}`,
    schedule_week: (date) => ({ pathname: '/schedule', params: { tab: 'shifts', date } }),
    open_shifts: () => ({ pathname: '/schedule', params: { tab: 'swaps' } }),
    time_off: (timeOffId) => `/time-off/${timeOffId}`,
    clock_out_reminder: () => '/time-clock',
  },
};
