export { EditWorkOrderScreen as default } from '../../../../features/equipment/edit-work-order-screen';
