export { DeleteDataScreen as default } from '../../../features/privacy/delete-data-screen';
