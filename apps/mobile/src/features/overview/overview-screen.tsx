import { matchesSearchText } from '@car-wash/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Card, EmptyState, HStack, QueryList, Screen, SearchField, SkeletonBlock, VStack } from '../../ui';
import { RoleGuard } from '../session';
import { OverviewHero } from './overview-hero';
import { SiteCard } from './site-card';
import { overviewStrings } from './strings';
import { useOverview } from './use-overview';

const MAX_SITE_COUNT_WITHOUT_SEARCH = 5;
const SKELETON_ROW_TILE_COUNTS = [2, 3, 3];

function OverviewSkeleton(): ReactElement {
  return (
    <VStack gap="md" accessible role="progressbar" aria-label={useStrings(commonStrings)('loading')}>
      <SkeletonBlock height={150} />
      <Card>
        <SkeletonBlock width="40%" height={20} />
        {SKELETON_ROW_TILE_COUNTS.map((tileCount, rowIndex) => (
          <HStack key={rowIndex}>
            {Array.from({ length: tileCount }, (_, tileIndex) => (
              <VStack key={tileIndex} fills>
                <SkeletonBlock height={80} />
              </VStack>
            ))}
          </HStack>
        ))}
      </Card>
    </VStack>
  );
}

function SiteList(): ReactElement {
  const t = useStrings(overviewStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const [searchText, setSearchText] = useState('');
  const query = useOverview();
  const sites = query.data?.sites ?? [];
  const isSearchable = sites.length > MAX_SITE_COUNT_WITHOUT_SEARCH || searchText !== '';

  return (
    <Screen
      title={t('title')}
      subtitle={format.formatDate(format.getToday())}
      isScrollable={false}
      toolbar={
        isSearchable && <SearchField value={searchText} onChange={setSearchText} placeholder={t('searchSites')} />
      }
    >
      <QueryList
        layout="cards"
        query={query}
        getItems={() => sites.filter(({ name }) => matchesSearchText(searchText, name))}
        renderItem={(site) => <SiteCard site={site} />}
        header={sites.length > 0 && searchText === '' && <OverviewHero sites={sites} />}
        skeleton={<OverviewSkeleton />}
        empty={<EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} />}
      />
    </Screen>
  );
}

export function OverviewScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <SiteList />
    </RoleGuard>
  );
}
