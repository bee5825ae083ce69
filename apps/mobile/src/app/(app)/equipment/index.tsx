export { AssetListScreen as default } from '../../../features/equipment/asset-list-screen';
