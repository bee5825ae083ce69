import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { Row, RowGroup, Section, useNow } from '../../../ui';
import { SwapRow } from '../swaps/swap-row';
import { approvalStrings } from './strings';
import { TimeOffApprovalRow } from './time-off-approval-row';
import { useApprovals } from './use-approvals';

/** Shows the earliest swap, the earliest time off, and one row for all timesheets. */
export function ApprovalsSection(): ReactNode {
  const t = useStrings(approvalStrings);
  const tCommon = useStrings(commonStrings);
  const now = useNow();
  const approvals = useApprovals(now).data;
  if (!approvals) return null;

  const { swapRequests, timeOffRequests, timesheets } = approvals;
  const count = swapRequests.length + timeOffRequests.length + timesheets.length;
  if (count === 0) return null;

  const [swapRequest] = swapRequests;
  const [timeOffRequest] = timeOffRequests;
  const openApprovals = (): void => router.push('/approvals');
  return (
    <Section
      title={t('waitingOnYou')}
      action={{ label: count > 1 ? t('all', { count }) : tCommon('seeAll'), onPress: openApprovals }}
    >
      <RowGroup>
        {swapRequest && (
          <SwapRow key={swapRequest.id} request={swapRequest} warnings={swapRequest.warnings} now={now} />
        )}
        {timeOffRequest && <TimeOffApprovalRow request={timeOffRequest} />}
        {timesheets.length > 0 && (
          <Row
            icon={CalendarClock}
            title={t('timesheets')}
            caption={t('timesheetCount', { count: timesheets.length })}
            onPress={openApprovals}
          />
        )}
      </RowGroup>
    </Section>
  );
}
