import type { CameraService } from '../../src/device/camera';
import { createFakePermission } from './device-settings';
import type { FakeContext } from './fake-context';

export function createFakeCamera({ settings }: FakeContext): CameraService {
  return { ...createFakePermission(settings, 'cameraPermission'), takePhoto: async () => null };
}
