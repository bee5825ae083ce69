import { getMemberTimesheetEndpoint, groupPunches, isBulkApprovable, type MemberTimesheet } from '@car-wash/domain';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Notice, QueryContent, Screen, Skeleton, useNow } from '../../ui';
import { RoleGuard, useRuntime } from '../session';
import { ConflictList } from '../time-clock/punch-list';
import { BulkApprovalButton } from './bulk-approval-button';
import { ConflictCard } from './conflict-cards';
import { PayPeriodNavigator } from './pay-period';
import { timesheetStrings } from './strings';
import { TimesheetView } from './timesheet-view';
import { useMemberTimesheet } from './use-member-timesheet';

function MemberTimesheetContent(): ReactElement {
  const t = useStrings(timesheetStrings);
  const now = useNow();
  const { cache } = useRuntime();
  const { memberId, date, query, isReviewer } = useMemberTimesheet();
  const timesheet = query.data;
  const periodParams = { memberId, date: date ?? timesheet?.period.startDate };

  /** Without a date the server selects the oldest pending period, and an approval would then move to another one. */
  function pinPeriod(): void {
    if (date) return;
    cache.queryClient.setQueryData(cache.getQueryOptions(getMemberTimesheetEndpoint, periodParams).queryKey, timesheet);
    router.setParams({ date: periodParams.date });
  }

  function openEntry(entryId: string): void {
    pinPeriod();
    router.push({ pathname: '/timesheets/[memberId]/entries/[entryId]', params: { ...periodParams, entryId } });
  }

  function openForm(target: { entryId?: string; conflictEntryId?: string } = {}): void {
    router.push({ pathname: '/timesheets/[memberId]/edit', params: { ...periodParams, ...target } });
  }

  function addEntry(): void {
    pinPeriod();
    openForm();
  }

  function renderConflicts(loadedTimesheet: MemberTimesheet): ReactNode {
    if (!isReviewer) return <ConflictList conflicts={loadedTimesheet.conflicts} />;
    return groupPunches(loadedTimesheet.conflicts).map((group) => (
      <ConflictCard
        key={group.firstPunch.entryId}
        group={group}
        timesheet={loadedTimesheet}
        onOpenForm={(entryId) => openForm({ entryId, conflictEntryId: group.firstPunch.entryId })}
        onResolve={pinPeriod}
      />
    ));
  }

  const addAction = isReviewer && timesheet ? { label: t('addEntry'), icon: Plus, onPress: addEntry } : undefined;
  const approvableEntries =
    timesheet?.entries.filter((entry) =>
      isBulkApprovable(entry, { conflicts: timesheet.conflicts, now, timezone: timesheet.period.timezone }),
    ) ?? [];

  return (
    <Screen
      title={timesheet?.member.name ?? t('timesheet')}
      subtitle={timesheet && t(timesheet.member.isDeactivated ? 'formerMember' : 'timesheet')}
      actions={[addAction]}
      onRefresh={query.refetch}
      toolbar={
        <PayPeriodNavigator
          period={timesheet?.period}
          date={date}
          onChange={(newDate) => router.setParams({ date: newDate })}
        />
      }
      footer={
        isReviewer &&
        approvableEntries.length > 0 && <BulkApprovalButton entries={approvableEntries} onApprove={pinPeriod} />
      }
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {(loadedTimesheet) => (
          <>
            {!isReviewer && <Notice tone="neutral" icon={Info} message={t('ownTimesheetNote')} />}
            <TimesheetView
              timesheet={loadedTimesheet}
              conflictSection={renderConflicts(loadedTimesheet)}
              emptyAction={addAction}
              onPressEntry={({ id }) => openEntry(id)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function MemberTimesheetScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <MemberTimesheetContent />
    </RoleGuard>
  );
}
