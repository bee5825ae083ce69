import { getOwnTimesheetEndpoint } from '@car-wash/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import FileClock from 'lucide-react-native/icons/file-clock';
import './error-strings';
import type { Feature } from '../session';
import { payrollStrings } from './payroll-strings';
import { timesheetStrings } from './strings';

export const timesheetsFeature: Feature = {
  prefetch: ({ cache }) => cache.fetchQuery(getOwnTimesheetEndpoint, {}),
  menuItems: [
    {
      group: 'manage',
      order: 30,
      label: timesheetStrings.getLocalizedText('title'),
      icon: FileClock,
      href: '/timesheets',
    },
    {
      group: 'admin',
      order: 50,
      label: payrollStrings.getLocalizedText('settingsTitle'),
      icon: Banknote,
      href: '/admin/payroll',
    },
  ],
  notificationRoutes: {
    punch_conflict: (memberId) => ({ pathname: '/timesheets/[memberId]', params: { memberId } }),
    own_timesheet: (date) => ({ pathname: '/time-clock/timesheet', params: { date } }),
  },
};
