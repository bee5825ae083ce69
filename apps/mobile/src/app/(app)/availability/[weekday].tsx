export { AvailabilityEditorScreen as default } from '../../../features/schedule/availability/availability-editor-screen';
