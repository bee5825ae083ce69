import { expect, test } from 'vitest';
import { matchesTaskFilter, TASK_FILTERS } from './rules';

const TIMEZONE = 'America/Chicago';
/** 20:00 on July 14 in `TIMEZONE`. */
const NOW = '2026-07-15T01:00:00.000Z';

test.each([
  ['open', '2026-07-14T04:59:00.000Z', ['overdue']],
  ['open', '2026-07-14T05:00:00.000Z', ['today', 'overdue']],
  ['open', '2026-07-15T04:59:00.000Z', ['today']],
  ['open', '2026-07-15T05:00:00.000Z', ['upcoming']],
  ['done', '2026-07-14T05:00:00.000Z', ['done']],
  ['cancelled', '2026-07-15T05:00:00.000Z', ['done']],
])('a task with status=%s and dueAt=%s matches %j', (status, dueAt, expectedFilters) => {
  expect(TASK_FILTERS.filter((filter) => matchesTaskFilter({ status, dueAt }, filter, NOW, TIMEZONE))).toEqual(
    expectedFilters,
  );
});
