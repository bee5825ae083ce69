import { listManagedSitesEndpoint, matchesSearchText, type ManagedSite } from '@car-wash/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { Button, EmptyState, Pill, QueryList, Row, Screen, SearchField, Skeleton } from '../../../ui';
import { RoleGuard, useEndpointQuery } from '../../session';
import { adminStrings } from '../strings';
import { siteStrings } from './strings';

const MAX_SITE_COUNT_WITHOUT_SEARCH = 8;

function SiteRow({ site }: { site: ManagedSite }): ReactElement {
  const t = useStrings(siteStrings);
  const { id, name, lat, clockRadiusM, memberCount, isArchived } = site;
  return (
    <Row
      icon={isArchived ? Archive : MapPin}
      iconTone={isArchived ? 'neutral' : 'primary'}
      title={name}
      caption={`${t('peopleCount', { count: memberCount })} · ${t('radiusSummary', { radius: clockRadiusM })}`}
      onPress={() => router.push({ pathname: '/admin/sites/[siteId]', params: { siteId: id } })}
    >
      {lat === null && !isArchived && <Pill tone="warning" label={t('noPosition')} />}
    </Row>
  );
}

function SiteList(): ReactElement {
  const t = useStrings(siteStrings);
  const tAdmin = useStrings(adminStrings);
  const tCommon = useStrings(commonStrings);
  const query = useEndpointQuery(listManagedSitesEndpoint, {});
  const [searchText, setSearchText] = useState('');
  const isSearchable = (query.data?.sites.length ?? 0) > MAX_SITE_COUNT_WITHOUT_SEARCH;

  function listMatches({ sites }: { sites: ManagedSite[] }): ManagedSite[] {
    const matches = sites.filter(({ name }) => matchesSearchText(searchText, name));
    return matches.sort((first, second) => Number(first.isArchived) - Number(second.isArchived));
  }

  return (
    <Screen
      title={tAdmin('sites')}
      toolbar={isSearchable && <SearchField value={searchText} onChange={setSearchText} />}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('addSite')} onPress={() => router.push('/admin/sites/new')} />}
    >
      <QueryList
        query={query}
        getItems={listMatches}
        getSectionTitle={({ isArchived }) => (isArchived ? t('archived') : '')}
        renderItem={(site) => <SiteRow site={site} />}
        skeleton={<Skeleton rowCount={2} />}
        empty={<EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} />}
      />
    </Screen>
  );
}

export function SiteListScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <SiteList />
    </RoleGuard>
  );
}
