import {
  addDays,
  findOverlappingTimeOff,
  getDaysBetween,
  listOwnTimeOffEndpoint,
  requestTimeOffEndpoint,
  timeOffTypeSchema,
} from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../../device/context';
import { useFormat, useStrings } from '../../../i18n';
import { ChoiceField, DateField, FormField, FormScreen, goBack, TextField, useFeedback, useZodForm } from '../../../ui';
import { useEndpointQuery, useRuntime } from '../../session';
import { requestTimeOffCommand } from './commands';
import { timeOffStrings } from './strings';
import { TIME_OFF_ICONS } from './time-off-appearance';

export function NewTimeOffScreen(): ReactElement {
  const t = useStrings(timeOffStrings);
  const { system } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const tomorrow = addDays(useFormat().getToday(), 1);
  const existingRequests = useEndpointQuery(listOwnTimeOffEndpoint, {}).data?.timeOffRequests ?? [];
  const formSchema = requestTimeOffEndpoint.input.refine((dates) => !findOverlappingTimeOff(existingRequests, dates), {
    path: ['endDate'],
    error: 'time_off_overlap',
  });
  const form = useZodForm(formSchema, {
    timeOffId: system.generateUuid(),
    type: 'vacation',
    startDate: tomorrow,
    endDate: tomorrow,
    note: '',
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });

  /** The last day follows the first, unless a longer range was chosen that is still valid. */
  function moveEndDate(newStartDate: string): void {
    if (endDate === startDate || endDate < newStartDate) form.setValue('endDate', newStartDate);
    form.clearErrors('endDate');
  }

  return (
    <FormScreen
      title={t('request')}
      form={form}
      submitLabel={t('send')}
      onSubmit={(values) => {
        outbox.enqueue(requestTimeOffCommand, values);
        showSuccess(t('sent'));
        goBack();
      }}
    >
      <FormField form={form} name="type">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('type')}
            choices={timeOffTypeSchema.options.map((value) => ({
              value,
              label: t(value),
              icon: TIME_OFF_ICONS[value],
            }))}
          />
        )}
      </FormField>
      <FormField form={form} name="startDate">
        {(field) => (
          <DateField
            {...field}
            label={t('startDate')}
            onChange={(date) => {
              field.onChange(date);
              moveEndDate(date);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="endDate">
        {(field) => (
          <DateField
            {...field}
            label={t('endDate')}
            minimumDate={startDate}
            hint={endDate >= startDate ? t('dayCount', { count: getDaysBetween(startDate, endDate) + 1 }) : undefined}
          />
        )}
      </FormField>
      <FormField form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} hint={t('noteHint')} isOptional multiline />}
      </FormField>
    </FormScreen>
  );
}
