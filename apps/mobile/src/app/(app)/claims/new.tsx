export { NewClaimScreen as default } from '../../../features/claims/new-claim-screen';
