import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Button, EmptyState, Screen, TextButton } from '../../ui';
import { sessionStrings, useMembership, useRuntime, useSignOut } from '../session';
import { usePunchActions } from '../time-clock/use-punch-actions';
import { useTimeClock } from '../time-clock/use-time-clock';
import { shellStrings } from './strings';

/** A member who lost their last site during a shift can still clock out here. */
export function NoSiteScreen(): ReactElement {
  const t = useStrings(shellStrings);
  const tSession = useStrings(sessionStrings);
  const { workspace } = useMembership();
  const { synchronize } = useRuntime();
  const signOut = useSignOut();
  const timeClock = useTimeClock();
  const { clockAction } = usePunchActions(timeClock, timeClock.openEntry?.siteId ?? '');

  return (
    <Screen
      title={workspace.name}
      onBack={null}
      footer={timeClock.openEntry && <Button {...clockAction} size="large" />}
    >
      <EmptyState
        icon={MapPinOff}
        tone="warning"
        title={t('noSiteTitle')}
        message={t('noSiteMessage')}
        action={{ label: t('checkAgain'), onPress: synchronize }}
      >
        <TextButton label={tSession('signOut')} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}
