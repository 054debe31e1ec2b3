import type { ComponentType } from 'react';

/** Dates are calendar days in the form YYYY-MM-DD. */
export interface DatePickerProps {
  isVisible: boolean;
  date: string;
  maximumDate: string;
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;
