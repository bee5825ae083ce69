import {
  completeDeletionRequestEndpoint,
  getDeletionRequestEndpoint,
  getPrivacyDetailsEndpoint,
  listDeletionRequestsEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionRequestEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { completeDeletionRequest, repeatErasureJob } from './completion';
import { registerDeletionPage } from './deletion-page';
import { deleteExpiredPrivacyRecordsJob, sendDeletionCodeJob, sendDeletionNoticeJob, sendOwnerMailJob } from './jobs';
import { getDeletionRequest, getPrivacyDetails, listDeletionRequests } from './queries';
import { createDeletionRequest, remindOwnersJob, withdrawDeletionRequest } from './requests';

export const privacyFeature: ServerFeature = {
  routes: [
    createRoute(getPrivacyDetailsEndpoint, getPrivacyDetails),
    createRoute(requestDeletionEndpoint, (context) => createDeletionRequest(context, context.member, 'app')),
    createRoute(withdrawDeletionRequestEndpoint, withdrawDeletionRequest),
    createRoute(listDeletionRequestsEndpoint, listDeletionRequests),
    createRoute(getDeletionRequestEndpoint, (context, { requestId }) => getDeletionRequest(context, requestId)),
    createRoute(completeDeletionRequestEndpoint, (context, { requestId }) =>
      completeDeletionRequest(context, requestId),
    ),
  ],
  jobs: [
    deleteExpiredPrivacyRecordsJob,
    remindOwnersJob,
    repeatErasureJob,
    sendDeletionCodeJob,
    sendDeletionNoticeJob,
    sendOwnerMailJob,
  ],
  registerHttpRoutes: registerDeletionPage,
};
