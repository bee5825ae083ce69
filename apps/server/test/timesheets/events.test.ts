import { voidTimeEntryEndpoint } from '@car-wash/domain';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { punchDay } from '../support/time-entries';
import { createTimesheetFixture, MONDAY } from './timesheet-fixture';

const server = await startSuiteServer();

function recordEvents() {
  const events = [];
  server.services.eventBus.subscribe((event) => events.push(event));
  return events;
}

test('a punch invalidates the attendance and timesheets of the site’s managers', async () => {
  const { staff, site } = await createTimesheetFixture(server);
  const events = recordEvents();

  await punchDay(staff, site, MONDAY);

  expect(events).toContainEqual(
    expect.objectContaining({
      audience: { siteIds: [site.id], minimumRole: 'manager' },
      queryNames: expect.arrayContaining(['listAttendance', 'listTimesheets', 'listPendingTimesheets']),
    }),
  );
});

test('a manager’s change invalidates the member’s time clock and timesheet', async () => {
  const { manager, staff, site, getEntryInput } = await createTimesheetFixture(server);
  await punchDay(staff, site, MONDAY);
  const events = recordEvents();

  await manager.call(voidTimeEntryEndpoint, await getEntryInput());

  expect(events).toContainEqual(
    expect.objectContaining({ audience: { memberIds: [staff.id] }, queryNames: ['getTimeClock', 'getOwnTimesheet'] }),
  );
});
