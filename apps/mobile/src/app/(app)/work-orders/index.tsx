export { WorkOrderListScreen as default } from '../../../features/equipment/work-order-list-screen';
