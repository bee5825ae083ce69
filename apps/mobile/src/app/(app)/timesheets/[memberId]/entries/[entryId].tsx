export { MemberEntryScreen as default } from '../../../../../features/timesheets/member-entry-screen';
