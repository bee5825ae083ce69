import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission';

export function convertPermission({
  granted,
  canAskAgain,
}: Pick<PermissionResponse, 'granted' | 'canAskAgain'>): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
