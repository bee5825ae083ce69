import { approveTimeEntriesEndpoint, approveTimeEntryEndpoint, updateTimeEntryEndpoint } from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { punchDay, punchShift } from '../support/time-entries';
import { createTimes, createTimesheetFixture, MONDAY, WEEKDAYS } from './timesheet-fixture';

const server = await startSuiteServer();
let owner, manager, staff, site, getTimesheet, getEntryInput;

beforeEach(async () => {
  ({ owner, manager, staff, site, getTimesheet, getEntryInput } = await createTimesheetFixture(server));
});

const punchOffSite = () =>
  punchShift(staff, site, { clockIn: `${MONDAY} 09:00`, clockOut: `${MONDAY} 17:00`, northMeters: 510 });
const listStatuses = async (member) => (await getTimesheet(member)).entries.map(({ status }) => status);
const approveAll = async () => manager.call(approveTimeEntriesEndpoint, await getTimesheet());

test('approves a flagged entry on its own', async () => {
  await punchOffSite();

  await manager.call(approveTimeEntryEndpoint, await getEntryInput());

  expect(await listStatuses()).toEqual(['approved']);
});

test('leaves flagged and open entries out of a bulk approval', async () => {
  await punchOffSite();
  await punchDay(staff, site, WEEKDAYS[1]);
  await punchShift(staff, site, { clockIn: `${WEEKDAYS[2]} 09:00` });

  await approveAll();

  expect(await listStatuses()).toEqual(['closed', 'approved', 'open']);
});

test('leaves an entry with a conflict out of a bulk approval', async () => {
  await punchDay(staff, site, MONDAY);
  await punchDay(staff, site, MONDAY, '10:00', '18:00');

  await approveAll();

  expect(await listStatuses()).toEqual(['closed']);
});

test('refuses a bulk approval of an entry that changed after it was read', async () => {
  await punchDay(staff, site, MONDAY);
  const { entries } = await getTimesheet();
  await owner.call(updateTimeEntryEndpoint, { ...(await getEntryInput()), ...createTimes('09:00', '20:00') });

  await expect(manager.call(approveTimeEntriesEndpoint, { entries })).rejects.toMatchObject({
    code: 'stale_time_entry',
  });
});

test('records one approval when two managers approve at once', async () => {
  await punchDay(staff, site, MONDAY);
  const { entries } = await getTimesheet();

  await Promise.all([manager, owner].map((approver) => approver.call(approveTimeEntriesEndpoint, { entries })));

  expect((await getTimesheet()).changes).toHaveLength(1);
});

test('refuses to approve an open entry', async () => {
  await punchShift(staff, site, { clockIn: `${MONDAY} 09:00` });

  await expect(manager.call(approveTimeEntryEndpoint, await getEntryInput())).rejects.toMatchObject({
    code: 'time_entry_not_ended',
  });
});

test('refuses to approve an entry that a wrong device clock put in the future', async () => {
  const entryId = await punchDay(staff, site, '2030-01-07');

  await expect(manager.call(approveTimeEntryEndpoint, { entryId, version: 2 })).rejects.toMatchObject({
    code: 'time_entry_not_ended',
  });
});

test('refuses a manager’s approval of their own entry', async () => {
  await punchDay(manager, site, MONDAY);

  await expect(manager.call(approveTimeEntriesEndpoint, await getTimesheet(manager))).rejects.toMatchObject({
    status: 403,
    code: 'own_record',
  });
});

test('lets an owner approve their own entry', async () => {
  await punchDay(owner, site, MONDAY);

  await owner.call(approveTimeEntryEndpoint, await getEntryInput(owner));

  expect(await listStatuses(owner)).toEqual(['approved']);
});
