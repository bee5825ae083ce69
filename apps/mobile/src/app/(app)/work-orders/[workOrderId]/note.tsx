export { WorkOrderNoteScreen as default } from '../../../../features/equipment/work-order-note-screen';
