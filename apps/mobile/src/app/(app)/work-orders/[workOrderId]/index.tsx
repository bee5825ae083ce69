export { WorkOrderScreen as default } from '../../../../features/equipment/work-order-screen';
