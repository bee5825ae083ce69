export { PmPlanFormScreen as default } from '../../../../../features/equipment/pm-plan-form-screen';
