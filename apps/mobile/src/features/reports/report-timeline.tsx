import type { MemberSummary } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Section, Text, Timeline, type TimelineItem } from '../../ui';
import { reportStrings } from './strings';

interface ReportEvent extends Pick<TimelineItem, 'title' | 'icon' | 'tone'> {
  member: MemberSummary;
  occurredAt: string;
  note: string;
}

export function ReportTimeline({ events }: { events: ReportEvent[] }): ReactElement {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const items = events.map(({ title, icon, tone, member, occurredAt, note }, index) => ({
    id: String(index),
    title,
    icon,
    tone,
    caption: `${member.name} · ${format.formatDayAndTime(occurredAt)}`,
    content: note ? <Text>{note}</Text> : null,
  }));
  return (
    <Section title={t('timeline')}>
      <Timeline items={items} />
    </Section>
  );
}
