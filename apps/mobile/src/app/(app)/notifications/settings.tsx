export { PushSettingsScreen as default } from '../../../features/notifications/push-settings-screen';
