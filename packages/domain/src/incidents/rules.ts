import { createLocalPhoto } from '../media';
import type { MemberSummary } from '../workspace';
import type { Incident, IncidentReport, IncidentStage, IncidentStatus } from './contract';

export const INCIDENT_STATUSES_BY_STAGE: Record<IncidentStage, IncidentStatus[]> = {
  open: ['new', 'reviewed'],
  closed: ['closed'],
};

/** Returns the incident that `report` becomes, before its photos have URLs. */
export function createReportedIncident(report: IncidentReport, reporter: MemberSummary, createdAt: string): Incident {
  const { incidentId, photoKeys, ...details } = report;
  return {
    ...details,
    id: incidentId,
    reporter,
    photos: photoKeys.map(createLocalPhoto),
    status: 'new',
    timeline: [{ kind: 'new', member: reporter, occurredAt: createdAt, note: '' }],
    createdAt,
  };
}

export type IncidentAction = 'review' | 'note' | 'close' | 'reopen';

/** Names a manager's status change. One that keeps the status only adds a note. */
export function getIncidentAction(previousStatus: IncidentStatus, status: IncidentStatus): IncidentAction {
  if (status === previousStatus) return 'note';
  if (status === 'closed') return 'close';
  return previousStatus === 'closed' ? 'reopen' : 'review';
}
