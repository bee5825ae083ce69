import { POOR_INSPECTION_SCORE_LIMIT } from '../inspections';
import type { SiteOverview } from './contract';

export type OverviewFigureName = Exclude<keyof SiteOverview, 'id' | 'name'>;
export type AlertSeverity = 'critical' | 'warning';

interface AlertRule {
  figureName: OverviewFigureName;
  severity: AlertSeverity;
  getCount: (site: SiteOverview) => number;
}

/** The critical rules come first. */
const ALERT_RULES = {
  lateMembers: { figureName: 'attendance', severity: 'critical', getCount: (site) => site.attendance.lateCount },
  urgentWorkOrders: { figureName: 'workOrders', severity: 'critical', getCount: (site) => site.workOrders.urgentCount },
  newIncidents: { figureName: 'incidents', severity: 'critical', getCount: (site) => site.incidents.newCount },
  poorInspection: {
    figureName: 'inspection',
    severity: 'critical',
    getCount: ({ inspection }) => (inspection && inspection.score < POOR_INSPECTION_SCORE_LIMIT ? 1 : 0),
  },
  missedChecklists: { figureName: 'checklists', severity: 'warning', getCount: (site) => site.checklists.missedCount },
  outOfRangeReadings: {
    figureName: 'checklists',
    severity: 'warning',
    getCount: (site) => site.checklists.outOfRangeCount,
  },
  overdueWorkOrders: {
    figureName: 'workOrders',
    severity: 'warning',
    getCount: (site) => site.workOrders.overdueCount,
  },
  newClaims: { figureName: 'claims', severity: 'warning', getCount: (site) => site.claims.newCount },
  overdueTraining: { figureName: 'training', severity: 'warning', getCount: (site) => site.training.overdueCount },
} satisfies Record<string, AlertRule>;

export interface SiteAlert {
  kind: keyof typeof ALERT_RULES;
  figureName: OverviewFigureName;
  severity: AlertSeverity;
  count: number;
}

/** Lists what needs attention at `site`, the critical alerts first. */
export function listSiteAlerts(site: SiteOverview): SiteAlert[] {
  return Object.entries(ALERT_RULES)
    .map(([kind, { figureName, severity, getCount }]) => ({
      kind: kind as SiteAlert['kind'],
      figureName,
      severity,
      count: getCount(site),
    }))
    .filter(({ count }) => count > 0);
}

/** Returns the severity of the most severe alert, or null when the site has none. */
export function getSiteSeverity(site: SiteOverview): AlertSeverity | null {
  return listSiteAlerts(site)[0]?.severity ?? null;
}

/** Orders by the number of critical alerts, then by the number of all alerts, then by name. */
export function sortSitesByAlertCount(sites: SiteOverview[]): SiteOverview[] {
  return sites
    .map((site) => {
      const alerts = listSiteAlerts(site);
      const criticalCount = alerts.filter(({ severity }) => severity === 'critical').length;
      return { site, criticalCount, alertCount: alerts.length };
    })
    .sort(
      (first, second) =>
        second.criticalCount - first.criticalCount ||
        second.alertCount - first.alertCount ||
        first.site.name.localeCompare(second.site.name),
    )
    .map(({ site }) => site);
}

/** Rounds down, so that 100 means that every assignment is passed. Returns null when nothing is assigned. */
export function getTrainingPercent({ assignedCount, passedCount }: SiteOverview['training']): number | null {
  return assignedCount === 0 ? null : Math.floor((passedCount * 100) / assignedCount);
}

/** The figures of a site that has no data. */
export const EMPTY_SITE_FIGURES: Pick<SiteOverview, OverviewFigureName> = {
  attendance: { clockedInCount: 0, scheduledCount: 0, lateCount: 0 },
  checklists: { runCount: 0, submittedCount: 0, outOfRangeCount: 0, missedCount: 0 },
  hours: { workedMinutes: 0 },
  workOrders: { openCount: 0, urgentCount: 0, overdueCount: 0 },
  claims: { openCount: 0, newCount: 0 },
  incidents: { openCount: 0, newCount: 0 },
  inspection: null,
  training: { assignedCount: 0, passedCount: 0, overdueCount: 0 },
};
