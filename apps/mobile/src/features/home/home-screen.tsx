import { getTimeClockEndpoint } from '@car-wash/domain';
import type { ReactElement, ReactNode } from 'react';
import { RefreshErrorNotice, Screen, Skeleton } from '../../ui';
import { sortByOrder, useFeatures, useRuntime, useServerQuery } from '../session';
import { ClockCard } from '../time-clock/clock-card';
import { HomeHeader } from './home-header';
import { QuickActions } from './quick-actions';

// All sections share one request, so the state of any section's query stands for the whole screen. These two
// components read it, so that a punch does not render every section again.

function HomeErrorNotice(): ReactElement {
  const { synchronize } = useRuntime();
  const { error } = useServerQuery(getTimeClockEndpoint, {});
  // The clock card works without a response, so a failed first load also gets this notice.
  return <RefreshErrorNotice query={{ data: null, error, refetch: synchronize }} />;
}

function HomeSkeleton(): ReactNode {
  const { data, error } = useServerQuery(getTimeClockEndpoint, {});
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
