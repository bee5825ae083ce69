import * as domain from '@car-wash/domain';
import { createTestDeletionRequest } from '../privacy/support';
import { defineAccessCase } from './access-case';

async function arrangeOwnRequest({ staff }, server) {
  await createTestDeletionRequest(server, staff);
  return { caller: staff, input: {} };
}

async function arrangeOwnerRequest({ owner, staff }, server) {
  return { caller: owner, input: { requestId: await createTestDeletionRequest(server, staff) } };
}

export const accessCases = [
  defineAccessCase(domain.getPrivacyDetailsEndpoint, 'caller', arrangeOwnRequest),
  defineAccessCase(domain.requestDeletionEndpoint, 'caller', async ({ staff }) => ({ caller: staff, input: {} })),
  defineAccessCase(domain.withdrawDeletionRequestEndpoint, 'caller', arrangeOwnRequest),
  defineAccessCase(domain.listDeletionRequestsEndpoint, 'caller', async ({ owner, staff }, server) => {
    await createTestDeletionRequest(server, staff);
    return { caller: owner, input: { status: 'pending' } };
  }),
  defineAccessCase(domain.getDeletionRequestEndpoint, 'workspace', arrangeOwnerRequest),
  defineAccessCase(domain.completeDeletionRequestEndpoint, 'workspace', arrangeOwnerRequest),
];
