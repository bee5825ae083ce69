export { PaySettingsScreen as default } from '../../../features/timesheets/pay-settings-screen';
