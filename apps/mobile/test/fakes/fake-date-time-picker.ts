import { createElement } from 'react';
import type { DateTimePickerService } from '../../src/device/date-time-picker';

/**
 * A text input labelled "Picker value" that takes `YYYY-MM-DD` or `HH:mm`. It is a host element, so that the fakes
 * load in plain Node, without React Native.
 */
export const fakeDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: ({ value, onChange }) =>
    createElement('TextInput', { 'aria-label': 'Picker value', value, onChangeText: onChange }),
};
