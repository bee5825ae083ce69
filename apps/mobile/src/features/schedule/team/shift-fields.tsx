import {
  doesEndNextDay,
  formatCompactTime,
  getScheduledMinutes,
  type ShiftFields,
  type ShiftPreset,
  type TeamSchedule,
} from '@car-wash/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n';
import {
  Avatar,
  Chip,
  ChoiceField,
  Columns,
  FormField,
  HStack,
  IconTile,
  SelectField,
  TextField,
  TimeField,
  VStack,
  type BoundField,
  type ZodForm,
} from '../../../ui';
import { formatScheduledHours } from '../schedule-format';
import { scheduleStrings } from '../strings';
import { teamScheduleStrings } from './strings';

const MAX_SUGGESTION_COUNT = 6;

export type ShiftForm = ZodForm<ShiftFields, ShiftFields>;

interface PresetFieldProps {
  form: ShiftForm;
  presets: ShiftPreset[];
}

function formatPresetTimes({ startTime, endTime }: Pick<ShiftPreset, 'startTime' | 'endTime'>): string {
  return `${formatCompactTime(startTime)} – ${formatCompactTime(endTime)}`;
}

function listSuggestions(values: string[]): string[] {
  return [...new Set(values)].slice(0, MAX_SUGGESTION_COUNT);
}

export function AssigneeField({
  schedule,
  ...field
}: BoundField<string | null> & { schedule: TeamSchedule }): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const tSchedule = useStrings(scheduleStrings);
  const memberOptions = schedule.members
    .filter(({ isAtSite }) => isAtSite)
    .map((member) => {
      const minutes = getScheduledMinutes(schedule.shifts.filter(({ memberId }) => memberId === member.id));
      const caption = t('hoursThisWeek', { hours: formatScheduledHours(minutes) });
      return { value: member.id, label: member.name, caption, leading: <Avatar member={member} /> };
    });
  const openOption = {
    value: null,
    label: tSchedule('openShift'),
    caption: t('openShiftDetail'),
    leading: <IconTile icon={CalendarPlus} />,
  };
  return <SelectField<string | null> {...field} label={t('member')} options={[openOption, ...memberOptions]} />;
}

export function ShiftTimeFields({ form, presets }: PresetFieldProps): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const [startTime, endTime] = useWatch({ control: form.control, name: ['startTime', 'endTime'] });

  function selectTimes(timesText: string): void {
    const preset = presets.find((candidate) => formatPresetTimes(candidate) === timesText);
    if (!preset) return;
    form.setValue('startTime', preset.startTime, { shouldDirty: true });
    form.setValue('endTime', preset.endTime, { shouldDirty: true });
  }

  return (
    <>
      <Columns>
        <FormField form={form} name="startTime">
          {(field) => <TimeField {...field} label={t('startTime')} />}
        </FormField>
        <FormField form={form} name="endTime">
          {(field) => (
            <TimeField
              {...field}
              label={t('endTime')}
              hint={doesEndNextDay({ startTime, endTime }) ? t('endsNextDay') : undefined}
            />
          )}
        </FormField>
      </Columns>
      {presets.length > 0 && (
        <ChoiceField
          label={t('recentTimes')}
          choices={listSuggestions(presets.map(formatPresetTimes)).map((value) => ({ value, label: value }))}
          value={formatPresetTimes({ startTime, endTime })}
          onChange={selectTimes}
        />
      )}
    </>
  );
}

export function PositionField({ form, presets }: PresetFieldProps): ReactElement {
  const t = useStrings(teamScheduleStrings);
  return (
    <FormField form={form} name="position">
      {(field) => (
        <VStack>
          <TextField
            {...field}
            label={t('position')}
            placeholder={t('positionPlaceholder')}
            autoCapitalize="sentences"
            returnKeyType="done"
          />
          <HStack wraps>
            {listSuggestions(presets.map(({ position }) => position)).map((position) => (
              <Chip
                key={position}
                label={position}
                isSelected={position === field.value}
                onPress={() => field.onChange(position)}
              />
            ))}
          </HStack>
        </VStack>
      )}
    </FormField>
  );
}
