import {
  INCIDENT_STATUSES_BY_STAGE,
  type Incident,
  type IncidentPerson,
  type IncidentStatus,
  type listIncidentsEndpoint,
  type Page,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { signPhotos } from '../../media/signed-urls';
import { loadReportMembers, matchReadableReports, matchReportPage, selectTimeline } from '../reports/reports';

/** Returns the readable incidents of one page that meet `condition`, newest first. */
async function findIncidents(context: RequestContext, condition: RawBuilder<SqlBool>): Promise<Incident[]> {
  const rows = await context.database
    .selectFrom('incidents')
    .select(['id', 'siteId', 'reporterId', 'type', 'occurredAt', 'description', 'photoKeys', 'status', 'createdAt'])
    .select([sql<IncidentPerson[]>`people`.as('people'), selectTimeline<IncidentStatus>().as('timeline')])
    .where(matchReadableReports(context))
    .where(condition)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const getMembers = await loadReportMembers(context, rows);
  return rows.map((row) => ({ ...row, ...getMembers(row), photos: signPhotos(context, row.photoKeys) }));
}

export async function listIncidents(
  context: RequestContext,
  { stage, siteId, cursor }: ParsedEndpointInput<typeof listIncidentsEndpoint>,
): Promise<Page<Incident>> {
  const condition = matchReportPage(context, { siteId, cursor, statuses: stage && INCIDENT_STATUSES_BY_STAGE[stage] });
  return createPage(await findIncidents(context, condition), (incident) => [incident.createdAt, incident.id]);
}

export async function getIncident(context: RequestContext, incidentId: string): Promise<Incident> {
  const [incident] = await findIncidents(context, sql`id = ${incidentId}`);
  if (!incident) throw new NotFoundError('incidentId', incidentId);
  return incident;
}
