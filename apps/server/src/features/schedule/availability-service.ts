import {
  getAvailabilityEndpoint,
  getTeamScheduleEndpoint,
  listApprovalsEndpoint,
  type AvailabilityWindow,
} from '@car-wash/domain';
import { getActionTime, isActionBefore } from '../../action-time';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { publishInvalidation } from '../../realtime/publish';

/** Ignores an edit that was made before the stored one. */
export async function setAvailability(
  context: RequestContext,
  input: { windows: AvailabilityWindow[] },
): Promise<void> {
  const { id: memberId, siteIds } = context.member;
  const stored = await context.database
    .selectFrom('availabilities')
    .select('editedAt')
    .where('memberId', '=', memberId)
    .forUpdate()
    .executeTakeFirst();
  if (stored?.editedAt && isActionBefore(context, stored.editedAt)) return;

  const columns = { windows: encodeJson(input.windows), editedAt: getActionTime(context) };
  await context.database
    .insertInto('availabilities')
    .values({ memberId, workspaceId: context.workspace.id, ...columns })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(columns))
    .execute();
  publishInvalidation(context, { memberIds: [memberId] }, [getAvailabilityEndpoint]);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, [getTeamScheduleEndpoint, listApprovalsEndpoint]);
}
