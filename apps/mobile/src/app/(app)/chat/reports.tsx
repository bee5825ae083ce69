export { ReportsScreen as default } from '../../../features/chat/reports-screen';
