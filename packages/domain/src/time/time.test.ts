import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  convertLocalTimeToInstant,
  formatDateRange,
  formatDuration,
  formatStopwatch,
  formatTimeRange,
  getInstantRange,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  getWeekday,
  getWorkweek,
  getWorkweekOfDate,
  isValidTimezone,
} from '.';

const CHICAGO = 'America/Chicago';

test.each([
  ['standard time', '2026-03-06', '17:00', '2026-03-06T23:00:00.000Z'],
  ['daylight saving time', '2026-07-06', '08:00', '2026-07-06T13:00:00.000Z'],
  ['a repeated time, as its first occurrence', '2026-11-01', '01:30', '2026-11-01T06:30:00.000Z'],
  ['a skipped time, moved forward', '2026-03-08', '02:30', '2026-03-08T08:30:00.000Z'],
])('convertLocalTimeToInstant converts %s', (_name, date, time, expectedInstant) => {
  expect(convertLocalTimeToInstant(date, time, CHICAGO)).toBe(expectedInstant);
});

test.each([
  ['2026-11-01T06:59:59.999Z', CHICAGO, '01:59'],
  ['2026-11-01T07:00:00.000Z', CHICAGO, '01:00'],
  ['2026-11-01T07:00:00.000Z', 'Asia/Kathmandu', '12:45'],
])('getLocalTime(%s, %s) is %s', (instant, timezone, expectedTime) => {
  expect(getLocalTime(instant, timezone)).toBe(expectedTime);
});

test.each([
  [CHICAGO, '2026-07-15T04:59:59.999Z', '2026-07-15T05:00:00.000Z'],
  ['Asia/Kathmandu', '2026-07-14T18:14:59.999Z', '2026-07-14T18:15:00.000Z'],
])('getLocalDate changes at midnight in %s', (timezone, lastInstant, midnight) => {
  expect([getLocalDate(lastInstant, timezone), getLocalDate(midnight, timezone)]).toEqual(['2026-07-14', '2026-07-15']);
});

test('getWorkweek uses the local date of the instant', () => {
  expect(getWorkweek('2026-06-08T03:00:00.000Z', CHICAGO, 1)).toEqual({
    startDate: '2026-06-01',
    endDate: '2026-06-07',
  });
});

test('a workweek contains its date and starts on payPeriodStartDay', () => {
  const property = fc.property(fc.nat(2000), fc.nat(6), (dayOffset, startDay) => {
    const date = addDays('2025-01-01', dayOffset);
    const { startDate, endDate } = getWorkweekOfDate(date, startDay);
    expect([startDate <= date, date <= endDate, getWeekday(startDate)]).toEqual([true, true, startDay]);
  });

  fc.assert(property, { seed: 1 });
});

test('the day on which daylight saving time ends has 25 hours', () => {
  const { start, end } = getInstantRange({ startDate: '2026-11-01', endDate: '2026-11-01' }, CHICAGO);

  expect(getMinutesBetween(start, end)).toBe(25 * 60);
});

test.each([
  [CHICAGO, true],
  ['UTC', true],
  ['Chicago', false],
  ['America/Austin', false],
  ['CST', false],
  ['+05:00', false],
  ['', false],
])('isValidTimezone(%j) is %s', (timezone, isValid) => {
  expect(isValidTimezone(timezone)).toBe(isValid);
});

test.each([
  [450, '7 h 30 m'],
  [480, '8 h 0 m'],
  [30, '30 m'],
  [59.6, '1 h 0 m'],
])('formatDuration(%d) is %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('formatStopwatch pads minutes and seconds', () => {
  expect(formatStopwatch(247.05)).toBe('4:07:03');
});

test.each([
  ['2027-01-11', '2027-01-17', 'en', 'Jan 11 – 17'],
  ['2027-01-11', '2027-01-17', 'es', '11 – 17 ene'],
  ['2026-12-28', '2027-01-03', 'en', 'Dec 28 – Jan 3'],
])('formatDateRange(%s, %s, %s) is %s', (startDate, endDate, language, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, language)).toBe(expectedText);
});

test('formatTimeRange names the half of the day once when both ends share it', () => {
  expect(formatTimeRange('2026-07-14T16:00:00Z', '2026-07-14T16:30:00Z', CHICAGO)).toBe('11:00 – 11:30 AM');
});
