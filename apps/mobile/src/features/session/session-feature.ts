import { listSiteMembersEndpoint } from '@car-wash/domain';
import type { Feature } from './feature';

export const sessionFeature: Feature = {
  prefetch: ({ cache, siteIds }) =>
    Promise.all(siteIds.map((siteId) => cache.fetchQuery(listSiteMembersEndpoint, { siteId }))),
};
