export { ExportScreen as default } from '../../../features/timesheets/export-screen';
