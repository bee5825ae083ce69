import { describe, expect, test } from 'vitest';
import { getAttendanceStatus } from './attendance';
import {
  findNextShift,
  findWorkedShift,
  formatCompactTime,
  formatShiftHours,
  getScheduledMinutes,
  getShiftTimes,
} from './shift-rules';

const TIMEZONE = 'America/Chicago';
const createShift = (date, startTime, endTime) => getShiftTimes({ date, startTime, endTime }, TIMEZONE);
const getInstant = (time) => createShift('2026-07-14', time, time).start;

describe('getShiftTimes', () => {
  test('ends an overnight shift on the next day', () => {
    expect(createShift('2026-06-05', '22:00', '06:00').end).toBe('2026-06-06T11:00:00.000Z');
  });

  test('treats equal times as a whole day', () => {
    expect(getScheduledMinutes([createShift('2026-06-05', '07:00', '07:00')])).toBe(1440);
  });

  test('includes the hour that the end of daylight saving repeats', () => {
    expect(getScheduledMinutes([createShift('2026-10-31', '22:00', '06:00')])).toBe(540);
  });
});

describe('the shift shown on Home', () => {
  const morning = createShift('2026-07-14', '07:00', '11:00');
  const evening = createShift('2026-07-14', '17:00', '21:00');
  const shifts = [morning, evening];

  test.each([
    ['06:00', morning],
    ['10:59', morning],
    ['11:00', evening],
    ['21:00', undefined],
  ])('findNextShift at %s', (time, expected) => {
    expect(findNextShift(shifts, getInstant(time))).toBe(expected);
  });

  test.each([
    ['an early clock-in belongs to the coming shift', '06:30', '06:45', morning],
    ['a shift stays the worked one after its end', '07:00', '12:00', morning],
    ['a later shift replaces it once it starts', '07:00', '17:30', evening],
    ['a clock-in hours from any shift has none', '12:00', '12:30', undefined],
  ])('findWorkedShift: %s', (_name, clockInTime, time, expected) => {
    expect(findWorkedShift(shifts, getInstant(clockInTime), getInstant(time))).toBe(expected);
  });
});

test.each([
  ['07:00', '15:00', '7:00 AM – 3:00 PM'],
  ['12:00', '20:00', '12:00 – 8:00 PM'],
  ['09:00', '06:00', '9:00 AM – 6:00 AM'],
])('formatShiftHours formats %s to %s', (startTime, endTime, expected) => {
  expect(formatShiftHours({ startTime, endTime })).toBe(expected);
});

test.each([
  ['07:00', '7a'],
  ['12:30', '12:30p'],
  ['00:00', '12a'],
])('formatCompactTime formats %s', (time, expected) => {
  expect(formatCompactTime(time)).toBe(expected);
});

test.each([
  ['expected', '09:05', 'expected'],
  ['expected', '09:06', 'late'],
  ['on_break', '10:00', 'on_break'],
])('getAttendanceStatus of state=%s since 09:00, at %s', (state, time, expected) => {
  expect(getAttendanceStatus({ state, since: getInstant('09:00') }, getInstant(time))).toBe(expected);
});
