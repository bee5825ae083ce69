import { randomUUID } from 'node:crypto';
import {
  clockInEndpoint,
  clockOutEndpoint,
  endBreakEndpoint,
  getOwnTimesheetEndpoint,
  getTimeClockEndpoint,
  startBreakEndpoint,
} from '@car-wash/domain';
import { defineAccessCase } from './access-case';

async function arrangeOpenEntry({ staff, site }) {
  const input = { entryId: randomUUID(), breakId: randomUUID(), siteId: site.id, location: null, date: '2026-07-14' };
  await staff.call(clockInEndpoint, input);
  return { caller: staff, input };
}

// A punch at another site of the workspace is stored as a conflict, so the scope of a punch is the workspace.
export const accessCases = [
  defineAccessCase(getTimeClockEndpoint, 'caller', arrangeOpenEntry),
  defineAccessCase(getOwnTimesheetEndpoint, 'caller', arrangeOpenEntry),
  defineAccessCase(clockInEndpoint, 'workspace', arrangeOpenEntry),
  defineAccessCase(startBreakEndpoint, 'workspace', arrangeOpenEntry),
  defineAccessCase(endBreakEndpoint, 'workspace', arrangeOpenEntry),
  defineAccessCase(clockOutEndpoint, 'workspace', arrangeOpenEntry),
];
