export { EditSiteScreen as default } from '../../../../features/admin/sites/site-screens';
