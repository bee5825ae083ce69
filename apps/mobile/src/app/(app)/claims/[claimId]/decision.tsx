export { DecisionScreen as default } from '../../../../features/claims/decision-screen';
