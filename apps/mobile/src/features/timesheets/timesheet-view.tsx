import {
  findOpenEntry,
  formatDuration,
  getBreakMinutes,
  getDailyPaidMs,
  getTimesheetFlags,
  getWorkedMinutes,
  groupPunches,
  MILLISECONDS_PER_MINUTE,
  sumPay,
  type TimeEntry,
} from '@car-wash/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getFirstName, useFormat, useStrings } from '../../i18n';
import { EmptyState, Pill, Row, RowGroup, SendingPill, Text, useNow, type Action } from '../../ui';
import { timeClockStrings } from '../time-clock/strings';
import { DismissedPunchesCard } from './conflict-cards';
import { FlagPill, StatusPill } from './entry-pills';
import { DailyHoursChart, OvertimePill, PayCard } from './pay-card';
import { PeriodTimezone } from './pay-period';
import { timesheetStrings } from './strings';
import { type Timesheet } from './timesheet';
import { useFormatTimeSpan } from './use-format-time-span';

interface EntryRowProps {
  entry: Timesheet['entries'][number];
  timesheet: Timesheet;
  now: string;
  isSending: boolean;
  onPress: () => void;
}

function EntryRow({ entry, timesheet, now, isSending, onPress }: EntryRowProps): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  const format = useFormat();
  const formatTimeSpan = useFormatTimeSpan();
  const times =
    entry.status === 'open'
      ? `${format.formatTime(entry.clockIn)} – ${tClock('now')}`
      : formatTimeSpan(entry.clockIn, entry.clockOut);
  const breakMinutes = getBreakMinutes(entry, now);
  const flags = getTimesheetFlags(entry, { conflicts: timesheet.conflicts, now, timezone: timesheet.period.timezone });
  const lastEdit = timesheet.changes.filter(({ entryId, newValues }) => entryId === entry.id && newValues).at(-1);
  const isVoided = entry.status === 'voided';
  const hasPills = entry.status !== 'closed' || flags.length > 0 || lastEdit !== undefined || isSending;

  return (
    <Row
      title={format.formatDate(entry.date)}
      titleColor={isVoided ? 'textMuted' : 'text'}
      caption={
        breakMinutes > 0 ? `${times} · ${tClock('breakLength', { duration: formatDuration(breakMinutes) })}` : times
      }
      onPress={onPress}
      trailing={
        <Text variant="bodyStrong" color={isVoided ? 'textMuted' : 'text'} isTabular style={isVoided && styles.voided}>
          {formatDuration(getWorkedMinutes(entry, isVoided ? entry.clockIn : now))}
        </Text>
      }
    >
      {hasPills && (
        <>
          {entry.status !== 'closed' && <StatusPill status={entry.status} />}
          {flags.map((flag) => (
            <FlagPill key={flag} flag={flag} entry={entry} />
          ))}
          {lastEdit && (
            <Pill icon={Pencil} label={t(`change_${lastEdit.kind}`, { name: getFirstName(lastEdit.editorName) })} />
          )}
          {isSending && <SendingPill />}
        </>
      )}
    </Row>
  );
}

interface TimesheetViewProps {
  timesheet: Timesheet;
  /** Shows `timesheet.conflicts`, which a member reads and a manager resolves. */
  conflictSection: ReactNode;
  sendingEntryIds?: string[];
  emptyAction?: Action;
  onPressEntry: (entry: TimeEntry) => void;
}

export function TimesheetView(props: TimesheetViewProps): ReactElement {
  const { timesheet, conflictSection, sendingEntryIds = [], emptyAction, onPressEntry } = props;
  const { period, entries, conflicts, dismissedPunches } = timesheet;
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  const now = useNow();
  if (entries.length + conflicts.length + dismissedPunches.length === 0) {
    return <EmptyState icon={CalendarClock} title={t('noHours')} action={emptyAction} />;
  }

  const pay = sumPay(entries);
  const openEntry = findOpenEntry(entries);
  return (
    <PeriodTimezone period={period}>
      <PayCard
        label={tClock('totalWorked')}
        pay={pay}
        runningMs={openEntry && getWorkedMinutes(openEntry, now) * MILLISECONDS_PER_MINUTE}
        badge={<OvertimePill pay={pay} />}
      >
        <DailyHoursChart period={period} dailyPaidMs={getDailyPaidMs(period, entries)} />
      </PayCard>
      {conflictSection}
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              timesheet={timesheet}
              now={now}
              isSending={sendingEntryIds.includes(entry.id)}
              onPress={() => onPressEntry(entry)}
            />
          ))}
        </RowGroup>
      )}
      {groupPunches(dismissedPunches).map((group) => (
        <DismissedPunchesCard key={group.firstPunch.id} group={group} />
      ))}
    </PeriodTimezone>
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
