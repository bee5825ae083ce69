import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useStrings } from '../../i18n';
import { Notice, QueryContent, Screen, Skeleton } from '../../ui';
import { useRuntime } from '../session';
import { TIME_CLOCK_PARTITION_KEY } from '../time-clock/commands';
import { ConflictList } from '../time-clock/punch-list';
import { timeClockStrings } from '../time-clock/strings';
import { PayPeriodNavigator } from './pay-period';
import { timesheetStrings } from './strings';
import { TimesheetView } from './timesheet-view';
import { useOwnTimesheet } from './use-own-timesheet';

function useSendingEntryIds(): string[] {
  return useStore(
    useRuntime().outbox.store,
    useShallow(({ commands }) =>
      commands
        .filter(({ partitionKey, failure }) => partitionKey === TIME_CLOCK_PARTITION_KEY && !failure)
        .map(({ input }) => String(input.entryId)),
    ),
  );
}

export function OwnTimesheetScreen(): ReactElement {
  const t = useStrings(timesheetStrings);
  const tClock = useStrings(timeClockStrings);
  const { date } = useLocalSearchParams<{ date?: string }>();
  const query = useOwnTimesheet(date);
  const sendingEntryIds = useSendingEntryIds();

  return (
    <Screen
      title={tClock('timesheet')}
      onRefresh={query.refetch}
      toolbar={
        <PayPeriodNavigator
          period={query.data?.period}
          date={date}
          onChange={(newDate) => router.setParams({ date: newDate })}
        />
      }
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {(timesheet) => (
          <>
            {query.isProvisional && <Notice tone="neutral" icon={Info} message={t('payNeedsConnection')} />}
            <TimesheetView
              timesheet={timesheet}
              conflictSection={<ConflictList conflicts={timesheet.conflicts} />}
              sendingEntryIds={sendingEntryIds}
              onPressEntry={({ id }) =>
                router.push({ pathname: '/time-clock/entries/[entryId]', params: { entryId: id, date } })
              }
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
