import {
  acceptInviteEndpoint,
  inspectInviteEndpoint,
  requestPasswordResetEndpoint,
  resetPasswordEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@car-wash/domain';
import { runInTransaction } from '../../context';
import { createPublicRoute, createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { registerAppLinkFiles } from './app-link-files';
import { registerInvitePage } from './invite-page';
import { acceptInvite, lockInvite } from './invites';
import { deleteExpiredRecordsJob, sendInviteMailJob, sendResetCodeJob } from './jobs';
import { requestPasswordReset, resetPassword } from './password-reset';
import { revokeCurrentSession } from './sessions';
import { signIn } from './sign-in';

export const authFeature: ServerFeature = {
  routes: [
    createPublicRoute(signInEndpoint, signIn),
    createRoute(signOutEndpoint, revokeCurrentSession),
    createPublicRoute(inspectInviteEndpoint, (context, { inviteToken }) => lockInvite(context, inviteToken)),
    createPublicRoute(acceptInviteEndpoint, (context, input) =>
      runInTransaction(context, (writeContext) => acceptInvite(writeContext, input)),
    ),
    createPublicRoute(requestPasswordResetEndpoint, requestPasswordReset),
    createPublicRoute(resetPasswordEndpoint, resetPassword),
  ],
  jobs: [sendInviteMailJob, sendResetCodeJob, deleteExpiredRecordsJob],
  registerHttpRoutes(app, services) {
    registerInvitePage(app, services);
    registerAppLinkFiles(app, services);
  },
};
