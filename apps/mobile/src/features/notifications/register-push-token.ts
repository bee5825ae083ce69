import { ApiError, registerPushTokenEndpoint } from '@car-wash/domain';
import type { DeviceServices } from '../../device/services';
import type { ApiClient } from '../../sync/api-client';

/** Binds the phone's push token to the session. Resolves to whether it did, and never rejects. */
export async function registerPushToken({ push, system }: DeviceServices, api: ApiClient): Promise<boolean> {
  try {
    const pushToken = (await push.getPermission()) === 'granted' ? await push.getToken() : null;
    if (pushToken === null) return false;
    await api.call(registerPushTokenEndpoint, { pushToken });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) system.reportError(error);
    return false;
  }
}
