import * as Notifications from 'expo-notifications';
import type { PushService } from '../push';
import { convertPermission } from './permission';

export function createPushService(): PushService {
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  };
}
