import { createReportedIncident, listIncidentsEndpoint, reportIncidentEndpoint } from '@car-wash/domain';
import { defineOutboxCommand } from '../../sync/command';
import { prependItem } from '../../sync/list-updates';
import { incidentStrings } from './strings';

export function getIncidentPartitionKey(incidentId: string): string {
  return `incident:${incidentId}`;
}

export const reportIncidentCommand = defineOutboxCommand(reportIncidentEndpoint, {
  getPartitionKey: ({ incidentId }) => getIncidentPartitionKey(incidentId),
  getPhotoKeys: ({ photoKeys }) => photoKeys,
  describe: ({ input }, language) => ({
    title: incidentStrings.translate(language, 'incidentReport'),
    content: [input.description, ...input.people.map(({ name }) => name)].join('\n'),
  }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listIncidentsEndpoint, (page, { input, occurredAt }, { queryInput, membership }) => {
      const { stage, siteId = input.siteId } = queryInput;
      if (stage !== 'open' || siteId !== input.siteId) return page;
      return { ...page, items: prependItem(page.items, createReportedIncident(input, membership.member, occurredAt)) };
    }),
  ],
});
