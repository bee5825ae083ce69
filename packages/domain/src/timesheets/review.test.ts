import { describe, expect, test } from 'vitest';
import { getTimesheetFlags, groupPunches, mergePunchGroup } from './review';

const getInstant = (time) => `2026-07-13T${time}:00.000Z`;
const ENTRY = {
  id: 'entry',
  siteId: 'site',
  clockIn: getInstant('09:00'),
  clockOut: getInstant('17:00'),
  breaks: [],
  flags: [],
  status: 'closed',
};
const OPEN_ENTRY = { ...ENTRY, clockOut: null, status: 'open' };

function createPunches(entryId, timesByKind) {
  return Object.entries(timesByKind).map(([kind, time]) => ({
    id: kind,
    entryId,
    siteId: 'site',
    kind,
    occurredAt: getInstant(time),
  }));
}

describe('getTimesheetFlags', () => {
  const getFlags = (entry, conflicts = []) =>
    getTimesheetFlags(entry, { conflicts, now: '2026-07-14T00:30:00.000Z', timezone: 'UTC' });

  test('flags an entry that is still open on the next day', () => {
    expect(getFlags(OPEN_ENTRY)).toEqual(['forgotten_clock_out']);
  });

  test('flags an entry that the punches of a second phone overlap', () => {
    expect(getFlags(ENTRY, createPunches('other', { clock_in: '08:00', clock_out: '18:00' }))).toEqual(['conflict']);
  });

  test('does not flag an entry for punches after it', () => {
    expect(getFlags(ENTRY, createPunches('other', { clock_in: '17:00', clock_out: '18:00' }))).toEqual([]);
  });
});

describe('mergePunchGroup', () => {
  const mergePunches = (timesByKind, entry) =>
    mergePunchGroup(groupPunches(createPunches('entry', timesByKind))[0], entry);

  test('builds an entry from the punches alone', () => {
    expect(
      mergePunches({ clock_in: '09:00', start_break: '12:00', end_break: '12:30', clock_out: '17:00' }),
    ).toMatchObject({
      clockIn: getInstant('09:00'),
      clockOut: getInstant('17:00'),
      breaks: [{ start: getInstant('12:00'), end: getInstant('12:30') }],
    });
  });

  test('closes an open entry and its open break at the clock-out punch', () => {
    const entry = { ...OPEN_ENTRY, breaks: [{ id: 'break', start: getInstant('14:50'), end: null }] };

    expect(mergePunches({ clock_out: '15:00' }, entry)).toMatchObject({
      clockOut: getInstant('15:00'),
      breaks: [{ end: getInstant('15:00') }],
    });
  });

  test('covers both the entry and the punches', () => {
    expect(mergePunches({ clock_in: '14:00', clock_out: '19:00' }, ENTRY)).toMatchObject({
      clockIn: getInstant('09:00'),
      clockOut: getInstant('19:00'),
    });
  });
});
