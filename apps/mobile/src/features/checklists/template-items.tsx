import { MAX_TEMPLATE_ITEMS } from '@car-wash/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonStrings, useStrings } from '../../i18n';
import {
  Button,
  Field,
  HStack,
  moveItem,
  ReorderButtons,
  Row,
  RowGroup,
  Sheet,
  SubmitButton,
  useConfirmedClose,
  VStack,
  type BoundField,
  type ZodForm,
} from '../../ui';
import { checklistStrings } from './strings';

// The item list and item sheet of the checklist and the inspection template editors.

export interface ItemSheetProps<Item> {
  /** Undefined for a new item. */
  item: Item | undefined;
  onSave: (item: Item) => void;
  onRemove: () => void;
  onClose: () => void;
}

interface TemplateItemsFieldProps<Item> extends BoundField<Item[]> {
  describeItem?: (item: Item) => string;
  renderItemSheet: (props: ItemSheetProps<Item>) => ReactElement;
}

export function TemplateItemsField<Item extends { id: string; label: string }>({
  value: items,
  onChange,
  describeItem,
  renderItemSheet,
  ...field
}: TemplateItemsFieldProps<Item>): ReactElement {
  const t = useStrings(checklistStrings);
  // `items.length` is the index of a new item.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceEditedItem(index: number, replacements: Item[]): void {
    onChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Field {...field} label={t('items')} hint={items.length > 0 ? t('itemsHint') : undefined}>
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <HStack key={item.id} gap="none">
              <VStack fills>
                <Row
                  title={item.label}
                  caption={describeItem?.(item)}
                  trailing={null}
                  onPress={() => setEditedIndex(index)}
                />
              </VStack>
              <ReorderButtons
                label={item.label}
                index={index}
                itemCount={items.length}
                onMove={(fromIndex, toIndex) => onChange(moveItem(items, fromIndex, toIndex))}
              />
            </HStack>
          ))}
        </RowGroup>
      )}
      {items.length < MAX_TEMPLATE_ITEMS && (
        <Button variant="secondary" icon={Plus} label={t('addItem')} onPress={() => setEditedIndex(items.length)} />
      )}
      {editedIndex !== null &&
        renderItemSheet({
          item: items[editedIndex],
          onSave: (item) => replaceEditedItem(editedIndex, [item]),
          onRemove: () => replaceEditedItem(editedIndex, []),
          onClose: () => setEditedIndex(null),
        })}
    </Field>
  );
}

/** The frame of an item's form. It asks before it discards typed input. */
export function ItemSheet<Values extends FieldValues, Item>({
  form,
  item,
  onSave,
  onRemove,
  onClose,
  children,
}: ItemSheetProps<Item> & { form: ZodForm<Values, Item>; children: ReactNode }): ReactElement {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const closeSheet = useConfirmedClose(form, onClose);

  return (
    <Sheet
      title={t(item ? 'editItem' : 'addItem')}
      onClose={closeSheet}
      footer={
        <HStack wraps>
          {item ? <Button fills variant="danger" label={tCommon('remove')} onPress={onRemove} /> : null}
          <VStack fills>
            <SubmitButton form={form} submitLabel={tCommon(item ? 'done' : 'add')} onSubmit={onSave} />
          </VStack>
        </HStack>
      }
    >
      {children}
    </Sheet>
  );
}
