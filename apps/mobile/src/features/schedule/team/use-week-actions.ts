import { copyPreviousWeekEndpoint, publishShiftsEndpoint, type DateRange } from '@car-wash/domain';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import { useFeedback } from '../../../ui';
import { useRuntime } from '../../session';
import { SCHEDULE_QUERIES } from '../schedule-queries';
import type { GridShift } from './grid-rows';
import { teamScheduleStrings } from './strings';

interface WeekActions {
  copyPreviousWeek(): Promise<void>;
  publishDrafts(drafts: GridShift[]): Promise<void>;
}

export function useWeekActions(siteId: string, week: DateRange): WeekActions {
  const t = useStrings(teamScheduleStrings);
  const format = useFormat();
  const { writeOnline } = useRuntime();
  const { confirm, showError, showSuccess } = useFeedback();
  const input = { siteId, date: week.startDate };

  async function copyPreviousWeek(): Promise<void> {
    if (
      !(await confirm({ title: t('copyQuestion'), message: t('copyMessage'), confirmLabel: t('copyWeek'), icon: Copy }))
    )
      return;
    const { copiedCount, skippedCount } = await writeOnline(copyPreviousWeekEndpoint, input, SCHEDULE_QUERIES);
    if (copiedCount + skippedCount === 0) return showError(t('nothingToCopy'));
    showSuccess(
      joinCaption(t('copied', { count: copiedCount }), skippedCount > 0 && t('skipped', { count: skippedCount })),
    );
  }

  async function publishDrafts(drafts: GridShift[]): Promise<void> {
    const warningCount = drafts.filter(({ warnings }) => warnings.length > 0).length;
    const warningText = warningCount > 0 ? ` ${t('publishWarnings', { count: warningCount })}` : '';
    const isConfirmed = await confirm({
      title: t('publishQuestion', { dates: format.formatDateRange(week) }),
      message: t('publishMessage') + warningText,
      confirmLabel: t('publish', { count: drafts.length }),
      icon: Send,
    });
    if (!isConfirmed) return;
    await writeOnline(publishShiftsEndpoint, input, SCHEDULE_QUERIES);
    showSuccess(t('published'));
  }

  return { copyPreviousWeek, publishDrafts };
}
