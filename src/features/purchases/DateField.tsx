import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '../../components';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useServices } from '../../runtime';
import { useTheme } from '../../theme';
import { getToday } from './calendarDate';

/** Edits `date` of the surrounding <FormProvider>. */
export function DateField(): ReactNode {
  const { value, onChange } = useController<{ date: string }>({ name: 'date' }).field;
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const { DatePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = getToday();
  const dateText = formatDate(value, language);

  return (
    <>
      <PickerField
        label={t('purchases.date')}
        value={value === today ? `${t('purchases.today')}, ${dateText}` : dateText}
        icon="calendar-blank-outline"
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={value}
        maximumDate={today}
        locale={language}
        isDark={isDark}
        confirmLabel={t('purchases.confirmDate')}
        cancelLabel={t('common.cancel')}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          onChange(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
