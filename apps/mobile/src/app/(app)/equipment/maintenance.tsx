export { MaintenanceScreen as default } from '../../../features/equipment/maintenance-screen';
