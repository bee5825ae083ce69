import { ERASED_DATA_DESCRIPTIONS, RETAINED_DATA_DESCRIPTIONS, type DataDescription } from '@car-wash/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import { Row, RowGroup, Section, type IconComponent, type Tone } from '../../ui';
import { privacyStrings } from './strings';

type DescribedItem = DataDescription & { icon: IconComponent };

const ERASED_ITEMS: DescribedItem[] = [
  { ...ERASED_DATA_DESCRIPTIONS.account, icon: KeyRound },
  { ...ERASED_DATA_DESCRIPTIONS.messages, icon: MessageCircle },
  { ...ERASED_DATA_DESCRIPTIONS.locations, icon: MapPin },
  { ...ERASED_DATA_DESCRIPTIONS.schedule, icon: CalendarDays },
];

const RETAINED_ITEMS: DescribedItem[] = [
  { ...RETAINED_DATA_DESCRIPTIONS.hours, icon: Clock },
  { ...RETAINED_DATA_DESCRIPTIONS.reports, icon: TriangleAlert },
  { ...RETAINED_DATA_DESCRIPTIONS.work, icon: ClipboardCheck },
];

function DescribedRows({ items, tone }: { items: DescribedItem[]; tone: Tone }): ReactElement {
  const { language } = useLocale();
  return (
    <RowGroup>
      {items.map(({ icon, title, detail }) => (
        <Row key={title.en} icon={icon} iconTone={tone} title={title[language]} caption={detail[language]} />
      ))}
    </RowGroup>
  );
}

/** Lists what a deletion erases and what it retains. */
export function DeletionScope({ isCompleted = false }: { isCompleted?: boolean }): ReactElement {
  const t = useStrings(privacyStrings);
  return (
    <>
      <Section title={t(isCompleted ? 'wasErased' : 'erased')}>
        <DescribedRows items={ERASED_ITEMS} tone={isCompleted ? 'neutral' : 'danger'} />
      </Section>
      <Section title={t('retained')}>
        <DescribedRows items={RETAINED_ITEMS} tone="primary" />
      </Section>
    </>
  );
}
