import { router, usePathname } from 'expo-router';
import Rocket from 'lucide-react-native/icons/rocket';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '../../../i18n';
import { Row, RowGroup } from '../../../ui';
import { useMembership } from '../../session';
import { setupStrings } from './strings';

function useNeedsSetup(): boolean {
  const { member, workspace } = useMembership();
  return member.role === 'owner' && !workspace.isSetupComplete;
}

/** Opens the setup once per launch, unless a deep link opened another screen. */
export function SetupRedirect(): null {
  const needsSetup = useNeedsSetup();
  const pathname = usePathname();
  const openSetup = useEffectEvent(() => {
    if (needsSetup && pathname === '/') router.push('/setup');
  });
  useEffect(() => openSetup(), []);
  return null;
}

/** Leads an owner who left the setup back to it. */
export function SetupReminderSection(): ReactNode {
  const t = useStrings(setupStrings);
  if (!useNeedsSetup()) return null;
  return (
    <RowGroup>
      <Row
        icon={Rocket}
        iconTone="warning"
        title={t('reminderTitle')}
        caption={t('reminderMessage')}
        onPress={() => router.push('/setup')}
      />
    </RowGroup>
  );
}
