import {
  getIncidentAction,
  getIncidentEndpoint,
  hasMinimumRole,
  listIncidentsEndpoint,
  type IncidentAction,
  type IncidentPerson,
  type IncidentReport,
  type IncidentStatusChange,
  type LocalizedText,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { NotFoundError } from '../../http/errors';
import { attachMediaFiles } from '../../media/attachments';
import { notifyMembers } from '../notifications/notify-members';
import {
  appendTimelineEvent,
  createTimeline,
  getReportedTime,
  matchReadableReports,
  publishReportChange,
} from '../reports/reports';
import { assertSiteAccess } from '../workspace/access';
import { listSiteMembers, matchSiteMembers } from '../workspace/members';
import { getSite } from '../workspace/queries';

const INCIDENT_QUERIES = [listIncidentsEndpoint, getIncidentEndpoint];

const ACTION_TITLES: Record<IncidentAction, LocalizedText> = {
  review: { en: 'Your incident report was reviewed', es: 'Tu reporte de incidente fue revisado' },
  note: { en: 'Your incident report has a new note', es: 'Tu reporte de incidente tiene una nota nueva' },
  close: { en: 'Your incident report was closed', es: 'Tu reporte de incidente fue cerrado' },
  reopen: { en: 'Your incident report was reopened', es: 'Tu reporte de incidente fue reabierto' },
};

/** Replaces each coworker's name with the stored one. A coworker deactivated since an offline report still counts. */
async function resolvePeople(context: RequestContext, { siteId, people }: IncidentReport): Promise<IncidentPerson[]> {
  const siteMembers = await context.database
    .selectFrom('members')
    .select(['id', 'name'])
    .where(matchSiteMembers(context, [siteId]))
    .execute();
  return people.map((person) => {
    if (person.memberId === null) return person;
    const coworker = siteMembers.find(({ id }) => id === person.memberId);
    if (!coworker) throw new NotFoundError('memberId', person.memberId);
    return { memberId: coworker.id, name: coworker.name };
  });
}

function notifyAboutIncident(
  context: RequestContext,
  recipientIds: string[],
  incidentId: string,
  title: LocalizedText,
): Promise<void> {
  return notifyMembers(context, { recipientIds, kind: 'incidents', refType: 'incident', refId: incidentId, title });
}

export async function reportIncident(context: RequestContext, report: IncidentReport): Promise<void> {
  const { incidentId, ...details } = report;
  assertSiteAccess(context, report.siteId);
  const occurredAt = getReportedTime(context, 'occurredAt', report.occurredAt);
  await attachMediaFiles(context, report.photoKeys, incidentId);

  const incident = { ...details, occurredAt, id: incidentId, reporterId: context.member.id };
  await context.database
    .insertInto('incidents')
    .values({
      ...incident,
      workspaceId: context.workspace.id,
      people: encodeJson(await resolvePeople(context, report)),
      timeline: createTimeline(context, 'new'),
      createdAt: getActionTime(context),
      receivedAt: context.now,
    })
    .execute();

  const site = await getSite(context, report.siteId);
  const siteMembers = await listSiteMembers(context, [site.id]);
  const recipientIds = siteMembers.filter((member) => hasMinimumRole(member, 'manager')).map(({ id }) => id);
  await notifyAboutIncident(context, recipientIds, incidentId, {
    en: `New incident report at ${site.name}`,
    es: `Nuevo reporte de incidente en ${site.name}`,
  });
  publishReportChange(context, incident, INCIDENT_QUERIES);
}

export async function setIncidentStatus(context: RequestContext, change: IncidentStatusChange): Promise<void> {
  const { incidentId, status, note } = change;
  const incident = await context.database
    .selectFrom('incidents')
    .select(['siteId', 'reporterId', 'status'])
    .where('id', '=', incidentId)
    .where(matchReadableReports(context))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('incidentId', incidentId));
  const action = getIncidentAction(incident.status, status);
  if (action === 'note' && note === '') return;

  await context.database
    .updateTable('incidents')
    .set({ status, timeline: appendTimelineEvent(context, status, note) })
    .where('id', '=', incidentId)
    .execute();
  await notifyAboutIncident(context, [incident.reporterId], incidentId, ACTION_TITLES[action]);
  publishReportChange(context, incident, INCIDENT_QUERIES);
}
