import { formatDuration, formatShiftHours, type LocalShiftTimes } from '@car-wash/domain';
import type { Formatter } from '../../i18n';

/** Formats minutes as `32 h`, or `7 h 30 m` when they are not whole hours. */
export function formatScheduledHours(minutes: number): string {
  return minutes === 0 ? '0 h' : formatDuration(minutes).replace(/ 0 m$/, '');
}

/** Formats as `Tomorrow · 7:00 AM – 3:00 PM`. */
export function formatShiftDay(shift: LocalShiftTimes, format: Formatter): string {
  return `${format.formatDay(shift.date)} · ${formatShiftHours(shift)}`;
}
