import { createReportedIncident, getIncidentEndpoint, listIncidentsEndpoint, type Incident } from '@car-wash/domain';
import type { QueryState } from '../../ui';
import { useCachedResponses, useCommands, useEndpointQuery, useMembership } from '../session';
import { reportIncidentCommand } from './commands';

/** Returns an incident from the server, from a cached list, or from the outbox while it is being sent. */
export function useIncident(incidentId: string): QueryState<Incident> & { isSending: boolean } {
  const { member } = useMembership();
  const listedIncident = useCachedResponses(listIncidentsEndpoint)
    .flatMap(({ items }) => items)
    .find(({ id }) => id === incidentId);
  const command = useCommands(reportIncidentCommand).find(
    ({ input, failure }) => input.incidentId === incidentId && !failure,
  );
  const fallbackData = command ? createReportedIncident(command.input, member, command.occurredAt) : listedIncident;
  const query = useEndpointQuery(getIncidentEndpoint, { incidentId }, { isEnabled: !command, fallbackData });
  return { ...query, isSending: command !== undefined };
}
