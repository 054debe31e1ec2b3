import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../datePicker';

export function DatePicker({
  isVisible,
  date,
  maximumDate,
  locale,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      // dayjs parses a calendar day in the local time zone; `new Date` would parse it in UTC.
      date={dayjs(date).toDate()}
      maximumDate={dayjs(maximumDate).endOf('day').toDate()}
      onConfirm={(selectedDate) => onConfirm(dayjs(selectedDate).format('YYYY-MM-DD'))}
      onCancel={onCancel}
      // iOS
      locale={locale}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      // Android
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
    />
  );
}
