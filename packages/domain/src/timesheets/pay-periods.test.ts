import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMinutes } from '../time';
import { createPayRuleSnapshot, getPayPeriod, getPayPeriodOfInstant, isInPayPeriod } from './pay-periods';

const WEEKLY_RULES = {
  timezone: 'America/Chicago',
  payPeriodStartDay: 1,
  payPeriodWeekCount: 1,
  payPeriodFirstDate: '2026-06-01',
  paidBreakLimitMinutes: 20,
  overtimeRule: 'weekly',
};
const PROPERTY_OPTIONS = { seed: 20_260_601, numRuns: 60 };

const createCalendar = (rules = {}) => ({ snapshots: [], currentRules: { ...WEEKLY_RULES, ...rules } });

function lockAndChangeRules(calendar, date, rules) {
  const snapshot = createPayRuleSnapshot(calendar, getPayPeriod(calendar, date));
  return {
    snapshots: snapshot ? [...calendar.snapshots, snapshot] : calendar.snapshots,
    currentRules: { ...calendar.currentRules, ...rules },
  };
}

test.each([
  { rules: {}, date: '2026-06-07', startDate: '2026-06-01', endDate: '2026-06-07' },
  { rules: {}, date: '2026-12-28', startDate: '2026-12-28', endDate: '2027-01-03' },
  { rules: { payPeriodStartDay: 0 }, date: '2026-06-07', startDate: '2026-06-07', endDate: '2026-06-13' },
  { rules: { payPeriodWeekCount: 2 }, date: '2026-06-14', startDate: '2026-06-01', endDate: '2026-06-14' },
  { rules: { payPeriodWeekCount: 2 }, date: '2026-05-31', startDate: '2026-05-18', endDate: '2026-05-31' },
])('$date is in $startDate to $endDate with $rules', ({ rules, date, startDate, endDate }) => {
  expect(getPayPeriod(createCalendar(rules), date)).toMatchObject({ startDate, endDate });
});

test('a period ends at local midnight across a daylight saving change', () => {
  expect(getPayPeriod(createCalendar(), '2026-03-08')).toMatchObject({
    start: '2026-03-02T06:00:00.000Z',
    end: '2026-03-09T05:00:00.000Z',
  });
});

test('a new start day shortens the first period after the locked one', () => {
  const calendar = lockAndChangeRules(createCalendar(), '2026-06-03', { payPeriodStartDay: 3 });

  expect(getPayPeriod(calendar, '2026-06-08')).toMatchObject({ startDate: '2026-06-08', endDate: '2026-06-09' });
});

describe('after any sequence of locks and changes', () => {
  const FIRST_DATE = '2026-02-23';
  const rulesArbitrary = fc.record({
    timezone: fc.constantFrom('America/Chicago', 'America/New_York', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'),
    payPeriodStartDay: fc.integer({ min: 0, max: 6 }),
    payPeriodWeekCount: fc.constantFrom(1, 2),
    payPeriodFirstDate: fc.integer({ min: 0, max: 13 }).map((dayCount) => addDays(FIRST_DATE, dayCount)),
    paidBreakLimitMinutes: fc.integer({ min: 0, max: 30 }),
    overtimeRule: fc.constantFrom('weekly', 'california', 'none'),
  });
  const historyArbitrary = fc
    .array(fc.record({ dayCount: fc.integer({ min: 0, max: 28 }), rules: rulesArbitrary }), {
      minLength: 1,
      maxLength: 5,
    })
    .map((steps) => {
      let calendar = createCalendar();
      const lockedPeriods = steps.map(({ dayCount, rules }) => {
        const period = getPayPeriod(calendar, addDays(FIRST_DATE, dayCount));
        calendar = lockAndChangeRules(calendar, period.startDate, rules);
        return period;
      });
      return { calendar, lockedPeriods };
    });

  test('a locked period is unchanged', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ calendar, lockedPeriods }) => {
        expect(lockedPeriods.map(({ startDate }) => getPayPeriod(calendar, startDate))).toEqual(lockedPeriods);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('each period starts where the previous one ends', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ calendar }) => {
        let period = getPayPeriod(calendar, FIRST_DATE);
        while (period.endDate < addDays(FIRST_DATE, 56)) {
          const nextPeriod = getPayPeriod(calendar, addDays(period.endDate, 1));
          expect(nextPeriod).toMatchObject({ startDate: addDays(period.endDate, 1), start: period.end });
          expect(nextPeriod.end >= nextPeriod.start).toBe(true);
          period = nextPeriod;
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an instant near the end of a locked period is inside the period that it maps to', () => {
    fc.assert(
      fc.property(historyArbitrary, fc.integer({ min: -1600, max: 1600 }), ({ calendar }, offsetMinutes) => {
        for (const { endAt } of calendar.snapshots) {
          const instant = addMinutes(endAt, offsetMinutes);
          expect(isInPayPeriod(getPayPeriodOfInstant(calendar, instant), instant)).toBe(true);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
