import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Neither has a time zone. */
  value: string;
  minDate?: string;
  maxDate?: string;
  label: string;
  locale: string;
  colorScheme: 'dark' | 'light';
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface DateTimePicker {
  /** Whether `Picker` opens its own dialog when it mounts, instead of rendering inline. */
  isDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
