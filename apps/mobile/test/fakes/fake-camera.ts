import type { CameraService } from '../../src/device/camera';
import { createFakePermission } from './device-settings';
import type { FakeContext } from './fake-context';
import sampleMedia from './sample-media.json';

/** Returns the sample photos in turn. */
export function createFakeCamera({ settings }: FakeContext): CameraService {
  const { photoUris } = sampleMedia;
  let photoCount = 0;
  const getNextPhoto = async (): Promise<string | null> => photoUris[photoCount++ % photoUris.length] ?? null;

  return {
    ...createFakePermission(settings, 'cameraPermission'),
    async takePhoto() {
      // iOS rejects without a prompt.
      if (settings.getState().cameraPermission !== 'granted') throw new Error('The camera permission is missing');
      return getNextPhoto();
    },
    pickPhoto: getNextPhoto,
    getPendingPhoto: async () => null,
  };
}
