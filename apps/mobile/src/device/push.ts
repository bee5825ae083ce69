import type { PermissionService } from './permission';

export interface PushService extends PermissionService {
  /** Resolves to null when the push service is unreachable. It can stay pending on iOS, so nothing waits for it. */
  getToken(): Promise<string | null>;
  /**
   * Calls `listener` once with the payload of each tapped push, starting with a tap made before the subscription.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (payload: unknown) => void): () => void;
  /** Removes the app's pushes from the system's notification list, and discards a tap that is not yet delivered. */
  dismissAll(): Promise<void>;
}
