import { buildPhoneCallUrl } from '@car-wash/domain';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { profileStrings } from './strings';

/** Returns a handler that opens the dialer. On a tablet without one, it shows the number. */
export function usePhoneCall(): (phone: string) => Promise<void> {
  const t = useStrings(profileStrings);
  const { system } = useDevice();
  const { showError } = useFeedback();
  return (phone) => system.openUrl(buildPhoneCallUrl(phone)).catch(() => showError(t('cannotCall', { phone })));
}
