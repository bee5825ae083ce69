import { expect, test } from 'vitest';
import { getIncidentAction } from './rules';

test.each([
  ['new', 'reviewed', 'review'],
  ['new', 'closed', 'close'],
  ['reviewed', 'reviewed', 'note'],
  ['reviewed', 'closed', 'close'],
  ['closed', 'reviewed', 'reopen'],
])('a change from %s to %s is the action "%s"', (previousStatus, status, expectedAction) => {
  expect(getIncidentAction(previousStatus, status)).toBe(expectedAction);
});
