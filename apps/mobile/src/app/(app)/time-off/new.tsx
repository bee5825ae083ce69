export { NewTimeOffScreen as default } from '../../../features/schedule/time-off/new-time-off-screen';
