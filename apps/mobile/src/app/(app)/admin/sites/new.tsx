export { NewSiteScreen as default } from '../../../../features/admin/sites/site-screens';
