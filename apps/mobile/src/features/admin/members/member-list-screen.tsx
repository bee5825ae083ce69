import { memberStatusSchema, type MemberStatus } from '@car-wash/domain';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { Button, EmptyState, QueryList, Screen, SearchField, Segments, Skeleton, type Choice } from '../../../ui';
import { RoleGuard } from '../../session';
import { adminStrings } from '../strings';
import { MemberRow } from './member-row';
import { memberStrings } from './strings';
import { useMemberSearch } from './use-member-queries';

type StatusFilter = MemberStatus | 'all';

function MemberList(): ReactElement {
  const t = useStrings(memberStrings);
  const tAdmin = useStrings(adminStrings);
  const tCommon = useStrings(commonStrings);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const query = useMemberSearch(searchText, filter === 'all' ? undefined : filter);
  const filterChoices: Choice<StatusFilter>[] = [
    { value: 'all', label: t('all') },
    ...memberStatusSchema.options.map((value) => ({ value, label: t(`${value}Filter`) })),
  ];

  // The caller is an active member, so only these two filters can be empty without a search.
  const emptyState =
    searchText === '' && (filter === 'invited' || filter === 'deactivated') ? (
      <EmptyState icon={UsersRound} title={t(`${filter}Empty`)} />
    ) : (
      <EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} />
    );

  return (
    <Screen
      title={tAdmin('members')}
      toolbar={
        <>
          <SearchField value={searchText} onChange={setSearchText} placeholder={t('searchMembers')} />
          <Segments choices={filterChoices} value={filter} onChange={setFilter} />
        </>
      }
      isScrollable={false}
      footer={<Button icon={UserRoundPlus} label={t('invite')} onPress={() => router.push('/admin/members/invite')} />}
    >
      <QueryList
        query={query}
        getItems={(page) => page.items}
        renderItem={(member) => <MemberRow member={member} />}
        skeleton={<Skeleton rowCount={8} />}
        empty={emptyState}
      />
    </Screen>
  );
}

export function MemberListScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <MemberList />
    </RoleGuard>
  );
}
