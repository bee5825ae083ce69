import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMinutes, convertLocalTimeToInstant, MILLISECONDS_PER_MINUTE } from '../time';
import { getEntryDurationMinutes } from '../time-clock';
import { attributePay, getDailyPaidMs, getPaidTime, MILLISECONDS_PER_HOUR, sumPay } from './pay';
import { getPayPeriod } from './pay-periods';

const TIMEZONE = 'America/Chicago';
const MONDAY = '2026-06-01';
const PROPERTY_OPTIONS = { seed: 20_260_601, numRuns: 300 };

function createPeriod(rules = {}, date = MONDAY) {
  const currentRules = {
    timezone: TIMEZONE,
    payPeriodStartDay: 1,
    payPeriodWeekCount: 1,
    payPeriodFirstDate: MONDAY,
    paidBreakLimitMinutes: 20,
    overtimeRule: 'weekly',
    ...rules,
  };
  return getPayPeriod({ snapshots: [], currentRules }, date);
}

function createEntry(dayIndex, hours, { startTime = '06:00', breakMinutes = [] } = {}) {
  const clockIn = convertLocalTimeToInstant(addDays(MONDAY, dayIndex), startTime, TIMEZONE);
  const breaks = breakMinutes.map((minutes, index) => {
    const start = addMinutes(clockIn, (index + 1) * 60);
    return { id: String(index), start, end: addMinutes(start, minutes) };
  });
  return { clockIn, clockOut: addMinutes(clockIn, hours * 60), breaks, status: 'closed' };
}

const createDailyEntries = (dailyHours) => dailyHours.map((hours, dayIndex) => createEntry(dayIndex, hours));
const getRateHours = (pay) => [pay.regularMs, pay.overtimeMs, pay.doubleTimeMs].map((ms) => ms / MILLISECONDS_PER_HOUR);
const getTotalRateHours = (rules, entries) => getRateHours(sumPay(attributePay(createPeriod(rules), entries)));

describe('paid breaks', () => {
  test.each([
    { breakMinutes: [20], paidBreakMinutes: 20, paidMinutes: 480 },
    { breakMinutes: [20 + 1 / 60], paidBreakMinutes: 0, paidMinutes: 460 - 1 / 60 },
    { breakMinutes: [30], paidBreakMinutes: 0, paidMinutes: 450 },
    { breakMinutes: [15, 15, 30], paidBreakMinutes: 30, paidMinutes: 450 },
  ])('pays $paidBreakMinutes minutes of breaks $breakMinutes', ({ breakMinutes, paidBreakMinutes, paidMinutes }) => {
    expect(getPaidTime(createEntry(0, 8, { breakMinutes }), 20)).toMatchObject({
      paidBreakMs: paidBreakMinutes * MILLISECONDS_PER_MINUTE,
      paidMs: Math.round(paidMinutes * MILLISECONDS_PER_MINUTE),
    });
  });

  test('counts paid breaks toward overtime', () => {
    const entries = [0, 1, 2, 3, 4].map((dayIndex) => createEntry(dayIndex, 8.25, { breakMinutes: [15] }));

    expect(getTotalRateHours({}, entries)).toEqual([40, 1.25, 0]);
  });

  test.each([{ status: 'voided' }, { status: 'open', clockOut: null }])(
    'pays nothing for an entry with status=$status',
    (values) => {
      expect(getPaidTime({ ...createEntry(0, 8), ...values }, 20).paidMs).toBe(0);
    },
  );
});

describe('overtime', () => {
  test.each([
    { overtimeRule: 'weekly', dailyHours: [8, 8, 8, 8, 8], expected: [40, 0, 0] },
    { overtimeRule: 'weekly', dailyHours: [14, 14, 14], expected: [40, 2, 0] },
    { overtimeRule: 'none', dailyHours: [14, 14, 14, 14], expected: [56, 0, 0] },
    { overtimeRule: 'california', dailyHours: [13], expected: [8, 4, 1] },
    { overtimeRule: 'california', dailyHours: [10, 10, 10, 10, 8], expected: [40, 8, 0] },
    { overtimeRule: 'california', dailyHours: [8, 8, 8, 8, 8, 13], expected: [40, 12, 1] },
    { overtimeRule: 'california', dailyHours: [4, 4, 4, 4, 4, 4, 10], expected: [24, 8, 2] },
    { overtimeRule: 'california', dailyHours: [4, 4, 0, 4, 4, 4, 10], expected: [28, 2, 0] },
  ])('$overtimeRule splits $dailyHours into $expected', ({ overtimeRule, dailyHours, expected }) => {
    expect(getTotalRateHours({ overtimeRule }, createDailyEntries(dailyHours))).toEqual(expected);
  });

  test('california sums the entries of one day', () => {
    const entries = [createEntry(0, 6), createEntry(0, 7, { startTime: '14:00' })];

    expect(getTotalRateHours({ overtimeRule: 'california' }, entries)).toEqual([8, 4, 1]);
  });

  test('does not average the two weeks of a period', () => {
    const entries = createDailyEntries([10, 10, 10, 10, 10, 0, 0, 10, 10, 10]);

    expect(getTotalRateHours({ payPeriodWeekCount: 2 }, entries)).toEqual([70, 10, 0]);
  });

  test('attributes overtime to the latest entries, whatever the input order', () => {
    const entries = attributePay(createPeriod(), createDailyEntries([15, 15, 15, 5]).reverse());

    expect(entries.map(({ pay }) => pay.overtimeMs / MILLISECONDS_PER_HOUR)).toEqual([0, 0, 5, 5]);
  });
});

