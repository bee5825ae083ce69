import { randomUUID } from 'node:crypto';
import { decideClaimEndpoint, startClaimReviewEndpoint, submitClaimEndpoint } from '@car-wash/domain';
import { createUploadedPhoto } from '../support/photos';

export const TEST_VIN = '2T3P1RFV3MC170214';
export const TEST_DECISION = {
  status: 'accepted',
  decisionNote: 'The side brush caught the mirror.',
  cause: 'equipment',
  amountCents: 24_050,
};

export async function createClaimInput(server, reporter, site, values = {}) {
  const createPhoto = async () => ({
    key: await createUploadedPhoto(server, reporter, 'claim'),
    takenAt: server.clock.getNow(),
  });
  return {
    claimId: randomUUID(),
    siteId: site.id,
    vin: TEST_VIN,
    modelYear: 2021,
    make: 'Toyota',
    model: 'RAV4',
    plate: 'KDL-4821',
    colour: 'blue',
    areas: ['left_mirror'],
    photos: [await createPhoto(), await createPhoto()],
    customerName: 'José O’Neill',
    customerPhone: '(512) 555-0188',
    description: 'The mirror was folded forward at the exit.',
    washedAt: null,
    ...values,
  };
}

/** Submits a claim, and returns its id. */
export async function createTestClaim(server, reporter, site, values = {}) {
  const input = await createClaimInput(server, reporter, site, values);
  await reporter.call(submitClaimEndpoint, input);
  return input.claimId;
}

export async function decideTestClaim(manager, claimId, values = {}) {
  await manager.call(startClaimReviewEndpoint, { claimId });
  await manager.call(decideClaimEndpoint, { claimId, ...TEST_DECISION, ...values });
}
