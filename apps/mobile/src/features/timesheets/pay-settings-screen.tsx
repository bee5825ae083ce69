import {
  addDays,
  DAYS_PER_WEEK,
  decimalTextSchema,
  getPaySettingsEndpoint,
  getRegularPeriodDates,
  getWorkweekOfDate,
  overtimeRuleSchema,
  paySettingsSchema,
  updatePaySettingsEndpoint,
  type EndpointResponse,
  type PaySettings,
} from '@car-wash/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  ChoiceField,
  ChoiceRow,
  Field,
  FormField,
  FormScreen,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  TextField,
  useCloseScreen,
  useZodForm,
} from '../../ui';
import { RoleGuard, useEndpointQuery, useMembership, useRuntime } from '../session';
import { payrollStrings } from './payroll-strings';
import { TIMESHEET_QUERIES } from './timesheet';

const paySettingsFormSchema = paySettingsSchema.extend({
  paidBreakLimitMinutes: decimalTextSchema
    .pipe(z.number({ error: 'required' }))
    .pipe(paySettingsSchema.shape.paidBreakLimitMinutes),
});

function PaySettingsForm({ settings }: { settings: EndpointResponse<typeof getPaySettingsEndpoint> }): ReactElement {
  const t = useStrings(payrollStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const { payPeriodStartDay } = useMembership().workspace;
  const today = format.getToday();
  const getTwoWeekPeriod = (payPeriodFirstDate: string): { startDate: string; endDate: string } =>
    getRegularPeriodDates({ payPeriodFirstDate, payPeriodStartDay, payPeriodWeekCount: 2 }, today);

  const form = useZodForm(paySettingsFormSchema, {
    ...settings,
    payPeriodFirstDate: getTwoWeekPeriod(settings.payPeriodFirstDate).startDate,
    paidBreakLimitMinutes: String(settings.paidBreakLimitMinutes),
  });
  const weekCount = useWatch({ control: form.control, name: 'payPeriodWeekCount' });
  // Every two-week cycle has a period that starts in one of these two weeks.
  const weekStartDate = getWorkweekOfDate(today, payPeriodStartDay).startDate;
  const firstDates = [addDays(weekStartDate, -DAYS_PER_WEEK), weekStartDate];

  async function saveSettings(values: PaySettings): Promise<void> {
    await writeOnline(updatePaySettingsEndpoint, values, [getPaySettingsEndpoint, ...TIMESHEET_QUERIES]);
    closeScreen(t('settingsSaved'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('settingsTitle')}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={saveSettings}
    >
      {settings.lockedThroughDate && (
        <Notice
          tone="primary"
          icon={Lock}
          message={t('lockedNotice', { date: format.formatDate(addDays(settings.lockedThroughDate, 1), 'full') })}
        />
      )}
      <FormField form={form} name="payPeriodWeekCount">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('periodLength')}
            hint={t('startDayHint', { weekday: format.formatWeekday(payPeriodStartDay) })}
            choices={[
              { value: 1, label: t('oneWeek') },
              { value: 2, label: t('twoWeeks') },
            ]}
          />
        )}
      </FormField>
      {weekCount === 2 && (
        <FormField form={form} name="payPeriodFirstDate">
          {(field) => (
            <ChoiceField
              {...field}
              label={t('firstDate')}
              hint={t('firstDateHint', { dates: format.formatDateRange(getTwoWeekPeriod(field.value)) })}
              choices={firstDates.map((date) => ({ value: date, label: format.formatDate(date) }))}
            />
          )}
        </FormField>
      )}
      <FormField form={form} name="paidBreakLimitMinutes">
        {(field) => (
          <TextField
            {...field}
            label={t('paidBreakLimit')}
            hint={t('paidBreakLimitHint')}
            keyboardType="number-pad"
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField form={form} name="overtimeRule">
        {({ value, onChange }) => (
          <Field label={t('overtimeRule')}>
            <RowGroup>
              {overtimeRuleSchema.options.map((rule) => (
                <ChoiceRow
                  key={rule}
                  title={t(rule)}
                  caption={t(`${rule}Description`)}
                  isSelected={rule === value}
                  onPress={() => onChange(rule)}
                />
              ))}
            </RowGroup>
          </Field>
        )}
      </FormField>
    </FormScreen>
  );
}

function PaySettingsLoader(): ReactElement {
  const t = useStrings(payrollStrings);
  const query = useEndpointQuery(getPaySettingsEndpoint, {});
  if (query.data) return <PaySettingsForm settings={query.data} />;
  return (
    <Screen needsConnection title={t('settingsTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function PaySettingsScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <PaySettingsLoader />
    </RoleGuard>
  );
}
