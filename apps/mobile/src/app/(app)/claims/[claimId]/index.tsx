export { ClaimScreen as default } from '../../../../features/claims/claim-screen';
