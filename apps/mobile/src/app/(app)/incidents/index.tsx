export { IncidentListScreen as default } from '../../../features/incidents/incident-list-screen';
