export { NewIncidentScreen as default } from '../../../features/incidents/new-incident-screen';
