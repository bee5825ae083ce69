import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { QueryContent, Screen, Skeleton } from '../../ui';
import { EntryDetails } from './entry-details';
import { timesheetStrings } from './strings';
import { useOwnTimesheet } from './use-own-timesheet';

export function OwnEntryScreen(): ReactElement {
  const t = useStrings(timesheetStrings);
  const format = useFormat();
  const { entryId, date } = useLocalSearchParams<{ entryId: string; date?: string }>();
  const query = useOwnTimesheet(date);
  const entry = query.data?.entries.find(({ id }) => id === entryId);

  return (
    <Screen title={entry ? format.formatDate(entry.date) : t('entry')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {(timesheet) => <EntryDetails timesheet={timesheet} entry={entry} />}
      </QueryContent>
    </Screen>
  );
}
