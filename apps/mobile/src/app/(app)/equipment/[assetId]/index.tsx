export { AssetScreen as default } from '../../../../features/equipment/asset-screen';
