import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Avatar, EmptyState, Pill, QueryList, Row, Screen, useNow } from '../../../ui';
import { RoleGuard } from '../../session';
import { scheduleStrings } from '../strings';
import { SwapRow } from '../swaps/swap-row';
import { approvalStrings } from './strings';
import { TimeOffApprovalRow } from './time-off-approval-row';
import { useApprovals, type Approvals } from './use-approvals';

type PendingTimesheet = Approvals['timesheets'][number];

type ApprovalItem = { id: string } & (
  | { section: 'swaps'; request: Approvals['swapRequests'][number] }
  | { section: 'timeOff'; request: Approvals['timeOffRequests'][number] }
  | { section: 'timesheets'; timesheet: PendingTimesheet }
);

function listItems({ swapRequests, timeOffRequests, timesheets }: Approvals): ApprovalItem[] {
  return [
    ...swapRequests.map((request) => ({ id: request.id, section: 'swaps' as const, request })),
    ...timeOffRequests.map((request) => ({ id: request.id, section: 'timeOff' as const, request })),
    ...timesheets.map((timesheet) => ({ id: timesheet.member.id, section: 'timesheets' as const, timesheet })),
  ];
}

function TimesheetRow({
  timesheet: { member, entryCount, conflictCount },
}: {
  timesheet: PendingTimesheet;
}): ReactElement {
  const t = useStrings(approvalStrings);
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={entryCount > 0 ? t('entryCount', { count: entryCount }) : undefined}
      trailing={
        conflictCount > 0 ? <Pill tone="warning" label={t('conflictCount', { count: conflictCount })} /> : undefined
      }
      onPress={() => router.push(`/timesheets/${member.id}`)}
    />
  );
}

function ApprovalList(): ReactElement {
  const t = useStrings(approvalStrings);
  const now = useNow();

  function renderItem(item: ApprovalItem): ReactElement {
    if (item.section === 'timesheets') return <TimesheetRow timesheet={item.timesheet} />;
    if (item.section === 'timeOff') return <TimeOffApprovalRow request={item.request} />;
    return <SwapRow key={item.id} request={item.request} warnings={item.request.warnings} now={now} />;
  }

  return (
    <QueryList
      query={useApprovals(now)}
      getItems={listItems}
      getSectionTitle={({ section }) => t(section)}
      renderItem={renderItem}
      empty={<EmptyState icon={CheckCheck} title={t('empty')} message={t('emptyDetail')} />}
    />
  );
}

export function ApprovalsScreen(): ReactElement {
  const t = useStrings(scheduleStrings);
  return (
    <RoleGuard minimumRole="manager">
      <Screen title={t('approvals')} isScrollable={false}>
        <ApprovalList />
      </Screen>
    </RoleGuard>
  );
}
