import { randomUUID } from 'node:crypto';
import {
  approveSwapEndpoint,
  claimShiftEndpoint,
  denySwapEndpoint,
  listApprovalsEndpoint,
  listSwapsEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createDraftShift, createPublishedShift, listOwnShifts } from './schedule-factories';

const server = await startSuiteServer();
let fixture, staff, coworker, manager, openShift;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, manager } = fixture);
  openShift = await createPublishedShift(fixture, { memberId: null });
});

const listOpenShifts = async (member) => (await member.call(listSwapsEndpoint, {})).openShifts;

async function claimShift(member, shift = openShift) {
  const input = { shiftId: shift.shiftId, swapRequestId: randomUUID() };
  await member.call(claimShiftEndpoint, input);
  return input;
}

test('lists only the published open shifts that have not started', async () => {
  await createPublishedShift(fixture, { memberId: null, date: '2026-07-14' });
  await createDraftShift(fixture, { memberId: null });

  expect(await listOpenShifts(manager)).toMatchObject([{ id: openShift.shiftId }]);
});

test('a claim waits for a manager', async () => {
  await claimShift(staff);

  expect(await listOwnShifts(staff)).toEqual([]);
  expect((await manager.call(listApprovalsEndpoint, {})).swapRequests).toMatchObject([
    { offerer: null, recipient: { id: staff.id } },
  ]);
});

test('an approved claim assigns the shift', async () => {
  await manager.call(approveSwapEndpoint, await claimShift(staff));

  expect(await listOwnShifts(staff)).toMatchObject([{ id: openShift.shiftId }]);
});

test('a claimed shift is no longer listed', async () => {
  await claimShift(staff);

  expect(await listOpenShifts(coworker)).toEqual([]);
});

test('a denied claim lists the shift again', async () => {
  await manager.call(denySwapEndpoint, await claimShift(staff));

  expect(await listOpenShifts(coworker)).toHaveLength(1);
});

test('exactly one of two simultaneous claims succeeds', async () => {
  const results = await Promise.allSettled([claimShift(staff), claimShift(coworker)]);

  expect(results.map((result) => result.reason?.code ?? 'claimed').sort()).toEqual([
    'claimed',
    'shift_already_requested',
  ]);
});

test('refuses a claim that overlaps the claimant’s shift', async () => {
  await createPublishedShift(fixture);

  await expect(claimShift(staff)).rejects.toMatchObject({ code: 'shift_overlap' });
});

test('refuses a claim of an assigned shift', async () => {
  await expect(claimShift(coworker, await createPublishedShift(fixture))).rejects.toMatchObject({ status: 409 });
});
