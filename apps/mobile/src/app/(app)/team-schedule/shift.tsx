export { ShiftEditorScreen as default } from '../../../features/schedule/team/shift-editor-screen';
