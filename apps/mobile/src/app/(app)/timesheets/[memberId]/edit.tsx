export { EntryFormScreen as default } from '../../../../features/timesheets/entry-form-screen';
