import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import { Avatar, Row, RowGroup, Screen } from '../../ui';
import { sessionStrings, sortByOrder, useFeatures, useMembership, useRoleName, useSignOut } from '../session';
import { shellStrings } from '../shell/strings';

export function MoreScreen(): ReactElement {
  const tShell = useStrings(shellStrings);
  const tSession = useStrings(sessionStrings);
  const { language } = useLocale();
  const { member, workspace } = useMembership();
  const getRoleName = useRoleName();
  const signOut = useSignOut();
  const menuItems = sortByOrder(useFeatures().flatMap((feature) => feature.menuItems ?? []));

  return (
    <Screen isTab title={tShell('more')}>
      <RowGroup>
        <Row
          leading={<Avatar member={member} size={56} />}
          title={member.name}
          caption={`${getRoleName(member)} · ${workspace.name}`}
        />
      </RowGroup>
      <RowGroup>
        {menuItems.map(({ label, icon, href }) => (
          <Row key={label.en} icon={icon} title={label[language]} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon={LogOut} iconTone="danger" title={tSession('signOut')} trailing={null} onPress={signOut} />
      </RowGroup>
    </Screen>
  );
}
