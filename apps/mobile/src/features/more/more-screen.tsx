import { hasMinimumRole, type Role } from '@car-wash/domain';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import { Row, RowGroup, Screen, Section, useHasLargeText } from '../../ui';
import {
  sessionStrings,
  sortByOrder,
  useFeatures,
  useMembership,
  useSignOut,
  type MenuGroup,
  type MenuItem,
} from '../session';
import { shellStrings } from '../shell/strings';
import { MenuGrid } from './menu-grid';
import { ProfileCard } from './profile-card';
import { moreStrings } from './strings';

const MENU_SECTIONS: { group: MenuGroup; minimumRole: Role; layout: 'grid' | 'rows' }[] = [
  { group: 'work', minimumRole: 'staff', layout: 'grid' },
  { group: 'manage', minimumRole: 'manager', layout: 'grid' },
  { group: 'admin', minimumRole: 'owner', layout: 'rows' },
  { group: 'account', minimumRole: 'staff', layout: 'rows' },
];

function MenuRows({ items }: { items: MenuItem[] }): ReactElement {
  const { language } = useLocale();
  return (
    <RowGroup>
      {items.map(({ label, icon, href }) => (
        <Row key={label.en} icon={icon} iconTone="neutral" title={label[language]} onPress={() => router.push(href)} />
      ))}
    </RowGroup>
  );
}

export function MoreScreen(): ReactElement {
  const t = useStrings(moreStrings);
  const tShell = useStrings(shellStrings);
  const tSession = useStrings(sessionStrings);
  const membership = useMembership();
  const signOut = useSignOut();
  const hasLargeText = useHasLargeText();
  const allItems = sortByOrder(useFeatures().flatMap((feature) => feature.menuItems ?? []));
  const visibleItems = allItems.filter(({ isVisible }) => isVisible?.(membership) ?? true);

  return (
    <Screen isTab title={tShell('more')}>
      <ProfileCard />
      {MENU_SECTIONS.map(({ group, minimumRole, layout }) => {
        const items = visibleItems.filter((item) => item.group === group);
        if (items.length === 0 || !hasMinimumRole(membership.member, minimumRole)) return null;
        return (
          <Section key={group} title={t(group)}>
            {layout === 'grid' && !hasLargeText ? <MenuGrid items={items} /> : <MenuRows items={items} />}
          </Section>
        );
      })}
      <RowGroup>
        <Row
          icon={LogOut}
          iconTone="danger"
          title={tSession('signOut')}
          titleColor="danger"
          trailing={null}
          onPress={signOut}
        />
      </RowGroup>
    </Screen>
  );
}
