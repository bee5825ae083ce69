import { getOverviewEndpoint, listSiteTrainingEndpoint } from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { listSiteOverviews } from './service';
import { listSiteTraining } from './training';

export const overviewFeature: ServerFeature = {
  routes: [
    createRoute(getOverviewEndpoint, async (context) => ({ sites: await listSiteOverviews(context) })),
    createRoute(listSiteTrainingEndpoint, async (context, { siteId }) => ({
      members: await listSiteTraining(context, siteId),
    })),
  ],
};
