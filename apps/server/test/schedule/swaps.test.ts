import { randomUUID } from 'node:crypto';
import {
  acceptSwapEndpoint,
  approveSwapEndpoint,
  cancelSwapEndpoint,
  declineSwapEndpoint,
  deleteShiftEndpoint,
  denySwapEndpoint,
  getShiftEndpoint,
  listApprovalsEndpoint,
  listSwapsEndpoint,
  requestSwapEndpoint,
  setAvailabilityEndpoint,
  updateShiftEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { expireSwapRequestsJob } from '../../src/features/schedule/jobs';
import { createWorkspaceFixture, deactivateTestMember, getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { listNotificationTitles } from './notification-titles';
import {
  createAcceptedSwap,
  createDraftShift,
  createOfferedSwap,
  createPublishedShift,
  listOwnShifts,
} from './schedule-factories';

const SHIFT_TEXT = 'Sat, Jul 18 · 7:00 AM – 3:00 PM';
const server = await startSuiteServer();
let fixture, staff, coworker, technician, manager, owner;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, technician, manager, owner } = fixture);
});

const listSwapRequests = async (member) => (await member.call(listSwapsEndpoint, {})).swapRequests;
const getSwapStatus = async () => (await listSwapRequests(staff))[0].status;
const offerShift = (member, shift, recipientId = null) =>
  member.call(requestSwapEndpoint, { ...shift, swapRequestId: randomUUID(), recipientId });

