import {
  formatDuration,
  formatShiftHours,
  getMinutesBetween,
  getTotalWorkedMinutes,
  getWorkedMinutes,
  MINUTES_PER_HOUR,
  type Shift,
} from '@car-wash/domain';
import { joinCaption, useFormat, useStrings } from '../../i18n';
import { formatScheduledHours } from '../schedule/schedule-format';
import { shiftStrings } from '../schedule/shifts/strings';
import { useCurrentSite, useSiteName } from '../session';
import { timeClockStrings } from './strings';
import { useWeekTotalText, type TimeClock } from './use-time-clock';

interface ClockSummary {
  status: string;
  headline: string;
  /** The headline is a running duration. */
  isRunning: boolean;
  caption: string;
}

/** Returns the text of the Home clock card. `shift` comes from `useClockShift`. */
export function useClockSummary(timeClock: TimeClock, shift: Shift | undefined, isForgotten: boolean): ClockSummary {
  const { now, openEntry, openBreak, todayEntries } = timeClock;
  const weekTotalText = useWeekTotalText(timeClock);
  const t = useStrings(timeClockStrings);
  const tShifts = useStrings(shiftStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const currentSiteId = useCurrentSite().site.id;
  const isShiftToday = shift !== undefined && shift.date <= format.getDate(now);

  function summarizeNextShift(nextShift: Shift): ClockSummary {
    const minutesUntilStart = getMinutesBetween(now, nextShift.start);
    const minutes = Math.max(1, Math.round(Math.abs(minutesUntilStart)));
    const duration = minutes < MINUTES_PER_HOUR ? `${minutes} min` : formatScheduledHours(minutes);
    const countdown = tShifts(minutesUntilStart > 0 ? 'startsIn' : 'startedAgo', { duration });
    return {
      status: tShifts(isShiftToday ? 'todaysShift' : 'nextShift'),
      headline: formatShiftHours(nextShift),
      isRunning: false,
      caption: joinCaption(
        isShiftToday ? countdown : format.formatDay(nextShift.date),
        nextShift.position,
        nextShift.siteId !== currentSiteId && getSiteName(nextShift.siteId),
      ),
    };
  }

  if (!openEntry) {
    const hasWorkedToday = todayEntries.length > 0;
    if (shift && (isShiftToday || !hasWorkedToday)) return summarizeNextShift(shift);
    return {
      status: t(hasWorkedToday ? 'workedToday' : 'offTheClock'),
      headline: hasWorkedToday ? formatDuration(getTotalWorkedMinutes(todayEntries, now)) : t('ready'),
      isRunning: false,
      caption: shift ? tShifts('nextShiftAt', { time: format.formatDayAndTime(shift.start) }) : weekTotalText,
    };
  }
  if (isForgotten) {
    const caption = t('forgottenMessage', { time: format.formatDayAndTime(openEntry.clockIn) });
    return { status: t('forgottenLabel'), headline: t('forgottenTitle'), isRunning: false, caption };
  }
  const workedDuration = formatDuration(Math.floor(getWorkedMinutes(openEntry, now)));
  if (openBreak) {
    const headline = formatDuration(Math.max(0, Math.floor(getMinutesBetween(openBreak.start, now))));
    return { status: t('onBreak'), headline, isRunning: true, caption: t('workedSoFar', { duration: workedDuration }) };
  }
  const caption = shift
    ? joinCaption(tShifts('shiftHours', { hours: formatShiftHours(shift) }), shift.position)
    : joinCaption(t('since', { time: format.formatTime(openEntry.clockIn) }), getSiteName(openEntry.siteId));
  return { status: t('onTheClock'), headline: workedDuration, isRunning: true, caption };
}
