import { randomUUID } from 'node:crypto';
import {
  createTimeEntryEndpoint,
  dismissPunchConflictsEndpoint,
  groupPunches,
  mergePunchGroup,
  updateTimeEntryEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { deactivateTestMember, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { punchDay, punchShift } from '../support/time-entries';
import { convertToHours, createTimesheetFixture, MONDAY } from './timesheet-fixture';

const server = await startSuiteServer();
let manager, staff, coworker, otherSiteStaff, site, getTimesheet;

beforeEach(async () => {
  ({ manager, staff, coworker, otherSiteStaff, site, getTimesheet } = await createTimesheetFixture(server));
});

async function getResolutionInput(member = staff) {
  const { conflicts, entries } = await getTimesheet(member);
  return {
    ...mergePunchGroup(groupPunches(conflicts)[0], entries[0]),
    memberId: member.id,
    entryId: entries[0]?.id ?? randomUUID(),
    version: entries[0]?.version,
    conflictIds: conflicts.map(({ id }) => id),
    note: 'Confirmed with the shift lead',
  };
}

async function getHoursAndConflicts(member = staff) {
  const { entries, conflicts } = await getTimesheet(member);
  return { hours: entries.map(({ pay }) => convertToHours(pay.paidMs)), conflicts };
}

test('turns the punches of a deactivated member into an entry', async () => {
  await deactivateTestMember(server, staff);
  await punchDay(staff, site, MONDAY);

  await manager.call(createTimeEntryEndpoint, await getResolutionInput());

  expect(await getHoursAndConflicts()).toEqual({ hours: [8], conflicts: [] });
});

test('turns the punches of a member of another site into an entry', async () => {
  await punchDay(otherSiteStaff, site, MONDAY);

  await manager.call(createTimeEntryEndpoint, await getResolutionInput(otherSiteStaff));

  expect(await getHoursAndConflicts(otherSiteStaff)).toEqual({ hours: [8], conflicts: [] });
});

test('returns all punches of a shift that spans two periods', async () => {
  await punchShift(otherSiteStaff, site, { clockIn: '2026-07-12 22:00', clockOut: '2026-07-13 02:00' });

  expect((await getTimesheet(otherSiteStaff)).conflicts.map(({ kind }) => kind)).toEqual(['clock_in', 'clock_out']);
});

describe('punches of a second phone', () => {
  beforeEach(async () => {
    await punchDay(staff, site, MONDAY);
    await punchDay(staff, site, MONDAY, '16:00', '19:00');
  });

  test('count in no total while unresolved', async () => {
    expect((await getHoursAndConflicts()).hours).toEqual([8]);
  });

  test('can extend the entry that they overlap', async () => {
    await manager.call(updateTimeEntryEndpoint, await getResolutionInput());

    expect(await getHoursAndConflicts()).toEqual({ hours: [10], conflicts: [] });
  });

  test('stay on the timesheet with the note after a dismissal', async () => {
    await manager.call(dismissPunchConflictsEndpoint, await getResolutionInput());

    expect(await getTimesheet()).toMatchObject({
      conflicts: [],
      dismissedPunches: [{ resolverName: 'Dana Moss', note: 'Confirmed with the shift lead' }, { kind: 'clock_out' }],
    });
  });

  test('notify the member of a dismissal', async () => {
    await manager.call(dismissPunchConflictsEndpoint, await getResolutionInput());

    expect(await listNotifications(server, staff)).toMatchObject([
      { title: 'Dana Moss dismissed your punch from Jul 6' },
    ]);
  });

  test('cannot be resolved twice', async () => {
    const input = await getResolutionInput();
    await manager.call(dismissPunchConflictsEndpoint, input);

    await expect(manager.call(updateTimeEntryEndpoint, input)).rejects.toMatchObject({
      code: 'punch_conflict_resolved',
    });
  });

  test('cannot be resolved through another member', async () => {
    const input = { ...(await getResolutionInput()), memberId: coworker.id };

    await expect(manager.call(dismissPunchConflictsEndpoint, input)).rejects.toMatchObject({ status: 404 });
  });
});

test('refuses a manager’s dismissal of their own punches', async () => {
  await punchDay(manager, site, MONDAY);
  await punchDay(manager, site, MONDAY);

  await expect(manager.call(dismissPunchConflictsEndpoint, await getResolutionInput(manager))).rejects.toMatchObject({
    code: 'own_record',
  });
});
