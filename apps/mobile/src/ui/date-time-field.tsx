import { formatLocalTime } from '@car-wash/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useCallback, useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../device/context';
import type { DateTimePickerProps } from '../device/date-time-picker';
import { commonStrings, useFormat, useLocale, useStrings } from '../i18n';
import { IsObscuredContext } from './bottom-modal';
import { Button } from './button';
import { PickerField, type FieldProps } from './field';
import { VStack } from './layout';
import { Sheet } from './sheet';

const DEFAULT_TIME = '09:00';

interface DateTimeFieldProps extends FieldProps, Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'> {
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. Null or an empty string means not chosen. */
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
  /** Where the picker starts while `value` is not chosen. */
  initialPickerValue?: string;
}

const MemoizedPicker = memo(function MemoizedPicker(props: DateTimePickerProps): ReactElement {
  const { Picker } = useDevice().dateTimePicker;
  return <Picker {...props} />;
});

/**
 * Android's dialog returns to `value` on each render, so a parent's render must not reach it. It is a window of its
 * own, so it closes when the app is obscured.
 */
function DialogPicker({ onChange, onDismiss, ...props }: DateTimePickerProps): ReactNode {
  const handlersRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    handlersRef.current = { onChange, onDismiss };
  });
  const handleChange = useCallback((value: string) => handlersRef.current.onChange(value), []);
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss(), []);
  if (useContext(IsObscuredContext)) return null;
  return <MemoizedPicker {...props} onChange={handleChange} onDismiss={handleDismiss} />;
}

/** The platform's picker: a dialog on Android, and a sheet with Done on iOS. Do not render it inside a `Sheet`. */
export function DateTimePicker({
  title,
  onChange,
  ...props
}: Omit<DateTimePickerProps, 'language'> & { title: string }): ReactElement {
  const t = useStrings(commonStrings);
  const { language } = useLocale();
  const { presentation, Picker } = useDevice().dateTimePicker;
  const [selectedValue, setSelectedValue] = useState(props.value);

  if (presentation === 'dialog') return <DialogPicker {...props} language={language} onChange={onChange} />;
  return (
    <Sheet
      title={title}
      onClose={props.onDismiss}
      footer={<Button label={t('done')} onPress={() => onChange(selectedValue)} />}
    >
      <VStack align="center">
        <Picker {...props} language={language} value={selectedValue} onChange={setSelectedValue} />
      </VStack>
    </Sheet>
  );
}

function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialPickerValue,
  ...field
}: DateTimeFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const valueText = value ? (isDate ? format.formatDay(value) : formatLocalTime(value)) : null;
  const defaultValue = initialPickerValue ?? (isDate ? (minimumDate ?? format.getToday()) : DEFAULT_TIME);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...field} icon={isDate ? Calendar : Clock} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={value || defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeField mode="date" {...props} />;
}

export function TimeField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeField mode="time" {...props} />;
}