describe('properties', () => {
  const createSecondsArbitrary = (maxMinutes) => fc.integer({ min: 0, max: maxMinutes * 60 });
  const shiftsArbitrary = fc.array(
    fc.record({
      gapSeconds: createSecondsArbitrary(14 * 60),
      segments: fc.array(
        fc.record({ workSeconds: createSecondsArbitrary(5 * 60), breakSeconds: createSecondsArbitrary(40) }),
        { maxLength: 3 },
      ),
      lastWorkSeconds: createSecondsArbitrary(8 * 60),
    }),
    { maxLength: 24, size: 'max' },
  );

  function createConsecutiveEntries(start, shifts) {
    let instant = start;
    const advanceSeconds = (seconds) => (instant = addMinutes(instant, seconds / 60));
    return shifts.map(({ gapSeconds, segments, lastWorkSeconds }) => ({
      status: 'closed',
      clockIn: advanceSeconds(gapSeconds),
      breaks: segments.map(({ workSeconds, breakSeconds }, index) => ({
        id: String(index),
        start: advanceSeconds(workSeconds),
        end: advanceSeconds(breakSeconds),
      })),
      clockOut: advanceSeconds(lastWorkSeconds),
    }));
  }

  const timesheetArbitrary = fc
    .record({
      overtimeRule: fc.constantFrom('weekly', 'california', 'none'),
      payPeriodWeekCount: fc.constantFrom(1, 2),
      payPeriodStartDay: fc.integer({ min: 0, max: 6 }),
      paidBreakLimitMinutes: fc.integer({ min: 0, max: 45 }),
      // The first and the last date have a daylight saving change.
      date: fc.constantFrom('2026-03-08', '2026-07-14', '2026-11-01'),
      shifts: shiftsArbitrary,
    })
    .map(({ date, shifts, ...rules }) => {
      const period = createPeriod(rules, date);
      const punchedEntries = createConsecutiveEntries(period.start, shifts).filter(
        ({ clockIn }) => clockIn < period.end,
      );
      return { period, rules, punchedEntries, entries: attributePay(period, punchedEntries) };
    });

  const assertProperty = (predicate) => fc.assert(fc.property(timesheetArbitrary, predicate), PROPERTY_OPTIONS);

  test('regular, overtime and double time sum to the paid time of each entry', () => {
    assertProperty(({ entries }) => {
      for (const { pay } of entries) expect(pay.regularMs + pay.overtimeMs + pay.doubleTimeMs).toBe(pay.paidMs);
    });
  });

  test('the three rates sum to the elapsed time of the period minus its long breaks', () => {
    assertProperty(({ entries, punchedEntries, rules }) => {
      const getSpanMs = (start, end) => Date.parse(end) - Date.parse(start);
      const elapsedMs = punchedEntries.map(({ clockIn, clockOut }) => getSpanMs(clockIn, clockOut));
      const longBreakMs = punchedEntries
        .flatMap(({ breaks }) => breaks.map(({ start, end }) => getSpanMs(start, end)))
        .filter((breakMs) => breakMs > rules.paidBreakLimitMinutes * MILLISECONDS_PER_MINUTE);
      const sumAll = (values) => values.reduce((total, value) => total + value, 0);
      const { regularMs, overtimeMs, doubleTimeMs } = sumPay(entries);

      expect(regularMs + overtimeMs + doubleTimeMs).toBe(sumAll(elapsedMs) - sumAll(longBreakMs));
    });
  });

  test('no figure is negative', () => {
    assertProperty(({ entries }) => {
      expect(entries.flatMap(({ pay }) => Object.values(pay)).filter((ms) => ms < 0)).toEqual([]);
    });
  });

  test('worked time equals the entry duration', () => {
    assertProperty(({ entries }) => {
      for (const entry of entries) {
        expect(entry.pay.workedMs / MILLISECONDS_PER_MINUTE).toBe(getEntryDurationMinutes(entry));
      }
    });
  });

  test('regular time stays within 40 hours a week under an overtime rule', () => {
    assertProperty(({ entries, rules }) => {
      fc.pre(rules.overtimeRule !== 'none');

      expect(sumPay(entries).regularMs).toBeLessThanOrEqual(rules.payPeriodWeekCount * 40 * MILLISECONDS_PER_HOUR);
    });
  });

  test('the daily figures sum to the paid time', () => {
    assertProperty(({ period, entries }) => {
      expect(getDailyPaidMs(period, entries).reduce((total, ms) => total + ms)).toBe(sumPay(entries).paidMs);
    });
  });
});
