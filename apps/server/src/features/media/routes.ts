import { requestUploadUrlEndpoint } from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { deleteUnusedMediaJob } from './jobs';
import { registerTransferRoutes } from './transfer-routes';
import { issueUploadUrl } from './uploads';

export const mediaFeature: ServerFeature = {
  routes: [
    createRoute(requestUploadUrlEndpoint, async (context, { key, byteCount }) => ({
      url: await issueUploadUrl(context, key, byteCount),
    })),
  ],
  jobs: [deleteUnusedMediaJob],
  registerHttpRoutes: registerTransferRoutes,
};
