import { listSiteMembersEndpoint, matchesSearchText } from '@car-wash/domain';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Avatar, EmptyState, QueryList, Row, Screen, SearchField } from '../../ui';
import { memberStrings } from '../admin/members/strings';
import { SiteField, useCurrentSite, useEndpointQuery, useMembership, useRoleName } from '../session';
import { chatStrings } from './strings';

export function NewChatScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const tCommon = useStrings(commonStrings);
  const getRoleName = useRoleName();
  const tMembers = useStrings(memberStrings);
  const { id: memberId, role } = useMembership().member;
  const { site } = useCurrentSite();
  const [siteId, setSiteId] = useState(site.id);
  const [searchText, setSearchText] = useState('');
  const query = useEndpointQuery(listSiteMembersEndpoint, { siteId });
  const inviteAction = {
    label: tMembers('invite'),
    icon: UserPlus,
    onPress: () => router.push('/admin/members/invite'),
  };

  return (
    <Screen
      title={t('newMessage')}
      isScrollable={false}
      toolbar={<SearchField value={searchText} onChange={setSearchText} placeholder={t('searchPeople')} />}
    >
      <QueryList
        query={query}
        header={<SiteField value={siteId} onChange={setSiteId} />}
        getItems={({ members }) =>
          members.filter((member) => member.id !== memberId && matchesSearchText(searchText, member.name))
        }
        renderItem={(member) => (
          <Row
            leading={<Avatar member={member} />}
            title={member.name}
            caption={getRoleName(member)}
            onPress={() => router.replace(`/chat/direct/${member.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={searchText ? SearchX : Users}
            title={searchText ? tCommon('noMatches') : t('noCoworkers')}
            action={role === 'owner' && !searchText ? inviteAction : undefined}
          />
        }
      />
    </Screen>
  );
}
