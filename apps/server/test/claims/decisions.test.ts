import {
  decideClaimEndpoint,
  eraseClaimCustomerEndpoint,
  getClaimEndpoint,
  listClaimsEndpoint,
  reopenClaimEndpoint,
  startClaimReviewEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createTestClaim, decideTestClaim, TEST_DECISION, TEST_VIN } from './claim-factories';

const STATUS_CONFLICT = { status: 409, code: 'claim_status_changed' };

const server = await startSuiteServer();
let staff, manager, owner, site, claimId;

beforeEach(async () => {
  ({ staff, manager, owner, site } = await createWorkspaceFixture(server));
  claimId = await createTestClaim(server, staff, site);
});

const getClaim = () => manager.call(getClaimEndpoint, { claimId });

describe('decision', () => {
  test('stores the note, cause and amount', async () => {
    await decideTestClaim(manager, claimId);

    expect(await getClaim()).toMatchObject(TEST_DECISION);
  });

  test('records each status in the timeline', async () => {
    await decideTestClaim(manager, claimId, { status: 'rejected' });

    expect((await getClaim()).timeline).toMatchObject([
      { kind: 'submitted', member: { name: 'Ana Ruiz' } },
      { kind: 'under_review', member: { name: 'Dana Moss' } },
      { kind: 'rejected', member: { name: 'Dana Moss' }, note: TEST_DECISION.decisionNote },
    ]);
  });

  test('notifies the reporter', async () => {
    await decideTestClaim(manager, claimId);

    expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Claim accepted: 2021 Toyota RAV4' }]);
  });

  test('requires a note', async () => {
    await expect(decideTestClaim(manager, claimId, { decisionNote: '' })).rejects.toMatchObject({
      fields: { decisionNote: 'required' },
    });
  });

  test('is refused before the review starts', async () => {
    await expect(manager.call(decideClaimEndpoint, { claimId, ...TEST_DECISION })).rejects.toMatchObject(
      STATUS_CONFLICT,
    );
  });

  test('applies one of two concurrent decisions', async () => {
    await manager.call(startClaimReviewEndpoint, { claimId });

    const results = await Promise.allSettled([
      manager.call(decideClaimEndpoint, { claimId, ...TEST_DECISION }),
      owner.call(decideClaimEndpoint, { claimId, ...TEST_DECISION, status: 'rejected' }),
    ]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('is not undone by a stale request to start the review', async () => {
    await decideTestClaim(manager, claimId);

    await expect(owner.call(startClaimReviewEndpoint, { claimId })).rejects.toMatchObject(STATUS_CONFLICT);
  });
});

describe('reopening', () => {
  beforeEach(async () => {
    await decideTestClaim(manager, claimId);
    await manager.call(reopenClaimEndpoint, { claimId });
  });

  test('clears the decision', async () => {
    expect(await getClaim()).toMatchObject({
      status: 'under_review',
      decisionNote: '',
      cause: null,
      amountCents: null,
    });
  });

  test('keeps the earlier decision in the timeline', async () => {
    expect((await getClaim()).timeline.slice(2)).toMatchObject([
      { kind: 'accepted', note: TEST_DECISION.decisionNote },
      { kind: 'reopened' },
    ]);
  });
});

describe('customer erasure', () => {
  async function eraseDecidedClaim() {
    await decideTestClaim(manager, claimId);
    await manager.call(eraseClaimCustomerEndpoint, { claimId });
  }

  test('is refused for an open claim', async () => {
    await expect(manager.call(eraseClaimCustomerEndpoint, { claimId })).rejects.toMatchObject(STATUS_CONFLICT);
  });

  test('leaves no name, phone or plate in the row', async () => {
    await eraseDecidedClaim();

    const row = await server.database.selectFrom('claims').selectAll().where('id', '=', claimId).execute();
    expect(JSON.stringify(row)).not.toMatch(/neill|555-0188|KDL-?4821/i);
  });

  test('keeps the vehicle and the decision', async () => {
    await eraseDecidedClaim();

    expect(await getClaim()).toMatchObject({ ...TEST_DECISION, vin: TEST_VIN, isCustomerErased: true });
  });

  test('keeps the claim searchable by VIN', async () => {
    await eraseDecidedClaim();

    expect((await manager.call(listClaimsEndpoint, { search: TEST_VIN })).items).toHaveLength(1);
  });

  test('records one event when it is repeated', async () => {
    await eraseDecidedClaim();
    await owner.call(eraseClaimCustomerEndpoint, { claimId });

    expect((await getClaim()).timeline.slice(3)).toMatchObject([{ kind: 'customer_erased' }]);
  });
});
