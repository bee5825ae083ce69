import { useFormat, useStrings } from '../../i18n';
import { timeClockStrings } from '../time-clock/strings';

/** Returns a formatter of `7:00 AM – 3:00 PM`. It names the end's date when that is a later one. */
export function useFormatTimeSpan(): (start: string, end: string | null) => string {
  const tClock = useStrings(timeClockStrings);
  const format = useFormat();
  return (start, end) => {
    if (end === null) return tClock('since', { time: format.formatTime(start) });
    const endDate = format.getDate(end);
    const times = format.formatTimeRange(start, end);
    return endDate === format.getDate(start) ? times : `${times} (${format.formatDate(endDate, 'monthDay')})`;
  };
}
