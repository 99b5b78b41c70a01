import type { ComponentType } from 'react';
import type { Language } from '../types/language';

export interface DatePickerProps {
  /** A local date, YYYY-MM-DD. */
  value: string;
  label: string;
  language: Language;
  onChange(date: string): void;
  onCancel(): void;
}

export interface DatePicker {
  /** A dialog opens on mount and answers once. An inline picker is shown in the app's sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
