import type { LocalizedText, NotificationKind } from '@car-wash/domain';
import { sql } from 'kysely';
import type { WorkspaceContext } from '../../context';
import { IS_ACTIVE_MEMBER } from '../workspace/members';

export interface NewNotification {
  recipientIds: string[];
  kind: NotificationKind;
  /** The app maps `refType` and `refId` to a screen, through each feature's `notificationRoutes`. */
  refType: string;
  refId: string;
  /** Also the push text, so it holds no injury detail or customer name. */
  title: LocalizedText;
  /** Replaces the recipient's earlier notification with the same key. */
  groupKey?: string;
}

/** Creates a notification for each active recipient in their language, except for the member who caused it. */
export async function notifyMembers(context: WorkspaceContext, notification: NewNotification): Promise<void> {
  const { kind, refType, refId, title, groupKey = null } = notification;
  const recipientIds = notification.recipientIds.filter((recipientId) => recipientId !== context.member?.id);
  if (recipientIds.length === 0) return;

  await sql`
    insert into notifications (workspace_id, member_id, kind, ref_type, ref_id, title, group_key, created_at)
    select workspace_id, id, ${kind}, ${refType}, ${refId},
      case language when 'es' then ${title.es} else ${title.en} end, ${groupKey}, ${context.now}
    from members
    where workspace_id = ${context.workspace.id} and id = any(${recipientIds}) and ${IS_ACTIVE_MEMBER}
    order by id
    on conflict (member_id, group_key) do update
      set title = excluded.title, ref_id = excluded.ref_id, created_at = excluded.created_at, read_at = null
  `.execute(context.database);
}
