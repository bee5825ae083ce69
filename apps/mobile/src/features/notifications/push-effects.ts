import { notificationReferenceSchema } from '@car-wash/domain';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useAppState, useDevice, useIsOnline } from '../../device/context';
import { IsObscuredContext } from '../../ui';
import { useRuntime } from '../session';
import { registerPushToken } from './register-push-token';
import { useOpenNotification } from './use-open-notification';

/** Tries at each reconnection and each return to the app, such as from Settings, until the token is registered. */
function usePushRegistration(): void {
  const device = useDevice();
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const isActive = useAppState() === 'active';
  const isRegisteredRef = useRef(false);

  useEffect(() => {
    if (!isOnline || !isActive || isRegisteredRef.current) return;
    void registerPushToken(device, api).then((isRegistered) => (isRegisteredRef.current = isRegistered));
  }, [device, api, isOnline, isActive]);
}

/** Subscribes only while the app is unlocked. The device keeps a tap until then. */
function usePushTaps(): void {
  const { push } = useDevice();
  const isObscured = useContext(IsObscuredContext);
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((payload: unknown) => {
    const reference = notificationReferenceSchema.safeParse(payload);
    if (reference.success) openNotification(reference.data);
  });

  useEffect(() => (isObscured ? undefined : push.subscribeToTaps((payload) => handleTap(payload))), [push, isObscured]);
}

export function PushEffects(): null {
  usePushRegistration();
  usePushTaps();
  return null;
}
