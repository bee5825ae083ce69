export { SiteListScreen as default } from '../../../../features/admin/sites/site-list-screen';
