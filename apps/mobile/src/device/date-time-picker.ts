import type { Language } from '@car-wash/domain';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Neither has a timezone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: Language;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /** A `dialog` picker opens when mounted and reports one value. An `inline` picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
