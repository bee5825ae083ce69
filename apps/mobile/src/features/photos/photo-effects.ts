import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { useRuntime } from '../session';
import { OPEN_CAPTURE_DRAFT_KEY, type OpenCapture } from './open-capture';
import { photoStrings } from './strings';

/** At launch, returns to the field whose capture was interrupted, and deletes the files that nothing needs. */
export function PhotoEffects(): null {
  const t = useStrings(photoStrings);
  const { camera, files, system } = useDevice();
  const { drafts, outbox, uploads } = useRuntime();
  const { showSuccess } = useFeedback();
  const currentPathname = usePathname();

  const recoverCapture = useEffectEvent(async () => {
    const capture = drafts.get<OpenCapture>(OPEN_CAPTURE_DRAFT_KEY);
    if (!capture) return;
    drafts.remove(OPEN_CAPTURE_DRAFT_KEY);

    const { key, target, pathname, params } = capture;
    const temporaryUri = await camera.getPendingPhoto();
    if (temporaryUri) {
      await uploads.addPhoto(key, temporaryUri, target);
      showSuccess(t('recovered'));
    }
    if (pathname !== currentPathname) router.push({ pathname, params } as Href);
  });

  useEffect(() => {
    uploads.deleteUnusedPhotos(outbox.store.getState().commands);
    recoverCapture().then(files.deleteTemporaryFiles).catch(system.reportError);
  }, [uploads, outbox, files, system]);

  return null;
}
