import type { NotificationReference } from '@car-wash/domain';
import { router, type Href } from 'expo-router';
import { useFeatures, useRuntime, type Feature } from '../session';
import { markNotificationReadCommand } from './commands';

/** A `refType` that this version of the app does not know leads to the list. */
function getNotificationHref(features: Feature[], { refType, refId }: NotificationReference): Href {
  const routes = new Map(features.flatMap((feature) => Object.entries(feature.notificationRoutes ?? {})));
  return routes.get(refType)?.(refId) ?? '/notifications';
}

/** Returns the handler of both list taps and push taps: it marks the notification read and opens its item. */
export function useOpenNotification(): (notification: NotificationReference & { isRead?: boolean }) => void {
  const features = useFeatures();
  const { outbox } = useRuntime();
  return ({ refType, refId, isRead }) => {
    if (!isRead) outbox.enqueue(markNotificationReadCommand, { refType, refId });
    router.navigate(getNotificationHref(features, { refType, refId }));
  };
}
