import { expect, test } from 'vitest';
import { getInspectionScore, getInspectionTaskDueAt } from './rules';

test.each([
  [['pass', 'pass', 'fail'], 67],
  [['pass', 'na'], 100],
  [['fail', 'na'], 0],
  [['pass', 'fail', null], 50],
  [['na', 'na'], null],
])('outcomes %j score %s', (outcomes, expectedScore) => {
  expect(getInspectionScore(outcomes.map((outcome) => ({ outcome })))).toBe(expectedScore);
});

test('a task spawned on the evening before a daylight-saving change is due at 17:00 on the next day', () => {
  expect(getInspectionTaskDueAt('2026-03-08T02:00:00.000Z', 'America/Chicago')).toBe('2026-03-08T22:00:00.000Z');
});
