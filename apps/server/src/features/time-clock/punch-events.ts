import type { RequestContext } from '../../context';
import { notifyMembers } from '../notifications/notify-members';
import { publishTimeRecords } from '../timesheets/timesheet-events';
import { listSiteManagerIds } from '../workspace/members';
import type { Punch } from './queries';

export function publishPunch(context: RequestContext, punch: Punch): void {
  publishTimeRecords(context, [{ memberId: context.member.id, siteId: punch.siteId }]);
}

export async function notifyPunchConflict(context: RequestContext, punch: Punch): Promise<void> {
  const { id, name } = context.member;
  await notifyMembers(context, {
    recipientIds: await listSiteManagerIds(context, punch.siteId),
    kind: 'approvals',
    refType: 'punch_conflict',
    refId: id,
    groupKey: `punch_conflict:${punch.entryId}`,
    title: { en: `A punch from ${name} needs your review`, es: `Un registro de ${name} necesita tu revisión` },
  });
}
