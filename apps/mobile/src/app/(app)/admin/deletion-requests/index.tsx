export { RequestListScreen as default } from '../../../../features/privacy/request-list-screen';
