import { DAYS_PER_WEEK, isWholeDayWindow, type WindowTimes } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useMembership } from '../../session';

export const DAY_MODES = ['allDay', 'unavailable', 'hours'] as const;
export type DayMode = (typeof DAY_MODES)[number];

export const DAY_MODE_APPEARANCES = {
  allDay: { icon: Check, iconTone: 'success' },
  hours: { icon: Clock, iconTone: 'primary' },
  unavailable: { icon: X, iconTone: 'neutral' },
} as const;

export function getDayMode(windows: WindowTimes[]): DayMode {
  if (windows.length === 0) return 'unavailable';
  return windows.every(isWholeDayWindow) ? 'allDay' : 'hours';
}

/** Returns the weekdays in the order of the workweek. */
export function useWeekdays(): number[] {
  const { payPeriodStartDay } = useMembership().workspace;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (payPeriodStartDay + index) % DAYS_PER_WEEK);
}
