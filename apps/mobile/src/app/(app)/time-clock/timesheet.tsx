export { OwnTimesheetScreen as default } from '../../../features/timesheets/own-timesheet-screen';
