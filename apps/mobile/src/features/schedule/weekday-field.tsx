import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useFormat } from '../../i18n';
import {
  createThemedStyles,
  Field,
  HStack,
  RADIUS,
  SIZE,
  Text,
  toggleValue,
  Touchable,
  useIsNarrowScreen,
  type FieldProps,
} from '../../ui';
import { useWeekdays } from './availability/weekdays';

interface WeekdayFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  /** A weekday that is not offered. */
  excludedWeekday?: number;
}

/** Selects any number of weekdays, in the order of the workweek. They share one line where it is wide enough. */
export function WeekdayField({
  value: selectedWeekdays,
  onChange,
  excludedWeekday,
  ...field
}: WeekdayFieldProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { system } = useDevice();
  const weekdays = useWeekdays().filter((weekday) => weekday !== excludedWeekday);
  const hasTwoLines = useIsNarrowScreen();

  function toggleWeekday(weekday: number): void {
    system.playHaptic('selection');
    onChange(toggleValue(selectedWeekdays, weekday));
  }

  return (
    <Field {...field}>
      <HStack wraps gap="xs">
        {weekdays.map((weekday) => {
          const isSelected = selectedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[
                styles.day,
                hasTwoLines ? styles.quarterLine : styles.equalShare,
                isSelected && styles.selectedDay,
              ]}
            >
              <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {format.formatWeekday(weekday, 'shortWeekday')}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    minHeight: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalShare: { flex: 1 },
  quarterLine: { width: '23.5%' },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
