import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  clockInEndpoint,
  clockOutEndpoint,
  endBreakEndpoint,
  startBreakEndpoint,
  type Coordinates,
} from '@car-wash/domain';
import { offsetLocation } from '../../apps/server/test/support/factories';
import type { DemoContext } from './demo-context';
import { DEMO_ROSTER, isWorkingDay, type RosterLine } from './demo-roster';

const HISTORY_DAY_COUNT = 13;

function getPunchLocation(demo: DemoContext, line: RosterLine, dayOffset: number): Coordinates | null {
  if (line.personKey === 'kim' && dayOffset === -1) return null;
  const isOffSite = (line.personKey === 'luis' || line.personKey === 'ana') && dayOffset === -1;
  return offsetLocation(demo.sites[line.siteKey], { northMeters: isOffSite ? 510 : 35 });
}

async function seedShiftPunches(demo: DemoContext, line: RosterLine, dayOffset: number): Promise<void> {
  const varianceMinutes = (line.position.length - dayOffset * 5) % 9;
  const clockIn = addMinutes(demo.getInstant(dayOffset, line.startTime), varianceMinutes - 6);
  const punches = [
    [clockInEndpoint, clockIn],
    [startBreakEndpoint, addMinutes(clockIn, 240)],
    [endBreakEndpoint, addMinutes(clockIn, line.personKey === 'kim' ? 255 : 270)],
    [clockOutEndpoint, addMinutes(demo.getInstant(dayOffset, line.endTime), varianceMinutes * 3)],
  ] as const;
  const input = {
    entryId: randomUUID(),
    breakId: randomUUID(),
    siteId: demo.sites[line.siteKey].id,
    location: getPunchLocation(demo, line, dayOffset),
  };

  for (const [endpoint, occurredAt] of punches) {
    if (occurredAt < demo.now) await demo.members[line.personKey].call(endpoint, input, { occurredAt });
  }
}

async function seedMemberPunches(demo: DemoContext, line: RosterLine): Promise<void> {
  // Jo has no punch today, so that the manager sees someone late.
  const lastDayOffset = line.personKey === 'jo' ? -1 : 0;
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= lastDayOffset; dayOffset++) {
    if (isWorkingDay(line, dayOffset)) await seedShiftPunches(demo, line, dayOffset);
  }
}

export async function seedTimeClock(demo: DemoContext): Promise<void> {
  await Promise.all(DEMO_ROSTER.map((line) => seedMemberPunches(demo, line)));
}
