import type { TimeEntryChange, TimeEntryValues } from '@car-wash/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Section, Text, Timeline, VStack, type TimelineItem } from '../../ui';
import { useSiteName } from '../session';
import { timesheetStrings } from './strings';
import { useFormatTimeSpan } from './use-format-time-span';

const CHANGE_STYLES: Record<TimeEntryChange['kind'], Pick<TimelineItem, 'icon' | 'tone'>> = {
  created: { icon: Plus, tone: 'primary' },
  edited: { icon: Pencil, tone: 'primary' },
  voided: { icon: Ban },
  approved: { icon: Check, tone: 'success' },
  reopened: { icon: LockOpen },
};

function ChangeContent({ change: { oldValues, newValues, note } }: { change: TimeEntryChange }): ReactElement {
  const t = useStrings(timesheetStrings);
  const format = useFormat();
  const formatTimeSpan = useFormatTimeSpan();
  const getSiteName = useSiteName();
  const hasSiteChanged = oldValues !== null && newValues !== null && oldValues.siteId !== newValues.siteId;

  function renderValues({ siteId, clockIn, clockOut, breaks }: TimeEntryValues, label: string | null): ReactElement {
    const lines = [
      `${format.formatDate(format.getDate(clockIn), 'monthDay')} · ${formatTimeSpan(clockIn, clockOut)}`,
      ...breaks.map(({ start, end }) => t('breakTimes', { times: formatTimeSpan(start, end) })),
      ...(hasSiteChanged ? [getSiteName(siteId)] : []),
    ];
    return (
      <VStack gap="none" accessible>
        {label ? (
          <Text variant="label" color="textMuted">
            {label}
          </Text>
        ) : null}
        <Text variant="caption" isTabular>
          {lines.join('\n')}
        </Text>
      </VStack>
    );
  }

  return (
    <>
      <Text>{`“${note}”`}</Text>
      {oldValues && renderValues(oldValues, t('before'))}
      {newValues && renderValues(newValues, oldValues && t('after'))}
    </>
  );
}

export function EntryHistory({ changes }: { changes: TimeEntryChange[] }): ReactElement {
  const t = useStrings(timesheetStrings);
  const format = useFormat();
  const items = changes.map((change, index) => ({
    ...CHANGE_STYLES[change.kind],
    id: String(index),
    title: t(`change_${change.kind}`, { name: change.editorName }),
    caption: format.formatDayAndTime(change.createdAt),
    content: change.note !== '' && <ChangeContent change={change} />,
  }));
  return (
    <Section title={t('history')}>
      <Timeline items={items.reverse()} />
    </Section>
  );
}
