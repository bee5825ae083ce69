import { describe, expect, test } from 'vitest';
import {
  buildAssetLink,
  canChangeWorkOrderStatus,
  compareWorkOrders,
  getNextPmDueDate,
  getWorkOrderStatusFields,
  groupDuePmPlans,
  parseAssetLink,
} from './rules';

test.each([
  ['2026-03-01T18:00:00Z', 30, 'America/Chicago', '2026-03-31'],
  ['2026-03-02T02:30:00Z', 30, 'America/Chicago', '2026-03-31'],
  ['2026-03-01T13:30:00Z', 30, 'Australia/Sydney', '2026-04-01'],
  ['2026-03-08T05:30:00Z', 1, 'America/Chicago', '2026-03-08'],
  ['2028-02-01T18:00:00Z', 30, 'America/Chicago', '2028-03-02'],
])('getNextPmDueDate(%s, %d, %s) is %s', (closedAt, everyDays, timezone, expected) => {
  expect(getNextPmDueDate(closedAt, everyDays, timezone)).toBe(expected);
});

test.each([
  ['open', 'done', true],
  ['on_hold', 'in_progress', true],
  ['done', 'open', true],
  ['done', 'on_hold', false],
  ['done', 'done', false],
  ['in_progress', 'in_progress', false],
])('canChangeWorkOrderStatus(%s, %s) is %s', (currentStatus, newStatus, expected) => {
  expect(canChangeWorkOrderStatus(currentStatus, newStatus)).toBe(expected);
});

test('starting an assigned work order keeps its assignee', () => {
  const change = { status: 'in_progress', actor: 'dana', occurredAt: '2026-03-01T18:00:00Z' };

  expect(getWorkOrderStatusFields('theo', change).assignee).toBe('theo');
});

test('work orders sort by priority, then age', () => {
  const newUrgent = { priority: 'urgent', createdAt: '2026-03-03T00:00:00Z' };
  const oldNormal = { priority: 'normal', createdAt: '2026-03-01T00:00:00Z' };
  const newNormal = { priority: 'normal', createdAt: '2026-03-02T00:00:00Z' };

  expect([newNormal, oldNormal, newUrgent].sort(compareWorkOrders)).toEqual([newUrgent, oldNormal, newNormal]);
});

describe('groupDuePmPlans', () => {
  const assets = [
    { id: 'active', isArchived: false },
    { id: 'archived', isArchived: true },
  ];
  const buildPlan = (nextDue, values = {}) => ({ assetId: 'active', nextDue, isPaused: false, ...values });

  test('separates overdue plans from those due within 30 days', () => {
    const pmPlans = ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28'].map((nextDue) => buildPlan(nextDue));

    expect(groupDuePmPlans({ assets, pmPlans }, '2026-03-01')).toMatchObject({
      overdue: [{ nextDue: '2026-02-28' }],
      upcoming: [{ nextDue: '2026-03-01' }, { nextDue: '2026-03-31' }],
    });
  });

  test('omits paused plans and archived assets', () => {
    const pmPlans = [buildPlan('2026-02-01', { isPaused: true }), buildPlan('2026-03-02', { assetId: 'archived' })];

    expect(groupDuePmPlans({ assets, pmPlans }, '2026-03-01')).toEqual({ overdue: [], upcoming: [] });
  });
});

describe('parseAssetLink', () => {
  const assetId = '0b9f6a52-7c1e-4d55-9a3b-5f0c2e8d7a14';

  test('reads a link in any letter case, with surrounding white space', () => {
    expect(parseAssetLink(` ${buildAssetLink('carwashstaff://', assetId).toUpperCase()}\n`)).toBe(assetId);
  });

  test.each(['', assetId, 'https://example.com/menu', 'carwashstaff://equipment/new'])(
    'returns null for %j',
    (text) => {
      expect(parseAssetLink(text)).toBeNull();
    },
  );
});
