import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  approveTimeEntriesEndpoint,
  clockInEndpoint,
  clockOutEndpoint,
  createTimeEntryEndpoint,
  getMemberTimesheetEndpoint,
  updateTimeEntryEndpoint,
  type MemberTimesheet,
  type TimesheetEntry,
} from '@car-wash/domain';
import type { DemoContext } from './demo-context';
import { DEMO_ROSTER, type RosterLine } from './demo-roster';
import type { DemoPersonKey } from './demo-team';

/** Entries up to this many days ago are approved. */
const LAST_APPROVED_DAY_OFFSET = -4;
/** Days in each of the three weekly periods that the demo punches can touch. */
const PERIOD_DAY_OFFSETS = [-14, -7, 0];

function getTimesheet(demo: DemoContext, personKey: DemoPersonKey, dayOffset: number): Promise<MemberTimesheet> {
  const memberId = demo.members[personKey].id;
  return demo.members.olivia.call(getMemberTimesheetEndpoint, { memberId, date: demo.getDate(dayOffset) });
}

async function extendEntry(
  demo: DemoContext,
  personKey: DemoPersonKey,
  dayOffset: number,
  note: string,
): Promise<void> {
  const { entries } = await getTimesheet(demo, personKey, dayOffset);
  const entry = entries.find(({ date }) => date === demo.getDate(dayOffset));
  if (!entry?.clockOut) throw new Error(`personKey=${personKey} has no closed entry at dayOffset=${dayOffset}`);

  demo.server.clock.setNow(demo.getInstant(dayOffset + 1, '10:20'));
  const clockOut = addMinutes(entry.clockOut, 45);
  await demo.members.dana.call(updateTimeEntryEndpoint, { ...entry, entryId: entry.id, clockOut, note });
}

async function addMissedEntry(demo: DemoContext): Promise<void> {
  demo.server.clock.setNow(demo.getInstant(-2, '10:35'));
  await demo.members.dana.call(createTimeEntryEndpoint, {
    entryId: randomUUID(),
    memberId: demo.members.maria.id,
    siteId: demo.sites.riverside.id,
    clockIn: demo.getInstant(-3, '09:00'),
    clockOut: demo.getInstant(-3, '12:30'),
    breaks: [],
    note: 'Came in on her day off for the fleet details. Her phone was dead.',
  });
}

/** Jo punches on a second phone during a shift that the first phone recorded. */
async function seedPunchConflict(demo: DemoContext): Promise<void> {
  const { riverside } = demo.sites;
  const punch = { entryId: randomUUID(), siteId: riverside.id, location: riverside };
  demo.server.clock.setNow(demo.getInstant(-2, '18:10'));
  await demo.members.jo.call(clockInEndpoint, punch, { occurredAt: demo.getInstant(-2, '13:40') });
  await demo.members.jo.call(clockOutEndpoint, punch, { occurredAt: demo.getInstant(-2, '18:05') });
}

async function approveOlderEntries(demo: DemoContext, { personKey, siteKey }: RosterLine): Promise<void> {
  const timesheets = await Promise.all(PERIOD_DAY_OFFSETS.map((dayOffset) => getTimesheet(demo, personKey, dayOffset)));
  const isOld = ({ date }: TimesheetEntry): boolean => date <= demo.getDate(LAST_APPROVED_DAY_OFFSET);
  const siteManager = siteKey === 'riverside' ? demo.members.dana : demo.members.marcus;
  const approver = siteManager === demo.members[personKey] ? demo.members.olivia : siteManager;
  await approver.call(approveTimeEntriesEndpoint, {
    entries: timesheets.flatMap(({ entries }) => entries.filter(isOld)),
  });
}

export async function seedTimesheets(demo: DemoContext): Promise<void> {
  demo.server.clock.setNow(demo.getInstant(LAST_APPROVED_DAY_OFFSET + 1, '10:10'));
  await Promise.all(DEMO_ROSTER.map((line) => approveOlderEntries(demo, line)));

  await extendEntry(demo, 'luis', -2, 'Stayed after clocking out to clear the conveyor jam.');
  await extendEntry(demo, 'ana', -3, 'Covered the tunnel until María got back from the bank.');
  await addMissedEntry(demo);
  await seedPunchConflict(demo);
}
