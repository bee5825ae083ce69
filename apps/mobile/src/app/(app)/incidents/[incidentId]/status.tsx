export { IncidentStatusScreen as default } from '../../../../features/incidents/incident-status-screen';
