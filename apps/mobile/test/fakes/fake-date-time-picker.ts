import { createElement } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerService } from '../../src/device/date-time-picker';

/** A text input labelled "Picker value" that takes `YYYY-MM-DD` or `HH:mm`. */
export const fakeDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: ({ value, onChange }) =>
    createElement(TextInput, { 'aria-label': 'Picker value', value, onChangeText: onChange }),
};
