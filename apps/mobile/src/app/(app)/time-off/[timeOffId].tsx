export { TimeOffScreen as default } from '../../../features/schedule/time-off/time-off-screen';
