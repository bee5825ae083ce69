import {
  formatDate,
  getChecklistRunEndpoint,
  getChecklistTitle,
  getSiteChecklistsEndpoint,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  type ChecklistItem,
  type ChecklistRunAddress,
  type ChecklistRunHeader,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers, type NewNotification } from '../notifications/notify-members';
import { listSiteManagerIds } from '../workspace/members';
import { getSite } from '../workspace/queries';

export type MissedRun = Pick<ChecklistRunHeader, 'templateId' | 'date' | 'siteId' | 'kind' | 'name'>;

export function publishChecklistChange(context: WorkspaceContext, siteIds: string[]): void {
  for (const siteId of new Set(siteIds)) {
    publishInvalidation(context, { siteIds: [siteId] }, [
      getSiteChecklistsEndpoint,
      getChecklistRunEndpoint,
      listChecklistRunsEndpoint,
      listChecklistReadingsEndpoint,
    ]);
  }
}

function createRunReference(run: ChecklistRunAddress): Pick<NewNotification, 'kind' | 'refType' | 'refId'> {
  return { kind: 'checklists', refType: 'checklist_run', refId: `${run.templateId}/${run.date}` };
}

export async function notifyOutOfRangeReading(
  context: WorkspaceContext,
  run: ChecklistRunHeader,
  item: ChecklistItem,
  value: number,
): Promise<void> {
  const site = await getSite(context, run.siteId);
  const reading = `${item.label}: ${value} ${item.unit}`.trim();
  await notifyMembers(context, {
    ...createRunReference(run),
    recipientIds: await listSiteManagerIds(context, run.siteId),
    groupKey: `checklist_reading:${run.templateId}:${run.date}:${item.id}`,
    title: { en: `Out of range at ${site.name}. ${reading}`, es: `Fuera de rango en ${site.name}. ${reading}` },
  });
}

export async function notifyMissedRun(context: WorkspaceContext, run: MissedRun): Promise<void> {
  const site = await getSite(context, run.siteId);
  await notifyMembers(context, {
    ...createRunReference(run),
    recipientIds: await listSiteManagerIds(context, run.siteId),
    title: {
      en: `Missed at ${site.name} on ${formatDate(run.date, 'monthDay', 'en')}: ${getChecklistTitle(run, 'en')}`,
      es: `Sin enviar en ${site.name} el ${formatDate(run.date, 'monthDay', 'es')}: ${getChecklistTitle(run, 'es')}`,
    },
  });
}
