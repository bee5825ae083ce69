import { getMillisecondsBetween, getMinutesBetween } from '../time';
import {
  getReviewFlags,
  isClockOutProbablyForgotten,
  MAX_CLOCK_SKEW_MINUTES,
  type Break,
  type PunchConflict,
  type PunchKind,
  type TimeEntry,
} from '../time-clock';
import type { TimeEntryValues, TimesheetFlag } from './schemas';

/** The unapplied punches of one shift, in time order. */
export interface PunchGroup<Punch extends PunchConflict = PunchConflict> {
  firstPunch: Punch;
  lastPunch: Punch;
  punches: Punch[];
}

export interface ReviewContext {
  /** The unresolved conflicts of the entries' member. */
  conflicts: PunchConflict[];
  now: string;
  timezone: string;
}

function sortByTime<Item extends { occurredAt: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => getMillisecondsBetween(second.occurredAt, first.occurredAt));
}

export function groupPunches<Punch extends PunchConflict>(punches: Punch[]): PunchGroup<Punch>[] {
  const groupsByEntryId = new Map<string, PunchGroup<Punch>>();
  for (const punch of sortByTime(punches)) {
    const group = groupsByEntryId.get(punch.entryId);
    groupsByEntryId.set(punch.entryId, {
      firstPunch: group?.firstPunch ?? punch,
      lastPunch: punch,
      punches: [...(group?.punches ?? []), punch],
    });
  }
  return [...groupsByEntryId.values()];
}

/** Returns whether the punches were meant for `entry`, or cover time that the closed `entry` covers. */
export function isEntryOfPunchGroup(entry: TimeEntry, { firstPunch, lastPunch }: PunchGroup): boolean {
  if (entry.status === 'voided') return false;
  if (entry.id === firstPunch.entryId) return true;
  return entry.clockOut !== null && firstPunch.occurredAt < entry.clockOut && lastPunch.occurredAt >= entry.clockIn;
}

export function getTimesheetFlags(entry: TimeEntry, { conflicts, now, timezone }: ReviewContext): TimesheetFlag[] {
  if (entry.status === 'voided') return [];
  const flags = new Set<TimesheetFlag>(getReviewFlags(entry, now));
  if (isClockOutProbablyForgotten(entry, now, timezone)) flags.add('forgotten_clock_out');
  if (groupPunches(conflicts).some((group) => isEntryOfPunchGroup(entry, group))) flags.add('conflict');
  return [...flags];
}

/** A phone with a wrong clock can record a clock-out in the future. */
export function hasEntryEnded({ clockOut }: TimeEntry, now: string): boolean {
  return clockOut !== null && getMinutesBetween(now, clockOut) <= MAX_CLOCK_SKEW_MINUTES;
}

/** Bulk approval leaves flagged entries out, so that a manager looks at each of them. */
export function isBulkApprovable(entry: TimeEntry, context: ReviewContext): boolean {
  return (
    entry.status === 'closed' && hasEntryEnded(entry, context.now) && getTimesheetFlags(entry, context).length === 0
  );
}

type PunchTime = Pick<PunchConflict, 'id' | 'kind' | 'occurredAt'>;

function listEntryPunches(entry: TimeEntry): PunchTime[] {
  const createPunch = (id: string, kind: PunchKind, occurredAt: string | null): PunchTime[] =>
    occurredAt === null ? [] : [{ id, kind, occurredAt }];
  return [
    ...createPunch(entry.id, 'clock_in', entry.clockIn),
    ...entry.breaks.flatMap(({ id, start, end }) => [
      ...createPunch(id, 'start_break', start),
      ...createPunch(id, 'end_break', end),
    ]),
    ...createPunch(entry.id, 'clock_out', entry.clockOut),
  ];
}

function listPunchedBreaks(sortedPunches: PunchTime[]): Break[] {
  const breaks: Break[] = [];
  for (const { id, kind, occurredAt } of sortedPunches) {
    const openBreak = breaks.find(({ end }) => end === null);
    if (kind === 'start_break' && !openBreak) breaks.push({ id, start: occurredAt, end: null });
    if ((kind === 'end_break' || kind === 'clock_out') && openBreak) openBreak.end = occurredAt;
  }
  return breaks;
}

/** Proposes the entry that covers both `group` and `entry`: the earliest punch to the latest clock-out. */
export function mergePunchGroup(group: PunchGroup, entry?: TimeEntry): TimeEntryValues {
  const punches = sortByTime([...(entry ? listEntryPunches(entry) : []), ...group.punches]);
  return {
    siteId: entry?.siteId ?? group.firstPunch.siteId,
    clockIn: (punches[0] ?? group.firstPunch).occurredAt,
    clockOut: punches.filter(({ kind }) => kind === 'clock_out').at(-1)?.occurredAt ?? null,
    breaks: listPunchedBreaks(punches),
  };
}
