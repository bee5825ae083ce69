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
import { createClaimInput, createTestClaim, decideTestClaim, TEST_DECISION } from '../claims/claim-factories';
import { defineAccessCase } from './access-case';

async function arrangeSubmittedClaim({ staff, manager, site }, server) {
  return { caller: manager, input: { claimId: await createTestClaim(server, staff, site), siteId: site.id } };
}

async function arrangeClaimUnderReview(fixture, server) {
  const { caller, input } = await arrangeSubmittedClaim(fixture, server);
  await caller.call(startClaimReviewEndpoint, input);
  return { caller, input: { ...input, ...TEST_DECISION } };
}

async function arrangeDecidedClaim(fixture, server) {
  const { caller, input } = await arrangeSubmittedClaim(fixture, server);
  await decideTestClaim(caller, input.claimId);
  return { caller, input };
}

export const accessCases = [
  defineAccessCase(submitClaimEndpoint, 'site', async ({ staff, site }, server) => ({
    caller: staff,
    input: await createClaimInput(server, staff, site),
  })),
  defineAccessCase(listClaimsEndpoint, 'site', arrangeSubmittedClaim),
  defineAccessCase(getClaimEndpoint, 'site', arrangeSubmittedClaim),
  defineAccessCase(listEarlierClaimsEndpoint, 'site', arrangeSubmittedClaim),
  defineAccessCase(getClaimPdfEndpoint, 'site', arrangeSubmittedClaim),
  defineAccessCase(startClaimReviewEndpoint, 'site', arrangeSubmittedClaim),
  defineAccessCase(decideClaimEndpoint, 'site', arrangeClaimUnderReview),
  defineAccessCase(reopenClaimEndpoint, 'site', arrangeDecidedClaim),
  defineAccessCase(eraseClaimCustomerEndpoint, 'site', arrangeDecidedClaim),
];
