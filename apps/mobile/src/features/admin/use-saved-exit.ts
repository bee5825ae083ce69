import { commonStrings, useStrings } from '../../i18n';
import { useCloseScreen } from '../../ui';

/** Returns a handler that confirms a save and leaves the screen. */
export function useSavedExit(): () => void {
  const t = useStrings(commonStrings);
  const closeScreen = useCloseScreen();
  return () => closeScreen(t('saved'));
}
