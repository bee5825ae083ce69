import type { PermissionService } from './permission';

export interface CameraService extends PermissionService {
  /** Opens the camera. Resolves to the URI of a temporary image, or to null when the member cancels. */
  takePhoto(): Promise<string | null>;
}
