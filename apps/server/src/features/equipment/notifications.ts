import type { LocalizedText } from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { notifyMembers } from '../notifications/notify-members';
import { listSiteManagerIds, listSiteMembers } from '../workspace/members';

const TITLE_PREFIXES = {
  reported: { en: 'New work order', es: 'Nueva orden de trabajo' },
  urgent: { en: 'Urgent work order', es: 'Orden de trabajo urgente' },
  assigned: { en: 'Assigned to you', es: 'Te asignaron' },
  closed: { en: 'Work order done', es: 'Orden de trabajo terminada' },
  commented: { en: 'New comment', es: 'Nuevo comentario' },
  due: { en: 'Maintenance due', es: 'Toca mantenimiento' },
} satisfies Record<string, LocalizedText>;

type NotificationReason = keyof typeof TITLE_PREFIXES;

/** Returns who takes a site's unassigned work orders: its technicians, or its managers when it has none. */
export async function listRepairerIds(context: WorkspaceContext, siteId: string): Promise<string[]> {
  const technicians = (await listSiteMembers(context, [siteId])).filter((member) => member.isTechnician);
  return technicians.length > 0 ? technicians.map(({ id }) => id) : listSiteManagerIds(context, siteId);
}

export function notifyAboutWorkOrder(
  context: WorkspaceContext,
  reason: NotificationReason,
  workOrder: { id: string; title: string },
  recipientIds: (string | null)[],
): Promise<void> {
  const prefix = TITLE_PREFIXES[reason];
  return notifyMembers(context, {
    recipientIds: recipientIds.filter((recipientId) => recipientId !== null),
    kind: 'equipment',
    refType: 'work_order',
    refId: workOrder.id,
    title: { en: `${prefix.en}: ${workOrder.title}`, es: `${prefix.es}: ${workOrder.title}` },
    groupKey: `work_order:${workOrder.id}:${reason}`,
  });
}

/** Notifies those of `participantIds` who still reach the work order's site. */
export async function notifyParticipants(
  context: WorkspaceContext,
  reason: NotificationReason,
  workOrder: { id: string; siteId: string; title: string },
  participantIds: (string | null)[],
): Promise<void> {
  const siteMemberIds = (await listSiteMembers(context, [workOrder.siteId])).map(({ id }) => id);
  const recipientIds = siteMemberIds.filter((memberId) => participantIds.includes(memberId));
  await notifyAboutWorkOrder(context, reason, workOrder, recipientIds);
}
