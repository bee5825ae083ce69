import type { StarterCategory, StarterItem } from '@car-wash/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n';
import {
  CheckMark,
  HStack,
  IconButton,
  Row,
  RowGroup,
  Section,
  Sheet,
  SPACING,
  Touchable,
  VStack,
  type IconComponent,
} from '../../ui';
import { starterStrings } from './strings';

const CATEGORY_ICONS: Record<StarterCategory, IconComponent> = {
  checklists: ListChecks,
  inspections: ClipboardCheck,
  courses: BookOpenText,
  equipment: Cog,
};

function PreviewSheet({ item, onClose }: { item: StarterItem; onClose: () => void }): ReactElement {
  // A lesson's text needs the full width.
  const icon = item.category === 'courses' ? undefined : CATEGORY_ICONS[item.category];
  return (
    <Sheet title={item.title} onClose={onClose}>
      <RowGroup>
        {item.parts.map(({ title, detail }) => (
          <Row key={title} icon={icon} title={title} caption={detail} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface ItemRowProps {
  item: StarterItem;
  isSelected: boolean;
  onToggle: () => void;
  onPreview: () => void;
}

function ItemRow({ item, isSelected, onToggle, onPreview }: ItemRowProps): ReactElement {
  const t = useStrings(starterStrings);
  const { title, category, parts, isAdded } = item;
  const isChecked = isSelected || isAdded;
  return (
    <HStack gap="none" style={styles.row}>
      <VStack fills>
        <Touchable role="checkbox" aria-checked={isChecked} disabled={isAdded} onPress={onToggle}>
          <Row
            leading={<CheckMark isChecked={isChecked} color={isAdded ? 'success' : 'primary'} />}
            title={title}
            caption={isAdded ? t('alreadyAdded') : t(`${category}PartCount`, { count: parts.length })}
            captionColor={isAdded ? 'success' : 'textMuted'}
          />
        </Touchable>
      </VStack>
      <IconButton icon={Eye} label={t('preview', { title })} onPress={onPreview} />
    </HStack>
  );
}

interface CategorySectionProps {
  category: StarterCategory;
  items: StarterItem[];
  selectedKeys: string[];
  onSelectionChange: (itemKeys: string[], isSelected: boolean) => void;
}

export function CategorySection({
  category,
  items,
  selectedKeys,
  onSelectionChange,
}: CategorySectionProps): ReactElement {
  const t = useStrings(starterStrings);
  const [previewedItem, setPreviewedItem] = useState<StarterItem>();
  const availableKeys = items.filter(({ isAdded }) => !isAdded).map(({ key }) => key);
  const hasSelection = availableKeys.some((key) => selectedKeys.includes(key));
  const toggleAllAction = {
    label: t(hasSelection ? 'clearSelection' : 'selectAll'),
    onPress: () => onSelectionChange(availableKeys, !hasSelection),
  };

  return (
    <Section title={t(category)} action={availableKeys.length > 0 ? toggleAllAction : undefined}>
      <RowGroup>
        {items.map((item) => (
          <ItemRow
            key={item.key}
            item={item}
            isSelected={selectedKeys.includes(item.key)}
            onToggle={() => onSelectionChange([item.key], !selectedKeys.includes(item.key))}
            onPreview={() => setPreviewedItem(item)}
          />
        ))}
      </RowGroup>
      {previewedItem && <PreviewSheet item={previewedItem} onClose={() => setPreviewedItem(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.sm } });
