export { LockSettingsScreen as default } from '../../../features/profile/lock-settings-screen';
