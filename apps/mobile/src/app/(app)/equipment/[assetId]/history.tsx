export { AssetHistoryScreen as default } from '../../../../features/equipment/asset-history-screen';
