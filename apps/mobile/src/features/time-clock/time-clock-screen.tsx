import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Button, Notice, QueryContent, Screen, Section, Skeleton } from '../../ui';
import { useCurrentSite, useIsSending } from '../session';
import { ClockDial } from './clock-dial';
import { TIME_CLOCK_PARTITION_KEY } from './commands';
import { ForgottenClockOutButtons, useForgottenEntry } from './forgotten-clock-out';
import { ConflictList, PunchList } from './punch-list';
import { ClockInLocation, CurrentSiteRow } from './site-status';
import { timeClockStrings } from './strings';
import { usePunchActions } from './use-punch-actions';
import { useTimeClock, useWeekTotalText } from './use-time-clock';

export function TimeClockScreen(): ReactElement {
  const t = useStrings(timeClockStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const timeClock = useTimeClock();
  const { query, openEntry, todayEntries } = timeClock;
  const weekTotalText = useWeekTotalText(timeClock);
  const forgottenEntry = useForgottenEntry(timeClock);
  const { clockAction, breakAction } = usePunchActions(timeClock, useCurrentSite().site.id);
  const isSending = useIsSending(TIME_CLOCK_PARTITION_KEY);
  const openTimesheet = (): void => router.push('/time-clock/timesheet');

  const footer = forgottenEntry ? (
    <ForgottenClockOutButtons {...forgottenEntry} />
  ) : (
    <>
      {breakAction && <Button {...breakAction} variant="secondary" />}
      <Button {...clockAction} size="large" />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={isSending ? tCommon('sending') : undefined}
      actions={[{ label: t('timesheet'), icon: List, onPress: openTimesheet }]}
      footer={query.data && footer}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {({ conflicts }) => (
          <>
            {forgottenEntry && (
              <Notice
                title={t('forgottenTitle')}
                message={t('forgottenMessage', { time: format.formatDayAndTime(forgottenEntry.entry.clockIn) })}
              />
            )}
            <ClockDial timeClock={timeClock} />
            {openEntry ? <ClockInLocation entry={openEntry} /> : <CurrentSiteRow />}
            <ConflictList conflicts={conflicts} />
            <Section title={tCommon('today')} action={{ label: weekTotalText, onPress: openTimesheet }}>
              <PunchList entries={todayEntries} />
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
