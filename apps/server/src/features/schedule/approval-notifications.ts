import type { NotificationReference } from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishNotificationChange } from '../notifications/queries';
import { matchSiteMembers } from '../workspace/members';

/** Marks the notifications that asked the approvers of `siteIds` for a decision as read, once none is needed. */
export async function markApprovalNotificationsRead(
  context: WorkspaceContext,
  siteIds: string[],
  { refType, refId }: NotificationReference,
): Promise<void> {
  const { database } = context;
  const rows = await database
    .updateTable('notifications')
    .set({ readAt: context.now })
    .where('memberId', 'in', database.selectFrom('members').select('id').where(matchSiteMembers(context, siteIds)))
    .where('readAt', 'is', null)
    .where('kind', '=', 'approvals')
    .where('refType', '=', refType)
    .where('refId', '=', refId)
    .returning('memberId')
    .execute();
  if (rows.length > 0)
    publishNotificationChange(
      context,
      rows.map(({ memberId }) => memberId),
    );
}
