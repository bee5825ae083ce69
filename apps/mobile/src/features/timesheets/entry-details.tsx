import {
  formatDistance,
  formatDuration,
  getMinutesBetween,
  getTimesheetFlags,
  getWorkedMinutes,
  isPaidBreak,
  MILLISECONDS_PER_MINUTE,
  type EntryWithPay,
} from '@car-wash/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { commonStrings, translateErrorCode, useFormat, useLocale, useStrings } from '../../i18n';
import { EmptyState, goBack, HStack, Pill, Row, RowGroup, useNow } from '../../ui';
import { useSiteName } from '../session';
import { timeClockStrings } from '../time-clock/strings';
import { EntryHistory } from './entry-history';
import { FlagPill, StatusPill } from './entry-pills';
import { PayCard } from './pay-card';
import { PeriodTimezone } from './pay-period';
import { timesheetStrings } from './strings';
import type { Timesheet } from './timesheet';
import { useFormatTimeSpan } from './use-format-time-span';

export function MissingEntryState(): ReactElement {
  const tCommon = useStrings(commonStrings);
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={tCommon('unavailable')}
      message={translateErrorCode(useLocale().language, 'not_found')}
      action={{ label: tCommon('goBack'), onPress: goBack }}
    />
  );
}

function PunchRows({
  entry,
  paidBreakLimitMinutes,
}: {
  entry: EntryWithPay;
  paidBreakLimitMinutes: number;
}): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  const format = useFormat();
  const formatTimeSpan = useFormatTimeSpan();
  const siteName = useSiteName()(entry.siteId);
  const formatPunchTime = (instant: string): string =>
    format.getDate(instant) === entry.date ? format.formatTime(instant) : format.formatDayAndTime(instant);
  const describeDistance = (distanceM: number | null): string | undefined =>
    distanceM === null ? undefined : t('distanceFromSite', { distance: formatDistance(distanceM) });

  return (
    <RowGroup>
      {siteName !== '' && <Row icon={MapPin} title={siteName} />}
      <Row
        icon={LogIn}
        iconTone="neutral"
        title={tClock('clock_in')}
        caption={describeDistance(entry.clockInDistanceM)}
        trailing={formatPunchTime(entry.clockIn)}
      />
      {entry.breaks.map((entryBreak) => {
        const { id, start, end } = entryBreak;
        const isPaid = isPaidBreak(entryBreak, paidBreakLimitMinutes);
        return (
          <Row
            key={id}
            icon={Coffee}
            iconTone="neutral"
            title={
              end ? tClock('break', { duration: formatDuration(getMinutesBetween(start, end)) }) : tClock('onBreak')
            }
            caption={formatTimeSpan(start, end)}
            trailing={end && <Pill tone={isPaid ? 'success' : 'neutral'} label={t(isPaid ? 'paid' : 'unpaid')} />}
          />
        );
      })}
      {entry.clockOut !== null && (
        <Row
          icon={LogOut}
          iconTone="neutral"
          title={tClock('clock_out')}
          caption={describeDistance(entry.clockOutDistanceM)}
          trailing={formatPunchTime(entry.clockOut)}
        />
      )}
    </RowGroup>
  );
}

export function EntryDetails({
  timesheet,
  entry,
}: {
  timesheet: Timesheet;
  entry: EntryWithPay | undefined;
}): ReactElement {
  const t = useStrings(timesheetStrings);
  const now = useNow();
  if (!entry) return <MissingEntryState />;

  const { period, conflicts } = timesheet;
  const flags = getTimesheetFlags(entry, { conflicts, now, timezone: period.timezone });
  const changes = timesheet.changes.filter(({ entryId }) => entryId === entry.id);
  return (
    <PeriodTimezone period={period}>
      <PayCard
        label={t('worked')}
        pay={entry.pay}
        runningMs={entry.status === 'open' ? getWorkedMinutes(entry, now) * MILLISECONDS_PER_MINUTE : 0}
        badge={<StatusPill status={entry.status} />}
      >
        {flags.length > 0 && (
          <HStack wraps gap="xs">
            {flags.map((flag) => (
              <FlagPill key={flag} flag={flag} entry={entry} />
            ))}
          </HStack>
        )}
      </PayCard>
      <PunchRows entry={entry} paidBreakLimitMinutes={period.paidBreakLimitMinutes} />
      {changes.length > 0 && <EntryHistory changes={changes} />}
    </PeriodTimezone>
  );
}
