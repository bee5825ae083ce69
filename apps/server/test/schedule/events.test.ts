import {
  approveSwapEndpoint,
  denyTimeOffEndpoint,
  updateProfileEndpoint,
  withdrawTimeOffEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createAcceptedSwap, createTimeOffRequest } from './schedule-factories';

const server = await startSuiteServer();
let fixture, staff, manager, owner;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, manager, owner } = fixture);
});

async function listUnreadReferenceIds(member) {
  const rows = await server.database
    .selectFrom('notifications')
    .select('refId')
    .where('memberId', '=', member.id)
    .where('readAt', 'is', null)
    .execute();
  return rows.map(({ refId }) => refId);
}

describe('the manager’s approval notification', () => {
  test('becomes read when the owner approves the swap', async () => {
    await owner.call(approveSwapEndpoint, await createAcceptedSwap(fixture));

    expect(await listUnreadReferenceIds(manager)).toEqual([]);
  });

  test('becomes read when the time off is withdrawn', async () => {
    await staff.call(withdrawTimeOffEndpoint, await createTimeOffRequest(staff));

    expect(await listUnreadReferenceIds(manager)).toEqual([]);
  });

  test('stays unread when another request is decided', async () => {
    const { timeOffId } = await createTimeOffRequest(staff);

    await manager.call(denyTimeOffEndpoint, await createTimeOffRequest(fixture.coworker));

    expect(await listUnreadReferenceIds(manager)).toEqual([timeOffId]);
  });
});

test('a member change invalidates the grid of the site’s managers', async () => {
  const events = [];
  server.services.eventBus.subscribe((event) => events.push(event));

  await staff.call(updateProfileEndpoint, { phone: '555-0100' });

  expect(events).toContainEqual(
    expect.objectContaining({
      audience: { siteIds: [fixture.site.id], minimumRole: 'manager' },
      queryNames: expect.arrayContaining(['getTeamSchedule']),
    }),
  );
});
