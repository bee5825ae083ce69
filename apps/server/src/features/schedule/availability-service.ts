import {
  getAvailabilityEndpoint,
  getTeamScheduleEndpoint,
  listApprovalsEndpoint,
  type AvailabilityWindow,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { publishInvalidation } from '../../realtime/publish';

export async function setAvailability(
  context: RequestContext,
  input: { windows: AvailabilityWindow[] },
): Promise<void> {
  const { id: memberId, siteIds } = context.member;
  const windows = encodeJson(input.windows);
  await context.database
    .insertInto('availabilities')
    .values({ memberId, workspaceId: context.workspace.id, windows })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ windows }))
    .execute();
  publishInvalidation(context, { memberIds: [memberId] }, [getAvailabilityEndpoint]);
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, [getTeamScheduleEndpoint, listApprovalsEndpoint]);
}
