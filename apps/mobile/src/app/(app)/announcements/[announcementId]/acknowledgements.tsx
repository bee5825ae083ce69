export { AcknowledgementsScreen as default } from '../../../../features/announcements/acknowledgements-screen';
