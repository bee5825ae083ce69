import { checklistItemSchema, type ChecklistItem } from '@car-wash/domain';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { ChoiceField, Columns, FormField, RowGroup, SwitchRow, Text, TextField, useZodForm } from '../../ui';
import { readingTextSchema, SIGNED_KEYBOARD_TYPE } from './reading-item';
import { checklistStrings } from './strings';
import { ItemSheet, type ItemSheetProps } from './template-items';

const ITEM_TYPES = [
  { value: 'tick', icon: Check },
  { value: 'number', icon: Hash },
  { value: 'photo', icon: Camera },
] as const;

const itemTextsSchema = z.object({ ...checklistItemSchema.shape, unit: z.string(), min: z.string(), max: z.string() });

// The number fields are hidden for the other types, so their text is dropped before it is validated.
const itemFormSchema = itemTextsSchema
  .transform((values) => (values.type === 'number' ? values : { ...values, unit: '', min: '', max: '' }))
  .pipe(itemTextsSchema.extend({ min: readingTextSchema, max: readingTextSchema }))
  .transform((values): z.input<typeof checklistItemSchema> => values)
  .pipe(checklistItemSchema);

export function ChecklistItemSheet(props: ItemSheetProps<ChecklistItem>): ReactElement {
  const t = useStrings(checklistStrings);
  const { system } = useDevice();
  const { item } = props;
  const form = useZodForm(
    itemFormSchema,
    item
      ? { ...item, min: String(item.min ?? ''), max: String(item.max ?? '') }
      : { id: system.generateUuid(), label: '', type: 'tick', isRequired: true, unit: '', min: '', max: '' },
  );
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <ItemSheet {...props} form={form}>
      <FormField form={form} name="label">
        {(field) => <TextField {...field} label={t('itemLabel')} autoFocus={!item} returnKeyType="done" />}
      </FormField>
      <FormField form={form} name="type">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('itemType')}
            choices={ITEM_TYPES.map((choice) => ({ ...choice, label: t(choice.value) }))}
          />
        )}
      </FormField>
      {type === 'number' && (
        <>
          <FormField form={form} name="unit">
            {(field) => (
              <TextField
                {...field}
                label={t('unit')}
                placeholder={t('unitPlaceholder')}
                isOptional
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
          </FormField>
          <Columns>
            {(['min', 'max'] as const).map((name) => (
              <FormField key={name} form={form} name={name}>
                {(field) => (
                  <TextField {...field} label={t(name)} keyboardType={SIGNED_KEYBOARD_TYPE} returnKeyType="done" />
                )}
              </FormField>
            ))}
          </Columns>
          <Text variant="caption" color="textMuted">
            {t('rangeHint')}
          </Text>
        </>
      )}
      <RowGroup>
        <FormField form={form} name="isRequired">
          {({ value, onChange }) => (
            <SwitchRow title={t('required')} caption={t('requiredDetail')} value={value} onChange={onChange} />
          )}
        </FormField>
      </RowGroup>
    </ItemSheet>
  );
}
