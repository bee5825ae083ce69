import {
  getPushSettingsEndpoint,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  registerPushTokenEndpoint,
  setPushKindEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { checkReceiptsJob, sendPushesJob } from './push-jobs';
import { listMutedKinds, registerPushToken, setPushKind } from './push-settings';
import { deleteOldNotificationsJob, listNotifications, listUnreadReferences, markNotificationsRead } from './queries';

export const notificationsFeature: ServerFeature = {
  routes: [
    createRoute(listNotificationsEndpoint, (context, { cursor }) => listNotifications(context, cursor)),
    createRoute(listUnreadNotificationsEndpoint, async (context) => ({
      references: await listUnreadReferences(context),
    })),
    createRoute(markNotificationReadEndpoint, markNotificationsRead),
    createRoute(markAllNotificationsReadEndpoint, (context) => markNotificationsRead(context)),
    createRoute(getPushSettingsEndpoint, async (context) => ({ mutedKinds: await listMutedKinds(context) })),
    createRoute(setPushKindEndpoint, (context, { kind, isEnabled }) => setPushKind(context, kind, isEnabled)),
    createRoute(registerPushTokenEndpoint, (context, { pushToken }) => registerPushToken(context, pushToken)),
  ],
  jobs: [sendPushesJob, checkReceiptsJob, deleteOldNotificationsJob],
};
