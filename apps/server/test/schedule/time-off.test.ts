import {
  approveTimeOffEndpoint,
  denyTimeOffEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listOwnTimeOffEndpoint,
  requestTimeOffEndpoint,
  revokeTimeOffEndpoint,
  withdrawTimeOffEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestMember, createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { listNotificationTitles } from './notification-titles';
import { buildTimeOffInput, createDraftShift, createPublishedShift, createTimeOffRequest } from './schedule-factories';

const server = await startSuiteServer();
let fixture, staff, coworker, manager, owner;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, manager, owner } = fixture);
});

const listOwnRequests = async (member = staff) => (await member.call(listOwnTimeOffEndpoint, {})).timeOffRequests;
const listPendingRequests = async (member = manager) => (await member.call(listApprovalsEndpoint, {})).timeOffRequests;

describe('a request', () => {
  test('for Jul 6 reads as Jul 6, whatever the offset of the phone', async () => {
    const input = buildTimeOffInput({ startDate: '2026-07-06', endDate: '2026-07-06' });

    await staff.call(requestTimeOffEndpoint, input, { occurredAt: '2026-07-01T23:30:00-07:00' });

    expect(await listOwnRequests()).toMatchObject([{ startDate: '2026-07-06', endDate: '2026-07-06' }]);
  });

  test('notifies the manager without its type or note', async () => {
    await createTimeOffRequest(staff, { type: 'sick', note: 'Dentist' });

    expect(await listNotificationTitles(server, manager)).toEqual(['Ana Ruiz asks for time off: Jul 18']);
  });

  test.each([
    ['inside', '2026-02-10', '2026-02-12'],
    ['around', '2026-02-01', '2026-02-20'],
    ['on the last day of', '2026-02-13', '2026-02-15'],
  ])('%s an existing Feb 9 – 13 is refused', async (_name, startDate, endDate) => {
    await createTimeOffRequest(staff, { startDate: '2026-02-09', endDate: '2026-02-13' });

    await expect(createTimeOffRequest(staff, { startDate, endDate })).rejects.toMatchObject({
      status: 409,
      code: 'time_off_overlap',
    });
  });

  test('can repeat the dates of a denied one', async () => {
    await manager.call(denyTimeOffEndpoint, await createTimeOffRequest(staff));

    await createTimeOffRequest(staff);

    expect(await listPendingRequests()).toHaveLength(1);
  });

  test.each([
    ['2026-07-17', 'time_off_ends_before_start'],
    ['2027-07-19', 'time_off_too_long'],
  ])('from Jul 18 to %s is refused', async (endDate, expectedCode) => {
    await expect(createTimeOffRequest(staff, { endDate })).rejects.toMatchObject({ fields: { endDate: expectedCode } });
  });

  test('answers 404 to a coworker', async () => {
    await expect(coworker.call(getTimeOffEndpoint, await createTimeOffRequest(staff))).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('withdrawal', () => {
  test('removes a pending request from the approvals', async () => {
    await staff.call(withdrawTimeOffEndpoint, await createTimeOffRequest(staff));

    expect(await listPendingRequests()).toEqual([]);
  });

  test('is refused after approval', async () => {
    const input = await createTimeOffRequest(staff);
    await manager.call(approveTimeOffEndpoint, input);

    await expect(staff.call(withdrawTimeOffEndpoint, input)).rejects.toMatchObject({
      code: 'time_off_already_decided',
    });
  });

  test('is refused to a manager', async () => {
    await expect(manager.call(withdrawTimeOffEndpoint, await createTimeOffRequest(staff))).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('a decision', () => {
  test('notifies the member', async () => {
    await manager.call(approveTimeOffEndpoint, await createTimeOffRequest(staff));

    expect(await listNotificationTitles(server, staff)).toEqual(['Time off approved: Jul 18']);
  });

  test('succeeds once when two managers decide concurrently', async () => {
    const input = await createTimeOffRequest(staff);

    const results = await Promise.allSettled([
      manager.call(approveTimeOffEndpoint, input),
      owner.call(denyTimeOffEndpoint, input),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('is refused for a manager’s own request', async () => {
    await expect(manager.call(approveTimeOffEndpoint, await createTimeOffRequest(manager))).rejects.toMatchObject({
      code: 'own_record',
    });
  });

  test('is allowed for an owner’s own request', async () => {
    await owner.call(approveTimeOffEndpoint, await createTimeOffRequest(owner));

    expect(await listOwnRequests(owner)).toMatchObject([{ status: 'approved' }]);
  });

  test('to approve can be revoked', async () => {
    const input = await createTimeOffRequest(staff);
    await manager.call(approveTimeOffEndpoint, input);

    await manager.call(revokeTimeOffEndpoint, input);

    expect(await listOwnRequests()).toMatchObject([{ status: 'revoked' }]);
  });
});

describe('the approvals list', () => {
  test.each([
    ['22:00', 0],
    ['00:00', 0],
    ['02:00', 1],
  ])(
    'for Feb 18 off, with a Feb 17 shift that ends at %s, has %i overlapping shifts',
    async (endTime, expectedCount) => {
      await createPublishedShift(fixture, { date: '2026-02-17', startTime: '18:00', endTime });
      await createTimeOffRequest(staff, { startDate: '2026-02-18', endDate: '2026-02-18' });

      expect((await listPendingRequests())[0].overlappingShifts).toHaveLength(expectedCount);
    },
  );

  test('does not count a draft as an overlap', async () => {
    await createDraftShift(fixture);
    await createTimeOffRequest(staff);

    expect(await listPendingRequests()).toMatchObject([{ overlappingShiftCount: 0 }]);
  });

  test('counts, without listing, an overlapping shift at another site', async () => {
    const sites = [fixture.site, fixture.otherSite];
    const member = await createTestMember(server, fixture.workspace.id, { name: 'Kim Walsh', sites });
    await createPublishedShift(fixture, { memberId: member.id, siteId: fixture.otherSite.id });
    await createTimeOffRequest(member);

    expect(await listPendingRequests()).toMatchObject([{ overlappingShifts: [], overlappingShiftCount: 1 }]);
  });

  test('omits the manager’s own request and those of another site', async () => {
    await createTimeOffRequest(manager);
    await createTimeOffRequest(fixture.otherSiteStaff);

    expect(await listPendingRequests()).toEqual([]);
  });
});
