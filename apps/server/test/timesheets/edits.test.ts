import { randomUUID } from 'node:crypto';
import {
  approveTimeEntryEndpoint,
  clockOutEndpoint,
  createTimeEntryEndpoint,
  reopenTimeEntryEndpoint,
  updateTimeEntryEndpoint,
  voidTimeEntryEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { punchDay } from '../support/time-entries';
import { convertToHours, createBreak, createTimes, createTimesheetFixture, MONDAY } from './timesheet-fixture';

const server = await startSuiteServer();
let owner, manager, staff, otherSiteStaff, twoSiteStaff, site, otherSite, getTimesheet, getEntryInput, entry;

beforeEach(async () => {
  ({ owner, manager, staff, otherSiteStaff, twoSiteStaff, site, otherSite, getTimesheet, getEntryInput } =
    await createTimesheetFixture(server));
  await punchDay(staff, site, MONDAY);
  entry = await getEntryInput();
});

function createEntry(values, editor = manager) {
  const defaults = { entryId: randomUUID(), memberId: staff.id, siteId: site.id, breaks: [], note: 'Phone was dead' };
  return editor.call(createTimeEntryEndpoint, { ...defaults, ...createTimes('18:00', '20:00'), ...values });
}

const updateEntry = (values) => manager.call(updateTimeEntryEndpoint, { ...entry, ...values });

describe('adding', () => {
  test('adds an entry with its break', async () => {
    await createEntry({ breaks: [createBreak('19:00', '19:30')] });

    expect(convertToHours((await getTimesheet()).entries[1].pay.paidMs)).toBe(1.5);
  });

  test('adds an open entry that the member can clock out of', async () => {
    const entryId = randomUUID();
    await createEntry({ entryId, clockIn: getTestInstant('2026-07-14 07:00'), clockOut: null });

    await staff.call(clockOutEndpoint, { entryId, siteId: site.id, location: null });

    expect((await getTimesheet(staff, '2026-07-14')).entries).toMatchObject([{ status: 'closed', clockOut: TEST_NOW }]);
  });

  test('refuses an overlap', async () => {
    await expect(createEntry(createTimes('16:00', '18:00'))).rejects.toMatchObject({ code: 'time_entry_overlap' });
  });

  test('refuses an overlap with an entry at another site', async () => {
    await punchDay(twoSiteStaff, otherSite, MONDAY, '17:00', '19:00');

    await expect(createEntry({ memberId: twoSiteStaff.id })).rejects.toMatchObject({ code: 'time_entry_overlap' });
  });

  test('answers 404 for a member of another site', async () => {
    await expect(createEntry({ memberId: otherSiteStaff.id })).rejects.toMatchObject({ status: 404 });
  });

  test('refuses a manager’s own entry', async () => {
    await expect(createEntry({ memberId: manager.id })).rejects.toMatchObject({ status: 403, code: 'own_record' });
  });

  test('lets an owner add their own entry', async () => {
    await createEntry({ memberId: owner.id }, owner);

    expect((await getTimesheet(owner, MONDAY, owner)).entries).toHaveLength(1);
  });
});

describe('editing', () => {
  test('keeps the old values, the editor, the time and the note', async () => {
    await updateEntry({ ...createTimes('09:00', '16:00'), note: 'Left early' });

    expect((await getTimesheet()).changes).toMatchObject([
      {
        kind: 'edited',
        editorName: 'Dana Moss',
        note: 'Left early',
        createdAt: TEST_NOW,
        oldValues: createTimes('09:00', '17:00'),
        newValues: createTimes('09:00', '16:00'),
      },
    ]);
  });

  test('notifies the member', async () => {
    await updateEntry(createTimes('09:00', '16:00'));

    expect(await listNotifications(server, staff)).toEqual([
      { kind: 'time_clock', refType: 'own_timesheet', refId: MONDAY, title: 'Dana Moss changed your hours for Jul 6' },
    ]);
  });

  test('stores breaks in time order', async () => {
    const breaks = [createBreak('11:00', '11:15'), createBreak('13:00', '13:30')];

    await updateEntry({ breaks: [breaks[1], breaks[0]] });

    expect((await getEntryInput()).breaks).toEqual(breaks);
  });

  test('refuses a blank note', async () => {
    await expect(updateEntry({ note: '  ' })).rejects.toMatchObject({ fields: { note: 'required' } });
  });

  test('refuses a break outside the entry', async () => {
    await expect(updateEntry({ breaks: [createBreak('16:45', '17:15')] })).rejects.toMatchObject({
      fields: { 'breaks.0': 'break_outside_entry' },
    });
  });

  test('refuses to remove the clock-out', async () => {
    await expect(updateEntry({ clockOut: null })).rejects.toMatchObject({ fields: { clockOut: 'required' } });
  });

  test('refuses an overlap', async () => {
    await createEntry();

    await expect(updateEntry(createTimes('09:00', '19:00'))).rejects.toMatchObject({ code: 'time_entry_overlap' });
  });

  test('answers 404 for a move to a site of another manager', async () => {
    await expect(updateEntry({ siteId: otherSite.id })).rejects.toMatchObject({ status: 404 });
  });

  test('applies one of two concurrent edits of the same version', async () => {
    const results = await Promise.allSettled([
      updateEntry(createTimes('09:00', '15:00')),
      updateEntry(createTimes('09:00', '16:00')),
    ]);

    expect(results.map((result) => result.reason?.code ?? 'applied').sort()).toEqual(['applied', 'stale_time_entry']);
  });

  test('refuses an approved entry', async () => {
    await manager.call(approveTimeEntryEndpoint, entry);

    await expect(updateEntry(await getEntryInput())).rejects.toMatchObject({ code: 'time_entry_approved' });
  });

  test('accepts an entry that was reopened', async () => {
    await manager.call(approveTimeEntryEndpoint, entry);
    await manager.call(reopenTimeEntryEndpoint, await getEntryInput());

    await updateEntry({ ...(await getEntryInput()), ...createTimes('09:00', '16:00') });

    expect((await getTimesheet()).changes.map(({ kind }) => kind)).toEqual(['approved', 'reopened', 'edited']);
  });
});

describe('voiding', () => {
  test('keeps the entry on the timesheet with no pay', async () => {
    await manager.call(voidTimeEntryEndpoint, entry);

    expect((await getTimesheet()).entries).toMatchObject([{ status: 'voided', pay: { paidMs: 0 } }]);
  });

  test('notifies the member', async () => {
    await manager.call(voidTimeEntryEndpoint, entry);

    expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Dana Moss voided your hours for Jul 6' }]);
  });

  test('frees the time for another entry', async () => {
    await manager.call(voidTimeEntryEndpoint, entry);

    await createEntry(createTimes('10:00', '12:00'));

    expect((await getTimesheet()).entries.map(({ status }) => status)).toEqual(['voided', 'closed']);
  });

  test('refuses an approved entry', async () => {
    await manager.call(approveTimeEntryEndpoint, entry);

    await expect(manager.call(voidTimeEntryEndpoint, await getEntryInput())).rejects.toMatchObject({
      code: 'time_entry_approved',
    });
  });
});
