export { TimeClockScreen as default } from '../../../features/time-clock/time-clock-screen';
