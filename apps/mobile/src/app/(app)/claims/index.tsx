export { ClaimListScreen as default } from '../../../features/claims/claim-list-screen';
