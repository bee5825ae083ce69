import { getDistanceMeters, type Coordinates } from '../geo';
import type { Site } from '../workspace';
import type { PunchConflictReason, TimeEntry, TimeEntryFlag } from './contract';
import { findOpenBreak, getLastPunchTime } from './rules';

// The server applies these functions to the stored entry, and the phone applies them to its cached copy.

export const MAX_CLOCK_SKEW_MINUTES = 5;
export const MAX_BREAKS_PER_ENTRY = 100;

export type SiteGeofence = Pick<Site, 'lat' | 'lng' | 'clockRadiusM'>;

export interface PunchOutcome {
  entry: TimeEntry;
  /** Set when the punch could not be applied as it was recorded. */
  conflictReason?: PunchConflictReason;
}

interface LocationCheck {
  distanceM: number | null;
  flags: TimeEntryFlag[];
}

function checkLocation(location: Coordinates | null, site: SiteGeofence): LocationCheck {
  if (location === null) return { distanceM: null, flags: ['no_location'] };
  if (site.lat === null || site.lng === null) return { distanceM: null, flags: [] };
  const distanceM = getDistanceMeters(location, { lat: site.lat, lng: site.lng });
  return { distanceM: Math.round(distanceM), flags: distanceM > site.clockRadiusM ? ['off_site'] : [] };
}

export function addEntryFlags(entry: TimeEntry, addedFlags: TimeEntryFlag[]): TimeEntry {
  const flags = [...new Set([...entry.flags, ...addedFlags])];
  return { ...entry, flags, offSite: flags.includes('off_site') || flags.includes('no_location') };
}

export function createOpenEntry(
  punch: { entryId: string; siteId: string; location: Coordinates | null },
  occurredAt: string,
  site: SiteGeofence,
): TimeEntry {
  const { distanceM, flags } = checkLocation(punch.location, site);
  const entry: TimeEntry = {
    id: punch.entryId,
    siteId: punch.siteId,
    clockIn: occurredAt,
    clockOut: null,
    breaks: [],
    clockInDistanceM: distanceM,
    clockOutDistanceM: null,
    offSite: false,
    flags: [],
    status: 'open',
  };
  return addEntryFlags(entry, flags);
}

export function applyBreakStart(entry: TimeEntry, breakId: string, occurredAt: string): PunchOutcome {
  if (entry.breaks.some(({ id }) => id === breakId)) return { entry };
  if (entry.status !== 'open') return { entry, conflictReason: 'entry_not_open' };
  if (findOpenBreak(entry) || occurredAt < getLastPunchTime(entry) || entry.breaks.length >= MAX_BREAKS_PER_ENTRY) {
    return { entry, conflictReason: 'out_of_order' };
  }
  return { entry: { ...entry, breaks: [...entry.breaks, { id: breakId, start: occurredAt, end: null }] } };
}

/** Returns the time at which a closing punch takes effect. It never precedes the last punch. */
function getClosingTime(entry: TimeEntry, occurredAt: string): { end: string; conflictReason?: PunchConflictReason } {
  const lastPunchTime = getLastPunchTime(entry);
  return occurredAt < lastPunchTime ? { end: lastPunchTime, conflictReason: 'out_of_order' } : { end: occurredAt };
}

function closeOpenBreak(entry: TimeEntry, end: string): TimeEntry {
  return { ...entry, breaks: entry.breaks.map((entryBreak) => ({ ...entryBreak, end: entryBreak.end ?? end })) };
}

export function applyBreakEnd(entry: TimeEntry, breakId: string, occurredAt: string): PunchOutcome {
  if (entry.status !== 'open') return { entry, conflictReason: 'entry_not_open' };
  if (findOpenBreak(entry)?.id !== breakId) return { entry, conflictReason: 'out_of_order' };
  const { end, conflictReason } = getClosingTime(entry, occurredAt);
  return { entry: closeOpenBreak(entry, end), conflictReason };
}

export function applyClockOut(
  entry: TimeEntry,
  punch: { location: Coordinates | null; leftAt?: string },
  occurredAt: string,
  site: SiteGeofence,
): PunchOutcome {
  if (entry.status !== 'open') return { entry, conflictReason: 'entry_not_open' };
  const { end, conflictReason } = getClosingTime(entry, punch.leftAt ?? occurredAt);
  const { distanceM, flags }: LocationCheck = punch.leftAt
    ? { distanceM: null, flags: ['forgotten_clock_out'] }
    : checkLocation(punch.location, site);
  const closedEntry: TimeEntry = {
    ...closeOpenBreak(entry, end),
    clockOut: end,
    clockOutDistanceM: distanceM,
    status: 'closed',
  };
  return { entry: addEntryFlags(closedEntry, flags), conflictReason };
}
