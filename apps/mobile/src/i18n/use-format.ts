import {
  formatDate,
  formatDateRange,
  formatTime,
  formatTimeRange,
  formatWeekday,
  getDaysBetween,
  getLocalDate,
  type DateRange,
  type DateStyle,
  type SystemClock,
} from '@car-wash/domain';
import { useMemo } from 'react';
import { useDevice } from '../device/context';
import { commonStrings } from './common-strings';
import { useLocale, type Locale } from './locale';

/** Formats in the member's language and the workspace timezone. */
export interface Formatter {
  getToday(): string;
  getDate(instant: string): string;
  formatDate(date: string, style?: DateStyle): string;
  /** `Today`, `Yesterday`, `Tomorrow`, or the date, with its year when it is over half a year away. */
  formatDay(date: string, style?: DateStyle): string;
  /** `Today · 7:00 AM` */
  formatDayAndTime(instant: string): string;
  formatDateRange(range: DateRange): string;
  formatWeekday(weekday: number, style?: 'weekday' | 'shortWeekday'): string;
  formatTime(instant: string): string;
  formatTimeRange(startInstant: string, endInstant: string): string;
}

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' } as const;
const MAX_DAYS_WITHOUT_YEAR = 180;

function createFormatter({ language, timezone }: Locale, systemClock: SystemClock): Formatter {
  const getDate = (instant: string): string => getLocalDate(instant, timezone);
  const getToday = (): string => getDate(systemClock.getNow());

  function formatDay(date: string, style: DateStyle = 'weekdayMonthDay'): string {
    const dayOffset = getDaysBetween(getToday(), date);
    if (Math.abs(dayOffset) <= 1) return commonStrings.translate(language, RELATIVE_DAY_KEYS[dayOffset as -1 | 0 | 1]);
    return formatDate(date, Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? 'full' : style, language);
  }

  return {
    getToday,
    getDate,
    formatDay,
    formatDate: (date, style = 'weekdayMonthDay') => formatDate(date, style, language),
    formatDayAndTime: (instant) => `${formatDay(getDate(instant), 'monthDay')} · ${formatTime(instant, timezone)}`,
    formatDateRange: (range) => formatDateRange(range, language),
    formatWeekday: (weekday, style = 'weekday') => formatWeekday(weekday, style, language),
    formatTime: (instant) => formatTime(instant, timezone),
    formatTimeRange: (startInstant, endInstant) => formatTimeRange(startInstant, endInstant, timezone),
  };
}

export function useFormat(): Formatter {
  const locale = useLocale();
  const { systemClock } = useDevice();
  return useMemo(() => createFormatter(locale, systemClock), [locale, systemClock]);
}
