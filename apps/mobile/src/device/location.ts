import type { Coordinates } from '@car-wash/domain';
import type { PermissionService } from './permission';

export interface LocationService extends PermissionService {
  /**
   * Resolves to null without a precise permission, with location services off, and for a mocked position.
   * It has no timeout of its own.
   */
  getCurrentPosition(): Promise<Coordinates | null>;
}
