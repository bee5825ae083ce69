import {
  archiveChecklistTemplateEndpoint,
  copyChecklistTemplateEndpoint,
  createChecklistTemplateEndpoint,
  getChecklistRunEndpoint,
  getSiteChecklistsEndpoint,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  saveChecklistAnswerEndpoint,
  submitChecklistRunEndpoint,
  updateChecklistTemplateEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from '../workspace/access';
import { advanceChecklistRunsJob } from './jobs';
import { listReadingSeries, listRecentRuns, listRunSummaries } from './queries';
import { getChecklistRun, saveChecklistAnswer, submitChecklistRun } from './runs';
import {
  archiveChecklistTemplate,
  createChecklistTemplate,
  getChecklistTemplate,
  listChecklistTemplates,
  updateChecklistTemplate,
} from './templates';

export const checklistsFeature: ServerFeature = {
  jobs: [advanceChecklistRunsJob],
  routes: [
    createRoute(getSiteChecklistsEndpoint, async (context, { siteId }) => {
      assertSiteAccess(context, siteId);
      // Templates are read first, so that `runs` holds every run up to their `lastGeneratedDate`.
      return { templates: await listChecklistTemplates(context, siteId), runs: await listRecentRuns(context, siteId) };
    }),

    createRoute(listChecklistRunsEndpoint, (context, input) => {
      assertSiteAccess(context, input.siteId);
      return listRunSummaries(context, input);
    }),

    createRoute(listChecklistReadingsEndpoint, async (context, { siteId }) => {
      assertSiteAccess(context, siteId);
      return { series: await listReadingSeries(context, siteId) };
    }),

    createRoute(getChecklistRunEndpoint, getChecklistRun),
    createRoute(saveChecklistAnswerEndpoint, saveChecklistAnswer),
    createRoute(submitChecklistRunEndpoint, submitChecklistRun),

    createRoute(createChecklistTemplateEndpoint, (context, { templateId, ...fields }) =>
      createChecklistTemplate(context, templateId, fields),
    ),

    createRoute(updateChecklistTemplateEndpoint, (context, { templateId, ...fields }) =>
      updateChecklistTemplate(context, templateId, fields),
    ),

    createRoute(copyChecklistTemplateEndpoint, async (context, { templateId, newTemplateId, siteId }) => {
      const template = await getChecklistTemplate(context, templateId);
      await createChecklistTemplate(context, newTemplateId, { ...template, siteId });
    }),

    createRoute(archiveChecklistTemplateEndpoint, (context, { templateId }) =>
      archiveChecklistTemplate(context, templateId),
    ),
  ],
};
