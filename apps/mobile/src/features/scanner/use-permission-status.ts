import { useEffect, useState } from 'react';
import { useAppState, useDevice } from '../../device/context';
import type { PermissionStatus } from '../../device/permission';

interface CameraPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Reads the permission again whenever the app returns to the foreground, such as from Settings. */
export function useCameraPermissionStatus(): CameraPermission {
  const { camera, system } = useDevice();
  const appState = useAppState();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (appState === 'active') camera.getPermission().then(setStatus, system.reportError);
  }, [appState, camera, system]);

  return { status, requestPermission: async () => setStatus(await camera.requestPermission()) };
}
