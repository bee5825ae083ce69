export { EditAnnouncementScreen as default } from '../../../../features/announcements/announcement-form-screen';
