import { expect, test } from 'vitest';
import { getDistanceMeters } from '../geo';
import { addMinutes } from '../time';
import {
  applyBreakStart,
  applyClockOut,
  createOpenEntry,
  getReviewFlags,
  getWorkedMinutes,
  isClockOutProbablyForgotten,
} from '.';

const CLOCK_IN = '2026-07-14T14:00:00.000Z';
const SITE = { lat: 30, lng: -97, clockRadiusM: 200 };
const entry = createOpenEntry({ entryId: 'entry', siteId: 'site', location: SITE }, CLOCK_IN, SITE);

test('getDistanceMeters gives the distance from Austin to Dallas', () => {
  expect(getDistanceMeters({ lat: 30.2672, lng: -97.7431 }, { lat: 32.7767, lng: -96.797 }) / 1000).toBeCloseTo(293, 0);
});

test('a clock-in at a site with no position is not offSite', () => {
  const siteWithoutPosition = { ...SITE, lat: null, lng: null };

  expect(
    createOpenEntry({ entryId: 'entry', siteId: 'site', location: SITE }, CLOCK_IN, siteWithoutPosition).offSite,
  ).toBe(false);
});

test('worked time stands still during an open break', () => {
  const { entry: entryOnBreak } = applyBreakStart(entry, 'break', addMinutes(CLOCK_IN, 60));

  expect(getWorkedMinutes(entryOnBreak, addMinutes(CLOCK_IN, 90))).toBe(60);
});

test('applying the same break start twice adds one break', () => {
  const { entry: entryOnBreak } = applyBreakStart(entry, 'break', addMinutes(CLOCK_IN, 60));

  expect(applyBreakStart(entryOnBreak, 'break', addMinutes(CLOCK_IN, 60))).toEqual({ entry: entryOnBreak });
});

test.each([
  [960, []],
  [961, ['over_16_hours']],
])('an entry of %i minutes has the flags %j', (minutes, expectedFlags) => {
  const { entry: closedEntry } = applyClockOut(entry, { location: SITE }, addMinutes(CLOCK_IN, minutes), SITE);

  expect(getReviewFlags(closedEntry, CLOCK_IN)).toEqual(expectedFlags);
});

test.each([
  ['a day shift, the next morning', '2026-07-14T14:00:00.000Z', '2026-07-15T12:00:00.000Z', true],
  ['a night shift, before its end', '2026-07-15T03:00:00.000Z', '2026-07-15T11:00:00.000Z', false],
  ['a long shift, on the same date', '2026-07-14T11:00:00.000Z', '2026-07-15T02:00:00.000Z', false],
])('isClockOutProbablyForgotten for %s', (_name, clockIn, now, isForgotten) => {
  expect(isClockOutProbablyForgotten({ ...entry, clockIn }, now, 'America/Chicago')).toBe(isForgotten);
});
