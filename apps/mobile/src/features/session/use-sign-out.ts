import LogOut from 'lucide-react-native/icons/log-out';
import { useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { useRuntime, useSessionManager } from './contexts';
import { sessionStrings } from './strings';

/** Returns a handler that asks first, naming the count of unsent writes. */
export function useSignOut(): () => Promise<void> {
  const t = useStrings(sessionStrings);
  const { confirm } = useFeedback();
  const { outbox } = useRuntime();
  const { signOut } = useSessionManager();

  return async () => {
    const count = outbox.store.getState().commands.length;
    const message = count > 0 ? t('signOutPending', { count }) : t('signOutMessage');
    if (
      await confirm({
        title: t('signOutTitle'),
        message,
        confirmLabel: t('signOut'),
        icon: LogOut,
        isDestructive: true,
      })
    ) {
      signOut('chosen');
    }
  };
}
