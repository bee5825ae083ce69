export { ApprovalsScreen as default } from '../../features/schedule/approvals/approvals-screen';
