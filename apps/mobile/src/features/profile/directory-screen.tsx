import { listSiteMembersEndpoint, matchesSearchText, type TeamMember } from '@car-wash/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Avatar, EmptyState, Pill, QueryList, Row, Screen, SearchField } from '../../ui';
import { useCurrentSite, useEndpointQuery, useRoleName, useRuntime } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { ContactButtons } from './contact-buttons';
import { profileStrings } from './strings';

export function DirectoryScreen(): ReactElement {
  const t = useStrings(profileStrings);
  const tCommon = useStrings(commonStrings);
  const { memberId } = useRuntime();
  const { site } = useCurrentSite();
  const getRoleName = useRoleName();
  const query = useEndpointQuery(listSiteMembersEndpoint, { siteId: site.id });
  const [searchText, setSearchText] = useState('');
  const siteSwitcher = useSiteSwitcher();

  function listMatches({ members }: { members: TeamMember[] }): TeamMember[] {
    const matches = members.filter((member) => matchesSearchText(searchText, member.name, getRoleName(member)));
    return [...matches.filter(({ role }) => role !== 'staff'), ...matches.filter(({ role }) => role === 'staff')];
  }

  return (
    <Screen
      title={t('directory')}
      subtitle={site.name}
      actions={[siteSwitcher.action]}
      toolbar={<SearchField value={searchText} onChange={setSearchText} placeholder={t('searchPeople')} />}
      isScrollable={false}
    >
      <QueryList
        query={query}
        getItems={listMatches}
        getSectionTitle={({ role }) => t(role === 'staff' ? 'crew' : 'leaders')}
        renderItem={(member) => (
          <Row
            leading={<Avatar member={member} />}
            title={member.name}
            caption={getRoleName(member)}
            trailing={member.id === memberId ? <Pill label={t('you')} /> : <ContactButtons member={member} />}
          />
        )}
        empty={<EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} />}
      />
      {siteSwitcher.sheet}
    </Screen>
  );
}
