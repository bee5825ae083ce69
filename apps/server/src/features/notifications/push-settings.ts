import { getPushSettingsEndpoint, type NotificationKind } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';

export async function listMutedKinds({ database, member }: RequestContext): Promise<NotificationKind[]> {
  const rows = await database
    .selectFrom('mutedNotificationKinds')
    .select('kind')
    .where('memberId', '=', member.id)
    .execute();
  return rows.map(({ kind }) => kind);
}

export async function setPushKind(context: RequestContext, kind: NotificationKind, isEnabled: boolean): Promise<void> {
  const { database } = context;
  const memberId = context.member.id;
  if (isEnabled) {
    await database
      .deleteFrom('mutedNotificationKinds')
      .where('memberId', '=', memberId)
      .where('kind', '=', kind)
      .execute();
  } else {
    await database
      .insertInto('mutedNotificationKinds')
      .values({ memberId, kind })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  publishInvalidation(context, { memberIds: [memberId] }, [getPushSettingsEndpoint]);
}

/** A token identifies a phone, so it moves to the session that registered it last. */
export async function registerPushToken({ database, member, sessionId }: RequestContext, token: string): Promise<void> {
  const holder = { sessionId, memberId: member.id };
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).where('token', '!=', token).execute();
  await database
    .insertInto('pushTokens')
    .values({ token, ...holder })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
    .execute();
}
