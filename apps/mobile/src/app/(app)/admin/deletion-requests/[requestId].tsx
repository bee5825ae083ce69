export { RequestScreen as default } from '../../../../features/privacy/request-screen';
