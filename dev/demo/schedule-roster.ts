import { randomUUID } from 'node:crypto';
import {
  copyPreviousWeekEndpoint,
  createShiftEndpoint,
  DAYS_PER_WEEK,
  getDaysBetween,
  getWorkweekOfDate,
  publishShiftsEndpoint,
} from '@car-wash/domain';
import type { DemoContext } from './demo-context';
import { DEMO_ROSTER, isWorkingDay, type RosterLine } from './demo-roster';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';

const SITE_MANAGER_KEYS = { riverside: 'dana', oakStreet: 'marcus' } as const;
const SITE_KEYS: DemoSiteKey[] = ['riverside', 'oakStreet'];
/** Far enough ahead that next week is published before the demo's first swap. */
const PUBLISH_LEAD_DAY_COUNT = 11;

type DemoShift = Omit<RosterLine, 'personKey' | 'cycleDaysOff'> & { personKey: DemoPersonKey | null };

/** Creates a draft, and returns its id. */
export async function createDemoShift(demo: DemoContext, shift: DemoShift, dayOffset: number): Promise<string> {
  const { siteKey, personKey, position, startTime, endTime } = shift;
  const shiftId = randomUUID();
  await demo.members[SITE_MANAGER_KEYS[siteKey]].call(createShiftEndpoint, {
    shiftId,
    siteId: demo.sites[siteKey].id,
    memberId: personKey && demo.members[personKey].id,
    position,
    date: demo.getDate(dayOffset),
    startTime,
    endTime,
  });
  return shiftId;
}

export function publishDemoWeek(demo: DemoContext, siteKey: DemoSiteKey, dayOffset: number): Promise<void> {
  const input = { siteId: demo.sites[siteKey].id, date: demo.getDate(dayOffset) };
  return demo.members[SITE_MANAGER_KEYS[siteKey]].call(publishShiftsEndpoint, input);
}

/** Builds last week from the roster, and copies it to this week and the next. */
export async function seedRosterShifts(demo: DemoContext): Promise<void> {
  const today = demo.getDate(0);
  const thisWeekOffset = getDaysBetween(today, getWorkweekOfDate(today, demo.workspace.payPeriodStartDay).startDate);
  const lastWeekOffset = thisWeekOffset - DAYS_PER_WEEK;

  demo.server.clock.setNow(demo.getInstant(lastWeekOffset - PUBLISH_LEAD_DAY_COUNT, '11:00'));
  for (let dayOffset = lastWeekOffset; dayOffset < thisWeekOffset; dayOffset++) {
    const workingLines = DEMO_ROSTER.filter((line) => isWorkingDay(line, dayOffset));
    await Promise.all(workingLines.map((line) => createDemoShift(demo, line, dayOffset)));
  }
  for (const siteKey of SITE_KEYS) await publishDemoWeek(demo, siteKey, lastWeekOffset);

  for (const weekOffset of [thisWeekOffset, thisWeekOffset + DAYS_PER_WEEK]) {
    demo.server.clock.setNow(demo.getInstant(weekOffset - PUBLISH_LEAD_DAY_COUNT, '11:00'));
    for (const siteKey of SITE_KEYS) {
      const input = { siteId: demo.sites[siteKey].id, date: demo.getDate(weekOffset) };
      await demo.members[SITE_MANAGER_KEYS[siteKey]].call(copyPreviousWeekEndpoint, input);
      await publishDemoWeek(demo, siteKey, weekOffset);
    }
  }
}
