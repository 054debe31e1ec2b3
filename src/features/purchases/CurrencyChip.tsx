import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { CurrencySheet } from './CurrencySheet';

/** Edits `currency` of the surrounding <FormProvider>. */
export function CurrencyChip(): ReactNode {
  const { value, onChange } = useController<{ currency: string }>({ name: 'currency' }).field;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={`${t('purchases.currency')}, ${value}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          selectedCurrency={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
