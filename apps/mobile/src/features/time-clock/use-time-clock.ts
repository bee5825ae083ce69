import {
  findOpenBreak,
  findOpenEntry,
  formatDuration,
  getInstantRange,
  getLocalDate,
  getTimeClockEndpoint,
  getTotalWorkedMinutes,
  getWorkweek,
  type Break,
  type DateRange,
  type TimeEntry,
  type TimeRecords,
} from '@car-wash/domain';
import { useStrings } from '../../i18n';
import { useNow } from '../../ui';
import { useEndpointQuery, useMembership, useServerQuery, type EndpointQuery } from '../session';
import { timeClockStrings } from './strings';

const NO_RECORDS: TimeRecords = { entries: [], conflicts: [] };

export interface TimeClock {
  query: EndpointQuery<TimeRecords>;
  now: string;
  openEntry: TimeEntry | undefined;
  openBreak: Break | undefined;
  /** The entries that started today, and the open one. */
  todayEntries: TimeEntry[];
  /** Null when the records have never loaded, so that no screen reports zero hours. */
  weekMinutes: number | null;
}

function filterEntriesByClockIn(entries: TimeEntry[], dates: DateRange, timezone: string): TimeEntry[] {
  const { start, end } = getInstantRange(dates, timezone);
  return entries.filter(({ clockIn }) => clockIn >= start && clockIn < end);
}

/** Returns the member's recent records with pending punches applied. */
export function useTimeRecords(): EndpointQuery<TimeRecords> & { hasLoaded: boolean } {
  const { data, error } = useServerQuery(getTimeClockEndpoint, {});
  // A member can punch even when the first load failed.
  const query = useEndpointQuery(getTimeClockEndpoint, {}, { fallbackData: error ? NO_RECORDS : undefined });
  return { ...query, hasLoaded: data !== undefined };
}

export function useTimeClock(refreshIntervalMs?: number): TimeClock {
  const query = useTimeRecords();
  const now = useNow(refreshIntervalMs);
  const { timezone, payPeriodStartDay } = useMembership().workspace;
  const entries = query.data?.entries ?? [];
  const openEntry = findOpenEntry(entries);
  const today = getLocalDate(now, timezone);
  const startedToday = filterEntriesByClockIn(entries, { startDate: today, endDate: today }, timezone);
  const weekEntries = filterEntriesByClockIn(entries, getWorkweek(now, timezone, payPeriodStartDay), timezone);

  return {
    query,
    now,
    openEntry,
    openBreak: openEntry && findOpenBreak(openEntry),
    todayEntries: entries.filter((entry) => entry === openEntry || startedToday.includes(entry)),
    weekMinutes: query.hasLoaded ? getTotalWorkedMinutes(weekEntries, now) : null,
  };
}

export function useWeekTotalText({ weekMinutes }: TimeClock): string {
  const t = useStrings(timeClockStrings);
  if (weekMinutes === null) return t('hoursNotLoaded');
  return weekMinutes === 0 ? t('noHoursThisWeek') : t('thisWeek', { duration: formatDuration(weekMinutes) });
}
