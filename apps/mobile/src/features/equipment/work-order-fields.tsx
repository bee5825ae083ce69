import { workOrderPrioritySchema, type WorkOrderFields } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { ChoiceField, FormField, TextField, type ZodForm } from '../../ui';
import { workOrderStrings } from './work-order-strings';

/** The fields that the new and the edit form share. */
export function WorkOrderFormFields<Values extends WorkOrderFields>(props: {
  form: ZodForm<Values, Values>;
}): ReactElement {
  const t = useStrings(workOrderStrings);
  // react-hook-form cannot resolve the field paths of a type parameter.
  const form = props.form as unknown as ZodForm<WorkOrderFields, WorkOrderFields>;
  const priorityChoices = workOrderPrioritySchema.options.map((value) => ({ value, label: t(value) }));
  return (
    <>
      <FormField form={form} name="title">
        {(field) => <TextField {...field} label={t('title')} placeholder={t('titleExample')} returnKeyType="done" />}
      </FormField>
      <FormField form={form} name="priority">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('priority')}
            hint={field.value === 'urgent' ? t('urgentHint') : undefined}
            choices={priorityChoices}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {(field) => <TextField {...field} label={t('description')} isOptional multiline />}
      </FormField>
    </>
  );
}
