import { formatDuration, getMinutesBetween, type PunchConflict, type TimeEntry } from '@car-wash/domain';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement, ReactNode } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Notice, Row, RowGroup } from '../../ui';
import { timeClockStrings } from './strings';

export function PunchList({ entries }: { entries: TimeEntry[] }): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const formatPunchTime = (instant: string): string =>
    format.getDate(instant) === format.getToday() ? format.formatTime(instant) : format.formatDayAndTime(instant);

  const renderEntryRows = ({ id, clockIn, clockOut, breaks }: TimeEntry): ReactNode[] => [
    <Row key={`${id}-in`} icon={LogIn} iconTone="neutral" title={t('clock_in')} trailing={formatPunchTime(clockIn)} />,
    ...breaks.map(({ id: breakId, start, end }) => (
      <Row
        key={breakId}
        icon={Coffee}
        iconTone="neutral"
        title={end ? t('break', { duration: formatDuration(getMinutesBetween(start, end)) }) : t('start_break')}
        trailing={end ? format.formatTimeRange(start, end) : formatPunchTime(start)}
      />
    )),
    clockOut && (
      <Row
        key={`${id}-out`}
        icon={LogOut}
        iconTone="neutral"
        title={t('clock_out')}
        trailing={formatPunchTime(clockOut)}
      />
    ),
  ];

  return (
    <RowGroup>
      {entries.flatMap(renderEntryRows)}
      {entries.length === 0 && (
        <Row icon={Clock} iconTone="neutral" title={t('noPunches')} caption={t('noPunchesDetail')} />
      )}
    </RowGroup>
  );
}

export function ConflictList({ conflicts }: { conflicts: PunchConflict[] }): ReactNode {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  if (conflicts.length === 0) return null;
  return (
    <>
      <Notice title={t('conflictTitle')} message={t('conflictMessage')} />
      <RowGroup>
        {conflicts.map(({ id, kind, occurredAt }) => (
          <Row
            key={id}
            icon={ClockAlert}
            iconTone="warning"
            title={t(kind)}
            caption={format.formatDayAndTime(occurredAt)}
          />
        ))}
      </RowGroup>
    </>
  );
}
