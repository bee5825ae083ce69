export { AnnouncementListScreen as default } from '../../../features/announcements/announcement-list-screen';
