export { OwnEntryScreen as default } from '../../../../features/timesheets/own-entry-screen';
