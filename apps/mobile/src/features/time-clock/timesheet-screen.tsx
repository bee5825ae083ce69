import {
  addDays,
  DAYS_PER_WEEK,
  formatDuration,
  getBreakMinutes,
  getOwnTimesheetEndpoint,
  getReviewFlags,
  getTotalWorkedMinutes,
  getWorkedMinutes,
  getWorkweekOfDate,
  listDates,
  type DateRange,
  type TimeEntry,
  type TimeRecords,
} from '@car-wash/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import {
  BarChart,
  Card,
  EmptyState,
  PeriodNavigator,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Text,
  useNow,
  VStack,
} from '../../ui';
import { useEndpointQuery, useMembership } from '../session';
import { FlagPill } from './flag-pill';
import { ConflictList } from './punch-list';
import { timeClockStrings } from './strings';
import { filterEntriesByClockIn, useTimeRecords } from './use-time-clock';

function EntryRow({ entry, now }: { entry: TimeEntry; now: string }): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const breakMinutes = getBreakMinutes(entry, now);
  const flags = getReviewFlags(entry, now);
  const times = entry.clockOut
    ? format.formatTimeRange(entry.clockIn, entry.clockOut)
    : `${format.formatTime(entry.clockIn)} – ${t('now')}`;
  return (
    <Row
      title={format.formatDate(format.getDate(entry.clockIn))}
      caption={breakMinutes > 0 ? `${times} · ${t('breakLength', { duration: formatDuration(breakMinutes) })}` : times}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatDuration(getWorkedMinutes(entry, now))}
        </Text>
      }
    >
      {flags.length > 0 && flags.map((flag) => <FlagPill key={flag} flag={flag} entry={entry} />)}
    </Row>
  );
}

function WeekRecords({
  week,
  records: { entries, conflicts },
}: {
  week: DateRange;
  records: TimeRecords;
}): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const now = useNow();
  if (entries.length === 0 && conflicts.length === 0) return <EmptyState icon={CalendarClock} title={t('noHours')} />;

  const bars = listDates(week).map((date) => {
    const value = getTotalWorkedMinutes(
      entries.filter(({ clockIn }) => format.getDate(clockIn) === date),
      now,
    );
    return {
      key: date,
      value,
      label: format.formatDate(date, 'shortWeekday').charAt(0),
      accessibilityLabel: `${format.formatDate(date)}: ${formatDuration(value)}`,
    };
  });
  return (
    <>
      <Card>
        <VStack gap="none">
          <Text variant="caption" color="textMuted">
            {t('totalWorked')}
          </Text>
          <Text variant="title" isTabular>
            {formatDuration(getTotalWorkedMinutes(entries, now))}
          </Text>
        </VStack>
        <BarChart bars={bars} minScale={8 * 60} />
      </Card>
      <ConflictList conflicts={conflicts} />
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} now={now} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function TimesheetScreen(): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const { timezone, payPeriodStartDay } = useMembership().workspace;
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWorkweekOfDate(addDays(format.getToday(), weekOffset * DAYS_PER_WEEK), payPeriodStartDay);
  const isCurrentWeek = weekOffset === 0;
  // The time clock's records cover the current week, and include punches that are still in the outbox.
  const recentQuery = useTimeRecords();
  const pastQuery = useEndpointQuery(getOwnTimesheetEndpoint, { date: week.startDate }, { isEnabled: !isCurrentWeek });
  const query = isCurrentWeek ? recentQuery : pastQuery;

  return (
    <Screen
      title={t('timesheet')}
      onRefresh={query.refetch}
      toolbar={
        <PeriodNavigator
          title={format.formatDateRange(week)}
          onPrevious={() => setWeekOffset(weekOffset - 1)}
          onNext={isCurrentWeek ? undefined : () => setWeekOffset(weekOffset + 1)}
        />
      }
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {(records) => (
          <WeekRecords
            week={week}
            records={{ ...records, entries: filterEntriesByClockIn(records.entries, week, timezone) }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
