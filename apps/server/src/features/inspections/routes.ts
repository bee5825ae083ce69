import {
  archiveInspectionTemplateEndpoint,
  completeInspectionEndpoint,
  createInspectionTaskEndpoint,
  createInspectionTemplateEndpoint,
  discardInspectionEndpoint,
  getInspectionEndpoint,
  getSiteInspectionsEndpoint,
  listInspectionsEndpoint,
  saveInspectionResultEndpoint,
  startInspectionEndpoint,
  updateInspectionTemplateEndpoint,
} from '@car-wash/domain';
import { encodeJson } from '../../database/json';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from '../workspace/access';
import { getInspection, listCompletedInspections, listOwnCurrentInspections } from './queries';
import {
  completeInspection,
  createInspectionTask,
  discardInspection,
  saveInspectionResult,
  startInspection,
} from './service';
import { createInspectionTemplate, listInspectionTemplates, updateInspectionTemplate } from './templates';

export const inspectionsFeature: ServerFeature = {
  routes: [
    createRoute(getSiteInspectionsEndpoint, async (context, { siteId }) => {
      assertSiteAccess(context, siteId);
      return {
        templates: await listInspectionTemplates(context),
        inspections: await listOwnCurrentInspections(context, siteId),
      };
    }),

    createRoute(listInspectionsEndpoint, (context, input) => {
      assertSiteAccess(context, input.siteId);
      return listCompletedInspections(context, input);
    }),

    createRoute(getInspectionEndpoint, (context, { inspectionId }) => getInspection(context, inspectionId)),
    createRoute(startInspectionEndpoint, startInspection),
    createRoute(saveInspectionResultEndpoint, saveInspectionResult),
    createRoute(completeInspectionEndpoint, (context, { inspectionId }) => completeInspection(context, inspectionId)),
    createRoute(discardInspectionEndpoint, (context, { inspectionId }) => discardInspection(context, inspectionId)),
    createRoute(createInspectionTaskEndpoint, createInspectionTask),

    createRoute(createInspectionTemplateEndpoint, (context, { templateId, ...fields }) =>
      createInspectionTemplate(context, templateId, fields),
    ),

    createRoute(updateInspectionTemplateEndpoint, (context, { templateId, title, items }) =>
      updateInspectionTemplate(context, templateId, { title, items: encodeJson(items) }),
    ),

    createRoute(archiveInspectionTemplateEndpoint, (context, { templateId }) =>
      updateInspectionTemplate(context, templateId, { archivedAt: context.now }),
    ),
  ],
};
