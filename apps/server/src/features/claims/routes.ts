import {
  decideClaimEndpoint,
  eraseClaimCustomerEndpoint,
  getClaimEndpoint,
  getClaimPdfEndpoint,
  listClaimsEndpoint,
  listEarlierClaimsEndpoint,
  reopenClaimEndpoint,
  startClaimReviewEndpoint,
  submitClaimEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { createClaimPdf } from './pdf';
import { getClaim, listClaims, listEarlierClaims } from './queries';
import { decideClaim, eraseClaimCustomer, reopenClaim, startClaimReview, submitClaim } from './service';

export const claimsFeature: ServerFeature = {
  routes: [
    createRoute(submitClaimEndpoint, submitClaim),
    createRoute(listClaimsEndpoint, listClaims),
    createRoute(getClaimEndpoint, (context, { claimId }) => getClaim(context, claimId)),
    createRoute(listEarlierClaimsEndpoint, async (context, { claimId }) => ({
      claims: await listEarlierClaims(context, await getClaim(context, claimId)),
    })),
    createRoute(getClaimPdfEndpoint, async (context, { claimId }) =>
      createClaimPdf(context, await getClaim(context, claimId)),
    ),
    createRoute(startClaimReviewEndpoint, (context, { claimId }) => startClaimReview(context, claimId)),
    createRoute(decideClaimEndpoint, decideClaim),
    createRoute(reopenClaimEndpoint, (context, { claimId }) => reopenClaim(context, claimId)),
    createRoute(eraseClaimCustomerEndpoint, (context, { claimId }) => eraseClaimCustomer(context, claimId)),
  ],
};
