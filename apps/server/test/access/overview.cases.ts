import { getOverviewEndpoint, listSiteTrainingEndpoint } from '@car-wash/domain';
import { defineAccessCase } from './access-case';

export const accessCases = [
  defineAccessCase(getOverviewEndpoint, 'caller', async ({ manager }) => ({ caller: manager, input: {} })),
  defineAccessCase(listSiteTrainingEndpoint, 'site', async ({ manager, site }) => ({
    caller: manager,
    input: { siteId: site.id },
  })),
];
