import {
  getIncidentEndpoint,
  listIncidentsEndpoint,
  reportIncidentEndpoint,
  setIncidentStatusEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { getIncident, listIncidents } from './queries';
import { reportIncident, setIncidentStatus } from './service';

export const incidentsFeature: ServerFeature = {
  routes: [
    createRoute(reportIncidentEndpoint, reportIncident),
    createRoute(listIncidentsEndpoint, listIncidents),
    createRoute(getIncidentEndpoint, (context, { incidentId }) => getIncident(context, incidentId)),
    createRoute(setIncidentStatusEndpoint, setIncidentStatus),
  ],
};
