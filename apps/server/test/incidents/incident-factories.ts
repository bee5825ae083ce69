import { randomUUID } from 'node:crypto';
import { addMinutes, reportIncidentEndpoint } from '@car-wash/domain';

export function createIncidentInput(server, site, values = {}) {
  return {
    incidentId: randomUUID(),
    siteId: site.id,
    type: 'injury',
    occurredAt: addMinutes(server.clock.getNow(), -10),
    description: 'Slipped on soap at the tunnel exit.',
    people: [],
    photoKeys: [],
    ...values,
  };
}

/** Reports an incident, and returns its id. */
export async function createTestIncident(server, reporter, site, values = {}) {
  const input = createIncidentInput(server, site, values);
  await reporter.call(reportIncidentEndpoint, input);
  return input.incidentId;
}
