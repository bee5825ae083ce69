export { PeriodScreen as default } from '../../../features/timesheets/period-screen';
