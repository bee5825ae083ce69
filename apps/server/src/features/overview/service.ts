import { EMPTY_SITE_FIGURES, sortSitesByAlertCount, type SiteOverview } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { listSites } from '../workspace/queries';
import {
  countChecklists,
  countClaims,
  countClockedInMembers,
  countIncidents,
  countScheduledMembers,
  countWorkOrders,
  listLatestInspections,
  sumWorkedMinutes,
} from './queries';
import { countTraining } from './training';

async function indexBySiteId<Row extends { siteId: string }>(rows: Promise<Row[]>): Promise<Map<string, Row>> {
  return new Map((await rows).map((row) => [row.siteId, row]));
}

/** Runs the same queries for any number of sites. The longest start first. */
export async function listSiteOverviews(context: RequestContext): Promise<SiteOverview[]> {
  const [scheduled, training, hours, clockedIn, checklists, workOrders, claims, incidents, inspections, sites] =
    await Promise.all([
      indexBySiteId(countScheduledMembers(context)),
      indexBySiteId(countTraining(context)),
      indexBySiteId(sumWorkedMinutes(context)),
      indexBySiteId(countClockedInMembers(context)),
      indexBySiteId(countChecklists(context)),
      indexBySiteId(countWorkOrders(context)),
      indexBySiteId(countClaims(context)),
      indexBySiteId(countIncidents(context)),
      indexBySiteId(listLatestInspections(context)),
      listSites(context, context.member.siteIds),
    ]);

  const activeSites = sites.filter((site) => !site.isArchived);
  return sortSitesByAlertCount(
    activeSites.map(({ id, name }) => ({
      id,
      name,
      attendance: {
        clockedInCount: clockedIn.get(id)?.clockedInCount ?? 0,
        scheduledCount: scheduled.get(id)?.scheduledCount ?? 0,
        lateCount: scheduled.get(id)?.lateCount ?? 0,
      },
      checklists: checklists.get(id) ?? EMPTY_SITE_FIGURES.checklists,
      hours: hours.get(id) ?? EMPTY_SITE_FIGURES.hours,
      workOrders: workOrders.get(id) ?? EMPTY_SITE_FIGURES.workOrders,
      claims: claims.get(id) ?? EMPTY_SITE_FIGURES.claims,
      incidents: incidents.get(id) ?? EMPTY_SITE_FIGURES.incidents,
      inspection: inspections.get(id) ?? EMPTY_SITE_FIGURES.inspection,
      training: training.get(id) ?? EMPTY_SITE_FIGURES.training,
    })),
  );
}
