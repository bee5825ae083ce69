import {
  availabilityWindowSchema,
  doesEndNextDay,
  formatShiftHours,
  getAvailabilityEndpoint,
  listWeekdayWindows,
  MAX_WINDOWS_PER_WEEKDAY,
  replaceWeekdayWindows,
  weekdaySchema,
  WHOLE_DAY_TIMES,
  type AvailabilityWindow,
  type WindowTimes,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings, useFormat, useStrings } from '../../../i18n';
import {
  Button,
  ChoiceRow,
  Columns,
  Field,
  FormField,
  FormScreen,
  goBack,
  HStack,
  QueryContent,
  RowGroup,
  Screen,
  TextButton,
  TimeField,
  useFeedback,
  useZodForm,
  VStack,
  type BoundField,
} from '../../../ui';
import { useEndpointQuery, useRuntime } from '../../session';
import { WeekdayField } from '../weekday-field';
import { setAvailabilityCommand } from './commands';
import { availabilityStrings } from './strings';
import { DAY_MODE_APPEARANCES, DAY_MODES, getDayMode } from './weekdays';

const FIRST_WINDOW = { startTime: '08:00', endTime: '16:00' };
const FURTHER_WINDOW = { startTime: '17:00', endTime: '21:00' };

const formSchema = z.object({
  mode: z.enum(DAY_MODES),
  times: z.array(availabilityWindowSchema.omit({ weekday: true })),
  otherWeekdays: z.array(weekdaySchema),
});

function WindowsField({ value: windows, onChange }: BoundField<WindowTimes[]>): ReactElement {
  const t = useStrings(availabilityStrings);
  const updateWindow = (changedIndex: number, changes: Partial<WindowTimes>): void =>
    onChange(windows.map((window, index) => (index === changedIndex ? { ...window, ...changes } : window)));

  return (
    <>
      {windows.map((window, index) => (
        <VStack key={index} gap="none">
          <Columns>
            <TimeField
              label={t('from')}
              value={window.startTime}
              onChange={(startTime) => updateWindow(index, { startTime })}
            />
            <TimeField
              label={t('until')}
              hint={doesEndNextDay(window) ? t('endsNextDay') : undefined}
              value={window.endTime}
              onChange={(endTime) => updateWindow(index, { endTime })}
            />
          </Columns>
          {windows.length > 1 && (
            <HStack justify="flex-end">
              {' '}
              <TextButton
                color="danger"
                label={t('removeWindow', { hours: formatShiftHours(window) })}
                onPress={() => onChange(windows.filter((_, otherIndex) => otherIndex !== index))}
              />
            </HStack>
          )}
        </VStack>
      ))}
      {windows.length < MAX_WINDOWS_PER_WEEKDAY && (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('addWindow')}
          onPress={() => onChange([...windows, FURTHER_WINDOW])}
        />
      )}
    </>
  );
}

function AvailabilityForm({
  weekday,
  windows,
}: {
  weekday: number;
  windows: AvailabilityWindow[] | null;
}): ReactElement {
  const t = useStrings(availabilityStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const savedTimes = listWeekdayWindows(windows, weekday);
  const savedMode = getDayMode(savedTimes);
  const form = useZodForm(formSchema, {
    mode: savedMode,
    times: savedMode === 'hours' ? savedTimes : [FIRST_WINDOW],
    otherWeekdays: [],
  });
  const hasHours = useWatch({ control: form.control, name: 'mode' }) === 'hours';

  function saveAvailability({ mode, times, otherWeekdays }: z.output<typeof formSchema>): void {
    const dayTimes = { allDay: [WHOLE_DAY_TIMES], hours: times, unavailable: [] }[mode];
    outbox.enqueue(setAvailabilityCommand, {
      windows: replaceWeekdayWindows(windows, [weekday, ...otherWeekdays], dayTimes),
    });
    showSuccess(t('saved'));
    goBack();
  }

  return (
    <FormScreen
      title={format.formatWeekday(weekday)}
      subtitle={t('title')}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={saveAvailability}
    >
      <FormField form={form} name="mode">
        {({ value, onChange }) => (
          <Field label={t('question')}>
            <RowGroup>
              {DAY_MODES.map((mode) => (
                <ChoiceRow
                  key={mode}
                  {...DAY_MODE_APPEARANCES[mode]}
                  title={t(mode)}
                  isSelected={mode === value}
                  onPress={() => onChange(mode)}
                />
              ))}
            </RowGroup>
          </Field>
        )}
      </FormField>
      {hasHours && (
        <FormField form={form} name="times">
          {(field) => <WindowsField {...field} />}
        </FormField>
      )}
      <FormField form={form} name="otherWeekdays">
        {(field) => <WeekdayField {...field} label={t('copyTo')} isOptional excludedWeekday={weekday} />}
      </FormField>
    </FormScreen>
  );
}

export function AvailabilityEditorScreen(): ReactElement {
  const t = useStrings(availabilityStrings);
  const weekday = weekdaySchema.catch(0).parse(Number(useLocalSearchParams<{ weekday: string }>().weekday));
  const query = useEndpointQuery(getAvailabilityEndpoint, {});
  if (query.data) return <AvailabilityForm weekday={weekday} windows={query.data.windows} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
