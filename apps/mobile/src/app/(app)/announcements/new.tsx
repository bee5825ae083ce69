export { NewAnnouncementScreen as default } from '../../../features/announcements/announcement-form-screen';
