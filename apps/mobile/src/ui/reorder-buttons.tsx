import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { defineStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { HStack } from './layout';

const reorderStrings = defineStrings(
  'reorder',
  { moveUp: 'Move up: {{label}}', moveDown: 'Move down: {{label}}' },
  { moveUp: 'Subir: {{label}}', moveDown: 'Bajar: {{label}}' },
);

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

interface ReorderButtonsProps {
  /** Names the item for a screen reader. */
  label: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Moves a list item by one position. Unlike dragging, buttons work with wet hands and with a screen reader. */
export function ReorderButtons({ label, index, itemCount, onMove }: ReorderButtonsProps): ReactElement {
  const t = useStrings(reorderStrings);
  return (
    <HStack gap="none">
      <IconButton
        icon={ArrowUp}
        label={t('moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('moveDown', { label })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </HStack>
  );
}
