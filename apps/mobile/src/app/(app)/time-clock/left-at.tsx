export { LeftAtScreen as default } from '../../../features/time-clock/left-at-screen';
