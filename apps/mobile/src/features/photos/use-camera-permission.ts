import Camera from 'lucide-react-native/icons/camera';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { photoStrings } from './strings';

/** Returns a function that requests the permission. After a refusal, it offers Settings and resolves to false. */
export function useCameraPermission(): () => Promise<boolean> {
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const { camera, system } = useDevice();
  const { confirm } = useFeedback();

  return async () => {
    if ((await camera.requestPermission()) === 'granted') return true;
    const opensSettings = await confirm({
      icon: Camera,
      title: t('cameraBlockedTitle'),
      message: t('cameraBlockedMessage'),
      confirmLabel: tCommon('openSettings'),
      cancelLabel: tCommon('notNow'),
    });
    if (opensSettings) await system.openSettings();
    return false;
  };
}
