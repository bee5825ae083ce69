import type { ReactElement, ReactNode } from 'react';
import { RefreshErrorNotice, Screen, Skeleton } from '../../ui';
import { sortByOrder, useFeatures, useRuntime } from '../session';
import { ClockCard } from '../time-clock/clock-card';
import { useTimeRecords } from '../time-clock/use-time-clock';
import { HomeHeader } from './home-header';
import { QuickActions } from './quick-actions';

// All sections share one request, so the state of any section's query stands for the whole screen. These two
// components read it, so that a punch does not render every section again.

function HomeErrorNotice(): ReactElement {
  const { synchronize } = useRuntime();
  return <RefreshErrorNotice query={{ ...useTimeRecords(), refetch: synchronize }} />;
}

function HomeSkeleton(): ReactNode {
  const { data, error } = useTimeRecords();
  return data === undefined && !error && <Skeleton rowCount={4} />;
}

export function HomeScreen(): ReactElement {
  const { synchronize } = useRuntime();
  const sections = sortByOrder(useFeatures().flatMap((feature) => feature.homeSections ?? []));

  return (
    <Screen isTab title="" header={<HomeHeader />} onRefresh={synchronize}>
      <HomeErrorNotice />
      <ClockCard />
      <QuickActions />
      {sections.map(({ Section }, index) => (
        <Section key={index} />
      ))}
      <HomeSkeleton />
    </Screen>
  );
}
