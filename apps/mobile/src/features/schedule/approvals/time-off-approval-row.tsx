import type { TimeOffDetail } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getFirstName, joinCaption, useFormat, useStrings } from '../../../i18n';
import { Avatar, Pill, Row, useIsNarrowScreen } from '../../../ui';
import { timeOffStrings } from '../time-off/strings';

/** It opens the request, so that the manager reads the note and the overlapping shifts before deciding. */
export function TimeOffApprovalRow({ request }: { request: TimeOffDetail }): ReactElement {
  const t = useStrings(timeOffStrings);
  const format = useFormat();
  const isNarrow = useIsNarrowScreen();
  const count = request.overlappingShiftCount;
  const overlapPill = count > 0 ? <Pill tone="warning" label={t('overlapCount', { count })} /> : undefined;
  return (
    <Row
      leading={<Avatar member={request.member} />}
      title={joinCaption(t(request.type), getFirstName(request.member.name))}
      caption={format.formatDateRange(request)}
      trailing={isNarrow ? undefined : overlapPill}
      onPress={() => router.push(`/time-off/${request.id}`)}
    >
      {isNarrow && overlapPill}
    </Row>
  );
}
