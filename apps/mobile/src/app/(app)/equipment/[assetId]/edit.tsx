export { EditAssetScreen as default } from '../../../../features/equipment/asset-form-screen';
