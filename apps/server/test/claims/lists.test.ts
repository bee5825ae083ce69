import {
  addMinutes,
  getClaimEndpoint,
  listClaimsEndpoint,
  listEarlierClaimsEndpoint,
  PAGE_SIZE,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createTestClaim, decideTestClaim } from './claim-factories';

const OTHER_VEHICLE = { vin: '1FTFW1E5XNFA30517', plate: 'TRK 900', customerName: 'Wei Chen' };

const server = await startSuiteServer();
let staff, coworker, manager, owner, otherSiteStaff, site, otherSite, claimId;

beforeEach(async () => {
  ({ staff, coworker, manager, owner, otherSiteStaff, site, otherSite } = await createWorkspaceFixture(server));
  claimId = await createTestClaim(server, staff, site);
});

const listClaimIds = async (member, input = {}) =>
  (await member.call(listClaimsEndpoint, input)).items.map(({ id }) => id);

describe('visibility', () => {
  test('staff list only their own claims', async () => {
    await createTestClaim(server, coworker, site);

    expect(await listClaimIds(staff)).toEqual([claimId]);
  });

  test('a coworker’s claim answers 404 to staff', async () => {
    await expect(coworker.call(getClaimEndpoint, { claimId })).rejects.toMatchObject({ status: 404 });
  });

  test('a manager lists only the claims of their sites', async () => {
    await createTestClaim(server, otherSiteStaff, otherSite);

    expect(await listClaimIds(manager)).toEqual([claimId]);
  });

  test('an owner lists no claim of another workspace', async () => {
    expect(await listClaimIds((await createWorkspaceFixture(server)).owner)).toEqual([]);
  });
});

describe('filters', () => {
  test('siteId selects one site', async () => {
    await createTestClaim(server, otherSiteStaff, otherSite);

    expect(await listClaimIds(owner, { siteId: site.id })).toEqual([claimId]);
  });

  test('stage=open omits decided claims', async () => {
    await decideTestClaim(manager, await createTestClaim(server, staff, site));

    expect(await listClaimIds(manager, { stage: 'open' })).toEqual([claimId]);
  });

  test.each(['2t3p1rfv3mc170214', '170214', 'kdl4821', 'KDL 4821', 'jose', "O'NEILL josé"])(
    'search=%s finds the claim',
    async (search) => {
      await createTestClaim(server, staff, site, OTHER_VEHICLE);

      expect(await listClaimIds(manager, { search })).toEqual([claimId]);
    },
  );

  test('search has no wildcards', async () => {
    expect(await listClaimIds(manager, { search: 'j%e' })).toEqual([]);
  });

  test('the cursor reaches every claim of one instant once', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createTestClaim(server, staff, site)));

    const firstPage = await manager.call(listClaimsEndpoint, {});
    const secondPageIds = await listClaimIds(manager, { cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds].sort()).toEqual(
      (
        await server.database.selectFrom('claims').select('id').where('siteId', '=', site.id).orderBy('id').execute()
      ).map(({ id }) => id),
    );
  });
});

describe('earlier claims', () => {
  async function listEarlierClaimIds(member) {
    return (await member.call(listEarlierClaimsEndpoint, { claimId })).claims.map(({ id }) => id);
  }

  beforeEach(() => void server.clock.setNow(addMinutes(TEST_NOW, -600)));

  test('include the same VIN at another site that the caller reaches', async () => {
    const earlierClaimId = await createTestClaim(server, otherSiteStaff, otherSite);

    expect(await listEarlierClaimIds(owner)).toEqual([earlierClaimId]);
  });

  test('omit a site that the caller does not reach', async () => {
    await createTestClaim(server, otherSiteStaff, otherSite);

    expect(await listEarlierClaimIds(manager)).toEqual([]);
  });

  test('omit another VIN', async () => {
    await createTestClaim(server, staff, site, OTHER_VEHICLE);

    expect(await listEarlierClaimIds(manager)).toEqual([]);
  });
});
