import { getTimeClockEndpoint } from '@car-wash/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { Feature } from '../session';
import { clockInCommand, clockOutCommand, endBreakCommand, startBreakCommand } from './commands';
import { timeClockStrings } from './strings';

export const timeClockFeature: Feature = {
  commands: [clockInCommand, startBreakCommand, endBreakCommand, clockOutCommand],
  prefetch: ({ cache }) => cache.fetchQuery(getTimeClockEndpoint, {}),
  menuItems: [
    { group: 'work', order: 10, label: timeClockStrings.getLocalizedText('title'), icon: Clock, href: '/time-clock' },
    {
      group: 'work',
      order: 20,
      label: timeClockStrings.getLocalizedText('timesheet'),
      icon: CalendarClock,
      href: '/time-clock/timesheet',
    },
  ],
};
