import { ApiError, MAX_TEMPLATE_ITEMS } from '@car-wash/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonStrings, useStrings } from '../../i18n';
import {
  Button,
  Field,
  HStack,
  moveItem,
  Notice,
  QueryContent,
  ReorderButtons,
  Row,
  RowGroup,
  Screen,
  Sheet,
  SubmitButton,
  useConfirmedClose,
  VStack,
  type BoundField,
  type QueryState,
  type ZodForm,
} from '../../ui';
import { checklistStrings } from './strings';

// The parts that the checklist and the inspection template editors share.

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
    <Field {...field} label={t('items')} hint={t('itemsHint')}>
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

export function RestoredDraftNotice({ form }: { form: { isRestored: boolean; discardDraft(): void } }): ReactNode {
  const t = useStrings(checklistStrings);
  const [isDiscarded, setIsDiscarded] = useState(false);

  function discardDraft(): void {
    form.discardDraft();
    setIsDiscarded(true);
  }

  if (!form.isRestored || isDiscarded) return null;
  return (
    <Notice tone="neutral" message={t('draftRestored')} action={{ label: t('discardDraft'), onPress: discardDraft }} />
  );
}

interface TemplateLoaderProps<Template> {
  title: string;
  query: QueryState<{ templates: Template[] }>;
  /** Undefined for a new template. */
  templateId: string | undefined;
  children: (template: Template | undefined) => ReactElement;
}

/** Keeps the template that it found, so that the editor stays mounted while a save moves or archives it. */
export function TemplateLoader<Template extends { id: string }>({
  title,
  query,
  templateId,
  children,
}: TemplateLoaderProps<Template>): ReactElement {
  const listedTemplate = query.data?.templates.find(({ id }) => id === templateId);
  const [template, setTemplate] = useState(listedTemplate);
  if (listedTemplate && !template) setTemplate(listedTemplate);
  if (templateId === undefined || template) return children(template);

  const notFoundError = new ApiError(404, { code: 'not_found', message: `templateId=${templateId} is not listed` });
  return (
    <Screen title={title}>
      <QueryContent query={{ ...query, data: undefined, error: query.data ? notFoundError : query.error }}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
