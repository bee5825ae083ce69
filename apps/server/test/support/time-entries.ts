import { randomUUID } from 'node:crypto';
import { clockInEndpoint, clockOutEndpoint, endBreakEndpoint, startBreakEndpoint } from '@car-wash/domain';
import { getTestInstant, offsetLocation, type TestMember, type TestSite } from './factories';

export interface PunchedShift {
  /** Local date and time, such as `2026-07-06 09:00`. */
  clockIn: string;
  clockOut?: string;
  breaks?: [start: string, end: string][];
  /** The distance of the punches from the site. */
  northMeters?: number;
}

/** Sends the punches of one shift as `member`, and returns the entry's id. */
export async function punchShift(member: TestMember, site: TestSite, shift: PunchedShift): Promise<string> {
  const { clockIn, clockOut, breaks = [], northMeters = 0 } = shift;
  const punch = { entryId: randomUUID(), siteId: site.id, location: offsetLocation(site, { northMeters }) };

  await member.call(clockInEndpoint, punch, { occurredAt: getTestInstant(clockIn) });
  for (const [start, end] of breaks) {
    const breakPunch = { ...punch, breakId: randomUUID() };
    await member.call(startBreakEndpoint, breakPunch, { occurredAt: getTestInstant(start) });
    await member.call(endBreakEndpoint, breakPunch, { occurredAt: getTestInstant(end) });
  }
  if (clockOut) await member.call(clockOutEndpoint, punch, { occurredAt: getTestInstant(clockOut) });
  return punch.entryId;
}

/** Punches a shift within one date, and returns the entry's id. */
export function punchDay(
  member: TestMember,
  site: TestSite,
  date: string,
  startTime = '09:00',
  endTime = '17:00',
): Promise<string> {
  return punchShift(member, site, { clockIn: `${date} ${startTime}`, clockOut: `${date} ${endTime}` });
}
