import {
  DAYS_PER_WEEK,
  updateWorkspaceEndpoint,
  WORKSPACE_DEPENDENT_QUERIES,
  workspaceSettingsSchema,
  type WorkspaceSettings,
} from '@car-wash/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { FormField, FormScreen, Notice, SelectField, TextField, useZodForm } from '../../../ui';
import { useMembership, useRuntime } from '../../session';
import type { FormFrame } from '../form-frame';
import { workspaceStrings } from './strings';
import { useTimezoneOptions } from './use-timezone-options';

export function WorkspaceForm({ introduction, onSaved, ...frame }: FormFrame): ReactElement {
  const t = useStrings(workspaceStrings);
  const format = useFormat();
  const { writeOnline } = useRuntime();
  const { name, timezone, payPeriodStartDay, isSetupComplete } = useMembership().workspace;
  const form = useZodForm(workspaceSettingsSchema, { name, timezone, payPeriodStartDay });
  const timezoneOptions = useTimezoneOptions();
  const weekdayOptions = Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => ({
    value: weekday,
    label: format.formatWeekday(weekday),
  }));

  async function saveWorkspace(settings: WorkspaceSettings): Promise<void> {
    await writeOnline(updateWorkspaceEndpoint, settings, WORKSPACE_DEPENDENT_QUERIES);
    form.reset(form.getValues());
    await onSaved();
  }

  return (
    <FormScreen {...frame} needsConnection form={form} onSubmit={saveWorkspace}>
      {introduction}
      <FormField form={form} name="name">
        {(field) => (
          <TextField {...field} label={t('name')} hint={t('nameHint')} autoCapitalize="words" returnKeyType="done" />
        )}
      </FormField>
      <FormField form={form} name="timezone">
        {(field) => <SelectField {...field} label={t('timezone')} hint={t('timezoneHint')} options={timezoneOptions} />}
      </FormField>
      <FormField form={form} name="payPeriodStartDay">
        {(field) => <SelectField {...field} label={t('startDay')} hint={t('startDayHint')} options={weekdayOptions} />}
      </FormField>
      {isSetupComplete && <Notice tone="neutral" icon={Info} message={t('approvedNote')} />}
    </FormScreen>
  );
}
