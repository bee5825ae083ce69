export { SetupStepScreen as default } from '../../../features/admin/setup/setup-step-screen';
