import { describe, expect, test } from 'vitest';
import { listDates } from '../time';
import { listWeekdayWindows, replaceWeekdayWindows, WHOLE_DAY_TIMES } from './availability';
import { getShiftTimes } from './shift-rules';
import { findOverlappingShift, getShiftWarnings } from './warnings';

const MONDAY = 1;
const NO_COMMITMENTS = { availability: null, approvedTimeOff: [], shifts: [] };

function createShift(date, startTime, endTime) {
  return { id: `${date} ${startTime}`, ...getShiftTimes({ date, startTime, endTime }, 'America/Chicago') };
}

const createWindow = (weekday, startTime, endTime) => ({ weekday, startTime, endTime });
const getWarnings = (shift, commitments) => getShiftWarnings(shift, { ...NO_COMMITMENTS, ...commitments }, MONDAY);

describe('approved time off on Feb 18', () => {
  const approvedTimeOff = [{ startDate: '2026-02-18', endDate: '2026-02-18' }];

  test.each([
    ['22:00', []],
    ['00:00', []],
    ['02:00', ['on_time_off']],
  ])('a Feb 17 shift that ends at %s', (endTime, expected) => {
    expect(getWarnings(createShift('2026-02-17', '18:00', endTime), { approvedTimeOff })).toEqual(expected);
  });

  test('a shift that starts at midnight on Feb 19 has no warning', () => {
    expect(getWarnings(createShift('2026-02-19', '00:00', '08:00'), { approvedTimeOff })).toEqual([]);
  });
});

describe('availability', () => {
  const tuesdayShift = createShift('2026-07-14', '07:00', '15:00');
  const saturdayNightShift = createShift('2026-07-18', '22:00', '06:00');
  const sundayMorningShift = createShift('2026-07-19', '01:00', '05:00');

  test.each([
    ['availability that was never set', tuesdayShift, null],
    ['a window with the same bounds', tuesdayShift, [createWindow(2, '07:00', '15:00')]],
    ['two adjacent windows', tuesdayShift, [createWindow(2, '12:00', '18:00'), createWindow(2, '06:00', '12:00')]],
    ['an overnight window', saturdayNightShift, [createWindow(6, '20:00', '06:00')]],
    ['two whole days', saturdayNightShift, [createWindow(6, '00:00', '00:00'), createWindow(0, '00:00', '00:00')]],
    ['an overnight window of the day before', sundayMorningShift, [createWindow(6, '20:00', '06:00')]],
  ])('%s covers the shift', (_name, shift, availability) => {
    expect(getWarnings(shift, { availability })).toEqual([]);
  });

  test.each([
    ['no window at all', tuesdayShift, []],
    ['a window on another weekday', tuesdayShift, [createWindow(3, '07:00', '15:00')]],
    ['a window that ends a minute early', tuesdayShift, [createWindow(2, '07:00', '14:59')]],
    ['two windows with a gap', tuesdayShift, [createWindow(2, '06:00', '11:00'), createWindow(2, '12:00', '18:00')]],
    ['only the first day of an overnight shift', saturdayNightShift, [createWindow(6, '00:00', '00:00')]],
  ])('%s causes a warning', (_name, shift, availability) => {
    expect(getWarnings(shift, { availability })).toEqual(['outside_availability']);
  });

  test('setting the first weekday leaves the others available', () => {
    const windows = replaceWeekdayWindows(null, [2], []);

    expect([2, 3].map((weekday) => listWeekdayWindows(windows, weekday))).toEqual([[], [WHOLE_DAY_TIMES]]);
  });
});

describe('weekly hours', () => {
  const dates = listDates({ startDate: '2026-07-13', endDate: '2026-07-17' });
  const fortyHours = dates.map((date) => createShift(date, '07:00', '15:00'));

  test('exactly 40 hours has no warning', () => {
    expect(getWarnings(fortyHours[0], { shifts: fortyHours.slice(1) })).toEqual([]);
  });

  test('one minute over 40 hours has a warning', () => {
    expect(getWarnings(createShift('2026-07-19', '07:00', '07:01'), { shifts: fortyHours })).toEqual(['over_40_hours']);
  });

  test('an edited shift replaces its stored copy', () => {
    expect(getWarnings(createShift('2026-07-13', '07:00', '14:00'), { shifts: fortyHours })).toEqual([]);
  });

  test('shifts of another workweek do not count', () => {
    expect(getWarnings(createShift('2026-07-20', '07:00', '15:00'), { shifts: fortyHours })).toEqual([]);
  });
});

test.each([
  ['14:59', true],
  ['15:00', false],
])('findOverlappingShift of a shift from %s, after one that ends at 15:00', (startTime, isOverlapExpected) => {
  const commitments = { ...NO_COMMITMENTS, shifts: [createShift('2026-07-14', '07:00', '15:00')] };

  const overlappingShift = findOverlappingShift(createShift('2026-07-14', startTime, '20:00'), commitments);

  expect(overlappingShift !== undefined).toBe(isOverlapExpected);
});
