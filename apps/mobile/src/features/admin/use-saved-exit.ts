import { commonStrings, useStrings } from '../../i18n';
import { goBack, useFeedback } from '../../ui';

/** Returns a handler that confirms a save and leaves the screen. */
export function useSavedExit(): () => void {
  const t = useStrings(commonStrings);
  const { showSuccess } = useFeedback();
  return () => {
    showSuccess(t('saved'));
    goBack();
  };
}
