import { describe, expect, test } from 'vitest';
import { convertLocalTimeToInstant } from '../time';
import { getEntryDurationMinutes } from '../time-clock';
import { convertLocalEntryTimes, getEntryTimeProblems, getLocalEntryTimes } from './entry-edits';

const TIMEZONE = 'America/Chicago';
const getInstant = (time, date = '2026-07-13') => time && convertLocalTimeToInstant(date, time, TIMEZONE);

function editEntry(original, changedValues) {
  return convertLocalEntryTimes({ ...getLocalEntryTimes(original, TIMEZONE), ...changedValues }, TIMEZONE, original);
}

describe('convertLocalEntryTimes', () => {
  test('keeps a clock-in in the repeated hour when only the clock-out is edited', () => {
    const original = { clockIn: '2026-11-01T07:05:00.000Z', clockOut: '2026-11-01T13:00:00.000Z', breaks: [] };

    const edited = editEntry(original, { clockOutTime: '06:00' });

    expect([edited.clockIn, getEntryDurationMinutes(edited)]).toEqual([original.clockIn, 295]);
  });

  test('uses the UTC offset of the entry’s date, before a daylight saving change', () => {
    const original = { clockIn: '2026-03-06T15:00:00.000Z', clockOut: null, breaks: [] };

    expect(editEntry(original, { clockOutTime: '17:00' }).clockOut).toBe('2026-03-06T23:00:00.000Z');
  });

  test('keeps the seconds of unchanged punches', () => {
    const original = {
      clockIn: '2026-07-13T14:00:41.250Z',
      clockOut: '2026-07-13T22:00:07.000Z',
      breaks: [{ id: 'lunch', start: '2026-07-13T17:00:59.000Z', end: '2026-07-13T17:20:30.000Z' }],
    };

    expect(editEntry(original, {})).toEqual(original);
  });

  test('selects the second occurrence of a repeated time when the first precedes the clock-in', () => {
    const original = { clockIn: '2026-11-01T07:05:00.000Z', clockOut: null, breaks: [] };

    expect(editEntry(original, { clockOutTime: '01:45' }).clockOut).toBe('2026-11-01T07:45:00.000Z');
  });

  test('puts a break after midnight on the second date of a night shift', () => {
    const original = { clockIn: getInstant('22:00'), clockOut: getInstant('06:00', '2026-07-14'), breaks: [] };

    const edited = editEntry(original, { breaks: [{ id: 'meal', startTime: '02:00', endTime: '02:30' }] });

    expect(edited.breaks[0].start).toBe(getInstant('02:00', '2026-07-14'));
  });

  test('moves the breaks with the date', () => {
    const breaks = [{ id: 'lunch', start: getInstant('12:00'), end: getInstant('12:30') }];
    const original = { clockIn: getInstant('09:00'), clockOut: getInstant('17:00'), breaks };

    const edited = editEntry(original, { clockInDate: '2026-07-12', clockOutDate: '2026-07-12' });

    expect(edited.breaks[0].start).toBe(getInstant('12:00', '2026-07-12'));
  });
});

describe('getEntryTimeProblems', () => {
  function getProblems({ clockIn = '09:00', clockOut = '17:00', breaks = [] }) {
    const entry = {
      clockIn: getInstant(clockIn),
      clockOut: getInstant(clockOut),
      breaks: breaks.map(([start, end], index) => ({
        id: String(index),
        start: getInstant(start),
        end: getInstant(end),
      })),
    };
    return getEntryTimeProblems(entry, getInstant('20:00'));
  }

  test.each([
    [
      {
        breaks: [
          ['09:00', '12:00'],
          ['12:00', '17:00'],
        ],
      },
      {},
    ],
    [{ clockOut: null, breaks: [['12:00', null]] }, {}],
    [{ clockOut: '09:00' }, { clockOut: 'clock_out_before_clock_in' }],
    [{ clockOut: '21:00' }, { clockOut: 'time_in_future' }],
    [{ clockIn: '21:00', clockOut: null }, { clockIn: 'time_in_future' }],
    [{ breaks: [['08:50', '09:10']] }, { 'breaks.0': 'break_outside_entry' }],
    [{ breaks: [['16:50', '17:10']] }, { 'breaks.0': 'break_outside_entry' }],
    [{ breaks: [['12:30', '12:00']] }, { 'breaks.0': 'break_end_before_start' }],
    [{ breaks: [['12:00', null]] }, { 'breaks.0': 'break_end_required' }],
    [
      {
        breaks: [
          ['12:00', '12:30'],
          ['11:45', '12:15'],
        ],
      },
      { 'breaks.1': 'breaks_overlap' },
    ],
    [
      {
        clockOut: null,
        breaks: [
          ['12:00', null],
          ['13:00', '13:15'],
        ],
      },
      { 'breaks.1': 'breaks_overlap' },
    ],
  ])('%j has the problems %j', (times, expected) => {
    expect(getProblems(times)).toEqual(expected);
  });

  test('refuses an entry over 48 hours', () => {
    const entry = { clockIn: getInstant('09:00', '2026-07-11'), clockOut: getInstant('09:01'), breaks: [] };

    expect(getEntryTimeProblems(entry, getInstant('20:00'))).toEqual({ clockOut: 'entry_too_long' });
  });
});
