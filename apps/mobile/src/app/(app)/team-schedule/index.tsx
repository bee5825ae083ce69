export { TeamScheduleScreen as default } from '../../../features/schedule/team/team-schedule-screen';
