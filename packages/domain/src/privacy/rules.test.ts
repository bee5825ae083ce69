import { expect, test } from 'vitest';
import { getDeletionDueDate, getLatestDeletionReminderDate } from './rules';

test('the due date is 30 days after the request', () => {
  expect(getDeletionDueDate('2027-01-31')).toBe('2027-03-02');
});

test.each([
  ['2026-08-05', null],
  ['2026-08-06', '2026-08-06'],
  ['2026-08-12', '2026-08-06'],
  ['2026-08-13', '2026-08-13'],
  ['2026-08-19', '2026-08-19'],
  ['2026-08-20', '2026-08-20'],
  ['2026-08-26', '2026-08-20'],
  ['2026-08-27', '2026-08-27'],
])('with dueDate=2026-08-20, the latest reminder date on %s is %s', (today, expectedDate) => {
  expect(getLatestDeletionReminderDate('2026-08-20', today)).toBe(expectedDate);
});
