import { useMemo } from 'react';
import { useDevice } from '../../device/context';
import { createApiClient, type ApiClient } from '../../sync/api-client';

/** Returns a client for the endpoints that need no session. */
export function usePublicApi(): ApiClient {
  const device = useDevice();
  return useMemo(() => createApiClient(device), [device]);
}
