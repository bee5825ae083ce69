import { expect, test } from 'vitest';
import { canEditAnnouncement, needsAcknowledgement } from './rules';

test.each([
  [{}, true],
  [{ isRecipient: false }, false],
  [{ isArchived: true }, false],
  [{ acknowledgedAt: '2026-07-14T14:00:00.000Z' }, false],
])('needsAcknowledgement with %j is %s', (values, expected) => {
  expect(needsAcknowledgement({ isRecipient: true, isArchived: false, acknowledgedAt: null, ...values })).toBe(
    expected,
  );
});

test.each([
  ['manager', 'manager', ['riverside'], true],
  ['manager', 'manager', ['riverside', 'oak-street'], false],
  ['manager', 'owner', ['riverside'], false],
  ['owner', 'manager', ['riverside'], true],
  ['staff', 'manager', ['riverside'], false],
])('canEditAnnouncement for role=%s, authorRole=%s, siteIds=%j is %s', (role, authorRole, siteIds, expected) => {
  expect(canEditAnnouncement({ role, siteIds: ['riverside'] }, { authorRole, siteIds })).toBe(expected);
});
