import type { LocalizedText, NotificationKind } from '@car-wash/domain';
import { sql } from 'kysely';
import type { WorkspaceContext } from '../../context';
import { compileStatement, type Placeholders } from '../../database/compiled-statement';
import { PUSH_BATCH_SIZE } from '../../push/push-sender';
import { IS_ACTIVE_MEMBER } from '../workspace/members';
import { sendPushesJob } from './push-jobs';
import { publishNotificationChange } from './queries';

/** A push holds the title twice, and must stay under 4,096 bytes. */
const MAX_TITLE_LENGTH = 240;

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

interface NotificationValues extends Omit<NewNotification, 'title' | 'groupKey'>, LocalizedText {
  groupKey: string | null;
  workspaceId: string;
  now: string;
}

const insertNotifications = compileStatement(
  (values: Placeholders<NotificationValues>) => sql`
    with created as (
      insert into notifications (workspace_id, member_id, kind, ref_type, ref_id, title, group_key, created_at)
      select workspace_id, id, ${values.kind}, ${values.refType}, ${values.refId},
        left(case language when 'es' then ${values.es} else ${values.en} end, ${sql.lit(MAX_TITLE_LENGTH)}),
        ${values.groupKey}, ${values.now}
      from members
      where workspace_id = ${values.workspaceId} and id = any(${values.recipientIds}) and ${IS_ACTIVE_MEMBER}
      order by id
      on conflict (member_id, group_key) do update
        set kind = excluded.kind, ref_type = excluded.ref_type, ref_id = excluded.ref_id, title = excluded.title,
          created_at = excluded.created_at, read_at = null
      returning id, member_id, kind
    ), deliveries as (
      select json_build_object('notificationId', created.id, 'pushTokenId', push_tokens.id) as delivery,
        (row_number() over () - 1) / ${sql.lit(PUSH_BATCH_SIZE)} as batch_index
      from created
      join push_tokens using (member_id)
      where not exists (
        select from muted_notification_kinds as muted
        where muted.member_id = created.member_id and muted.kind = created.kind
      )
    )
    select graphile_worker.add_job(
      ${sendPushesJob.name}, json_build_object('createdAt', ${values.now}::text, 'deliveries', json_agg(delivery))
    ) is not null
    from deliveries
    group by batch_index`,
);

/**
 * Creates a notification for each active recipient in their language, except for the member who caused it. The same
 * statement enqueues one push job per `PUSH_BATCH_SIZE` tokens whose members have not muted the kind.
 */
export async function notifyMembers(context: WorkspaceContext, notification: NewNotification): Promise<void> {
  const recipientIds = notification.recipientIds.filter((recipientId) => recipientId !== context.member?.id);
  if (recipientIds.length === 0) return;

  await insertNotifications(context.database, {
    ...notification,
    ...notification.title,
    recipientIds,
    groupKey: notification.groupKey ?? null,
    workspaceId: context.workspace.id,
    now: context.now,
  });
  publishNotificationChange(context, recipientIds);
}
