export { ScanLabelScreen as default } from '../../../features/equipment/scan-label-screen';
