export { TimesheetScreen as default } from '../../../features/time-clock/timesheet-screen';
