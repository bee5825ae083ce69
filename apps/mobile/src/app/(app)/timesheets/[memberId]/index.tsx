export { MemberTimesheetScreen as default } from '../../../../features/timesheets/member-timesheet-screen';
