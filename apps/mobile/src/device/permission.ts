/** `askable` means that a request shows the system prompt. Only Settings can grant a `blocked` permission. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
