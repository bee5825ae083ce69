import {
  approveTimeEntryEndpoint,
  reopenTimeEntryEndpoint,
  voidTimeEntryEndpoint,
  type TimesheetEntry,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../device/context';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Button, HStack, QueryContent, Screen, Skeleton, useCloseScreen, useFeedback } from '../../ui';
import { RoleGuard, useRuntime } from '../session';
import { OfflineReviewNotice } from './bulk-approval-button';
import { EntryDetails } from './entry-details';
import { NoteSheet } from './note-sheet';
import { timesheetStrings } from './strings';
import { TIMESHEET_QUERIES } from './timesheet';
import { useMemberTimesheet } from './use-member-timesheet';

function EntryButtons({ entry, onEdit }: { entry: TimesheetEntry; onEdit: () => void }): ReactElement {
  const t = useStrings(timesheetStrings);
  const tCommon = useStrings(commonStrings);
  const isOnline = useIsOnline();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const closeScreen = useCloseScreen();
  const entryVersion = { entryId: entry.id, version: entry.version };

  async function approveEntry(): Promise<void> {
    await writeOnline(approveTimeEntryEndpoint, entryVersion, TIMESHEET_QUERIES);
    closeScreen(t('approvedEntries', { count: 1 }));
  }

  async function reopenEntry(): Promise<void> {
    await writeOnline(reopenTimeEntryEndpoint, entryVersion, TIMESHEET_QUERIES);
    showSuccess(t('reopened'));
  }

  if (!isOnline) return <OfflineReviewNotice />;
  if (entry.status === 'approved')
    return <Button variant="secondary" icon={LockOpen} label={t('reopen')} onPress={reopenEntry} />;
  return (
    <HStack wraps align="stretch">
      <Button fills variant="secondary" icon={Pencil} label={tCommon('edit')} onPress={onEdit} />
      {entry.status === 'closed' && <Button fills icon={Check} label={t('approve')} onPress={approveEntry} />}
    </HStack>
  );
}

function VoidEntryButton({ entry, memberName }: { entry: TimesheetEntry; memberName: string }): ReactElement {
  const t = useStrings(timesheetStrings);
  const isOnline = useIsOnline();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function voidEntry(note: string): Promise<void> {
    await writeOnline(voidTimeEntryEndpoint, { entryId: entry.id, version: entry.version, note }, TIMESHEET_QUERIES);
    showSuccess(t('entryVoided'));
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Ban}
        label={t('void')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NoteSheet
          title={t('void')}
          message={t('voidMessage')}
          memberName={memberName}
          onSubmit={voidEntry}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function MemberEntryContent(): ReactElement {
  const t = useStrings(timesheetStrings);
  const format = useFormat();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { memberId, date, query, isReviewer } = useMemberTimesheet();
  const entry = query.data?.entries.find(({ id }) => id === entryId);
  const reviewedEntry = isReviewer && entry?.status !== 'voided' ? entry : undefined;
  const openForm = (): void =>
    router.push({ pathname: '/timesheets/[memberId]/edit', params: { memberId, date, entryId } });

  return (
    <Screen
      title={entry ? format.formatDate(entry.date) : t('entry')}
      subtitle={query.data?.member.name}
      onRefresh={query.refetch}
      footer={reviewedEntry && <EntryButtons entry={reviewedEntry} onEdit={openForm} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {(timesheet) => (
          <>
            <EntryDetails timesheet={timesheet} entry={entry} />
            {reviewedEntry && reviewedEntry.status !== 'approved' && (
              <VoidEntryButton entry={reviewedEntry} memberName={timesheet.member.name} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function MemberEntryScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <MemberEntryContent />
    </RoleGuard>
  );
}
