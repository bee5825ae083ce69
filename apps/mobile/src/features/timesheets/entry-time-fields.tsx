import { addDays, formatDuration, getDaysBetween, MAX_BREAKS_PER_ENTRY, type TimeEntryValues } from '@car-wash/domain';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { useFormat, useLocale, useStrings } from '../../i18n';
import {
  Columns,
  DateField,
  FormField,
  HStack,
  Row,
  RowGroup,
  Section,
  SwitchRow,
  Text,
  TextButton,
  TimeField,
  useNow,
  VStack,
  type ZodForm,
} from '../../ui';
import { getFormWorkedMinutes, type EntryFormOutput, type EntryFormValues } from './entry-form-schema';
import { timesheetStrings } from './strings';

type EntryForm = ZodForm<EntryFormValues, EntryFormOutput>;

export function WorkedTimePreview({
  form,
  originalValues,
}: {
  form: EntryForm;
  originalValues: TimeEntryValues | undefined;
}): ReactElement {
  const t = useStrings(timesheetStrings);
  const values = useWatch({ control: form.control });
  const minutes = getFormWorkedMinutes(values, useLocale().timezone, useNow(), originalValues);
  return (
    <RowGroup>
      <Row
        icon={Timer}
        title={t('worked')}
        caption={minutes === null ? t('timesIncomplete') : formatDuration(minutes)}
      />
    </RowGroup>
  );
}

export function ClockFields({ form, canBeOpen }: { form: EntryForm; canBeOpen: boolean }): ReactElement {
  const t = useStrings(timesheetStrings);
  const today = useFormat().getToday();
  const isOpen = useWatch({ control: form.control, name: 'isOpen' });

  function moveClockOutDate(newClockInDate: string): void {
    const { clockInDate, clockOutDate } = form.getValues();
    form.setValue('clockOutDate', addDays(clockOutDate, getDaysBetween(clockInDate, newClockInDate)));
  }

  return (
    <>
      <Columns>
        <FormField form={form} name="clockInDate">
          {(field) => (
            <DateField
              {...field}
              label={t('clockInDate')}
              maximumDate={today}
              onChange={(date) => {
                moveClockOutDate(date);
                field.onChange(date);
              }}
            />
          )}
        </FormField>
        <FormField form={form} name="clockInTime">
          {(field) => <TimeField {...field} label={t('clockInTime')} />}
        </FormField>
      </Columns>
      {!isOpen && (
        <Columns>
          <FormField form={form} name="clockOutDate">
            {(field) => <DateField {...field} label={t('clockOutDate')} maximumDate={today} />}
          </FormField>
          <FormField form={form} name="clockOutTime">
            {(field) => <TimeField {...field} label={t('clockOutTime')} />}
          </FormField>
        </Columns>
      )}
      {canBeOpen && (
        <RowGroup>
          <FormField form={form} name="isOpen">
            {({ value, onChange }) => <SwitchRow title={t('runningTime')} value={value} onChange={onChange} />}
          </FormField>
        </RowGroup>
      )}
    </>
  );
}

export function BreakFields({
  form,
  paidBreakLimitMinutes,
}: {
  form: EntryForm;
  paidBreakLimitMinutes: number;
}): ReactElement {
  const t = useStrings(timesheetStrings);
  const { system } = useDevice();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  const addBreak = (): void =>
    append({ id: system.generateUuid(), startTime: '', endTime: null }, { shouldFocus: false });

  return (
    <Section
      title={t('breaks')}
      action={fields.length < MAX_BREAKS_PER_ENTRY ? { label: t('addBreak'), onPress: addBreak } : undefined}
    >
      <Text variant="caption" color="textMuted">
        {fields.length === 0 ? t('noBreaks') : t('paidBreakHint', { minutes: paidBreakLimitMinutes })}
      </Text>
      {fields.map(({ id }, index) => (
        <VStack key={id} gap="none">
          <Columns>
            <FormField form={form} name={`breaks.${index}.startTime`}>
              {(field) => <TimeField {...field} label={t('breakStart')} />}
            </FormField>
            <FormField form={form} name={`breaks.${index}.endTime`}>
              {(field) => <TimeField {...field} label={t('breakEnd')} />}
            </FormField>
          </Columns>
          <HStack justify="flex-end">
            <TextButton color="danger" label={t('removeBreak')} onPress={() => remove(index)} />
          </HStack>
        </VStack>
      ))}
    </Section>
  );
}