describe('offering', () => {
  test('notifies the chosen coworker', async () => {
    await createOfferedSwap(fixture);

    expect(await listNotificationTitles(server, coworker)).toEqual([
      `Ana Ruiz asks you to take a shift: ${SHIFT_TEXT}`,
    ]);
  });

  test('to anyone shows the offer to the site', async () => {
    await createOfferedSwap(fixture, { recipientId: null });

    expect(await listSwapRequests(technician)).toMatchObject([{ offerer: { name: 'Ana Ruiz' }, recipient: null }]);
  });

  test('to one coworker hides the request from other staff', async () => {
    const swap = await createOfferedSwap(fixture);

    expect(await listSwapRequests(technician)).toEqual([]);
    expect((await technician.call(getShiftEndpoint, swap)).swapRequest).toBeNull();
  });

  test('is refused for a coworker’s shift', async () => {
    await expect(offerShift(coworker, await createPublishedShift(fixture))).rejects.toMatchObject({ status: 403 });
  });

  test('is refused for a shift that has started', async () => {
    const shift = await createPublishedShift(fixture, { date: '2026-07-14' });

    await expect(offerShift(staff, shift)).rejects.toMatchObject({ code: 'shift_started' });
  });

  test('is refused for a manager’s own draft', async () => {
    const shift = await createDraftShift(fixture, { memberId: manager.id });

    await expect(offerShift(manager, shift)).rejects.toMatchObject({ code: 'shift_not_published' });
  });

  test('is refused while the shift has a pending request', async () => {
    await expect(offerShift(staff, await createOfferedSwap(fixture))).rejects.toMatchObject({
      code: 'shift_already_requested',
    });
  });

  test('answers 404 for a recipient of another site', async () => {
    await expect(createOfferedSwap(fixture, { recipientId: fixture.otherSiteStaff.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('is refused when the recipient is the caller', async () => {
    await expect(createOfferedSwap(fixture, { recipientId: staff.id })).rejects.toMatchObject({ status: 400 });
  });
});

describe('the peer', () => {
  test('accepts, which asks the manager', async () => {
    await createAcceptedSwap(fixture);

    expect(await listNotifications(server, manager)).toMatchObject([{ kind: 'approvals', refType: 'shift' }]);
  });

  test('declines', async () => {
    await coworker.call(declineSwapEndpoint, await createOfferedSwap(fixture));

    expect(await getSwapStatus()).toBe('declined');
  });

  test('is refused when the shift overlaps their own', async () => {
    await createPublishedShift(fixture, { memberId: coworker.id, startTime: '14:00', endTime: '20:00' });

    await expect(createAcceptedSwap(fixture)).rejects.toMatchObject({ status: 409, code: 'shift_overlap' });
  });

  test('must be the chosen coworker', async () => {
    await expect(technician.call(acceptSwapEndpoint, await createOfferedSwap(fixture))).rejects.toMatchObject({
      status: 404,
    });
  });

  test('cannot be the offerer', async () => {
    const swap = await createOfferedSwap(fixture, { recipientId: null });

    await expect(staff.call(acceptSwapEndpoint, swap)).rejects.toMatchObject({ status: 403 });
  });

  test('is exactly one of two simultaneous takers', async () => {
    const swap = await createOfferedSwap(fixture, { recipientId: null });

    const results = await Promise.allSettled(
      [coworker, technician].map((taker) => taker.call(acceptSwapEndpoint, swap)),
    );

    expect(results.map((result) => result.reason?.code ?? 'accepted').sort()).toEqual([
      'accepted',
      'swap_already_taken',
    ]);
  });
});

describe('approval', () => {
  test('moves the shift to the peer’s schedule', async () => {
    const swap = await createAcceptedSwap(fixture);

    await manager.call(approveSwapEndpoint, swap);

    expect(await listOwnShifts(coworker)).toMatchObject([{ id: swap.shiftId }]);
    expect(await listOwnShifts(staff)).toEqual([]);
  });

  test('notifies both members', async () => {
    await manager.call(approveSwapEndpoint, await createAcceptedSwap(fixture));

    const expectedTitle = `Approved. Luis Ortega has the shift: ${SHIFT_TEXT}`;
    expect(await listNotificationTitles(server, staff)).toContain(expectedTitle);
    expect(await listNotificationTitles(server, coworker)).toContain(expectedTitle);
  });

  test('is refused before the peer accepts', async () => {
    await expect(manager.call(approveSwapEndpoint, await createOfferedSwap(fixture))).rejects.toMatchObject({
      code: 'swap_not_pending',
    });
  });

  test('is refused when the peer has since been given an overlapping shift', async () => {
    const swap = await createAcceptedSwap(fixture);
    await createDraftShift(fixture, { memberId: coworker.id });

    await expect(manager.call(approveSwapEndpoint, swap)).rejects.toMatchObject({ code: 'shift_overlap' });
  });

  test('is refused when the peer has since been deactivated', async () => {
    const swap = await createAcceptedSwap(fixture);
    await deactivateTestMember(server, coworker);

    await expect(manager.call(approveSwapEndpoint, swap)).rejects.toMatchObject({ code: 'swap_recipient_left' });
  });

  test('lists the warnings for the peer', async () => {
    await coworker.call(setAvailabilityEndpoint, { windows: [] });
    await createAcceptedSwap(fixture);

    expect((await manager.call(listApprovalsEndpoint, {})).swapRequests).toMatchObject([
      { warnings: ['outside_availability'] },
    ]);
  });

  test('denied leaves the shift with its member', async () => {
    await manager.call(denySwapEndpoint, await createAcceptedSwap(fixture));

    expect(await listOwnShifts(staff)).toMatchObject([{ swapRequest: { status: 'denied' } }]);
  });
});

describe('a manager’s own swap', () => {
  test.each(['offerer', 'recipient'])('cannot be approved by the manager as the %s', async (part) => {
    const swap = await createAcceptedSwap(fixture, { [part]: manager });

    await expect(manager.call(approveSwapEndpoint, swap)).rejects.toMatchObject({ status: 403, code: 'own_record' });
  });

  test('is absent from their approvals', async () => {
    await createAcceptedSwap(fixture, { offerer: manager });

    expect((await manager.call(listApprovalsEndpoint, {})).swapRequests).toEqual([]);
  });

  test('notifies the owner', async () => {
    await createAcceptedSwap(fixture, { offerer: manager });

    expect(await listNotifications(server, owner)).toMatchObject([{ kind: 'approvals' }]);
  });
});

describe('a request ends', () => {
  let swap;

  beforeEach(async () => {
    swap = await createAcceptedSwap(fixture);
  });

  test('when the requester cancels it', async () => {
    await staff.call(cancelSwapEndpoint, swap);

    expect(await getSwapStatus()).toBe('cancelled');
  });

  test('not when the peer tries to cancel it', async () => {
    await expect(coworker.call(cancelSwapEndpoint, swap)).rejects.toMatchObject({ status: 403 });
  });

  test('when its shift changes', async () => {
    await manager.call(updateShiftEndpoint, { ...swap, endTime: '16:00' });

    expect(await getSwapStatus()).toBe('expired');
  });

  test('when its shift is removed', async () => {
    await manager.call(deleteShiftEndpoint, swap);

    expect(await getSwapStatus()).toBe('expired');
  });

  test('when its shift starts, before any job runs', async () => {
    server.clock.setNow(getTestInstant('2026-07-18 07:00'));

    await expect(manager.call(approveSwapEndpoint, swap)).rejects.toMatchObject({ code: 'swap_not_pending' });
  });

  test('with one notification when the job runs twice after its shift started', async () => {
    server.clock.setNow(getTestInstant('2026-07-18 07:00'));

    await server.runWorkspaceJob(expireSwapRequestsJob);
    await server.runWorkspaceJob(expireSwapRequestsJob);

    const titles = await listNotificationTitles(server, staff);
    expect(titles.filter((title) => title.startsWith('The request was not approved in time'))).toHaveLength(1);
  });
});
