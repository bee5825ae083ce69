export { AttendanceScreen as default } from '../../features/schedule/attendance/attendance-screen';
