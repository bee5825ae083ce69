import type { DateRange } from './calendar';
import { dayjs } from './dayjs';
import { MINUTES_PER_HOUR } from './instant';
import { getWallClock } from './timezone';

type FormatLanguage = 'en' | 'es';

const DATE_PATTERNS = {
  /** Jan 12 */
  monthDay: { en: 'MMM D', es: 'D MMM' },
  /** Tue, Jan 12 */
  weekdayMonthDay: { en: 'ddd, MMM D', es: 'ddd D MMM' },
  /** Jan 12, 2027 */
  full: { en: 'MMM D, YYYY', es: 'D MMM YYYY' },
  /** Tuesday */
  weekday: { en: 'dddd', es: 'dddd' },
  /** Tue */
  shortWeekday: { en: 'ddd', es: 'ddd' },
  /** 12 */
  day: { en: 'D', es: 'D' },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const SUNDAY_DATE = '2023-01-01';
const SECONDS_PER_MINUTE = 60;

export function formatDate(date: string, style: DateStyle, language: FormatLanguage): string {
  const text = dayjs.utc(date).locale(language).format(DATE_PATTERNS[style][language]).replace('.', '');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday', language: FormatLanguage): string {
  return formatDate(dayjs.utc(SUNDAY_DATE).add(weekday, 'day').format('YYYY-MM-DD'), style, language);
}

/** Formats a range as `Jan 11 – 17`, or `Dec 28 – Jan 3` across months. */
export function formatDateRange({ startDate, endDate }: DateRange, language: FormatLanguage): string {
  if (startDate === endDate) return formatDate(startDate, 'monthDay', language);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startStyle = isSameMonth && language === 'es' ? 'day' : 'monthDay';
  const endStyle = isSameMonth && language === 'en' ? 'day' : 'monthDay';
  return `${formatDate(startDate, startStyle, language)} – ${formatDate(endDate, endStyle, language)}`;
}

/** Formats `HH:mm` as `7:00 AM`. US crews read the 12-hour clock in both languages. */
export function formatLocalTime(time: string): string {
  return dayjs.utc(`${SUNDAY_DATE} ${time}`).format('h:mm A');
}

export function formatTime(instant: string, timezone: string): string {
  return getWallClock(instant, timezone).format('h:mm A');
}

/** Formats a range as `7:00 AM – 3:00 PM`, or `11:00 – 11:30 AM` within one half of a day. */
export function formatTimeRange(startInstant: string, endInstant: string, timezone: string): string {
  const start = getWallClock(startInstant, timezone);
  const end = getWallClock(endInstant, timezone);
  const isSameHalfDay = start.format('YYYYMMDDA') === end.format('YYYYMMDDA');
  return `${start.format(isSameHalfDay ? 'h:mm' : 'h:mm A')} – ${end.format('h:mm A')}`;
}

/** Formats minutes as `7 h 30 m`, or `30 m` under one hour. This is the only rounding of a duration. */
export function formatDuration(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const remainder = `${roundedMinutes % MINUTES_PER_HOUR} m`;
  return hours > 0 ? `${hours} h ${remainder}` : remainder;
}

/** Formats minutes as `4:47:12`. */
export function formatStopwatch(minutes: number): string {
  const totalSeconds = Math.max(0, Math.round(minutes * SECONDS_PER_MINUTE));
  const wholeMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(wholeMinutes / MINUTES_PER_HOUR);
  return `${hours}:${padDigits(wholeMinutes % MINUTES_PER_HOUR)}:${padDigits(totalSeconds % SECONDS_PER_MINUTE)}`;
}
