export { ChangePinScreen as default } from '../../../features/profile/change-pin-screen';
