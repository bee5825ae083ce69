import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../date-time-picker';

// The picker runs in UTC, so the phone's timezone and its daylight saving time cannot shift a value.
const TIME_PICKER_DATE = '2000-01-01';

function convertToDate(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : new Date(`${date}T12:00:00Z`);
}

function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  // On Android, a new handler resets the open dialog to `value`, so these two keep their identity.
  const handlersRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    handlersRef.current = { onChange, onDismiss };
  });
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      const instant = date.toISOString();
      handlersRef.current.onChange(mode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16));
    },
    [mode],
  );

  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      timeZoneName="UTC"
      locale={language}
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `${TIME_PICKER_DATE}T${value}:00Z`)}
      minimumDate={convertToDate(minimumDate)}
      maximumDate={convertToDate(maximumDate)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const dateTimePickerService: DateTimePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
