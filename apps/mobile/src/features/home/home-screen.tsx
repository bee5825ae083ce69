import type { ReactElement } from 'react';
import { RefreshErrorNotice, Screen, Skeleton } from '../../ui';
import { sortByOrder, useFeatures, useRuntime } from '../session';
import { ClockCard } from '../time-clock/clock-card';
import { useTimeRecords } from '../time-clock/use-time-clock';
import { HomeHeader } from './home-header';
import { QuickActions } from './quick-actions';

export function HomeScreen(): ReactElement {
  const { synchronize } = useRuntime();
  const sections = sortByOrder(useFeatures().flatMap((feature) => feature.homeSections ?? []));
  // All sections share one request, so any section's error stands for the whole screen.
  const timeRecordsQuery = useTimeRecords();
  const isLoading = timeRecordsQuery.data === undefined && !timeRecordsQuery.error;

  return (
    <Screen isTab title="" header={<HomeHeader />} onRefresh={synchronize}>
      <RefreshErrorNotice query={{ ...timeRecordsQuery, refetch: synchronize }} />
      <ClockCard />
      <QuickActions />
      {sections.map(({ Section }, index) => (
        <Section key={index} />
      ))}
      {isLoading && <Skeleton rowCount={4} />}
    </Screen>
  );
}
