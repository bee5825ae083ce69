export { ShiftScreen as default } from '../../../features/schedule/shifts/shift-screen';
