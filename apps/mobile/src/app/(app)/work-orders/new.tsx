export { NewWorkOrderScreen as default } from '../../../features/equipment/new-work-order-screen';
