import { describe, expect, test } from 'vitest';
import {
  EMPTY_SITE_FIGURES,
  getSiteSeverity,
  getTrainingPercent,
  listSiteAlerts,
  sortSitesByAlertCount,
} from './rules';

const URGENT_WORK_ORDER = { workOrders: { openCount: 1, urgentCount: 1, overdueCount: 0 } };
const NEW_CLAIM = { claims: { openCount: 1, newCount: 1 } };
const OVERDUE_TRAINING = { training: { assignedCount: 9, passedCount: 0, overdueCount: 9 } };

const buildSite = (values = {}) => ({ id: 'site', name: 'Riverside', ...EMPTY_SITE_FIGURES, ...values });
const listSortedNames = (sites) => sortSitesByAlertCount(sites.map(buildSite)).map(({ name }) => name);

describe('listSiteAlerts', () => {
  test('ignores a claim that is under review', () => {
    expect(listSiteAlerts(buildSite({ claims: { openCount: 1, newCount: 0 } }))).toEqual([]);
  });

  test('names the figure and the count', () => {
    expect(listSiteAlerts(buildSite(OVERDUE_TRAINING))).toEqual([
      { kind: 'overdueTraining', figureName: 'training', severity: 'warning', count: 9 },
    ]);
  });

  test.each([
    [0, 1],
    [69, 1],
    [70, 0],
  ])('for an inspection with score=%i has alertCount=%i', (score, alertCount) => {
    expect(listSiteAlerts(buildSite({ inspection: { score } }))).toHaveLength(alertCount);
  });
});

test('getSiteSeverity returns the highest severity', () => {
  expect(getSiteSeverity(buildSite({ ...NEW_CLAIM, ...URGENT_WORK_ORDER }))).toBe('critical');
});

describe('sortSitesByAlertCount', () => {
  test('puts one critical alert before several warnings', () => {
    const sites = [
      { name: 'A', ...NEW_CLAIM, ...OVERDUE_TRAINING },
      { name: 'B', ...URGENT_WORK_ORDER },
    ];

    expect(listSortedNames(sites)).toEqual(['B', 'A']);
  });

  test('puts a warning before no alert', () => {
    expect(listSortedNames([{ name: 'A' }, { name: 'B', ...NEW_CLAIM }])).toEqual(['B', 'A']);
  });

  test('orders equal sites by name', () => {
    expect(listSortedNames([{ name: 'B' }, { name: 'A' }])).toEqual(['A', 'B']);
  });
});

describe('getTrainingPercent', () => {
  test('is below 100 while one assignment is unfinished', () => {
    expect(getTrainingPercent({ assignedCount: 500, passedCount: 499 })).toBe(99);
  });

  test('is null with no assignment', () => {
    expect(getTrainingPercent(EMPTY_SITE_FIGURES.training)).toBeNull();
  });
});
