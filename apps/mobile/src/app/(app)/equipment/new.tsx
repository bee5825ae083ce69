export { NewAssetScreen as default } from '../../../features/equipment/asset-form-screen';
