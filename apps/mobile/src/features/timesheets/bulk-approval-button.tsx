import { approveTimeEntriesEndpoint, type TimeEntryVersion } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, Notice, useFeedback } from '../../ui';
import { useRuntime } from '../session';
import { timesheetStrings } from './strings';
import { TIMESHEET_QUERIES } from './timesheet';

export function OfflineReviewNotice(): ReactElement {
  return <Notice tone="neutral" icon={CloudOff} message={useStrings(timesheetStrings)('reviewNeedsConnection')} />;
}

interface BulkApprovalButtonProps {
  entries: TimeEntryVersion[];
  needsConfirmation?: boolean;
  onApprove?: () => void;
}

export function BulkApprovalButton({ entries, needsConfirmation, onApprove }: BulkApprovalButtonProps): ReactElement {
  const t = useStrings(timesheetStrings);
  const isOnline = useIsOnline();
  const { writeOnline } = useRuntime();
  const { showSuccess, confirm } = useFeedback();
  const label = t('approveUnflagged', { count: entries.length });

  async function approveEntries(): Promise<void> {
    const confirmation = {
      title: t('approveTeamTitle'),
      message: t('approveTeamMessage'),
      confirmLabel: label,
      icon: Check,
    };
    if (needsConfirmation && !(await confirm(confirmation))) return;

    onApprove?.();
    const versions = entries.map(({ id, version }) => ({ id, version }));
    await writeOnline(approveTimeEntriesEndpoint, { entries: versions }, TIMESHEET_QUERIES);
    showSuccess(t('approvedEntries', { count: entries.length }));
  }

  return isOnline ? <Button icon={Check} label={label} onPress={approveEntries} /> : <OfflineReviewNotice />;
}
