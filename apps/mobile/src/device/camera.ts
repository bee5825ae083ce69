import type { PermissionService } from './permission';

/**
 * Each photo is the URI of a temporary JPEG of at most `MAX_PHOTO_EDGE_PIXELS`, with no EXIF data.
 *
 * Close any modal first. The app lock unmounts modals when the app leaves the foreground. If one is below the camera,
 * iOS dismisses the camera instead, reports no result, and leaves the empty modal over the app.
 */
export interface CameraService extends PermissionService {
  /** Opens the camera, which needs the permission. Resolves to null when the member cancels. */
  takePhoto(): Promise<string | null>;
  /** Opens the system's photo picker, which needs no permission. Resolves to null when the member cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns, once, the photo that was taken while Android destroyed the app behind the camera. */
  getPendingPhoto(): Promise<string | null>;
}
