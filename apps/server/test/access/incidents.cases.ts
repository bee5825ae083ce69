import {
  getIncidentEndpoint,
  listIncidentsEndpoint,
  reportIncidentEndpoint,
  setIncidentStatusEndpoint,
} from '@car-wash/domain';
import { createIncidentInput, createTestIncident } from '../incidents/incident-factories';
import { defineAccessCase } from './access-case';

async function arrangeIncident({ staff, manager, site }, server) {
  const incidentId = await createTestIncident(server, staff, site);
  return { caller: manager, input: { incidentId, siteId: site.id, status: 'reviewed', note: '' } };
}

export const accessCases = [
  defineAccessCase(reportIncidentEndpoint, 'site', async ({ staff, site }, server) => ({
    caller: staff,
    input: createIncidentInput(server, site),
  })),
  defineAccessCase(listIncidentsEndpoint, 'site', arrangeIncident),
  defineAccessCase(getIncidentEndpoint, 'site', arrangeIncident),
  defineAccessCase(setIncidentStatusEndpoint, 'site', arrangeIncident),
];
